import { zodResolver } from "@hookform/resolvers/zod";
import { callables } from "@lamplight/contracts";
import { useForm } from "react-hook-form";
import { requestResetCode, type CodeRequest } from "@/src/services/pin-reset";
import { useFormAction } from "./useFormAction";

export function useResetMobileForm(onRequested: (codeRequest: CodeRequest) => void) {
  const form = useForm({ resolver: zodResolver(callables.requestPinReset.request) });
  const request = useFormAction(form, ({ mobile }) => requestResetCode(mobile).then(onRequested));
  return { ...request, control: form.control };
}
