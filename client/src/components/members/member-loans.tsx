import type { Loan } from "@lamplight/contracts";
import { View } from "react-native";
import { LoanRow } from "../loans/loan-row";
import { EmptyState } from "../ui/empty-state";

export function MemberLoans({ loans }: { loans: Loan[] }) {
  if (loans.length === 0) {
    return (
      <EmptyState
        icon="book-outline"
        title="No loans"
        message="Issue books on the Circulation tab."
      />
    );
  }

  return (
    <View className="gap-3">
      {loans.map((loan) => (
        <LoanRow key={loan.loanId} loan={loan} />
      ))}
    </View>
  );
}
