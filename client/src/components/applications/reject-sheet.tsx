import { REJECT_REASON_MAX_LENGTH, type Application } from "@lamplight/contracts";
import { useRejectionForm, type Decision } from "@/src/hooks/useApplicationDecision";
import { Button } from "../ui/button";
import { FormField } from "../ui/form-field";
import { FormSheet } from "../ui/form-sheet";

interface RejectSheetProps {
  application: Application;
  onDecided(decision: Decision): void;
  onClose(): void;
}

export function RejectSheet({ application, onDecided, onClose }: RejectSheetProps) {
  const { control, submit, isDirty, isPending, error } = useRejectionForm(
    application.id,
    onDecided
  );
  const submitLabel = error?.isRetryable ? "Retry" : "Reject application";
  return (
    <FormSheet
      title="Reject application"
      isDirty={isDirty}
      busy={isPending}
      error={error}
      onClose={onClose}
      footer={<Button variant="danger" label={submitLabel} busy={isPending} onPress={submit} />}
    >
      <FormField
        control={control}
        name="reason"
        label="Reason"
        hint={`${application.name} sees this, and can apply again.`}
        characterLimit={REJECT_REASON_MAX_LENGTH}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
