import type { z } from "zod";

import type { KohaDatabase } from "../database/database";
import type { Permission } from "../database/settings";
import { buildValidationReply, type Reply, ReplyError } from "./replies";

export interface RouteRequest {
  database: KohaDatabase;
  /** The `:id` segment of the path. */
  pathId: string;
  query: URLSearchParams;
  embeds: string[];
  accept: string;
  body: unknown;
}

export interface Route {
  method: "get" | "post" | "delete";
  path: string;
  permissions: Permission[];
  /** The query parameters that the route accepts. Any other is a 400. */
  parameters?: string[];
  /** The `x-koha-embed` values that the route accepts. Any other is a 400. */
  embeds?: string[];
  handle(request: RouteRequest): Reply | Promise<Reply>;
}

/** Returns Koha's 400 for a parameter or embed that `route` does not declare. */
export function findUndeclaredInput(
  route: Route,
  { query, embeds }: RouteRequest
): Reply | undefined {
  const parameter = [...query.keys()].find((name) => !route.parameters?.includes(name));
  if (parameter) {
    return {
      status: 400,
      body: [{ message: "Malformed query string", path: `/query/${parameter}` }],
    };
  }
  const embedIndex = embeds.findIndex((name) => !route.embeds?.includes(name));
  if (embedIndex === -1) return undefined;
  if (!route.embeds) {
    return { status: 400, body: "Embedding objects is not allowed on this endpoint." };
  }
  return buildValidationReply(400, [
    {
      message: `Not in enum list: ${route.embeds.join(", ")}.`,
      path: `/x-koha-embed/${embedIndex}`,
    },
  ]);
}

function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === "unrecognized_keys")
    return `Properties not allowed: ${issue.keys.join(", ")}.`;
  return issue.input === undefined ? "Missing property." : undefined;
}

export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body, { error: describeIssue });
  if (result.success) return result.data;
  const errors = result.error.issues
    .map(({ message, path }) => ({ message, path: ["/body", ...path].join("/") }))
    .sort((left, right) => left.path.localeCompare(right.path));
  throw new ReplyError(buildValidationReply(400, errors));
}

export function parseId(pathId: string): number {
  if (/^-?\d+$/.test(pathId)) return Number(pathId);
  const error = { message: "Expected integer - got string.", path: "/id" };
  throw new ReplyError(buildValidationReply(400, [error]));
}
