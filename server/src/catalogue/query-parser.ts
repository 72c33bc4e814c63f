import { buildPrefixMatch, buildWordMatch } from "./match-expression";
import { isCorrectable, listCorrections } from "./spelling";
import { splitTerms } from "./terms";

const ISBN_LABEL = /^isbn(?:[ -]?1[03](?=[: ]))?/i;
const ISBN_OR_PREFIX = /^\d{5,12}[\dx]$/;
/** Words that people put between a title and a name, or misremember in a title. */
const STOP_WORDS = new Set(["a", "an", "and", "by", "for", "in", "of", "on", "the", "to", "with"]);
// These two limits bound the work that one query can cause.
const MAX_MISSPELT_TERMS = 4;
const MAX_CORRECTIONS_PER_TERM = 20;

export interface TermLookup {
  hasMatch(expression: string): boolean;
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

/** Replaces each term that no record has with the closest word that occurs with the others. */
function findCorrectedMatch(terms: string[], lookup: TermLookup): ParsedQuery | null {
  const distinctTerms = [...new Set(removeStopWords(terms))];
  const knownTerms = distinctTerms.filter((term) => lookup.hasMatch(buildWordMatch([term])));
  const unknownTerms = distinctTerms.filter((term) => !knownTerms.includes(term));
  if (unknownTerms.length > MAX_MISSPELT_TERMS) return null;

  const buildTermMatch = (term: string) =>
    term === terms.at(-1) ? buildPrefixMatch([term]) : buildWordMatch([term]);
  const occursWithKnownTerms = (term: string) =>
    lookup.hasMatch([...knownTerms, term].map(buildTermMatch).join(" AND "));

  const replacements = new Map<string, string>();
  for (const term of unknownTerms) {
    const corrections = isCorrectable(term) ? listCorrections(term, lookup.listVocabulary()) : [];
    // The term itself comes first, because the last one may only be unfinished.
    const candidates = [term, ...corrections.slice(0, MAX_CORRECTIONS_PER_TERM)];
    const replacement = candidates.find(occursWithKnownTerms);
    if (!replacement) return null;
    replacements.set(term, replacement);
    knownTerms.push(replacement);
  }

  const correctedTerms = terms.map((term) => replacements.get(term) ?? term);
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
