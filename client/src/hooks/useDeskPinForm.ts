import { zodResolver } from "@hookform/resolvers/zod";
import { newPinSchema } from "@lamplight/contracts";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { callFunction } from "@/src/services/call-function";
import { useFormAction } from "./useFormAction";
import { useRequestId } from "./useRequestId";

const pinFormSchema = z
  .object({ newPin: newPinSchema, confirmPin: z.string().trim() })
  .refine(({ newPin, confirmPin }) => newPin === confirmPin, {
    path: ["confirmPin"],
    error: "The two PINs do not match.",
  });

export function useDeskPinForm(card: string, onSaved: () => void) {
  const form = useForm({
    resolver: zodResolver(pinFormSchema),
    defaultValues: { newPin: "", confirmPin: "" },
  });
  const getRequestId = useRequestId();
  const action = useFormAction(form, async ({ newPin }) => {
    await callFunction("resetMemberPin", { card, newPin, requestId: getRequestId({ newPin }) });
    onSaved();
  });

  return { ...action, control: form.control, setFocus: form.setFocus };
}
