import { callFunction } from "@/src/services/call-function";
import { usePagedList } from "./usePagedList";

export function usePendingApplications(query: string) {
  return usePagedList(
    ["listApplications", query],
    async (cursor: string | undefined) => {
      const { applications, nextCursor } = await callFunction("listApplications", {
        query,
        cursor,
      });
      return { items: applications, nextCursor };
    },
    { keepPreviousData: true }
  );
}
