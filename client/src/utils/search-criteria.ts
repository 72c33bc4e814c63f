import type { ItemType, SearchFilters, SearchPageSize, SearchSort } from "@lamplight/contracts";

/** What the filter sheet edits. */
export interface SearchOptions {
  filters: SearchFilters;
  sort: SearchSort;
  pageSize: SearchPageSize;
}

export interface SearchCriteria extends SearchOptions {
  query: string;
  page: number;
}

interface ActiveFilter {
  label: string;
  /** The filters that are left when this one is removed. */
  remainingFilters: SearchFilters;
}

export const SORT_LABELS: Record<SearchSort, string> = {
  relevance: "Relevance",
  newest: "Newest",
  title: "Title",
};

function describeYears({ yearFrom, yearTo }: SearchFilters): string | undefined {
  if (yearFrom === undefined) return yearTo === undefined ? undefined : `Up to ${yearTo}`;
  if (yearTo === undefined) return `From ${yearFrom}`;
  return yearFrom === yearTo ? `Year ${yearFrom}` : `${yearFrom}–${yearTo}`;
}

export function listActiveFilters(
  filters: SearchFilters,
  itemTypes: ItemType[] = []
): ActiveFilter[] {
  const { author, subject, itemType, availableOnly } = filters;
  const activeFilters: ActiveFilter[] = [];
  const addFilter = (label: string, removal: SearchFilters) =>
    activeFilters.push({ label, remainingFilters: { ...filters, ...removal } });

  const years = describeYears(filters);
  const itemTypeName = itemTypes.find(({ code }) => code === itemType)?.name ?? itemType;
  if (availableOnly) addFilter("Available only", { availableOnly: undefined });
  if (author) addFilter(`Author: ${author}`, { author: undefined });
  if (subject) addFilter(`Subject: ${subject}`, { subject: undefined });
  if (years) addFilter(years, { yearFrom: undefined, yearTo: undefined });
  if (itemTypeName) addFilter(itemTypeName, { itemType: undefined });
  return activeFilters;
}

export function hasFilters(filters: SearchFilters): boolean {
  return listActiveFilters(filters).length > 0;
}

export function isBlankSearch({ query, filters }: SearchCriteria): boolean {
  return query.trim() === "" && !hasFilters(filters);
}
