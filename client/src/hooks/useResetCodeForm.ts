import { zodResolver } from "@hookform/resolvers/zod";
import { callables } from "@lamplight/contracts";
import { useForm } from "react-hook-form";
import {
  requestResetCode,
  verifyResetCode,
  type CodeRequest,
  type VerifiedCode,
} from "@/src/services/pin-reset";
import { useAction } from "./useAction";
import { useFormAction } from "./useFormAction";

export interface ResetCodeFormOptions {
  codeRequest: CodeRequest;
  onRequested(codeRequest: CodeRequest): void;
  onVerified(verifiedCode: VerifiedCode): void;
}

export function useResetCodeForm({ codeRequest, onRequested, onVerified }: ResetCodeFormOptions) {
  const { mobile } = codeRequest;
  const form = useForm({
    resolver: zodResolver(callables.verifyPinResetCode.request),
    defaultValues: { mobile, code: "" },
  });
  const verification = useFormAction(form, ({ code }) =>
    verifyResetCode(mobile, code).then(onVerified)
  );
  const resend = useAction(async () => {
    verification.reset();
    onRequested(await requestResetCode(mobile));
    form.reset();
  });

  return {
    control: form.control,
    submit: verification.submit,
    isVerifying: verification.isPending,
    resendCode: resend.run,
    isResending: resend.isPending,
    error: verification.error ?? resend.error,
  };
}
