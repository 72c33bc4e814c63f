import { z } from "zod";
import { normalizeCode } from "./characters";
import { createTextSchema } from "./text";

export const ISBN_OR_DOI_MAX_LENGTH = 200;

// A DOI may follow "doi:", the doi.org resolver or a publisher's URL.
const DOI_PATTERN = /(?:^|[\s:/])(10\.\d{4,9}(?:\.\d+)*\/\S+?)[.,;]*$/;
const ISBN_PATTERN = /^(?:ISBN(?:1[03])?:?)?(\d{9}[\dX]|\d{13})$/;
const PARTIAL_ISBN_PATTERN = /^(?:ISBN|\d+X?$)/;
const ISBN_SEPARATORS = /[\s\p{Pd}]/gu;

type ParseResult = { identifier: string } | { errorMessage: string };

/** Drops the query and fragment of a URL and decodes its path. Other text is returned as it is. */
function decodeUrl(text: string): string {
  if (!/^https?:\/\//i.test(text)) return text;
  const url = text.replace(/[?#].*/, "");
  try {
    return decodeURIComponent(url);
  } catch {
    // A "%" that starts no escape sequence is part of the DOI.
    return url;
  }
}

// An ISBN library would also reject publisher ranges that are newer than its table.
function hasValidCheckDigit(isbn: string): boolean {
  const digits = [...isbn].map((character) => (character === "X" ? 10 : Number(character)));
  if (digits.length === 10) {
    return digits.reduce((sum, digit, index) => sum + digit * (10 - index), 0) % 11 === 0;
  }
  return digits.reduce((sum, digit, index) => sum + digit * (index % 2 ? 3 : 1), 0) % 10 === 0;
}

function validateIsbn(isbn: string): ParseResult {
  if (isbn.length === 13 && !/^97[89]/.test(isbn)) {
    return { errorMessage: "A 13-digit ISBN starts with 978 or 979." };
  }
  if (!hasValidCheckDigit(isbn)) {
    return { errorMessage: "This ISBN's check digit does not match. Look for a mistyped digit." };
  }
  return { identifier: isbn };
}

function parseIsbnOrDoi(typedText: string): ParseResult {
  const text = normalizeCode(typedText);
  if (text === "") return { identifier: "" };

  const doi = DOI_PATTERN.exec(decodeUrl(text))?.[1];
  if (doi) return { identifier: doi.toLowerCase() };

  const compactText = text.replace(ISBN_SEPARATORS, "").toUpperCase();
  const isbn = ISBN_PATTERN.exec(compactText)?.[1];
  if (isbn) return validateIsbn(isbn);
  if (PARTIAL_ISBN_PATTERN.test(compactText)) {
    return { errorMessage: "An ISBN has 10 or 13 digits." };
  }
  return { errorMessage: "Enter an ISBN of 10 or 13 digits, or a DOI such as 10.1000/182." };
}

const textSchema = createTextSchema("ISBN or DOI", ISBN_OR_DOI_MAX_LENGTH);

/** Outputs an ISBN without separators, a bare lower-case DOI, or "" for blank input. */
export const optionalIsbnOrDoiSchema = textSchema
  .transform((text, context) => {
    const result = parseIsbnOrDoi(text);
    if ("identifier" in result) return result.identifier;
    context.addIssue(result.errorMessage);
    return z.NEVER;
  })
  // Decoding a URL can produce control characters.
  .pipe(textSchema);

export const isbnOrDoiSchema = optionalIsbnOrDoiSchema.pipe(
  z.string().min(1, "Enter the ISBN or DOI.")
);
