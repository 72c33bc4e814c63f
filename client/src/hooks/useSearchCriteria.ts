import { useCallback, useState } from "react";
import { pageSizePreference } from "@/src/services/search-storage";
import type { SearchCriteria } from "@/src/utils/search-criteria";

/** A change returns to the first page, unless it sets `page` itself. */
export type UpdateCriteria = (changes: Partial<SearchCriteria>) => void;

export function useSearchCriteria(): [SearchCriteria, UpdateCriteria] {
  const [criteria, setCriteria] = useState<SearchCriteria>(() => ({
    query: "",
    filters: {},
    sort: "relevance",
    pageSize: pageSizePreference.read(),
    page: 1,
  }));

  const updateCriteria: UpdateCriteria = useCallback((changes) => {
    if (changes.pageSize) pageSizePreference.write(changes.pageSize);
    setCriteria((current) => ({ ...current, page: 1, ...changes }));
  }, []);

  return [criteria, updateCriteria];
}
