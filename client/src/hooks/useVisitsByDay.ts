import type { DateRange } from "@lamplight/contracts";
import { callFunction } from "@/src/services/call-function";
import { getDateRangeError } from "@/src/utils/date-range";
import { usePagedList } from "./usePagedList";

/** Reads nothing while `range` is invalid. */
export function useVisitsByDay(range: DateRange) {
  return usePagedList(
    getDateRangeError(range) ? null : ["visitsByDay", range],
    async (page: number | undefined) => {
      const { days, nextPage, ...summary } = await callFunction("getVisitsByDay", {
        ...range,
        page,
      });
      return { items: days, nextCursor: nextPage, summary };
    }
  );
}
