import { callFunction } from "@/src/services/call-function";
import { usePagedList } from "./usePagedList";

/** Reads nothing while `barcode` is empty. */
export function useBookHistory(barcode: string) {
  return usePagedList(
    barcode ? ["bookHistory", barcode] : null,
    async (page: number | undefined) => {
      const { loans, nextPage, ...summary } = await callFunction("getBookHistory", {
        barcode,
        page,
      });
      return { items: loans, nextCursor: nextPage, summary };
    }
  );
}
