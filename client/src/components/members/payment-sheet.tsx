import type { Member } from "@lamplight/contracts";
import { useFormatters } from "@/src/hooks/useFormatters";
import { usePaymentForm, type PaymentForm } from "@/src/hooks/usePaymentForm";
import { Button } from "../ui/button";
import { Fact } from "../ui/fact";
import { FormField } from "../ui/form-field";
import { FormSheet } from "../ui/form-sheet";
import { Notice } from "../ui/notice";
import { StatTile } from "../ui/stat-tile";
import { Text } from "../ui/text";
import { UnconfirmedPaymentNotice } from "./unconfirmed-payment-notice";

interface PaymentSheetProps {
  member: Member;
  /** Minor units. */
  balance: number;
  onClose(): void;
}

type PaymentStepProps = PaymentSheetProps & { form: PaymentForm };

function PaymentContent({ form, member, balance }: PaymentStepProps) {
  const { formatMoney } = useFormatters();
  const { control, request, confirmedBalance } = form;

  if (!request) {
    return (
      <>
        <Text color="inkSoft">
          {member.name} owes {formatMoney(balance)}.
        </Text>
        <FormField
          control={control}
          name="amount"
          label="Amount received"
          inputMode="decimal"
          selectTextOnFocus
        />
        <FormField
          control={control}
          name="note"
          label="Note (optional)"
          placeholder="Cash, receipt 1042"
          enterKeyHint="done"
          onSubmitEditing={() => form.startConfirmation()}
        />
      </>
    );
  }

  const amount = formatMoney(request.amount);
  if (confirmedBalance !== undefined) {
    return (
      <>
        <Notice tone="success" message={`Koha has recorded ${amount} from ${member.name}.`} />
        <StatTile
          label="Balance in Koha"
          value={formatMoney(confirmedBalance)}
          tone={confirmedBalance > 0 ? "warning" : "info"}
        />
      </>
    );
  }

  return (
    <>
      <StatTile label={`From ${member.name}, card ${member.cardNumber}`} value={amount} />
      {request.note ? <Fact label="Note" value={request.note} /> : null}
      <Text>This pays {amount} in Koha, and cannot be undone here.</Text>
      {form.isUnconfirmed && <UnconfirmedPaymentNotice amount={request.amount} />}
    </>
  );
}

function PaymentActions({ form, onClose }: PaymentStepProps) {
  const { request, isPending, isUnconfirmed, error } = form;
  if (!request) return <Button label="Continue" onPress={form.startConfirmation} />;
  if (form.confirmedBalance !== undefined) return <Button label="Done" onPress={onClose} />;

  return (
    <>
      <Button
        label={isUnconfirmed || error?.isRetryable ? "Retry" : "Confirm payment"}
        busy={isPending}
        onPress={() => form.sendPayment(request)}
      />
      {!isUnconfirmed && (
        <Button
          variant="text"
          label="Change the amount"
          disabled={isPending}
          onPress={form.cancelConfirmation}
        />
      )}
    </>
  );
}

export function PaymentSheet(props: PaymentSheetProps) {
  const form = usePaymentForm(props.member, props.balance);
  const isPaid = form.confirmedBalance !== undefined;

  return (
    <FormSheet
      title={isPaid ? "Payment recorded" : "Record a payment"}
      isDirty={form.isDirty && !isPaid && !form.isUnconfirmed}
      busy={form.isPending}
      // UnconfirmedPaymentNotice already explains NOT_CONFIRMED.
      error={form.error?.code === "NOT_CONFIRMED" ? undefined : form.error}
      onClose={props.onClose}
      footer={<PaymentActions {...props} form={form} />}
    >
      <PaymentContent {...props} form={form} />
    </FormSheet>
  );
}
