import { Button } from "./button";

interface LoadMoreFooterProps {
  /** The result of usePagedList. */
  list: { hasMore: boolean; isLoadingMore: boolean; loadMore(): void };
  disabled?: boolean;
}

export function LoadMoreFooter({ list, disabled }: LoadMoreFooterProps) {
  if (!list.hasMore) return null;
  return (
    <Button
      variant="secondary"
      compact
      label="Show more"
      busy={list.isLoadingMore}
      disabled={disabled}
      onPress={list.loadMore}
      className="mt-3"
    />
  );
}
