import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { callFunction } from "@/src/services/call-function";
import { pinConfirmationSchema } from "@/src/utils/pin-confirmation";
import { useFormAction } from "./useFormAction";
import { useRequestId } from "./useRequestId";

export function useDeskPinForm(card: string, onSaved: () => void) {
  const form = useForm({
    resolver: zodResolver(pinConfirmationSchema),
    defaultValues: { pin: "", repeatedPin: "" },
  });
  const getRequestId = useRequestId();
  const action = useFormAction(form, async ({ pin }) => {
    await callFunction("resetMemberPin", { card, newPin: pin, requestId: getRequestId({ pin }) });
    onSaved();
  });

  return { ...action, control: form.control, setFocus: form.setFocus };
}
