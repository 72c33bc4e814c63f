import { normalizeDigits } from "@lamplight/contracts";

// Latin accents, Hebrew points, Arabic vowel marks and the Devanagari nukta. Indic vowel signs are
// marks too, but they distinguish words, so they stay.
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u1dc0-\u1dff]|[\ufe00-\ufe2f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u093c|\p{Cf}/gu;
// The modifier letters stand for ayn, alif and the soft sign in romanised titles.
const APOSTROPHE_FORMS = /[‘’`´\u02b9-\u02bf]/g;
const NON_ASCII = /\P{ASCII}/u;
const UNSPACED_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]\p{M}*/gu;
/** Characters that Unicode does not decompose, as people type them. */
const PLAIN_SPELLINGS: Record<string, string> = {
  æ: "ae",
  œ: "oe",
  ß: "ss",
  þ: "th",
  ð: "d",
  đ: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  ς: "σ",
  "♯": "#",
};
const SPECIAL_CHARACTER = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join("")}]`, "g");

// "+" and "#" belong to a term only in a name such as C# or C++.
const TERM = /[a-z]#|[\p{L}\p{N}\p{M}]+(?:\+\+)?/gu;
const COMPOUND_WORD = /(?<![a-z])[a-z]+(?:['-][a-z]+)+/g;
const INITIALS = /(?<![a-z])(?:[a-z]\. ?){2,}/g;

/** Removes the differences of case, accent, digit script and Unicode form. */
function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase().replaceAll("`", "'");
  return normalizeDigits(text)
    .replace(APOSTROPHE_FORMS, "'")
    .normalize("NFKD")
    .toLowerCase()
    .replace(OPTIONAL_MARKS, "")
    .replace(SPECIAL_CHARACTER, (character) => PLAIN_SPELLINGS[character] ?? character)
    .replace(UNSPACED_CHARACTER, " $& ");
}

/** Splits a record's text or a query into index terms. No term contains FTS5 syntax. */
export function splitTerms(text: string): string[] {
  return foldText(text).replaceAll("'", "").replaceAll("&", " and ").match(TERM) ?? [];
}

function listCompoundVariants(word: string): string[] {
  const apostropheParts = word
    .split("-")
    .flatMap((part) => (part.includes("'") ? part.split("'") : []));
  const joinedForms = word.includes("-") ? [word.replace(/['-]/g, "")] : [];
  return [...apostropheParts.filter((part) => part.length > 1), ...joinedForms];
}

/** Other ways to type `text`: "schaum" for "Schaum's", "email" for "e-mail", "hc" for "H. C.". */
export function listVariantTerms(text: string): string[] {
  const foldedText = foldText(text);
  return [
    ...(foldedText.match(COMPOUND_WORD) ?? []).flatMap(listCompoundVariants),
    ...(foldedText.match(INITIALS) ?? []).map((initials) => initials.replace(/[. ]/g, "")),
  ];
}

const LEADING_ARTICLE = /^(?:the|an|a) /;

/** The form in which a whole query is compared with a whole title or subject heading. */
export function buildExactKey(terms: string[]): string {
  return `|${terms.join(" ").replace(LEADING_ARTICLE, "")}|`;
}
