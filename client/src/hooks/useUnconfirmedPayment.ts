import type { CallableRequest } from "@lamplight/contracts";
import useSWR from "swr";

export type PaymentRequest = CallableRequest<"recordPayment">;

/**
 * The member's payment whose outcome is unknown. It is kept in the session's cache, so it outlives
 * the payment sheet: entering it again would create a new requestId and could pay twice.
 */
export function useUnconfirmedPayment(memberId: string) {
  const { data, mutate } = useSWR<PaymentRequest | null>(["unconfirmedPayment", memberId], null);

  return {
    unconfirmedPayment: data ?? null,
    setUnconfirmedPayment(request: PaymentRequest | null) {
      void mutate(request, { revalidate: false });
    },
  };
}
