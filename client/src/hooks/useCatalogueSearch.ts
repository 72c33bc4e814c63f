import type { CallableResponse, ItemType } from "@lamplight/contracts";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { callFunction } from "@/src/services/call-function";
import { toAppError, type AppError } from "@/src/utils/app-error";
import { createLatestRunner } from "@/src/utils/latest-runner";
import type { SearchCriteria } from "@/src/utils/search-criteria";
import { useIsOnline } from "./useIsOnline";
import { useRefresh } from "./useRefresh";

export type SearchResponse = CallableResponse<"searchCatalogue">;

/** The last reply, with the criteria that it answers. */
type SearchOutcome =
  | { criteria: SearchCriteria; response: SearchResponse }
  | { criteria: SearchCriteria; error: AppError };

export type CatalogueSearch = ReturnType<typeof useCatalogueSearch>;

/**
 * Searches whenever `criteria` changes, and again when the screen returns to the front. Null skips
 * the search. One request is in flight at a time, so replies cannot arrive out of order. Unlike
 * useRead it keeps no cache, which would show an earlier search's counts as current.
 */
export function useCatalogueSearch(criteria: SearchCriteria | null) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState<SearchOutcome>();
  const [itemTypes, setItemTypes] = useState<ItemType[]>([]);

  const [runSearch] = useState(() =>
    createLatestRunner(async (sentCriteria: SearchCriteria) => {
      try {
        const response = await callFunction("searchCatalogue", sentCriteria);
        setOutcome({ criteria: sentCriteria, response });
        setItemTypes(response.itemTypes);
      } catch (error) {
        setOutcome({ criteria: sentCriteria, error: toAppError(error) });
      }
    })
  );

  // A blank search is sent too: it fetches the item types and starts a server instance early.
  useEffect(() => {
    if (!criteria || !isFocused || !isOnline) return;
    void runSearch(criteria);
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void runSearch(criteria);
    });
    return () => subscription.remove();
  }, [criteria, isFocused, isOnline, runSearch]);

  const { refresh, isRefreshing } = useRefresh(async () => criteria && runSearch(criteria), false);
  const isSearching = isOnline && criteria !== null && outcome?.criteria !== criteria;
  return { outcome, itemTypes, isSearching, refresh, isRefreshing };
}
