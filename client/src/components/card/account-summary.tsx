import type { Member } from "@lamplight/contracts";
import { useFormatters } from "@/src/hooks/useFormatters";
import { formatCount } from "@/src/utils/text";
import { Badge } from "../ui/badge";
import { Card } from "../ui/card";
import { IconDisc } from "../ui/icon-disc";
import { ListRow } from "../ui/list-row";

export function AccountSummary({ member, onPress }: { member: Member; onPress(): void }) {
  const { formatMoney } = useFormatters();
  const { loanCount, overdueCount, finesTotal } = member;
  return (
    <Card padded={false}>
      <ListRow
        leading={<IconDisc icon="book-outline" />}
        title={loanCount === 0 ? "No books out" : `${formatCount(loanCount, "book")} out`}
        subtitle={finesTotal > 0 ? `${formatMoney(finesTotal)} to pay` : "Nothing to pay"}
        trailing={overdueCount > 0 && <Badge tone="danger" label={`${overdueCount} overdue`} />}
        onPress={onPress}
      />
    </Card>
  );
}
