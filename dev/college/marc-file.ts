import { XMLParser } from "fast-xml-parser";
import { Marc } from "marcjs";
import { z } from "zod";

import type { MarcRecord } from "../koha/marc";

const RECORD_TERMINATOR = 0x1d;
const REPEATABLE_ELEMENTS = ["record", "controlfield", "datafield", "subfield"];

const text = z.string().default("");
const xmlRecordSchema = z.object({
  leader: text,
  controlfield: z.array(z.object({ tag: z.string(), text })).default([]),
  datafield: z
    .array(
      z.object({
        tag: z.string(),
        ind1: text,
        ind2: text,
        subfield: z.array(z.object({ code: z.string(), text })).default([]),
      })
    )
    .default([]),
});
const xmlCollectionSchema = z.object({ record: z.array(xmlRecordSchema) });
const xmlDocumentSchema = z.union([
  z.object({ collection: xmlCollectionSchema }).transform(({ collection }) => collection),
  xmlCollectionSchema,
]);

/** Not through marcjs, whose XML reader assumes one attribute order and no namespace prefix. */
function parseMarcXml(content: Buffer): MarcRecord[] {
  const parser = new XMLParser({
    attributeNamePrefix: "",
    htmlEntities: true,
    ignoreAttributes: false,
    isArray: (name) => REPEATABLE_ELEMENTS.includes(name),
    parseTagValue: false,
    removeNSPrefix: true,
    textNodeName: "text",
    trimValues: false,
  });
  const xmlRecords = xmlDocumentSchema.safeParse(parser.parse(content)).data?.record ?? [];
  return xmlRecords.map(({ leader, controlfield, datafield }) => ({
    leader,
    fields: [
      ...controlfield.map(({ tag, text }) => [tag, text]),
      ...datafield.map(({ tag, ind1, ind2, subfield }) => [
        tag,
        ind1.padEnd(1) + ind2.padEnd(1),
        ...subfield.flatMap(({ code, text }) => [code, text]),
      ]),
    ],
  }));
}

function parseIso2709(content: Buffer): MarcRecord[] {
  const records: MarcRecord[] = [];
  let startIndex = 0;
  let endIndex = content.indexOf(RECORD_TERMINATOR);
  while (endIndex !== -1) {
    records.push(Marc.parse(content.subarray(startIndex, endIndex + 1), "iso2709"));
    startIndex = endIndex + 1;
    endIndex = content.indexOf(RECORD_TERMINATOR, startIndex);
  }
  return records;
}

/** Reads UTF-8 MARCXML or ISO 2709. Content in neither format gives no records. */
export function parseMarcFile(content: Buffer): MarcRecord[] {
  const isXml = content.toString("utf8", 0, 100).trimStart().startsWith("<");
  const records = isXml ? parseMarcXml(content) : parseIso2709(content);
  return records.filter((record) => record.fields.length > 0);
}
