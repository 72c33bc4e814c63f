// Each word lengthens the library system's request URL, which has a size limit.
const MAX_WORD_COUNT = 5;
// The library system keeps a title apart from the name, so it would match nobody.
const HONORIFIC_PREFIX = /^(?:(?:dr|prof|mrs?|ms)[.\s]+)+(?=\S)/i;

/** Splits a typed name into the words to match, in any order. The longest words are kept. */
export function getSearchWords(query: string): string[] {
  const words = query
    .replace(HONORIFIC_PREFIX, "")
    .split(/[\s,.]+/)
    .filter(Boolean);
  return words.sort((first, second) => second.length - first.length).slice(0, MAX_WORD_COUNT);
}
