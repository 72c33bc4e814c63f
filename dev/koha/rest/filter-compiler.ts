import { compileLikePattern, getCollationKey } from "../database/collation";
import type { ColumnName } from "../database/table";
import { getDatePart, joinDateTime } from "../library-time";
import type { Comparison, Filter, Scalar } from "./filter-parser";

/** Booleans are numbers and dates are text, as far as comparing them goes. */
export type ColumnType = "number" | "text" | "date-time";

export interface Column<Row> {
  type: ColumnType;
  readValue(row: Row): Scalar;
  /** Set when the value is a field of the row itself, so that an index may serve it. */
  field?: ColumnName<Row>;
}

export type ColumnResolver<Row> = (name: string) => Column<Row>;
type Value = NonNullable<Scalar>;

/** Converts a stored value to one that JavaScript's operators compare as MySQL would. */
export function getSortKey(type: ColumnType, value: Value): string | number {
  if (type === "number") return typeof value === "string" ? parseFloat(value) || 0 : Number(value);
  return type === "text" ? getCollationKey(String(value)) : String(value);
}

function getOperandKey(type: ColumnType, operand: Value): string | number {
  if (type !== "date-time") return getSortKey(type, operand);
  // Koha 24.05 ignores the offset, and reads the digits as library time.
  const text = String(operand);
  return joinDateTime(getDatePart(text), text.slice(11, 19) || "00:00:00");
}

function compileValueTest(
  type: ColumnType,
  { operator, operands }: Comparison
): (value: Value) => boolean {
  const values = operands.filter((operand) => operand !== null);
  if (operator === "in" || operator === "not_in") {
    const keys = new Set(values.map((operand) => getOperandKey(type, operand)));
    return (value) => keys.has(getSortKey(type, value)) === (operator === "in");
  }

  const [operand] = values;
  if (operand === undefined) throw new Error(`Operator ${operator} needs a non-null operand.`);
  if (operator === "like" || operator === "not_like") {
    const matchesPattern = compileLikePattern(String(operand));
    return (value) => matchesPattern(String(value)) === (operator === "like");
  }

  const key = getOperandKey(type, operand);
  switch (operator) {
    case "<":
      return (value) => getSortKey(type, value) < key;
    case "<=":
      return (value) => getSortKey(type, value) <= key;
    case ">":
      return (value) => getSortKey(type, value) > key;
    case ">=":
      return (value) => getSortKey(type, value) >= key;
    case "&":
      return (value) => (Number(value) & Number(key)) !== 0;
  }
}

export function compileFilter<Row>(
  filter: Filter,
  resolveColumn: ColumnResolver<Row>
): (row: Row) => boolean {
  if (filter.kind !== "comparison") {
    const predicates = filter.filters.map((term) => compileFilter(term, resolveColumn));
    return filter.kind === "and"
      ? (row) => predicates.every((predicate) => predicate(row))
      : (row) => predicates.some((predicate) => predicate(row));
  }

  const column = resolveColumn(filter.column);
  const testValue = compileValueTest(column.type, filter);
  // In SQL, a null value satisfies only IS NULL.
  const matchesNull = filter.operator === "in" && filter.operands.includes(null);
  return (row) => {
    const value = column.readValue(row);
    return value === null ? matchesNull : testValue(value);
  };
}
