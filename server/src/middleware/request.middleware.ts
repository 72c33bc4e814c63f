import { callables, type CallableName, type ParsedRequest } from "@lamplight/contracts";
import type { z } from "zod";
import { Refusal } from "../refusal";

/** The message for a rule that has none of its own. */
const describeIssue: z.core.$ZodErrorMap = (issue) =>
  `The value of "${issue.path?.join(".") || "data"}" is missing or not valid.`;

/** The Firebase SDK sends an undefined field as null. No request gives null another meaning. */
function dropNullFields(data: unknown): unknown {
  return JSON.parse(JSON.stringify(data ?? {}, (_key, value: unknown) => value ?? undefined));
}

export function parseRequest<Name extends CallableName>(
  name: Name,
  data: unknown
): ParsedRequest<Name> {
  const result = callables[name].request.safeParse(dropNullFields(data), { error: describeIssue });
  if (result.success) return result.data as ParsedRequest<Name>;

  const [issue] = result.error.issues;
  throw new Refusal("INVALID_INPUT", issue?.message ?? "The request is not valid.", {
    field: issue?.path.join("."),
  });
}
