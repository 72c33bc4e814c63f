import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useSuggestionForm } from "@/src/hooks/useSuggestionForm";
import type { Suggestion } from "@/src/services/suggestions";
import { showToast } from "@/src/stores/toast-store";
import { Button } from "../ui/button";
import { FormSheet } from "../ui/form-sheet";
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
      error={form.error}
      onClose={onClose}
      footer={
        <Button
          label="Save changes"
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
