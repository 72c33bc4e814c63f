import { buildPrefixMatch, buildWordMatch } from "./match-expression";
import { isCorrectable, listClosestWords } from "./spelling";
import { splitTerms } from "./terms";

const ISBN_LABEL = /^isbn(?:[ -]?1[03](?=[: ]))?/i;
const ISBN_OR_PREFIX = /^\d{5,12}[\dx]$/;
/** Words that people put between a title and a name, or misremember in a title. */
const STOP_WORDS = new Set(["a", "an", "and", "by", "for", "in", "of", "on", "the", "to", "with"]);
// These two limits bound the work that one query can cause.
const MAX_MISSPELT_TERMS = 4;
const MAX_TERMS_FOR_SUGGESTION = 8;

export interface TermLookup {
  hasMatch(expression: string): boolean;
  /** Whether `terms` are the whole title of a record. */
  hasExactTitle(terms: string[]): boolean;
  /** Every indexed word, the most frequent first. */
  listVocabulary(): string[];
}

export interface ParsedQuery {
  /** The FTS5 expression that selects the results. */
  expression: string;
  /** The terms that rank them. */
  terms: string[];
  correctedQuery: string | null;
}

function removeStopWords(terms: string[]): string[] {
  return terms.filter((term) => !STOP_WORDS.has(term));
}

function findMatch(terms: string[], lookup: TermLookup, columns?: string[]): ParsedQuery | null {
  if (terms.length === 0) return null;
  const expression = buildPrefixMatch(terms, columns);
  return lookup.hasMatch(expression) ? { expression, terms, correctedQuery: null } : null;
}

function findWordMatch(terms: string[], lookup: TermLookup): ParsedQuery | null {
  return findMatch(terms, lookup) ?? findMatch(removeStopWords(terms), lookup);
}

function findIsbnMatch(query: string, lookup: TermLookup): ParsedQuery | null {
  const isbn = splitTerms(query.replace(ISBN_LABEL, "")).join("");
  return ISBN_OR_PREFIX.test(isbn) ? findMatch([isbn], lookup, ["isbns"]) : null;
}

function replaceTerm(terms: string[], oldTerm: string, newTerm: string): string[] {
  return terms.map((term) => (term === oldTerm ? newTerm : term));
}

/** Whether one record has all of `selectedTerms`, where the last of `terms` may be unfinished. */
function occurTogether(selectedTerms: string[], terms: string[], lookup: TermLookup): boolean {
  const expressions = selectedTerms.map((term) =>
    term === terms.at(-1) ? buildPrefixMatch([term]) : buildWordMatch([term])
  );
  return lookup.hasMatch(expressions.join(" AND "));
}

/** Finds the word closest to `term`, one of `terms`, that shares a record with `contextTerms`. */
function findCorrection(
  term: string,
  terms: string[],
  contextTerms: string[],
  lookup: TermLookup
): string | undefined {
  if (!isCorrectable(term)) return undefined;
  const words = listClosestWords(term, lookup.listVocabulary(), (word) =>
    occurTogether([...contextTerms, word], terms, lookup)
  );
  return words.find((word) => lookup.hasExactTitle(replaceTerm(terms, term, word))) ?? words[0];
}

/** Corrects the terms that no record has. A term that some record has is never changed. */
function findCorrectedMatch(terms: string[], lookup: TermLookup): ParsedQuery | null {
  const distinctTerms = [...new Set(removeStopWords(terms))];
  const knownTerms = distinctTerms.filter((term) => lookup.hasMatch(buildWordMatch([term])));
  const unknownTerms = distinctTerms.filter((term) => !knownTerms.includes(term));
  if (unknownTerms.length > MAX_MISSPELT_TERMS) return null;

  let correctedTerms = terms;
  for (const term of unknownTerms) {
    const isUnfinishedWord = occurTogether([...knownTerms, term], terms, lookup);
    const correction = isUnfinishedWord
      ? term
      : findCorrection(term, correctedTerms, knownTerms, lookup);
    if (!correction) return null;
    correctedTerms = replaceTerm(correctedTerms, term, correction);
    knownTerms.push(correction);
  }

  const match = findWordMatch(correctedTerms, lookup);
  return match && { ...match, correctedQuery: correctedTerms.join(" ").normalize() };
}

/**
 * Returns the most literal reading of `query` that matches a record, or null if none does.
 * Filters play no part, so adding one only ever narrows the results.
 */
export function parseQuery(query: string, lookup: TermLookup): ParsedQuery | null {
  const terms = splitTerms(query);
  return (
    findWordMatch(terms, lookup) ??
    findIsbnMatch(query, lookup) ??
    findCorrectedMatch(terms, lookup)
  );
}

/**
 * For a query whose words all exist but share no record, as in "network tanenbaum", finds one that
 * differs by a typo and has results. The reader decides whether to search for it.
 */
export function suggestQuery(query: string, lookup: TermLookup): string | null {
  const terms = splitTerms(query);
  if (terms.length > MAX_TERMS_FOR_SUGGESTION) return null;

  const contentTerms = removeStopWords(terms);
  for (const term of contentTerms) {
    const otherTerms = contentTerms.filter((otherTerm) => otherTerm !== term);
    const correction = findCorrection(term, terms, otherTerms, lookup);
    if (correction) return replaceTerm(terms, term, correction).join(" ").normalize();
  }
  return null;
}
