import type { Biblio, BiblioItem, CallableResponse, SearchResult } from "@lamplight/contracts";

type SearchResponse = CallableResponse<"searchCatalogue">;

export function buildSearchResult(overrides: Partial<SearchResult> = {}): SearchResult {
  return {
    biblioId: 7,
    title: "Computer networks",
    originalTitle: null,
    author: "Tanenbaum, Andrew S.",
    year: 2011,
    edition: "5th ed.",
    available: 2,
    total: 5,
    nextDueDate: null,
    ...overrides,
  };
}

export function buildSearchResponse(overrides: Partial<SearchResponse> = {}): SearchResponse {
  const results = overrides.results ?? [buildSearchResult()];
  return {
    total: results.length,
    isTotalApproximate: false,
    results,
    correctedQuery: null,
    suggestedQuery: null,
    itemTypes: [{ code: "REF", name: "Reference" }],
    ...overrides,
  };
}

export function buildBiblioItem(itemId: number, overrides: Partial<BiblioItem> = {}): BiblioItem {
  return {
    itemId,
    barcode: `B${itemId}`,
    callNumber: "004.6 TAN",
    location: "General stacks",
    status: "available",
    statusReason: null,
    dueDate: null,
    ...overrides,
  };
}

export function buildBiblio(overrides: Partial<Biblio> = {}): Biblio {
  return {
    ...buildSearchResult(),
    authors: ["Tanenbaum, Andrew S.", "Wetherall, David"],
    publisher: "Pearson",
    isbn: "9780132126953",
    callNumber: "004.6 TAN",
    subjects: ["Data transmission"],
    items: [buildBiblioItem(1)],
    ...overrides,
  };
}
