import {
  countPendingSuggestions,
  fetchMemberSuggestions,
  type SuggestionCursor,
} from "@/src/services/suggestions";
import { usePagedList } from "./usePagedList";
import { useRead } from "./useRead";
import { useSession } from "./useSession";

export function useOwnSuggestions() {
  const { userId } = useSession().user;
  const list = usePagedList(["ownSuggestions"], (cursor?: SuggestionCursor) =>
    fetchMemberSuggestions(userId, cursor)
  );
  // A pending suggestion can be on a page that is not loaded, so the count is a separate read.
  const pendingCount = useRead(["pendingSuggestionCount"], () => countPendingSuggestions(userId));

  return {
    ...list,
    pendingCount: pendingCount.data,
    async refresh() {
      await Promise.all([list.refresh(), pendingCount.mutate()]);
    },
    /** Reads again after a write, without the pull-to-refresh indicator. */
    async revalidate() {
      await Promise.all([list.mutate(), pendingCount.mutate()]);
    },
  };
}
