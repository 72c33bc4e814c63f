import type { Member } from "@lamplight/contracts";
import { useFormatters } from "@/src/hooks/useFormatters";
import { formatCount } from "@/src/utils/text";
import { Card } from "../ui/card";
import { IconDisc } from "../ui/icon-disc";
import { ListRow } from "../ui/list-row";

export function AccountSummary({ member, onPress }: { member: Member; onPress(): void }) {
  const { formatMoney } = useFormatters();
  const { loanCount, overdueCount, finesTotal } = member;
  const balance = finesTotal > 0 ? `${formatMoney(finesTotal)} to pay` : "Nothing to pay";
  return (
    <Card padded={false}>
      <ListRow
        leading={<IconDisc icon="book-outline" tone={overdueCount > 0 ? "danger" : "info"} />}
        title={loanCount === 0 ? "No books out" : `${formatCount(loanCount, "book")} out`}
        subtitle={overdueCount > 0 ? `${overdueCount} overdue · ${balance}` : balance}
        onPress={onPress}
      />
    </Card>
  );
}
