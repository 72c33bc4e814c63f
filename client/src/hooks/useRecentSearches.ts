import { searchQuerySchema } from "@lamplight/contracts";
import { recentSearchesEntry } from "@/src/services/search-storage";
import { useMemberCache } from "./useMemberCache";

const MAX_RECENT_SEARCHES = 8;

export function useRecentSearches() {
  const { value: queries = [], setValue: setQueries } = useMemberCache(recentSearchesEntry);

  function saveQuery(text: string): void {
    const query = searchQuerySchema.safeParse(text).data;
    if (!query) return;
    const otherQueries = queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
    setQueries([query, ...otherQueries].slice(0, MAX_RECENT_SEARCHES));
  }

  return { queries, saveQuery, clearQueries: () => setQueries([]) };
}
