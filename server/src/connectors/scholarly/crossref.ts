import { decodeHTMLStrict } from "entities";
import { z } from "zod";
import type { Settings } from "../../config/settings";
import { fetchJson } from "./fetch-json";
import type { Work } from "./work";

// Publishers deposit XML with tags such as <i>, <sub> and <mml:math>, and Crossref keeps them.
const XML_TAG = /<\/?[a-z][\w:-]*(?:\s+[\w:-]+="[^"]*")*\s*\/?>/gi;

const plainTextSchema = z.string().transform((xml) => decodeHTMLStrict(xml.replace(XML_TAG, "")));

// A person has `family` and usually `given`. An organisation has only `name`.
const contributorSchema = z
  .object({ given: plainTextSchema, family: plainTextSchema, name: plainTextSchema })
  .partial()
  .transform(({ given, family, name }) => name ?? [given, family].filter(Boolean).join(" "));

export const crossrefReplySchema = z
  .object({
    message: z.object({
      title: z.array(plainTextSchema).default([]),
      subtitle: z.array(plainTextSchema).default([]),
      "container-title": z.array(plainTextSchema).default([]),
      author: z.array(contributorSchema).optional(),
      editor: z.array(contributorSchema).default([]),
    }),
  })
  .transform(({ message }): Work => ({
    // A journal issue has only its journal's title, and an edited book has only editors.
    title: message.title[0] ?? message["container-title"][0] ?? "",
    subtitle: message.subtitle[0] ?? "",
    authors: (message.author ?? message.editor).filter(Boolean),
  }));

export function findCrossrefWork(doi: string, settings: Settings): Promise<Work | null> {
  const url = new URL(`${settings.CROSSREF_URL}/works/${encodeURIComponent(doi)}`);
  return fetchJson(url, crossrefReplySchema, settings);
}
