import { REJECT_REASON_MAX_LENGTH, type Application } from "@lamplight/contracts";
import { useRejectionForm, type Decision } from "@/src/hooks/useApplicationDecision";
import { FormField } from "../ui/form-field";
import { FormSheet } from "../ui/form-sheet";
import { SubmitButton } from "../ui/submit-button";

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

  return (
    <FormSheet
      title="Reject application"
      isDirty={isDirty}
      busy={isPending}

      onClose={onClose}
      footer={
        <SubmitButton
          variant="danger"
          label="Reject application"
          error={error}
          busy={isPending}
          onPress={submit}
        />
      }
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
