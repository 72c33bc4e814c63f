import type { CallableResponse } from "@lamplight/contracts";
import { useFocusEffect } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import type { MemberAccountRead } from "@/src/hooks/useMemberAccount";
import { useMemberVisits } from "@/src/hooks/useMemberVisits";
import { useRecordVisit } from "@/src/hooks/useRecordVisit";
import { useUnconfirmedPayment } from "@/src/hooks/useUnconfirmedPayment";
import { Screen } from "../layout/screen";
import { AccountTiles } from "../loans/account-tiles";
import { FinesStatement } from "../loans/fines-statement";
import { Button } from "../ui/button";
import { ErrorNotice } from "../ui/error-notice";
import { SegmentedToggle } from "../ui/segmented-toggle";
import { VisitNotice } from "../visits/visit-notice";
import { DeskPinSheet } from "./desk-pin-sheet";
import { MemberLoans } from "./member-loans";
import { MemberProfile } from "./member-profile";
import { MemberVisits } from "./member-visits";
import { NoDuesNotice } from "./no-dues-notice";
import { PaymentSheet } from "./payment-sheet";
import { UnconfirmedPaymentNotice } from "./unconfirmed-payment-notice";

const SECTIONS = [
  { value: "loans", label: "Loans" },
  { value: "fines", label: "Fines" },
  { value: "visits", label: "Visits" },
] as const;

type Section = (typeof SECTIONS)[number]["value"];

interface MemberDetailProps {
  member: CallableResponse<"getMember">;
  account: CallableResponse<"getLoans">;
  /** The read that returned `member` and `account`. */
  accountRead: MemberAccountRead;
}

export function MemberDetail({ member, account, accountRead }: MemberDetailProps) {
  const { error, isValidating, isRefreshing, refresh } = accountRead;
  const isOnline = useIsOnline();
  const [section, setSection] = useState<Section>("loans");
  const [sheet, setSheet] = useState<"payment" | "pin" | null>(null);
  const visits = useMemberVisits(member.memberId);
  const recordVisit = useRecordVisit();
  const { unconfirmedPayment, setUnconfirmedPayment } = useUnconfirmedPayment(member.memberId);

  // The screen stays mounted, and an earlier "Visit logged" must not look like a new one.
  useFocusEffect(recordVisit.reset);

  async function handleRecordVisit() {
    await recordVisit.run(member.cardNumber);
    await visits.mutate();
  }

  function closePaymentSheet() {
    setSheet(null);
    void accountRead.mutate();
  }

  const footer = (
    <>
      <ErrorNotice error={recordVisit.error} />
      {recordVisit.data && <VisitNotice result={recordVisit.data} onDismiss={recordVisit.reset} />}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          compact
          label="Record visit"
          busy={recordVisit.isPending}
          disabled={!isOnline}
          onPress={handleRecordVisit}
          className="shrink grow"
        />
        {account.finesTotal > 0 && (
          <Button
            compact
            label="Record payment"
            // The sheet starts from the balance, so that must be current.
            disabled={!isOnline || isValidating || error !== undefined}
            onPress={() => setSheet("payment")}
            className="shrink grow"
          />
        )}
      </View>
    </>
  );

  return (
    <Screen
      title="Member"
      offlineMessage="These details may be out of date"
      refreshing={isRefreshing}
      onRefresh={() => Promise.all([refresh(), visits.mutate()])}
      footer={footer}
    >
      <ErrorNotice error={error} onRetry={refresh} isRetrying={isRefreshing} />
      {unconfirmedPayment && sheet === null && (
        <UnconfirmedPaymentNotice amount={unconfirmedPayment.amount}>
          <Button variant="text" label="Dismiss" onPress={() => setUnconfirmedPayment(null)} />
          <Button variant="text" label="Open payment" onPress={() => setSheet("payment")} />
        </UnconfirmedPaymentNotice>
      )}
      <MemberProfile member={member} onSetPin={() => setSheet("pin")} />
      {isOnline && !error && <NoDuesNotice account={account} isValidating={isValidating} />}
      <AccountTiles account={account} />
      <SegmentedToggle<Section>
        label="Show"
        options={SECTIONS}
        value={section}
        onChange={setSection}
      />
      {section === "loans" && <MemberLoans loans={account.loans} />}
      {section === "fines" && <FinesStatement account={account} />}
      {section === "visits" && <MemberVisits visits={visits} onDeleted={recordVisit.reset} />}
      {sheet === "payment" && (
        <PaymentSheet member={member} balance={account.finesTotal} onClose={closePaymentSheet} />
      )}
      {sheet === "pin" && <DeskPinSheet member={member} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
