import { useEffect, useMemo } from "react";
import { unstable_serialize as serializeKey, useSWRConfig } from "swr";
import { useAction } from "./useAction";
import { useRead, type ReadKey, type ReadOptions } from "./useRead";

export interface Page<Item, Cursor, Summary = undefined> {
  items: Item[];
  /** A page number or the last item's sort values, as plain data. Null on the last page. */
  nextCursor: Cursor | null;
  /** Totals of the whole list. Only the first page's value is used. */
  summary?: Summary;
}

function isSameCursor(first: unknown, second: unknown): boolean {
  return serializeKey([first]) === serializeKey([second]);
}

/**
 * Reads a list one page at a time. `fetchPage` gets no cursor for the first page. It does not use
 * swr/infinite: on a phone, Metro resolves that to a second copy of swr, whose cache would outlive
 * the session.
 */
export function usePagedList<Item, Cursor, Summary = undefined>(
  key: ReadKey,
  fetchPage: (cursor: Cursor | undefined) => Promise<Page<Item, Cursor, Summary>>,
  options?: ReadOptions
) {
  type Pages = Page<Item, Cursor, Summary>[];
  const { cache, mutate: mutateByKey } = useSWRConfig();

  async function fetchLoadedPages(): Promise<Pages> {
    const pageCount: number = cache.get(serializeKey(key))?.data?.length ?? 1;
    let page = await fetchPage(undefined);
    const fetchedPages = [page];
    while (page.nextCursor !== null && fetchedPages.length < pageCount) {
      page = await fetchPage(page.nextCursor);
      fetchedPages.push(page);
    }
    return fetchedPages;
  }

  const { data: pages, ...read } = useRead(key, fetchLoadedPages, options);
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const nextCursor = pages?.at(-1)?.nextCursor ?? null;

  const { reset: clearNextPageError, ...nextPage } = useAction(async () => {
    // While a new key is loading, `pages` may belong to the previous key.
    if (nextCursor === null || read.isLoading) return;
    const page = await fetchPage(nextCursor);
    // A refresh may have replaced the pages meanwhile, and `page` would not follow them.
    const appendPage = (currentPages: Pages = []) =>
      isSameCursor(currentPages.at(-1)?.nextCursor, nextCursor)
        ? [...currentPages, page]
        : currentPages;
    await mutateByKey<Pages>(key, appendPage, { revalidate: false });
  });

  useEffect(clearNextPageError, [clearNextPageError, pages, read.isRefreshing]);

  return {
    items,
    summary: pages?.[0]?.summary,
    error: read.error ?? nextPage.error,
    isLoading: read.isLoading,
    hasMore: nextCursor !== null,
    isLoadingMore: nextPage.isPending,
    loadMore: () => void nextPage.run(),
    isRefreshing: read.isRefreshing,
    refresh: read.refresh,
    mutate: read.mutate,
  };
}
