import { DEFAULT_SEARCH_PAGE_SIZE, type SearchPageSize } from "@lamplight/contracts";
import { defineMemberCacheEntry } from "./member-cache";
import { definePreference } from "./preferences";

export const pageSizePreference = definePreference<SearchPageSize>(
  "searchPageSize",
  1,
  DEFAULT_SEARCH_PAGE_SIZE
);

export const recentSearchesEntry = defineMemberCacheEntry<string[]>("recentSearches", 1);
