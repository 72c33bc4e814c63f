import { zodResolver } from "@hookform/resolvers/zod";
import { cardNumberSchema } from "@lamplight/contracts";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { callFunction } from "@/src/services/call-function";
import type { VerifiedCode } from "@/src/services/pin-reset";
import { pinConfirmationSchema } from "@/src/utils/pin-confirmation";
import { useFormAction } from "./useFormAction";

const formSchema = z.object({ card: cardNumberSchema.optional() }).and(pinConfirmationSchema);

export interface ResetPinFormOptions {
  verifiedCode: VerifiedCode;
  onSaved(cardNumber: string): void;
}

export function useResetPinForm({ verifiedCode, onSaved }: ResetPinFormOptions) {
  const { mobile, code, isCardRequired } = verifiedCode;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { pin: "", repeatedPin: "", ...(isCardRequired && { card: "" }) },
  });
  const confirmation = useFormAction(form, async ({ pin: newPin, card }) => {
    const { cardNumber } = await callFunction("confirmPinReset", { mobile, code, newPin, card });
    onSaved(cardNumber);
  });
  return { ...confirmation, control: form.control };
}
