import type { SearchResult } from "@lamplight/contracts";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import type { SearchResponse } from "@/src/hooks/useCatalogueSearch";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import type { SearchCriteria } from "@/src/utils/search-criteria";
import { formatCount } from "@/src/utils/text";
import { List } from "../layout/list";
import { Notice } from "../ui/notice";
import { Pager } from "../ui/pager";
import { Text } from "../ui/text";
import { ResultRow } from "./result-row";

interface ResultListProps {
  /** The criteria that `response` answers. */
  criteria: SearchCriteria;
  response: SearchResponse;
  isRefreshing: boolean;
  onRefresh(): void;
  onPageChange(page: number): void;
  onOpen(result: SearchResult): void;
}

function ResultSummary({ response }: { response: SearchResponse }) {
  const count = formatCount(response.total, "result");
  const summary = response.isTotalApproximate ? `About ${count}` : count;
  useAnnouncement(summary);
  return (
    <View className="gap-3 pb-3">
      {response.correctedQuery ? (
        <Notice message={`Showing results for “${response.correctedQuery}”`} />
      ) : null}
      <Text variant="label" color="inkSoft" tabular>
        {summary}
      </Text>
    </View>
  );
}

export function ResultList({
  criteria,
  response,
  isRefreshing,
  onRefresh,
  onPageChange,
  onOpen,
}: ResultListProps) {
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  // Loans can empty the last page while it is open. The pager then still leads back.
  const pageCount = Math.max(criteria.page, Math.ceil(response.total / criteria.pageSize));

  // A refresh, as on coming back from a book, has the same criteria and so keeps the position.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  return (
    <List
      ref={listRef}
      data={response.results}
      keyExtractor={(result) => String(result.biblioId)}
      renderItem={({ item }) => <ResultRow result={item} onPress={() => onOpen(item)} />}
      keyboardDismissMode="on-drag"
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      ListHeaderComponent={<ResultSummary response={response} />}
      ListEmptyComponent={<Notice message="The books on this page are no longer available." />}
      ListFooterComponent={
        <Pager
          page={criteria.page}
          pageCount={pageCount}
          disabled={!isOnline}
          onChange={onPageChange}
        />
      }
    />
  );
}
