import type { Database, Sqlite3Static } from "@sqlite.org/sqlite-wasm";

export type { Database };

/** Increase it with any change to SCHEMA or to how terms are made. The next sync then rebuilds. */
export const SNAPSHOT_FORMAT_VERSION = 1;

// splitTerms does the tokenising, so FTS5 only has to split at spaces.
const SCHEMA = `
  CREATE TABLE titles (
    biblio_id INTEGER PRIMARY KEY,
    year INTEGER,
    item_type TEXT COLLATE NOCASE,
    title_keys TEXT NOT NULL,
    subject_keys TEXT NOT NULL,
    letter_keys TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    title TEXT NOT NULL,
    original_title TEXT,
    author TEXT NOT NULL,
    edition TEXT,
    checksum INTEGER NOT NULL
  );
  CREATE VIRTUAL TABLE title_terms USING fts5 (
    title, other_titles, authors, subjects, isbns,
    content = '', contentless_delete = 1, tokenize = "ascii tokenchars '+#'"
  );
  CREATE VIRTUAL TABLE vocabulary USING fts5vocab (title_terms, row);

  CREATE TABLE copies (
    item_id INTEGER PRIMARY KEY,
    biblio_id INTEGER NOT NULL,
    item_type TEXT COLLATE NOCASE,
    status TEXT NOT NULL,
    due_date TEXT
  );
  CREATE INDEX copies_by_title ON copies (biblio_id);
  CREATE TABLE held_copies (item_id INTEGER PRIMARY KEY);
`;

let sqlitePromise: Promise<Sqlite3Static> | undefined;

/** Imported on first use: every function loads this bundle, and only two of them need SQLite. */
function loadSqlite(): Promise<Sqlite3Static> {
  sqlitePromise ??= import("@sqlite.org/sqlite-wasm").then((module) => module.default());
  return sqlitePromise;
}

/** Creates an empty in-memory index. WebAssembly memory is not collected, so close it after use. */
export async function createDatabase(): Promise<Database> {
  const { oo1 } = await loadSqlite();
  return new oo1.DB().exec(SCHEMA);
}

export async function serializeDatabase(database: Database): Promise<Uint8Array> {
  const { capi } = await loadSqlite();
  return capi.sqlite3_js_db_export(database);
}

export async function deserializeDatabase(bytes: Uint8Array): Promise<Database> {
  const { capi, oo1, wasm } = await loadSqlite();
  const database = new oo1.DB();
  // allocFromTypedArray rejects a Buffer, so it gets a plain view of the same memory.
  const pointer = wasm.allocFromTypedArray(
    new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length)
  );
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  database.checkRc(
    capi.sqlite3_deserialize(database, "main", pointer, bytes.length, bytes.length, flags)
  );
  return database;
}

export type SqlParameters = Record<`:${string}`, string | number>;

/** `Row` must list the result columns of `sql`. */
export function selectRows<Row>(
  database: Database,
  sql: string,
  parameters: SqlParameters = {}
): Row[] {
  // The library rejects an empty set of bindings.
  const bindings = Object.keys(parameters).length > 0 ? parameters : undefined;
  return database.selectObjects(sql, bindings) as Row[];
}
