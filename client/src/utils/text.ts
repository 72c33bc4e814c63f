import { formatNumber } from "./number";

const FIRST_LETTER_WITH_MARKS = /\p{L}\p{M}*/u;

/** Returns the first letters of the first and last words of `name`, with their vowel signs. */
export function getInitials(name: string): string {
  const letters = name.split(/[\s.]+/).flatMap((word) => word.match(FIRST_LETTER_WITH_MARKS) ?? []);
  const [first = "", ...remaining] = letters;
  return `${first}${remaining.at(-1) ?? ""}`.toUpperCase();
}

/** Returns "1 book" or "1,200 books". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
