import type { SearchFilters, SearchSort } from "@lamplight/contracts";
import type { SqlParameters } from "./database";
import { buildPhraseMatch, buildPrefixMatch, buildWordMatch } from "./match-expression";
import type { ParsedQuery } from "./query-parser";
import { buildExactKey, splitTerms } from "./terms";

interface SqlFragment {
  sql: string;
  parameters?: SqlParameters;
}

const HAS_ITEM_TYPE = `(titles.item_type = :itemType OR EXISTS (
  SELECT 1 FROM copies WHERE copies.biblio_id = titles.biblio_id AND copies.item_type = :itemType))`;

const HAS_AVAILABLE_COPY = `EXISTS (
  SELECT 1 FROM copies WHERE copies.biblio_id = titles.biblio_id
  AND status = 'available' AND item_id NOT IN held_copies)`;

const buildMatchTest = (parameter: string) =>
  `(biblio_id IN (SELECT rowid FROM title_terms(${parameter})))`;

// The kind of match decides first. BM25 orders the rest, with a weight for each column.
const RELEVANCE_ORDER = `
  16 * (instr(title_keys, :exactKey) > 0)
  + 4 * ${buildMatchTest(":titleWords")}
  + 3 * (instr(subject_keys, :exactKey) > 0)
  + 2 * ${buildMatchTest(":titlePrefix")}
  + 1 * (instr(letter_keys, :exactKey) > 0)
  + 1 * ${buildMatchTest(":titlePhrase")} DESC,
  bm25(title_terms, 10, 3, 6, 2, 1)`;
// Each order ends with the id, so that pages never overlap.
const NEWEST_ORDER = "year DESC NULLS LAST, biblio_id DESC";
const TITLE_ORDER = `sort_key, ${NEWEST_ORDER}`;

function buildFilterMatch(text: string, column: string): string {
  const terms = splitTerms(text);
  // An empty phrase matches no record.
  return terms.length > 0 ? buildPrefixMatch(terms, [column]) : '""';
}

/** Builds the FROM and WHERE clauses that select every result. */
export function buildSelection(query: ParsedQuery | null, filters: SearchFilters): SqlFragment {
  const { author, subject, yearFrom, yearTo, itemType, availableOnly } = filters;
  const expressions = [];
  if (query) expressions.push(query.expression);
  if (author) expressions.push(buildFilterMatch(author, "authors"));
  if (subject) expressions.push(buildFilterMatch(subject, "subjects"));

  let tables = "titles";
  const conditions = ["TRUE"];
  const parameters: SqlParameters = {};
  if (expressions.length > 0) {
    tables = "title_terms(:expression) CROSS JOIN titles ON biblio_id = title_terms.rowid";
    parameters[":expression"] = expressions.join(" AND ");
  }
  if (yearFrom !== undefined) {
    conditions.push("year >= :yearFrom");
    parameters[":yearFrom"] = yearFrom;
  }
  if (yearTo !== undefined) {
    conditions.push("year <= :yearTo");
    parameters[":yearTo"] = yearTo;
  }
  if (itemType) {
    conditions.push(HAS_ITEM_TYPE);
    parameters[":itemType"] = itemType;
  }
  if (availableOnly) conditions.push(HAS_AVAILABLE_COPY);
  return { sql: `FROM ${tables} WHERE ${conditions.join(" AND ")}`, parameters };
}

/** Builds the ORDER BY terms. Without a query, relevance means the newest first. */
export function buildOrder(query: ParsedQuery | null, sort: SearchSort): SqlFragment {
  if (sort === "title") return { sql: TITLE_ORDER };
  if (sort === "newest" || !query) return { sql: NEWEST_ORDER };
  return {
    sql: `${RELEVANCE_ORDER}, ${NEWEST_ORDER}`,
    parameters: {
      ":exactKey": buildExactKey(query.terms),
      ":titleWords": buildWordMatch(query.terms, ["title"]),
      ":titlePrefix": buildPrefixMatch(query.terms, ["title"]),
      ":titlePhrase": buildPhraseMatch(query.terms, ["title"]),
    },
  };
}
