import { distance as getLevenshteinDistance } from "fastest-levenshtein";

const MIN_CORRECTABLE_LENGTH = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
// Completing an abbreviation ("intro") ranks between one edit and two.
const COMPLETION_COST = 1.5;
const MAX_CANDIDATE_COUNT = 50;
const LETTERS_ONLY = /^[\p{L}\p{M}]+$/u;

/** A number or a name such as C++ is never a misspelling of another. */
export function isCorrectable(term: string): boolean {
  return term.length >= MIN_CORRECTABLE_LENGTH && LETTERS_ONLY.test(term);
}

function isTransposition(term: string, candidate: string): boolean {
  const index = term.split("").findIndex((character, offset) => character !== candidate[offset]);
  const swappedPair = term.charAt(index + 1) + term.charAt(index);
  return term.slice(0, index) + swappedPair + term.slice(index + 2) === candidate;
}

/** Returns null when `candidate` is too different from `term` to be what was meant. */
function getCorrectionCost(term: string, candidate: string): number | null {
  const maxEditCount = term.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  if (Math.abs(term.length - candidate.length) <= maxEditCount) {
    const distance = getLevenshteinDistance(term, candidate);
    // Levenshtein distance counts two swapped letters as two edits, though they are one typo.
    const editCount = distance === 2 && isTransposition(term, candidate) ? 1 : distance;
    if (editCount <= maxEditCount) return editCount;
  }
  return candidate.startsWith(term) ? COMPLETION_COST : null;
}

/**
 * Lists the words of `vocabulary` that pass `isSuitable` and are equally close to `term`, with no
 * suitable word closer. They keep the order of `vocabulary`.
 */
export function listClosestWords(
  term: string,
  vocabulary: string[],
  isSuitable: (word: string) => boolean
): string[] {
  const candidates = [];
  for (const word of vocabulary) {
    const cost = word === term ? null : getCorrectionCost(term, word);
    if (cost !== null) candidates.push({ word, cost });
  }
  const suitableCandidates = candidates
    .toSorted((first, second) => first.cost - second.cost)
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(({ word }) => isSuitable(word));
  const lowestCost = suitableCandidates[0]?.cost;
  return suitableCandidates.filter(({ cost }) => cost === lowestCost).map(({ word }) => word);
}
