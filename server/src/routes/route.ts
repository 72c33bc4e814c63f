import {
  callables,
  type CallableName,
  type CallableResponse,
  type ParsedRequest,
  type Role,
} from "@lamplight/contracts";
import type { GlobalOptions } from "firebase-functions/options";
import type { ScheduleOptions } from "firebase-functions/scheduler";
import type { CallContext, SessionContext } from "../middleware/context";
import { parseRequest } from "../middleware/request.middleware";
import { requireSession, type TokenIdentity } from "../middleware/session.middleware";
import type { Services } from "../services";

export type Capacity = Pick<GlobalOptions, "maxInstances" | "concurrency" | "memory">;

export interface Route {
  name: CallableName;
  roles: readonly Role[] | "public";
  capacity: Capacity;
  handle(data: unknown, identity: TokenIdentity | null, context: CallContext): Promise<unknown>;
}

export interface Job {
  name: string;
  options: ScheduleOptions;
  run(services: Services): Promise<void>;
}

/** Runs at least once for each document created in `collection`. */
export interface Trigger {
  name: string;
  collection: string;
  capacity: Capacity;
  run(documentId: string, services: Services): Promise<void>;
}

interface RouteDefinition<Name extends CallableName, Context> {
  capacity: Capacity;
  controller: (request: ParsedRequest<Name>, context: Context) => Promise<CallableResponse<Name>>;
}

async function runController<Name extends CallableName, Context>(
  name: Name,
  { controller }: RouteDefinition<Name, Context>,
  data: unknown,
  context: Context
) {
  const response = await controller(parseRequest(name, data), context);
  // Parsing drops every field that the contract does not list.
  return callables[name].response.parse(response);
}

/** Declares a callable for signed-in users. `name` selects its schemas in contracts/. */
export function defineRoute<Name extends CallableName>(
  name: Name,
  definition: RouteDefinition<NoInfer<Name>, SessionContext> & { roles: readonly Role[] }
): Route {
  const { roles, capacity } = definition;
  return {
    name,
    roles,
    capacity,
    async handle(data, identity, context) {
      const session = await requireSession(identity, roles, context);
      return runController(name, definition, data, { ...context, session });
    },
  };
}

/** Declares a callable that needs no session. */
export function definePublicRoute<Name extends CallableName>(
  name: Name,
  definition: RouteDefinition<NoInfer<Name>, CallContext>
): Route {
  return {
    name,
    roles: "public",
    capacity: definition.capacity,
    handle: (data, _identity, context) => runController(name, definition, data, context),
  };
}
