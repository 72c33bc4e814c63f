import { createHash } from "node:crypto";
import ISBN from "isbn3";
import {
  SUBJECT_SEPARATOR,
  type CopyRecord,
  type TitleRecord,
} from "../connectors/library-system/catalogue";
import type { Database } from "./database";
import { buildExactKey, listVariantTerms, splitTerms } from "./terms";

// Where a subtitle, a series or a qualifier starts, as in "C (Computer program language)".
const QUALIFIER_START = new RegExp(`[:;(]|${SUBJECT_SEPARATOR}`);
// The C of "Let us C", but not of "John C. Calhoun" or "C++".
const ONE_LETTER_NAME = /(?<=^|[ /("'])[a-z](?=$|[ /)"':;,])/gi;
const CHECKSUM_BYTE_COUNT = 6;

function removeQualifier(text: string): string {
  return text.split(QUALIFIER_START)[0] ?? text;
}

function joinExactKeys(texts: string[]): string {
  return [...new Set(texts.map((text) => buildExactKey(splitTerms(text))))].join("");
}

function listTerms(texts: string[]): string[] {
  return [...texts.flatMap(splitTerms), ...texts.flatMap(listVariantTerms)];
}

/** A record repeats names and subject words, which must not raise its rank. */
function joinDistinctTerms(texts: string[]): string {
  return [...new Set(listTerms(texts))].join(" ");
}

/** A number with a wrong check digit has no other form, and is indexed as written. */
function listIsbnForms(isbn: string): string[] {
  const forms = ISBN.parse(isbn);
  return [isbn, forms?.isbn10 ?? "", forms?.isbn13 ?? ""];
}

function computeChecksum(record: TitleRecord): number {
  const digest = createHash("sha256").update(JSON.stringify(record)).digest();
  return digest.readUIntBE(0, CHECKSUM_BYTE_COUNT);
}

function insertTitle(database: Database, record: TitleRecord, checksum: number): void {
  const titles = record.originalTitle ? [record.title, record.originalTitle] : [record.title];
  database.exec({
    sql: `INSERT INTO titles VALUES (:biblioId, :year, :itemType, :titleKeys, :subjectKeys,
            :letterKeys, :sortKey, :title, :originalTitle, :author, :edition, :checksum)`,
    bind: {
      ":biblioId": record.biblioId,
      ":year": record.year,
      ":itemType": record.itemType,
      ":titleKeys": joinExactKeys([...titles, record.mainTitle, ...titles.map(removeQualifier)]),
      ":subjectKeys": joinExactKeys(record.subjects.map(removeQualifier)),
      ":letterKeys": joinExactKeys(record.title.match(ONE_LETTER_NAME) ?? []),
      ":sortKey": splitTerms(record.filingTitle).join(" "),
      ":title": record.title,
      ":originalTitle": record.originalTitle,
      ":author": record.author,
      ":edition": record.edition,
      ":checksum": checksum,
    },
  });
  database.exec({
    sql: `INSERT INTO title_terms (rowid, title, other_titles, authors, subjects, isbns)
          VALUES (?, ?, ?, ?, ?, ?)`,
    bind: [
      record.biblioId,
      listTerms(titles).join(" "),
      joinDistinctTerms([...record.otherTitles, ...record.originalScriptTexts]),
      joinDistinctTerms([...record.authors, ...record.authorVariants]),
      joinDistinctTerms(record.subjects),
      joinDistinctTerms([...record.isbns, ...record.otherIsbns].flatMap(listIsbnForms)),
    ],
  });
}

function deleteTitle(database: Database, biblioId: number): void {
  database.exec({ sql: "DELETE FROM titles WHERE biblio_id = ?", bind: [biblioId] });
  database.exec({ sql: "DELETE FROM title_terms WHERE rowid = ?", bind: [biblioId] });
}

/** Adds or replaces titles, and removes suppressed ones. An unchanged title causes no write. */
export function saveTitles(database: Database, records: TitleRecord[]): void {
  database.transaction(() => {
    for (const record of records) {
      const checksum = computeChecksum(record);
      const savedChecksum = database.selectValue(
        "SELECT checksum FROM titles WHERE biblio_id = ?",
        [record.biblioId]
      );
      if (checksum === savedChecksum) continue;
      if (savedChecksum !== undefined) deleteTitle(database, record.biblioId);
      if (!record.isSuppressed) insertTitle(database, record, checksum);
    }
  });
}

/** Adds or replaces copies. An unchanged copy causes no write. */
export function saveCopies(database: Database, copies: CopyRecord[]): void {
  database.exec({
    sql: `REPLACE INTO copies
          SELECT value ->> 'itemId', value ->> 'biblioId', value ->> 'itemType',
                 value ->> 'status', value ->> 'dueDate'
          FROM json_each(:copies)
          EXCEPT
          SELECT * FROM copies WHERE item_id IN (SELECT value ->> 'itemId' FROM json_each(:copies))`,
    bind: { ":copies": JSON.stringify(copies) },
  });
}

export function replaceHeldCopies(database: Database, itemIds: number[]): void {
  database.exec("DELETE FROM held_copies");
  database.exec({
    sql: "INSERT INTO held_copies SELECT DISTINCT value FROM json_each(?)",
    bind: [JSON.stringify(itemIds)],
  });
}

/** Merges the full-text segments and drops free pages, which makes the snapshot small and fast. */
export function compactIndex(database: Database): void {
  database.exec("INSERT INTO title_terms (title_terms) VALUES ('optimize'); VACUUM");
}
