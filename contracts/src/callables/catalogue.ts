import { z } from "zod";
import { libraryDateSchema } from "../fields/date";
import { createTextSchema } from "../fields/text";

export const CATALOGUE_REFUSAL_CODES = ["CATALOGUE_PREPARING", "TITLE_NOT_FOUND"] as const;

export const SEARCH_QUERY_MAX_LENGTH = 500;
export const SEARCH_PAGE_SIZES = [10, 20, 50] as const;
export const DEFAULT_SEARCH_PAGE_SIZE = 20;
export const SEARCH_SORTS = ["relevance", "newest", "title"] as const;

const MAX_PAGE = 1_000_000;
const YEAR_MESSAGE = "Enter a year such as 1999.";
const PAGE_MESSAGE = `The page must be a whole number from 1 to ${MAX_PAGE}.`;
const BIBLIO_ID_MESSAGE = "biblioId must be a positive 32-bit integer.";

const yearSchema = z.int(YEAR_MESSAGE).min(0, YEAR_MESSAGE).max(9999, YEAR_MESSAGE);

export const searchQuerySchema = createTextSchema("search query", SEARCH_QUERY_MAX_LENGTH);
export const searchPageSizeSchema = z.literal(
  SEARCH_PAGE_SIZES,
  "The page size must be 10, 20 or 50."
);
export const searchSortSchema = z.enum(SEARCH_SORTS, "Sort by relevance, newest or title.");

export const searchFiltersSchema = z
  .object({
    author: createTextSchema("author", SEARCH_QUERY_MAX_LENGTH).optional(),
    subject: createTextSchema("subject", SEARCH_QUERY_MAX_LENGTH).optional(),
    yearFrom: yearSchema.optional(),
    yearTo: yearSchema.optional(),
    /** The `code` of an item type. */
    itemType: createTextSchema("item type", 80).optional(),
    availableOnly: z.boolean().optional(),
  })
  .refine(({ yearFrom = 0, yearTo = Infinity }) => yearFrom <= yearTo, {
    path: ["yearTo"],
    message: "The end year cannot be before the start year.",
  });

const itemTypeSchema = z.object({ code: z.string(), name: z.string() });

const titleSummarySchema = z.object({
  biblioId: z.int(),
  title: z.string(),
  /** The title in its own script, when `title` is romanised. */
  originalTitle: z.string().nullable(),
  /** Empty when the record names nobody. */
  author: z.string(),
  year: z.int().nullable(),
  edition: z.string().nullable(),
});

const availabilitySchema = z.object({
  /** The count of copies that are on the shelf and lendable. */
  available: z.int(),
  total: z.int(),
  /** The earliest due date of the copies on loan. */
  nextDueDate: libraryDateSchema.nullable(),
});

const searchResultSchema = titleSummarySchema.extend(availabilitySchema.shape);

const biblioItemSchema = z.object({
  itemId: z.int(),
  barcode: z.string(),
  callNumber: z.string().nullable(),
  location: z.string(),
  status: z.enum(["available", "onLoan", "lost", "notForLoan"]),
  /** Why a copy is "notForLoan". Null for a copy that the library never lends. */
  statusReason: z.enum(["onHold", "withdrawn"]).nullable(),
  dueDate: libraryDateSchema.nullable(),
});

const biblioSchema = searchResultSchema.extend({
  /** Every named person or body, `author` first. */
  authors: z.array(z.string()),
  publisher: z.string().nullable(),
  isbn: z.string().nullable(),
  callNumber: z.string().nullable(),
  subjects: z.array(z.string()),
  /** Available copies first. */
  items: z.array(biblioItemSchema),
});

export type SearchFilters = z.output<typeof searchFiltersSchema>;
export type SearchPageSize = z.output<typeof searchPageSizeSchema>;
export type SearchSort = z.output<typeof searchSortSchema>;
export type SearchResult = z.output<typeof searchResultSchema>;
export type TitleSummary = z.output<typeof titleSummarySchema>;
export type TitleAvailability = z.output<typeof availabilitySchema>;
export type ItemType = z.output<typeof itemTypeSchema>;
export type Biblio = z.output<typeof biblioSchema>;
export type BiblioItem = z.output<typeof biblioItemSchema>;

export const catalogueCallables = {
  searchCatalogue: {
    request: z.object({
      query: searchQuerySchema.default(""),
      filters: searchFiltersSchema.default({}),
      pageSize: searchPageSizeSchema.default(DEFAULT_SEARCH_PAGE_SIZE),
      page: z.int(PAGE_MESSAGE).min(1, PAGE_MESSAGE).max(MAX_PAGE, PAGE_MESSAGE).default(1),
      sort: searchSortSchema.default("relevance"),
    }),
    response: z.object({
      total: z.int(),
      /** True while so many copies have changed that only the returned page is up to date. */
      isTotalApproximate: z.boolean(),
      results: z.array(searchResultSchema),
      /** What was searched for instead, when the query had a misspelt word. */
      correctedQuery: z.string().nullable(),
      /** A similar query that has results, when this one matches nothing. */
      suggestedQuery: z.string().nullable(),
      /** The choices for `filters.itemType`. */
      itemTypes: z.array(itemTypeSchema),
    }),
  },
  getBiblio: {
    request: z.object({ biblioId: z.int32(BIBLIO_ID_MESSAGE).positive(BIBLIO_ID_MESSAGE) }),
    response: biblioSchema,
  },
};
