import { getCollationKey } from "./collation";

export type ColumnName<Row> = keyof Row & string;

/** An in-memory table, sorted by an integer primary key, with hash indexes on chosen columns. */
export class Table<Row extends object> {
  private readonly sortedRows: Row[] = [];
  private readonly indexes = new Map<ColumnName<Row>, Map<string, Row[]>>();
  private lastId = 0;

  constructor(
    readonly idColumn: ColumnName<Row>,
    indexedColumns: ColumnName<Row>[] = []
  ) {
    for (const column of indexedColumns) this.indexes.set(column, new Map());
  }

  /** Every row, in id order. */
  get rows(): readonly Row[] {
    return this.sortedRows;
  }

  allocateId(): number {
    this.lastId += 1;
    return this.lastId;
  }

  getId(row: Row): number {
    return Number(row[this.idColumn]);
  }

  findById(id: number | null): Row | undefined {
    if (id === null) return undefined;
    const row = this.sortedRows[this.findLowerBound(id)];
    return row && this.getId(row) === id ? row : undefined;
  }

  getById(id: number | null): Row {
    const row = this.findById(id);
    if (!row) throw new Error(`No row has ${this.idColumn}=${id}.`);
    return row;
  }

  hasIndex(column: ColumnName<Row>): boolean {
    return column === this.idColumn || this.indexes.has(column);
  }

  /** Rows whose indexed `column` equals `value` under MySQL's collation. */
  findAllBy(column: ColumnName<Row>, value: string | number): Row[] {
    if (column === this.idColumn) {
      const row = this.findById(Number(value));
      return row ? [row] : [];
    }
    const index = this.indexes.get(column);
    if (!index) throw new Error(`Column ${column} has no index.`);
    return [...(index.get(getCollationKey(String(value))) ?? [])];
  }

  findBy(column: ColumnName<Row>, value: string | number): Row | undefined {
    return this.findAllBy(column, value)[0];
  }

  /** The index in `rows` of the first row whose id is at least `id`. */
  findLowerBound(id: number): number {
    let low = 0;
    let high = this.sortedRows.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const row = this.sortedRows[middle];
      if (row && this.getId(row) < id) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  insert(row: Row): Row {
    const id = this.getId(row);
    this.lastId = Math.max(this.lastId, id);
    this.sortedRows.splice(this.findLowerBound(id), 0, row);
    this.addToIndexes(row);
    return row;
  }

  /** Changes `row` in place, and keeps the indexes current. */
  update(row: Row, changes: Partial<Row>): Row {
    this.removeFromIndexes(row);
    Object.assign(row, changes);
    this.addToIndexes(row);
    return row;
  }

  delete(row: Row): void {
    const rowIndex = this.findLowerBound(this.getId(row));
    if (this.sortedRows[rowIndex] !== row) return;
    this.sortedRows.splice(rowIndex, 1);
    this.removeFromIndexes(row);
  }

  private addToIndexes(row: Row): void {
    for (const [column, index] of this.indexes) {
      if (row[column] === null) continue;
      const key = getCollationKey(String(row[column]));
      const bucket = index.get(key);
      if (bucket) bucket.push(row);
      else index.set(key, [row]);
    }
  }

  private removeFromIndexes(row: Row): void {
    for (const [column, index] of this.indexes) {
      if (row[column] === null) continue;
      const bucket = index.get(getCollationKey(String(row[column])));
      bucket?.splice(bucket.indexOf(row), 1);
    }
  }
}
