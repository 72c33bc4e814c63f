import type { ScreenProps } from "@/app/routes";
import { BookSummary } from "@/src/components/book/book-summary";
import { CopyList } from "@/src/components/book/copy-list";
import { SearchLinks } from "@/src/components/book/search-links";
import { Screen } from "@/src/components/layout/screen";
import { EmptyState } from "@/src/components/ui/empty-state";
import { ErrorNotice } from "@/src/components/ui/error-notice";
import { ErrorState } from "@/src/components/ui/error-state";
import { Skeleton } from "@/src/components/ui/skeleton";
import { useCallable } from "@/src/hooks/useCallable";

type BookRead = ReturnType<typeof useCallable<"getBiblio">>;

function BookContent({ read }: { read: BookRead }) {
  const { data: book, error, refresh, isRefreshing } = read;
  if (error?.code === "TITLE_NOT_FOUND") {
    return (
      <EmptyState
        icon="book-outline"
        title={error.message}
        message="The library may have removed it. Go back and try another edition."
      />
    );
  }
  if (!book) {
    return error ? (
      <ErrorState error={error} isRetrying={isRefreshing} onRetry={refresh} />
    ) : (
      <Skeleton />
    );
  }

  return (
    <>
      <BookSummary book={book} showsAvailability={!error} />
      {/* After a failed refresh the call number is still right, but the copies may not be. */}
      {error ? (
        <ErrorNotice error={error} isRetrying={isRefreshing} onRetry={refresh} />
      ) : (
        <CopyList book={book} />
      )}
      <SearchLinks title="Subjects" filterName="subject" values={book.subjects} />
      <SearchLinks title="Other authors" filterName="author" values={book.authors.slice(1)} />
    </>
  );
}

function BookDetail({ biblioId }: { biblioId: number }) {
  const read = useCallable("getBiblio", { biblioId });
  return (
    <Screen
      title="Book details"
      offlineMessage="Availability may have changed"
      refreshing={read.isRefreshing}
      onRefresh={read.refresh}
    >
      <BookContent read={read} />
    </Screen>
  );
}

export function BookDetailScreen({ route }: ScreenProps<"BookDetail">) {
  // The screen stays mounted, so the key gives each book its own scroll position and state.
  return <BookDetail key={route.params.biblioId} biblioId={route.params.biblioId} />;
}
