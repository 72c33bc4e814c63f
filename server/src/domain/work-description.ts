import { SUGGESTION_MAX_LENGTHS } from "@lamplight/contracts";
import type { Work } from "../connectors/scholarly/work";

const MAX_AUTHOR_COUNT = 3;

function toFieldText(text: string, maxLength: number): string {
  const line = text.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ").trim();
  if (line.length <= maxLength) return line;
  // Slicing can split a surrogate pair.
  return `${line.slice(0, maxLength - 1).replace(/\p{Cs}$/u, "")}…`;
}

/** Formats `work` so that it fits the title and author fields of a suggestion. */
export function describeWork({ title, subtitle, authors }: Work) {
  const fullTitle = title.includes(subtitle) ? title : `${title}: ${subtitle}`;
  const names = authors.slice(0, MAX_AUTHOR_COUNT).join(", ");
  const author = authors.length > MAX_AUTHOR_COUNT ? `${names} et al.` : names;
  return {
    title: toFieldText(fullTitle, SUGGESTION_MAX_LENGTHS.title),
    author: toFieldText(author, SUGGESTION_MAX_LENGTHS.author),
  };
}
