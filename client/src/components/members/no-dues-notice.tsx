import type { CallableResponse } from "@lamplight/contracts";
import { useFormatters } from "@/src/hooks/useFormatters";
import { Notice } from "../ui/notice";

interface NoDuesNoticeProps {
  account: CallableResponse<"getLoans">;
  /** True while `account` is being read again. Staff clear a leaving student on this notice. */
  isValidating: boolean;
}

export function NoDuesNotice({ account, isValidating }: NoDuesNoticeProps) {
  const { formatDateTime } = useFormatters();
  if (account.loans.length > 0 || account.finesTotal > 0) return null;

  if (isValidating) {
    return <Notice tone="neutral" icon="time" title="Checking dues" message="Asking Koha…" />;
  }
  return (
    <Notice
      tone="success"
      title="No dues"
      message={`Checked ${formatDateTime(account.checkedAt)}`}
    />
  );
}
