import { searchQuerySchema, type SearchResult } from "@lamplight/contracts";
import { useEffect } from "react";
import { Keyboard } from "react-native";
import type { ScreenProps } from "@/app/routes";
import { Screen } from "@/src/components/layout/screen";
import { SearchContent } from "@/src/components/search/search-content";
import { SearchToolbar } from "@/src/components/search/search-toolbar";
import { useCatalogueSearch } from "@/src/hooks/useCatalogueSearch";
import { useRecentSearches } from "@/src/hooks/useRecentSearches";
import { useSearchCriteria } from "@/src/hooks/useSearchCriteria";
import { isBlankSearch } from "@/src/utils/search-criteria";

export function SearchScreen({ navigation, route }: ScreenProps<"Search">) {
  const [criteria, updateCriteria] = useSearchCriteria();
  const queryError = searchQuerySchema.safeParse(criteria.query).error?.issues[0]?.message;
  const search = useCatalogueSearch(queryError ? null : criteria);
  const { saveQuery } = useRecentSearches();
  const isIdle = queryError !== undefined || isBlankSearch(criteria);

  const { author, subject } = route.params ?? {};
  useEffect(() => {
    if (!author && !subject) return;
    updateCriteria({ query: "", filters: { author, subject } });
    // Clearing the parameters lets the same link start a search again.
    navigation.setParams({ author: undefined, subject: undefined });
  }, [author, subject, navigation, updateCriteria]);

  function openBook({ biblioId }: SearchResult): void {
    Keyboard.dismiss();
    saveQuery(criteria.query);
    navigation.navigate("BookDetail", { biblioId });
  }

  return (
    <Screen
      title="Search"
      scrollable={false}
      offlineMessage="Search needs a connection"
      toolbar={
        <SearchToolbar
          criteria={criteria}
          itemTypes={search.itemTypes}
          busy={search.isSearching && !isIdle}
          queryError={queryError}
          onChange={updateCriteria}
          onSubmit={() => saveQuery(criteria.query)}
        />
      }
    >
      <SearchContent search={search} isIdle={isIdle} onChange={updateCriteria} onOpen={openBook} />
    </Screen>
  );
}
