import type { CallableResponse, Charge } from "@lamplight/contracts";
import { View } from "react-native";
import { useFormatters } from "@/src/hooks/useFormatters";
import { formatDate } from "@/src/utils/dates";
import { Card } from "../ui/card";
import { Divider } from "../ui/divider";
import { IconDisc } from "../ui/icon-disc";
import { ListRow } from "../ui/list-row";
import { Text } from "../ui/text";
import { ChargeRow } from "./charge-row";

const KIND_LABELS = { overdueFine: "Overdue fine", otherCharge: "Charge", credit: "Credit" };

function describeCharge({ kind, date }: Charge): string {
  return date ? `${KIND_LABELS[kind]} · ${formatDate(date)}` : KIND_LABELS[kind];
}

/** Every part of the balance, then the library system's total. */
export function FinesStatement({ account }: { account: CallableResponse<"getLoans"> }) {
  const { formatMoney } = useFormatters();
  const finedLoans = account.loans.filter((loan) => loan.fine !== 0);

  if (account.finesTotal === 0 && finedLoans.length === 0) {
    return (
      <Card padded={false}>
        <ListRow leading={<IconDisc icon="checkmark" tone="success" />} title="No fines" />
      </Card>
    );
  }

  return (
    <Card role="group" aria-label="Fines statement" className="gap-3">
      {finedLoans.map((loan) => (
        <ChargeRow
          key={loan.loanId}
          description={loan.title}
          detail="Overdue fine · still on loan"
          amount={loan.fine}
        />
      ))}
      {account.charges.map((charge) => (
        <ChargeRow
          key={charge.chargeId}
          description={charge.description}
          detail={describeCharge(charge)}
          amount={charge.amount}
        />
      ))}
      <Divider />
      <View accessible className="flex-row justify-between gap-3">
        <Text variant="heading">Total</Text>
        <Text variant="heading" tabular>
          {formatMoney(account.finesTotal)}
        </Text>
      </View>
    </Card>
  );
}
