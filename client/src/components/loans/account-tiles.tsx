import type { CallableResponse } from "@lamplight/contracts";
import { View } from "react-native";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useToday } from "@/src/hooks/useToday";
import { getDueStatus } from "@/src/utils/due-status";
import { StatTile } from "../ui/stat-tile";

export function AccountTiles({ account }: { account: CallableResponse<"getLoans"> }) {
  const { formatMoney } = useFormatters();
  const today = useToday();
  const { loans, finesTotal } = account;
  const overdueCount = loans.filter(
    (loan) => getDueStatus(loan.dueDate, today).urgency === "overdue"
  ).length;

  return (
    <View className="flex-row flex-wrap gap-2">
      <StatTile label="Books out" value={loans.length} />
      <StatTile label="Past due" value={overdueCount} tone={overdueCount > 0 ? "danger" : "info"} />
      <StatTile
        label={finesTotal < 0 ? "In credit" : "Fines total"}
        value={formatMoney(Math.abs(finesTotal))}
        tone={finesTotal > 0 ? "warning" : "info"}
      />
    </View>
  );
}
