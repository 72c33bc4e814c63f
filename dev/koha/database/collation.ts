import { normalizeDigits } from "@lamplight/contracts";

const NON_ASCII = /\P{ASCII}/u;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;

/** Removes what MySQL's utf8mb4_unicode_ci ignores: case, accents, width and a digit's script. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return normalizeDigits(text.normalize("NFKD").replace(LATIN_ACCENTS, "")).toLowerCase();
}

/** Texts with the same key are equal in MySQL, which also ignores trailing spaces. */
export function getCollationKey(text: string): string {
  const foldedText = foldText(text);
  return foldedText.endsWith(" ") ? foldedText.replace(/ +$/, "") : foldedText;
}

/** Compiles a LIKE pattern: `%` is any text, `_` is one character, and a backslash escapes. */
export function compileLikePattern(pattern: string): (text: string) => boolean {
  const source = foldText(pattern).replace(/\\(.)|%+|./gsu, (token, escaped?: string) => {
    if (token.startsWith("%")) return ".*";
    if (token === "_") return ".";
    return (escaped ?? token).replace(/[\\^$.*+?()[\]{}|/]/, "\\$&");
  });
  const expression = new RegExp(`^${source}$`, "su");
  return (text) => expression.test(foldText(text));
}
