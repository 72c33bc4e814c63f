import type { Table } from "../database/table";
import { type ColumnResolver, compileFilter, getSortKey } from "./filter-compiler";
import type { Filter } from "./filter-parser";

export interface SortOrder {
  column: string;
  isDescending: boolean;
}

export interface Query<Row extends object> {
  table: Table<Row>;
  resolveColumn: ColumnResolver<Row>;
  filter: Filter;
  sortOrders: SortOrder[];
  offset: number;
  limit: number;
}

function listConjuncts(filter: Filter): Filter[] {
  return filter.kind === "and" ? filter.filters.flatMap(listConjuncts) : [filter];
}

/** A superset of the rows that match `filter`, or undefined when no index can give one. */
function findIndexedRows<Row extends object>(query: Query<Row>, filter: Filter): Row[] | undefined {
  if (filter.kind !== "comparison") {
    const rowSets = filter.filters.map((term) => findIndexedRows(query, term));
    if (filter.kind === "and") return rowSets.find((rows) => rows !== undefined);
    return rowSets.every((rows) => rows !== undefined) ? rowSets.flat() : undefined;
  }
  const { field, type } = query.resolveColumn(filter.column);
  const { operator, operands } = filter;
  if (!field || !query.table.hasIndex(field) || operator !== "in") return undefined;
  if (!operands.every((operand) => operand !== null)) return undefined;
  return operands.flatMap((operand) => query.table.findAllBy(field, getSortKey(type, operand)));
}

/** The lowest id that an `id > n` or `id >= n` term allows; undefined for any other term. */
function getMinimumId<Row extends object>(query: Query<Row>, filter: Filter): number | undefined {
  if (filter.kind !== "comparison") return undefined;
  if (query.resolveColumn(filter.column).field !== query.table.idColumn) return undefined;
  if (filter.operator === ">") return Number(filter.operands[0]) + 1;
  return filter.operator === ">=" ? Number(filter.operands[0]) : undefined;
}

/** Nulls sort first, as in MySQL. */
function sortRows<Row extends object>(query: Query<Row>, rows: Row[]): Row[] {
  const orders = query.sortOrders.map(({ column, isDescending }) => ({
    column: query.resolveColumn(column),
    direction: isDescending ? -1 : 1,
  }));
  const entries = rows.map((row) => ({
    row,
    keys: orders.map(({ column }) => {
      const value = column.readValue(row);
      return value === null ? null : getSortKey(column.type, value);
    }),
  }));
  entries.sort((left, right) => {
    for (const [index, { direction }] of orders.entries()) {
      const leftKey = left.keys[index] ?? null;
      const rightKey = right.keys[index] ?? null;
      if (leftKey === rightKey) continue;
      const isLess = leftKey === null || (rightKey !== null && leftKey < rightKey);
      return isLess ? -direction : direction;
    }
    return 0;
  });
  return entries.map(({ row }) => row);
}

/** Runs `query` through an index or the primary key where it can, and scans otherwise. */
export function runQuery<Row extends object>(
  query: Query<Row>
): { rows: Row[]; totalCount: number } {
  const { table, resolveColumn, sortOrders, offset, limit } = query;
  const conjuncts = listConjuncts(query.filter);
  const minimumIds = conjuncts.flatMap((term) => getMinimumId(query, term) ?? []);
  const startIndex = table.findLowerBound(Math.max(0, ...minimumIds));
  const isIdOrder = sortOrders.every(
    ({ column, isDescending }) => resolveColumn(column).field === table.idColumn && !isDescending
  );

  if (isIdOrder && minimumIds.length === conjuncts.length) {
    return {
      rows: table.rows.slice(startIndex + offset, startIndex + offset + limit),
      totalCount: table.rows.length - startIndex,
    };
  }

  const indexedRows = findIndexedRows(query, query.filter);
  const candidates = indexedRows
    ? [...new Set(indexedRows)].sort((left, right) => table.getId(left) - table.getId(right))
    : table.rows.slice(startIndex);
  const matches = candidates.filter(
    compileFilter({ kind: "and", filters: conjuncts }, resolveColumn)
  );
  const sortedMatches = isIdOrder ? matches : sortRows(query, matches);
  return { rows: sortedMatches.slice(offset, offset + limit), totalCount: matches.length };
}
