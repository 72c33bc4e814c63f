import type { SearchResult } from "@lamplight/contracts";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import type { CatalogueSearch } from "@/src/hooks/useCatalogueSearch";
import type { UpdateCriteria } from "@/src/hooks/useSearchCriteria";
import { hasFilters, isBlankSearch } from "@/src/utils/search-criteria";
import { ErrorState } from "../ui/error-state";
import { Skeleton } from "../ui/skeleton";
import { NoResults } from "./no-results";
import { RecentSearches } from "./recent-searches";
import { ResultList } from "./result-list";

interface SearchContentProps {
  search: CatalogueSearch;
  /** There is nothing valid to search for. */
  isIdle: boolean;
  onChange: UpdateCriteria;
  onOpen(result: SearchResult): void;
}

function ScrollArea({ children }: { children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-4 pb-4 pt-2">
      {children}
    </ScrollView>
  );
}

/** Shows the last reply, so earlier results stay while the next ones load. */
export function SearchContent({ search, isIdle, onChange, onOpen }: SearchContentProps) {
  const { outcome, refresh, isRefreshing } = search;
  if (isIdle) {
    return (
      <ScrollArea>
        <RecentSearches onSelect={(query) => onChange({ query })} />
      </ScrollArea>
    );
  }
  if (!outcome || isBlankSearch(outcome.criteria)) {
    return (
      <ScrollArea>
        <Skeleton />
      </ScrollArea>
    );
  }
  if ("error" in outcome) {
    return (
      <ScrollArea>
        <ErrorState
          title={outcome.error.code === "CATALOGUE_PREPARING" ? "Almost ready" : "Could not search"}
          error={outcome.error}
          isRetrying={isRefreshing}
          onRetry={refresh}
        />
      </ScrollArea>
    );
  }

  const { criteria, response } = outcome;
  if (response.total === 0) {
    return (
      <ScrollArea>
        <NoResults
          isFiltered={hasFilters(criteria.filters)}
          suggestedQuery={response.suggestedQuery}
          onChange={onChange}
        />
      </ScrollArea>
    );
  }
  return (
    <ResultList
      criteria={criteria}
      response={response}
      isRefreshing={isRefreshing}
      onRefresh={refresh}
      onPageChange={(page) => onChange({ page })}
      onOpen={onOpen}
    />
  );
}
