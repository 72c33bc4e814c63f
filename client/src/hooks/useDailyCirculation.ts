import { callFunction } from "@/src/services/call-function";
import { hasActivity } from "@/src/utils/hourly-chart";
import { usePagedList } from "./usePagedList";

/** Lists the hours that had an issue or a return, all in one page. */
export function useDailyCirculation(date: string) {
  return usePagedList(["dailyCirculation", date], async () => {
    const day = await callFunction("getDailyCirculation", { date });
    return { items: day.hours.filter(hasActivity), nextCursor: null, summary: day };
  });
}
