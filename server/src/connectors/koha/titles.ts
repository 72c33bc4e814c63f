import { z } from "zod";

// Right-to-left records wrap their punctuation in direction marks, which would hide it.
const INVISIBLE_CHARACTERS = /[\p{Bidi_Control}\p{Cc}]/gu;
const SPACE_BEFORE_SEPARATOR = / (?=[:;] )/g;
const TRAILING_SEPARATORS = /[ /:;,=،؛]+$/;
const TRAILING_FULL_STOP = /[ /:;,=،؛.]*\.$/;
/** Endings whose full stop belongs to the text: "Andrew S.", "2nd ed.", "and so on...". */
const ABBREVIATED_ENDING =
  /(?:(?:^|[ .-])(?:\p{L}\p{M}*|ed|rev|enl|co|inc|ltd|pub|etc|jr)|\.\.)\.$/iu;
/** In a title, a lone last letter is a word and not an initial: "Programming in C.". */
const FULL_STOP_AFTER_LONE_LETTER = /(?<=[^.] \p{L})\.$/u;

/** Removes the ISBD punctuation that cataloguers put in a MARC subfield. */
export function trimCataloguingPunctuation(text: string): string {
  const trimmedText = text
    .replace(/\s/g, " ")
    .replace(INVISIBLE_CHARACTERS, "")
    .normalize()
    .replace(/ +/g, " ")
    .replace(SPACE_BEFORE_SEPARATOR, "")
    .replace(TRAILING_SEPARATORS, "")
    .trimStart();
  return ABBREVIATED_ENDING.test(trimmedText)
    ? trimmedText
    : trimmedText.replace(TRAILING_FULL_STOP, "");
}

export function joinTitleParts(parts: (string | null | undefined)[]): string {
  const trimmedParts = parts.map((part) =>
    trimCataloguingPunctuation(part ?? "").replace(FULL_STOP_AFTER_LONE_LETTER, "")
  );
  return trimmedParts.filter(Boolean).join(": ") || "Untitled";
}

/** The `biblio` embed of an item, as a display title and author. */
export const embeddedBiblioSchema = z
  .object({
    title: z.string().nullable(),
    subtitle: z.string().nullish(),
    part_number: z.string().nullish(),
    part_name: z.string().nullish(),
    author: z.string().nullable(),
  })
  .transform((biblio) => ({
    title: joinTitleParts([biblio.title, biblio.subtitle, biblio.part_number, biblio.part_name]),
    author: trimCataloguingPunctuation(biblio.author ?? ""),
  }));
