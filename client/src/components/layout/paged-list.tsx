import type { FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import type { usePagedList } from "@/src/hooks/usePagedList";
import { ErrorNotice } from "../ui/error-notice";
import { ErrorState } from "../ui/error-state";
import { LoadMoreFooter } from "../ui/load-more-footer";
import { Skeleton } from "../ui/skeleton";
import { List } from "./list";

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, "renderItem" | "keyExtractor"> {
  list: Omit<ReturnType<typeof usePagedList<Item, unknown>>, "mutate" | "summary">;
  /** Scrolls with the rows, and stays mounted in every state. */
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A List of a `usePagedList` result, with its loading, empty and error states and "Show more". */
export function PagedList<Item>({ list, header, emptyState, ...rowProps }: PagedListProps<Item>) {
  const isOnline = useIsOnline();
  const { items, error, isLoading, isRefreshing, refresh } = list;
  // While offline, the screen's banner already says why the rows are not current.
  const hasStaleRows = error !== undefined && items.length > 0 && isOnline;

  function renderPlaceholder() {
    if (error) return <ErrorState error={error} onRetry={refresh} isRetrying={isRefreshing} />;
    return isLoading ? <Skeleton /> : emptyState;
  }

  return (
    <>
      {hasStaleRows && (
        <View className="px-4 pb-2">
          <ErrorNotice error={error} onRetry={refresh} isRetrying={isRefreshing} />
        </View>
      )}
      <List
        data={items}
        ListHeaderComponent={header}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={<LoadMoreFooter list={list} disabled={!isOnline} />}
        refreshing={isRefreshing}
        onRefresh={refresh}
        {...rowProps}
      />
    </>
  );
}
