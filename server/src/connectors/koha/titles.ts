import { z } from "zod";

const TRAILING_SEPARATORS = /[\s/:;,=]+$/;
// A full stop after a single letter ends an initial, as in "Tanenbaum, Andrew S.".
const TRAILING_FULL_STOP = /(?<=[^\s.]{2})\.$/;

/** Removes the ISBD punctuation that cataloguers put at the end of a MARC subfield. */
export function trimCataloguingPunctuation(text: string): string {
  return text.trim().replace(TRAILING_SEPARATORS, "").replace(TRAILING_FULL_STOP, "").normalize();
}

export function joinTitleParts(parts: (string | null | undefined)[]): string {
  const trimmedParts = parts.map((part) => trimCataloguingPunctuation(part ?? ""));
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
