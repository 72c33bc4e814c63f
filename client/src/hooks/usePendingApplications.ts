import { loadPendingApplications } from "@/src/services/applications";
import { usePagedList } from "./usePagedList";

export function usePendingApplications(query: string) {
  return usePagedList(
    ["listApplications", query],
    (cursor: string | undefined) => loadPendingApplications(query, cursor),
    { keepPreviousData: true }
  );
}
