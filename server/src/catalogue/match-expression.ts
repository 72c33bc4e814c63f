// Builds FTS5 expressions. Every term comes from splitTerms and is quoted, so none is syntax.

const TEXT_COLUMNS = ["title", "other_titles", "authors", "subjects"];

const quoteTerm = (term: string) => `"${term}"`;

function restrictToColumns(expressions: string[], columns: string[]): string {
  return `{${columns.join(" ")}} : (${[...new Set(expressions)].join(" AND ")})`;
}

/** Matches a record that has every term as a whole word. */
export function buildWordMatch(terms: string[], columns = TEXT_COLUMNS): string {
  return restrictToColumns(terms.map(quoteTerm), columns);
}

/** Like buildWordMatch, but the last term may be the start of a word. */
export function buildPrefixMatch(terms: string[], columns = TEXT_COLUMNS): string {
  const lastIndex = terms.length - 1;
  const expressions = terms.map(
    (term, index) => quoteTerm(term) + (index === lastIndex ? "*" : "")
  );
  return restrictToColumns(expressions, columns);
}

/** Like buildPrefixMatch, but the terms must be adjacent and in order. */
export function buildPhraseMatch(terms: string[], columns: string[]): string {
  return buildPrefixMatch([terms.join(" ")], columns);
}
