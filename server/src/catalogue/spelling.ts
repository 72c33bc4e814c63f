import { distance as getLevenshteinDistance } from "fastest-levenshtein";

const MIN_CORRECTABLE_LENGTH = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
// Completing an abbreviation ("intro") ranks between one edit and two.
const COMPLETION_COST = 1.5;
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

/** Lists what `term` may stand for, closest first. Ties keep the order of `vocabulary`. */
export function listCorrections(term: string, vocabulary: string[]): string[] {
  const corrections = [];
  for (const candidate of vocabulary) {
    const cost = getCorrectionCost(term, candidate);
    if (cost !== null) corrections.push({ candidate, cost });
  }
  return corrections
    .sort((first, second) => first.cost - second.cost)
    .map(({ candidate }) => candidate);
}
