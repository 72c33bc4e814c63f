import { readFile } from "node:fs/promises";

import type { KohaStandIn } from "../koha";
import { findSubfield, type MarcRecord } from "../koha/marc";
import { addBiblio, addItem } from "../koha/operations/catalogue";
import { parseMarcFile } from "./marc-file";
import { runBeforeTerm } from "./run-at";

const COPY_NUMBERS = [1, 2];
/** In another library's export, these hold that library's item types, copies and ids. */
const LOCAL_TAGS = ["942", "952", "999"];

/** Koha's item types, by the type of record in leader position 6. Any other is a book. */
const ITEM_TYPE_BY_RECORD_TYPE: Record<string, string> = {
  c: "MU",
  d: "MU",
  e: "MP",
  f: "MP",
  g: "VM",
  i: "MU",
  j: "MU",
  k: "VM",
  m: "CF",
  o: "MX",
  p: "MX",
  r: "VM",
};

function replaceLocalFields({ leader, fields }: MarcRecord): MarcRecord {
  const isSerial = leader[7] === "s";
  const itemType = ITEM_TYPE_BY_RECORD_TYPE[leader.charAt(6)] ?? (isSerial ? "CR" : "BK");
  const sharedFields = fields.filter(([tag = ""]) => !LOCAL_TAGS.includes(tag));
  return { leader, fields: [...sharedFields, ["942", "  ", "c", itemType]] };
}

/** The record's Library of Congress call number, or else its Dewey class. */
function findCallNumber(record: MarcRecord): string | null {
  const parts = [findSubfield(record, "050", "a"), findSubfield(record, "050", "b")];
  return parts.join(" ").trim() || findSubfield(record, "082", "a");
}

/** "M", the record's number in the file in four digits or more, and the copy's number: M00012. */
function formatBarcode(recordNumber: number, copyNumber: number): string {
  return `M${String(recordNumber).padStart(4, "0")}${copyNumber}`;
}

async function readMarcFile(path: string): Promise<MarcRecord[]> {
  const records = await readFile(path)
    .then(parseMarcFile)
    .catch((error: NodeJS.ErrnoException) => {
      const reason = error.code === "ENOENT" ? "it does not exist" : error.message;
      throw new Error(`Cannot read the catalogue file ${path}: ${reason}.`);
    });
  if (records.length === 0) {
    throw new Error(`The catalogue file ${path} holds no ISO 2709 or MARCXML records.`);
  }
  return records;
}

/**
 * Adds the records of a MARC file, with two available copies each. The barcodes of a second file
 * continue from the first. Rejects with a one-line message when `path` cannot be used.
 */
export async function addCatalogueFile(
  standIn: KohaStandIn,
  path: string
): Promise<{ titleCount: number; firstBarcode: string }> {
  const { database } = standIn;
  const records = await readMarcFile(path);
  let firstNumber = 1;
  while (database.items.findBy("external_id", formatBarcode(firstNumber, 1))) firstNumber += 1;

  runBeforeTerm(standIn, () => {
    for (const [index, record] of records.entries()) {
      const biblio = addBiblio(database, replaceLocalFields(record));
      for (const copyNumber of COPY_NUMBERS) {
        addItem(database, biblio, {
          external_id: formatBarcode(firstNumber + index, copyNumber),
          callnumber: findCallNumber(record),
        });
      }
    }
  });
  return { titleCount: records.length, firstBarcode: formatBarcode(firstNumber, 1) };
}
