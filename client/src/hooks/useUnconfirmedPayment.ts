import type { CallableRequest } from "@lamplight/contracts";
import useSWR from "swr";
import { getSessionUser } from "@/src/stores/session-store";
import { useSession } from "./useSession";

export type PaymentRequest = CallableRequest<"recordPayment">;

/**
 * The member's payment whose outcome is unknown. It is kept in the session's cache, so it outlives
 * the payment sheet: entering it again would create a new requestId and could pay twice.
 */
export function useUnconfirmedPayment(memberId: string) {
  const { user } = useSession();
  const { data, mutate } = useSWR<PaymentRequest | null>(["unconfirmedPayment", memberId], null);

  return {
    unconfirmedPayment: data ?? null,
    setUnconfirmedPayment(request: PaymentRequest | null) {
      // swr discards the cache when the session ends, which can happen during a payment.
      if (user === getSessionUser()) void mutate(request, { revalidate: false });
    },
  };
}
