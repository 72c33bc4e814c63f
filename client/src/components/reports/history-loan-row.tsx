import type { HistoryLoan } from "@lamplight/contracts";
import { View } from "react-native";
import { useToday } from "@/src/hooks/useToday";
import { formatDate } from "@/src/utils/dates";
import { Badge } from "../ui/badge";
import { Card } from "../ui/card";
import { Text } from "../ui/text";

function LoanStatusBadge({ loan: { dueDate, returnDate } }: { loan: HistoryLoan }) {
  const today = useToday();
  if (returnDate === null) {
    return dueDate < today ? <Badge tone="danger" label="Overdue" /> : <Badge label="On loan" />;
  }
  return returnDate > dueDate ? (
    <Badge tone="warning" label={`Returned late, ${formatDate(returnDate)}`} />
  ) : (
    <Badge tone="success" label={`Returned ${formatDate(returnDate)}`} />
  );
}

export function HistoryLoanRow({ loan }: { loan: HistoryLoan }) {
  const { borrower, issueDate, dueDate } = loan;
  return (
    <Card accessible className="gap-2">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="medium" className="shrink">
            {borrower?.name ?? "Unknown member"}
          </Text>
          <Text variant="detail" color="inkSoft" tabular>
            {borrower?.cardNumber}
          </Text>
        </View>
        <Text variant="detail" color="inkSoft">
          {`Issued ${formatDate(issueDate)} · due ${formatDate(dueDate)}`}
        </Text>
      </View>
      <LoanStatusBadge loan={loan} />
    </Card>
  );
}
