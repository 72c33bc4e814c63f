import type { ReactNode } from "react";
import { useFormatters } from "@/src/hooks/useFormatters";
import { Notice } from "../ui/notice";

interface UnconfirmedPaymentNoticeProps {
  /** Minor units. */
  amount: number;
  children?: ReactNode;
}

export function UnconfirmedPaymentNotice({ amount, children }: UnconfirmedPaymentNoticeProps) {
  const { formatMoney } = useFormatters();

  return (
    <Notice
      tone="warning"
      title={`Payment of ${formatMoney(amount)} not confirmed`}
      message="Koha may already have it. Retry finds out, and never pays twice."
    >
      {children}
    </Notice>
  );
}
