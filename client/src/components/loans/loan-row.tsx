import type { Loan } from "@lamplight/contracts";
import { View } from "react-native";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useToday } from "@/src/hooks/useToday";
import { formatDate } from "@/src/utils/dates";
import { getDueStatus } from "@/src/utils/due-status";
import { Badge } from "../ui/badge";
import { Card } from "../ui/card";
import { Text } from "../ui/text";

const URGENCY_COLORS = { overdue: "bad", soon: "lampInk", later: "inkSoft" } as const;

export function LoanRow({ loan, onPress }: { loan: Loan; onPress?(): void }) {
  const { formatMoney } = useFormatters();
  const { urgency, label } = getDueStatus(loan.dueDate, useToday());

  return (
    <Card onPress={onPress} className="gap-3">
      <View>
        <Text weight="semibold" numberOfLines={3}>
          {loan.title}
        </Text>
        {loan.author ? (
          <Text variant="detail" color="inkSoft" numberOfLines={1}>
            {loan.author}
          </Text>
        ) : null}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-divider pt-3">
        <View>
          <Text variant="label" tabular>
            Due {formatDate(loan.dueDate)}
          </Text>
          <Text variant="label" color={URGENCY_COLORS[urgency]} tabular>
            {label}
          </Text>
        </View>
        <View className="items-end gap-0.5">
          {urgency === "overdue" && <Badge tone="danger" icon="alert-circle" label="Overdue" />}
          {loan.fine > 0 && (
            <Text variant="label" weight="semibold" color="bad" tabular>
              Fine {formatMoney(loan.fine)}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}
