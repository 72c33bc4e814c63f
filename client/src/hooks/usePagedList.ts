import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import useSWRInfinite from "swr/infinite";
import { toAppError, type AppError } from "@/src/utils/app-error";
import type { ReadKey, ReadOptions } from "./useRead";
import { useRefresh } from "./useRefresh";

export interface Page<Item, Cursor, Summary = undefined> {
  items: Item[];
  /** A page number or the last item's sort values, as plain data. Null on the last page. */
  nextCursor: Cursor | null;
  /** Totals of the whole list. Only the first page's value is used. */
  summary?: Summary;
}

/** Reads a list one page at a time. `fetchPage` gets no cursor for the first page. */
export function usePagedList<Item, Cursor, Summary = undefined>(
  key: ReadKey,
  fetchPage: (cursor: Cursor | undefined) => Promise<Page<Item, Cursor, Summary>>,
  { keepPreviousData = false, revalidateOnFocus = true }: ReadOptions = {}
) {
  const isFocused = useIsFocused();

  function getPageKey(_pageIndex: number, previousPage: Page<Item, Cursor, Summary> | null) {
    if (key === null || previousPage?.nextCursor === null) return null;
    return { key, cursor: previousPage?.nextCursor };
  }

  const {
    data: pages,
    error,
    isLoading,
    isValidating,
    size,
    setSize,
    mutate,
  } = useSWRInfinite<Page<Item, Cursor, Summary>, AppError>(
    getPageKey,
    ({ cursor }: { cursor?: Cursor }) =>
      fetchPage(cursor).catch((cause) => Promise.reject(toAppError(cause))),
    {
      keepPreviousData,
      revalidateOnMount: true,
      revalidateOnFocus: revalidateOnFocus && isFocused,
    }
  );
  const { refresh, isRefreshing } = useRefresh(mutate, revalidateOnFocus);

  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const pageCount = pages?.length ?? 0;
  const hasMore = (pages?.at(-1)?.nextCursor ?? null) !== null;
  const isLoadingMore = isValidating && pageCount > 0 && size > pageCount;

  function loadMore() {
    if (hasMore && !isLoadingMore) void setSize(pageCount + 1);
  }

  return {
    items,
    summary: pages?.[0]?.summary,
    error,
    isLoading,
    hasMore,
    isLoadingMore,
    loadMore,
    isRefreshing,
    refresh,
    mutate,
  };
}
