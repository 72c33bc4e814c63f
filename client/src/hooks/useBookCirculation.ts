import type { DateRange } from "@lamplight/contracts";
import { callFunction } from "@/src/services/call-function";
import { getDateRangeError } from "@/src/utils/date-range";
import { usePagedList } from "./usePagedList";

/** Reads nothing while `range` is invalid. */
export function useBookCirculation(range: DateRange) {
  return usePagedList(
    getDateRangeError(range) ? null : ["bookCirculation", range],
    async (page: number | undefined) => {
      const { titles, nextPage, ...summary } = await callFunction("getBookCirculation", {
        ...range,
        page,
      });
      return { items: titles, nextCursor: nextPage, summary };
    }
  );
}
