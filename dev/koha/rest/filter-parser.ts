export type Scalar = string | number | boolean | null;

const OPERATORS = ["in", "not_in", "like", "not_like", "<", "<=", ">", ">=", "&"] as const;
const OPERATOR_ALIASES: Record<string, string> = { "=": "in", "!=": "not_in", "<>": "not_in" };

export type Operator = (typeof OPERATORS)[number];

export interface Comparison {
  kind: "comparison";
  column: string;
  operator: Operator;
  /** Only `in` and `not_in` can have several. */
  operands: Scalar[];
}

export type Filter = Comparison | { kind: "and" | "or"; filters: Filter[] };

function isObject(value: unknown): value is object {
  return typeof value === "object" && value !== null;
}

function parseScalar(value: unknown): Scalar {
  if (isObject(value)) throw new Error(`Expected a scalar operand, got ${JSON.stringify(value)}.`);
  return value as Scalar;
}

function parseOperator(column: string, key: string, operand: unknown): Filter {
  const name = key.toLowerCase().replace(/^-/, "").replace(" ", "_");
  if (Array.isArray(operand) && name === "between") {
    return parseCondition(column, { ">=": operand[0], "<=": operand[1] });
  }
  if (Array.isArray(operand) && name !== "in" && name !== "not_in") {
    return { kind: "or", filters: operand.map((value) => parseOperator(column, key, value)) };
  }
  const operator = OPERATORS.find((candidate) => candidate === (OPERATOR_ALIASES[name] ?? name));
  if (!operator) throw new Error(`Unknown operator ${key}.`);
  return { kind: "comparison", column, operator, operands: [operand].flat().map(parseScalar) };
}

function parseCondition(column: string, condition: unknown): Filter {
  if (Array.isArray(condition)) {
    return condition.some(isObject)
      ? { kind: "or", filters: condition.map((option) => parseCondition(column, option)) }
      : parseOperator(column, "in", condition);
  }
  if (!isObject(condition)) return parseOperator(column, "=", condition);
  const filters = Object.entries(condition).map(([key, operand]) =>
    parseOperator(column, key, operand)
  );
  return { kind: "and", filters };
}

function parseTerms(query: unknown): Filter[] {
  if (Array.isArray(query)) return query.map(parseFilter);
  if (!isObject(query)) throw new Error(`Expected an object or an array, got ${String(query)}.`);
  return Object.entries(query).map(([key, value]) => {
    if (key === "-and") return { kind: "and", filters: parseTerms(value) };
    if (key === "-or") return { kind: "or", filters: parseTerms(value) };
    return parseCondition(key, value);
  });
}

/** Parses the JSON of Koha's `q` parameter, in which an object means AND and an array means OR. */
export function parseFilter(query: unknown): Filter {
  return { kind: Array.isArray(query) ? "or" : "and", filters: parseTerms(query) };
}
