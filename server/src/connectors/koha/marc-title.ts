import type { Field } from "marcjs";
import { SUBJECT_SEPARATOR, type TitleRecord } from "../library-system/catalogue";
import {
  getSubfields,
  LINKED_FIELD_TAG,
  listSubfields,
  parseMarcFields,
  type MarcFields,
} from "./marc-fields";
import { readYear } from "./marc-year";
import { joinTitleParts, trimCataloguingPunctuation } from "./titles";

const NAME_TAGS = ["100", "110", "111", "700", "710", "711"];
const PERSONAL_NAME_TAGS = ["100", "700"];
const OTHER_TITLE_TAGS = ["130", "240", "242", "246", "440", "490", "730", "740", "830"];
const SUBJECT_TAGS = ["650", "600", "610", "611", "630", "651", "653", "655", "690"];
const SUBJECT_HEADING_CODES = "abcdt";
const SUBJECT_SUBDIVISION_CODES = "vxyz";
const UNCONTROLLED_SUBJECT_TAG = "653";
// A qualifier may follow the number, as in "020161622X (pbk.)".
const ISBN = /97[89](?:[ -]?\d){10}|\d(?:[ -]?\d){8}[ -]?[\dX]|\d{6,8}[\dX]/;
const ISBN_10_LENGTH = 10;

function listDistinct(values: string[]): string[] {
  return [...new Set(values.filter(Boolean))];
}

function readText(field: Field | undefined, codes: string): string {
  return trimCataloguingPunctuation(getSubfields(field, codes).join(" "));
}

/** Leaves out the dates and the role ("editor"). Subfield b of a body names a part of it. */
function readName(field: Field): string {
  return readText(field, PERSONAL_NAME_TAGS.includes(field.tag) ? "a" : "ab");
}

function readSubjects(field: Field): string[] {
  if (field.tag === UNCONTROLLED_SUBJECT_TAG) {
    return getSubfields(field, "a").map(trimCataloguingPunctuation);
  }
  const heading = readText(field, SUBJECT_HEADING_CODES);
  const subdivisions = getSubfields(field, SUBJECT_SUBDIVISION_CODES);
  const parts = [heading, ...subdivisions.map(trimCataloguingPunctuation)];
  return [parts.filter(Boolean).join(SUBJECT_SEPARATOR)];
}

function readIsbns(fields: Field[], code: string): string[] {
  const isbns = listSubfields(fields, code).map((text) => {
    const digits = ISBN.exec(text.toUpperCase())?.[0].replace(/[ -]/g, "");
    // A record that was imported from a spreadsheet has lost its leading zeros.
    return digits?.padStart(ISBN_10_LENGTH, "0") ?? "";
  });
  return listDistinct(isbns);
}

function readTitles({ getFields, getLinkedFields }: MarcFields) {
  const [titleField] = getFields("245");
  const [originalField] = getLinkedFields("245");
  const title = joinTitleParts(getSubfields(titleField, "abnp"));
  const originalParts = getSubfields(originalField, "abnp");
  // The second indicator is the length of the leading article, with its space.
  const articleLength = Number(titleField?.ind2) || 0;
  const otherFields = [...getFields(...OTHER_TITLE_TAGS), ...getLinkedFields(...OTHER_TITLE_TAGS)];
  return {
    title,
    mainTitle: readText(titleField, "a"),
    filingTitle: title.slice(articleLength) || title,
    originalTitle: originalParts.length > 0 ? joinTitleParts(originalParts) : null,
    otherTitles: listDistinct(otherFields.map((field) => readText(field, "abnp"))),
  };
}

function readAuthors({ getFields, getLinkedFields }: MarcFields) {
  const authors = listDistinct(getFields(...NAME_TAGS).map(readName));
  return {
    author: authors[0] ?? "",
    authors,
    authorVariants: listDistinct([
      ...listSubfields([...getFields("245"), ...getLinkedFields("245")], "c"),
      ...getLinkedFields(...NAME_TAGS).map(readName),
    ]),
  };
}

/** Reads a MARC 21 record. Throws if it is malformed, or lacks the id that Koha puts in 999 $c. */
export function readTitleRecord(marcInJson: object): TitleRecord {
  const fields = parseMarcFields(marcInJson);
  const { getFields, getLinkedFields } = fields;
  const biblioId = Number(listSubfields(getFields("999"), "c")[0]);
  if (!Number.isSafeInteger(biblioId) || biblioId <= 0) {
    throw new Error("Subfield 999 $c is not a positive integer.");
  }

  const subjectFields = [...getFields(...SUBJECT_TAGS), ...getLinkedFields(...SUBJECT_TAGS)];
  const [publisher = ""] = listSubfields(getFields("260", "264"), "b");
  const [suppressionFlag = ""] = listSubfields(getFields("942"), "n");
  return {
    biblioId,
    ...readTitles(fields),
    ...readAuthors(fields),
    originalScriptTexts: listSubfields(getFields(LINKED_FIELD_TAG), "abt"),
    year: readYear(fields),
    edition: readText(getFields("250")[0], "a") || null,
    publisher: trimCataloguingPunctuation(publisher) || null,
    subjects: listDistinct(subjectFields.flatMap(readSubjects)),
    isbns: readIsbns(getFields("020"), "a"),
    otherIsbns: readIsbns(getFields("020"), "z"),
    itemType: listSubfields(getFields("942"), "c")[0]?.trim() || null,
    isSuppressed: suppressionFlag.trim() === "1",
  };
}
