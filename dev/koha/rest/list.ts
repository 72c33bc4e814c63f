import type { Table } from "../database/table";
import type { Columns } from "./columns";
import { type Filter, parseFilter } from "./filter-parser";
import { runQuery, type SortOrder } from "./query-planner";
import type { RouteRequest } from "./route";

export const LIST_PARAMETERS = ["q", "_match", "_order_by", "_page", "_per_page"];
const DEFAULT_PAGE_SIZE = 20;

export interface ListSource<Row extends object> {
  table: Table<Row>;
  columns: Columns<Row>;
  /** A filter in the `q` language that the path implies, such as one title's items. */
  scope?: object;
}

export interface Page<Row> {
  rows: Row[];
  headers: Record<string, string>;
}

/** A plain parameter matches substrings, ids included, unless `_match` says otherwise. */
function buildParameterCondition(value: string, matchMode: string | null): unknown {
  if (matchMode === "exact") return value;
  if (matchMode === "starts_with") return { like: `${value}%` };
  if (matchMode === "ends_with") return { like: `%${value}` };
  return { like: `%${value}%` };
}

function parseRequestFilters<Row>(query: URLSearchParams, columns: Columns<Row>): Filter[] {
  const parameterFilters = [...query]
    .filter(([name]) => name in columns)
    .map(([name, value]) => ({ [name]: buildParameterCondition(value, query.get("_match")) }));
  const jsonFilters = query.getAll("q").map((text): unknown => JSON.parse(text));
  return [...parameterFilters, ...jsonFilters].map(parseFilter);
}

function parseSortOrders(query: URLSearchParams): SortOrder[] {
  return query
    .getAll("_order_by")
    .flatMap((terms) => terms.split(","))
    .map((term) => ({ column: term.replace(/^[-+ ]/, ""), isDescending: term.startsWith("-") }));
}

/** Applies a list request's filters, order and paging to `source`. */
export function selectPage<Row extends object>(
  { query }: RouteRequest,
  { table, columns, scope = {} }: ListSource<Row>
): Page<Row> {
  function resolveColumn(name: string) {
    const column = columns[name];
    if (!column) throw new Error(`Column ${name} is unknown or ambiguous.`);
    return column;
  }

  const pageSize = Number(query.get("_per_page") ?? DEFAULT_PAGE_SIZE);
  const pageNumber = Number(query.get("_page") ?? 1);
  const isUnpaged = pageSize === -1;
  const baseQuery = {
    table,
    resolveColumn,
    filter: parseFilter(scope),
    sortOrders: [],
    offset: 0,
    limit: 0,
  };
  const { rows, totalCount } = runQuery({
    ...baseQuery,
    filter: { kind: "and", filters: [baseQuery.filter, ...parseRequestFilters(query, columns)] },
    sortOrders: parseSortOrders(query),
    offset: isUnpaged ? 0 : (pageNumber - 1) * pageSize,
    limit: isUnpaged ? Infinity : pageSize,
  });
  return {
    rows,
    headers: {
      "X-Total-Count": String(totalCount),
      "X-Base-Total-Count": String(runQuery(baseQuery).totalCount),
    },
  };
}
