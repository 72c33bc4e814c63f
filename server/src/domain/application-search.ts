const LATIN_DIACRITICS_AND_APOSTROPHES = /[\u0300-\u036f]|['’]/g;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

interface SearchableApplication {
  name: string;
  enrolmentNo: string;
}

export function splitSearchWords(text: string): string[] {
  const folded = text.normalize("NFKD").toLowerCase().replace(LATIN_DIACRITICS_AND_APOSTROPHES, "");
  return folded.match(WORD_PATTERN) ?? [];
}

function listPrefixes(word: string): string[] {
  const characters = [...word];
  return characters.map((_, index) => characters.slice(0, index + 1).join(""));
}

function listSuffixes(word: string): string[] {
  return Array.from(word, (_, index) => word.slice(index));
}

/**
 * Firestore has no text search, so an application stores every word that should find it: each
 * prefix of a word of the name, and each substring of the enrolment number.
 */
export function buildSearchKeys({ name, enrolmentNo }: SearchableApplication): string[] {
  const words = [
    ...splitSearchWords(name),
    // "D'Souza" is found by "souza" as well as by "dsouza".
    ...name.split(/['’]/).flatMap(splitSearchWords),
    ...listSuffixes(enrolmentNo.toLowerCase()),
  ];
  return [...new Set(words.flatMap(listPrefixes))];
}
