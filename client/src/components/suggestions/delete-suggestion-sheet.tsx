import { useDeleteSuggestion } from "@/src/hooks/useDeleteSuggestion";
import type { Suggestion } from "@/src/services/suggestions";
import { showToast } from "@/src/stores/toast-store";
import { ConfirmSheet } from "../ui/confirm-sheet";

interface DeleteSuggestionSheetProps {
  suggestion: Suggestion;
  onClose(): void;
}

export function DeleteSuggestionSheet({ suggestion, onClose }: DeleteSuggestionSheetProps) {
  const deletion = useDeleteSuggestion(suggestion.id, () => {
    showToast("Suggestion deleted");
    onClose();
  });

  return (
    <ConfirmSheet
      visible
      destructive
      title="Delete this suggestion?"
      message={`The library will no longer see your suggestion of “${suggestion.title}”.`}
      confirmLabel="Yes, delete"
      busy={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.run}
      onCancel={onClose}
    />
  );
}
