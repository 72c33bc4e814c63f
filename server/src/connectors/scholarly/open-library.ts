import isbn3 from "isbn3";
import { z } from "zod";
import type { Settings } from "../../config/settings";
import { fetchJson } from "./fetch-json";
import type { Work } from "./work";

// The Books API omits every empty field.
const editionSchema = z
  .object({
    title: z.string().default(""),
    subtitle: z.string().default(""),
    authors: z.array(z.object({ name: z.string() })).optional(),
    by_statement: z.string().default(""),
  })
  .transform(({ title, subtitle, authors, by_statement }): Work => {
    const names = authors?.map((author) => author.name) ?? [by_statement];
    return { title, subtitle, authors: names.filter(Boolean) };
  });

/** The reply has one entry for each bibkey that matched, so a miss is `{}` with status 200. */
export const openLibraryReplySchema = z
  .record(z.string(), editionSchema)
  .transform((editions) => Object.values(editions)[0] ?? null);

export function findOpenLibraryWork(isbn: string, settings: Settings): Promise<Work | null> {
  // Open Library matches the digits as they are stored, and an edition may hold only one form.
  const isbnForms = new Set([isbn, isbn3.asIsbn13(isbn), isbn3.asIsbn10(isbn)].filter(Boolean));
  const bibkeys = [...isbnForms].map((isbnForm) => `ISBN:${isbnForm}`).join(",");
  const url = new URL(`${settings.OPEN_LIBRARY_URL}/api/books`);
  url.search = new URLSearchParams({ bibkeys, format: "json", jscmd: "data" }).toString();
  return fetchJson(url, openLibraryReplySchema, settings);
}
