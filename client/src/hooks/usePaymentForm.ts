import { zodResolver } from "@hookform/resolvers/zod";
import {
  describeOverpayment,
  paymentFormSchema,
  toMajorUnits,
  type Member,
} from "@lamplight/contracts";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { callFunction } from "@/src/services/call-function";
import { createRequestId } from "@/src/utils/request-id";
import { useAction } from "./useAction";
import { useLibraryProfile } from "./useSession";
import { useUnconfirmedPayment, type PaymentRequest } from "./useUnconfirmedPayment";

export type PaymentForm = ReturnType<typeof usePaymentForm>;

/** A payment in three steps: enter it, confirm it, and show the balance that Koha reports. */
export function usePaymentForm({ memberId, cardNumber }: Member, balance: number) {
  const { currency } = useLibraryProfile();
  const form = useForm({
    resolver: zodResolver(paymentFormSchema),
    defaultValues: { amount: toMajorUnits(balance).toFixed(2).replace(".00", ""), note: "" },
  });
  const { unconfirmedPayment, setUnconfirmedPayment } = useUnconfirmedPayment(memberId);
  const [request, setRequest] = useState(unconfirmedPayment);
  const action = useAction((payment: PaymentRequest) => callFunction("recordPayment", payment));

  const startConfirmation = form.handleSubmit(({ amount, note }) => {
    if (amount > balance) {
      form.setError("amount", { message: describeOverpayment(balance, currency) });
    } else {
      setRequest({ card: cardNumber, amount, note, requestId: createRequestId() });
    }
  });

  async function sendPayment(payment: PaymentRequest) {
    const result = await action.run(payment);
    const isSettled = result.ok || !result.error.isRetryable;
    if (isSettled) setUnconfirmedPayment(null);
    else if (result.error.isUnconfirmed) setUnconfirmedPayment(payment);
  }

  function cancelConfirmation() {
    action.reset();
    setRequest(null);
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    /** The payment to confirm. Null while it is being entered. */
    request,
    startConfirmation,
    cancelConfirmation,
    sendPayment,
    isPending: action.isPending,
    isUnconfirmed: unconfirmedPayment !== null,
    error: action.error,
    confirmedBalance: action.data?.finesTotal,
  };
}
