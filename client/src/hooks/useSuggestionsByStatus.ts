import type { SuggestionStatus } from "@lamplight/contracts";
import { fetchSuggestionsByStatus, type SuggestionCursor } from "@/src/services/suggestions";
import { usePagedList } from "./usePagedList";

export function useSuggestionsByStatus(status: SuggestionStatus) {
  return usePagedList(["suggestionsByStatus", status], (cursor?: SuggestionCursor) =>
    fetchSuggestionsByStatus(status, cursor)
  );
}
