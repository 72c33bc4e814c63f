import { zodResolver } from "@hookform/resolvers/zod";
import { callables, type CallableResponse, type MemberCategory } from "@lamplight/contracts";
import { useForm } from "react-hook-form";
import { callFunction } from "@/src/services/call-function";
import { useAction } from "./useAction";
import { useFormAction } from "./useFormAction";

export type Decision = CallableResponse<"approveApplication" | "rejectApplication">;

/** The server identifies an approval by its application, so running it again resumes it. */
export function useApproval(id: string, onDecided: (decision: Decision) => void) {
  return useAction((category: MemberCategory) =>
    callFunction("approveApplication", { id, category, isOnRoll: true }).then(onDecided)
  );
}

export function useRejectionForm(id: string, onDecided: (decision: Decision) => void) {
  const form = useForm({
    resolver: zodResolver(callables.rejectApplication.request),
    defaultValues: { id, reason: "" },
  });
  const rejection = useFormAction(form, (request) =>
    callFunction("rejectApplication", request).then(onDecided)
  );
  return { ...rejection, control: form.control, isDirty: form.formState.isDirty };
}
