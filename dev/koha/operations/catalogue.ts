import type { KohaDatabase } from "../database/database";
import type { BiblioRow, ItemRow } from "../database/rows";
import { LIBRARY } from "../database/settings";
import { getDatePart } from "../library-time";
import { findSubfield, type MarcRecord } from "../marc";

/** Derives the columns that Koha copies out of a record, and writes the id into its field 999. */
function deriveColumns(biblioId: number, record: MarcRecord) {
  const idField = ["999", "  ", "c", String(biblioId), "d", String(biblioId)];
  const fields = [...record.fields.filter(([tag]) => tag !== "999"), idField];
  const publicationDate = findSubfield(record, "260", "c") ?? findSubfield(record, "264", "c");
  const year = publicationDate?.match(/\d{4}/)?.[0];
  return {
    title: findSubfield(record, "245", "a"),
    subtitle: findSubfield(record, "245", "b"),
    author: findSubfield(record, "100", "a"),
    isbn: findSubfield(record, "020", "a"),
    publisher: findSubfield(record, "260", "b") ?? findSubfield(record, "264", "b"),
    edition_statement: findSubfield(record, "250", "a"),
    copyright_date: year ? Number(year) : null,
    item_type: findSubfield(record, "942", "c"),
    metadata: JSON.stringify({ leader: record.leader, fields }),
  };
}

export function readMarcRecord(biblio: BiblioRow): MarcRecord {
  return JSON.parse(biblio.metadata) as MarcRecord;
}

export function addBiblio(database: KohaDatabase, record: MarcRecord): BiblioRow {
  const biblioId = database.biblios.allocateId();
  const timestamp = database.getTimestamp();
  return database.biblios.insert({
    biblio_id: biblioId,
    creation_date: getDatePart(timestamp),
    timestamp,
    metadata_timestamp: timestamp,
    ...deriveColumns(biblioId, record),
  });
}

/** Only a change to one of these moves a title's own timestamp; a subject edit does not. */
const TIMESTAMPED_COLUMNS = ["title", "subtitle", "author", "copyright_date"] as const;

export function updateBiblio(database: KohaDatabase, biblio: BiblioRow, record: MarcRecord): void {
  const columns = deriveColumns(biblio.biblio_id, record);
  const hasChangedColumn = TIMESTAMPED_COLUMNS.some((name) => columns[name] !== biblio[name]);
  database.biblios.update(biblio, {
    ...columns,
    timestamp: hasChangedColumn ? database.getTimestamp() : biblio.timestamp,
    metadata_timestamp: database.getTimestamp(),
  });
}

export function deleteBiblio(database: KohaDatabase, biblio: BiblioRow): void {
  const { biblios, deletedBiblios, holds, items } = database;
  for (const item of items.findAllBy("biblio_id", biblio.biblio_id)) deleteItem(database, item);
  for (const hold of holds.findAllBy("biblio_id", biblio.biblio_id)) holds.delete(hold);
  biblios.delete(biblio);
  deletedBiblios.insert({ ...biblio, timestamp: database.getTimestamp() });
}

export function addItem(
  database: KohaDatabase,
  biblio: BiblioRow,
  fields: Partial<ItemRow>
): ItemRow {
  return database.items.insert({
    item_id: database.items.allocateId(),
    biblio_id: biblio.biblio_id,
    external_id: null,
    callnumber: null,
    item_type_id: biblio.item_type,
    location: "GEN",
    home_library_id: LIBRARY.id,
    holding_library_id: LIBRARY.id,
    checked_out_date: null,
    lost_status: 0,
    withdrawn: 0,
    damaged_status: 0,
    not_for_loan_status: 0,
    timestamp: database.getTimestamp(),
    ...fields,
  });
}

export function updateItem(database: KohaDatabase, item: ItemRow, changes: Partial<ItemRow>): void {
  database.items.update(item, { timestamp: database.getTimestamp(), ...changes });
}

/** Leaves no trace: Koha lists no deleted items, and the title's timestamp stays. */
export function deleteItem(database: KohaDatabase, item: ItemRow): void {
  const { accountLines, checkouts, finishedCheckouts, holds, items } = database;
  if (checkouts.findBy("item_id", item.item_id)) {
    throw new Error(`Cannot delete item_id=${item.item_id}: it is checked out.`);
  }
  for (const checkout of finishedCheckouts.findAllBy("item_id", item.item_id)) {
    finishedCheckouts.update(checkout, { item_id: null });
  }
  for (const line of accountLines.findAllBy("item_id", item.item_id)) {
    accountLines.update(line, { item_id: null });
  }
  for (const hold of holds.findAllBy("item_id", item.item_id)) holds.delete(hold);
  items.delete(item);
}

export function isItemTypeNotForLoan(database: KohaDatabase, item: ItemRow): boolean {
  return database.settings.itemTypes[item.item_type_id ?? ""]?.isNotForLoan ?? false;
}
