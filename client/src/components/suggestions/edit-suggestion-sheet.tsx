import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useSuggestionForm } from "@/src/hooks/useSuggestionForm";
import type { Suggestion } from "@/src/services/suggestions";
import { showToast } from "@/src/stores/toast-store";
import { FormSheet } from "../ui/form-sheet";
import { SubmitButton } from "../ui/submit-button";
import { SuggestionFields } from "./suggestion-fields";

interface EditSuggestionSheetProps {
  suggestion: Suggestion;
  onClose(): void;
}

export function EditSuggestionSheet({ suggestion, onClose }: EditSuggestionSheetProps) {
  const isOnline = useIsOnline();
  const form = useSuggestionForm({
    suggestion,
    onSaved() {
      showToast("Changes saved");
      onClose();
    },
  });

  return (
    <FormSheet
      title="Edit suggestion"
      isDirty={form.isDirty}
      busy={form.isSaving}
      onClose={onClose}
      footer={
        <SubmitButton
          label="Save changes"
          error={form.error}
          busy={form.isSaving}
          disabled={!isOnline}
          onPress={form.submit}
        />
      }
    >
      <SuggestionFields form={form} />
    </FormSheet>
  );
}
