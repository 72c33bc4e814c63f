import { deleteSuggestion } from "@/src/services/suggestions";
import { useAction } from "./useAction";

export function useDeleteSuggestion(id: string, onDeleted: () => void) {
  return useAction(async () => {
    await deleteSuggestion(id);
    onDeleted();
  });
}
