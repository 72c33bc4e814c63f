import { createServer, type Server } from "node:http";

import express, { type Request, type RequestHandler, type Response } from "express";

import type { FaultInjector } from "../../network/faults";
import type { ReceivedRequest, RequestLog } from "../../network/request-log";
import type { KohaDatabase } from "../database/database";
import type { Permission } from "../database/settings";
import {
  buildErrorReply,
  INTERNAL_ERROR_REPLY,
  type Reply,
  ReplyError,
  UNKNOWN_ROUTE_REPLY,
} from "./replies";
import { findUndeclaredInput, type Route, type RouteRequest } from "./route";
import { accountRoutes } from "./routes/accounts";
import { biblioRoutes } from "./routes/biblios";
import { checkoutRoutes } from "./routes/checkouts";
import { configurationRoutes } from "./routes/configuration";
import { holdRoutes } from "./routes/holds";
import { itemRoutes } from "./routes/items";
import { passwordRoutes } from "./routes/passwords";
import { patronRoutes } from "./routes/patrons";
import type { TokenStore } from "./tokens";

const BASE_PATH = "/api/v1";

const ROUTES = [
  ...accountRoutes,
  ...biblioRoutes,
  ...checkoutRoutes,
  ...configurationRoutes,
  ...holdRoutes,
  ...itemRoutes,
  ...passwordRoutes,
  ...patronRoutes,
];

/** What a 403 names for each permission. "1" stands for the whole flag. */
const REQUIRED_SUBPERMISSIONS: Record<Permission, string> = {
  catalogue: "1",
  borrowers: "1",
  circulate: "circulate_remaining_permissions",
  updatecharges: "remaining_permissions",
  reserveforothers: "1",
  parameters: "manage_patron_categories",
};

interface RestDependencies {
  database: KohaDatabase;
  tokens: TokenStore;
  faults: FaultInjector;
  requests: RequestLog;
}

type ReplyBuilder = (request: Request) => Reply | Promise<Reply>;

function getQuery(request: Request): URLSearchParams {
  return new URL(request.originalUrl, "http://localhost").searchParams;
}

function callRoute({ database, tokens }: RestDependencies, route: Route, request: Request) {
  if (!tokens.isAuthenticated(request.get("Authorization"))) {
    return buildErrorReply(401, "Authentication failure.");
  }
  if (!route.permissions.every((name) => database.settings.apiPermissions.has(name))) {
    return buildErrorReply(403, "Authorization failure. Missing required permission(s).", {
      required_permissions: Object.fromEntries(
        route.permissions.map((name) => [name, REQUIRED_SUBPERMISSIONS[name]])
      ),
    });
  }
  const routeRequest: RouteRequest = {
    database,
    pathId: String(request.params.id),
    query: getQuery(request),
    embeds: request.get("x-koha-embed")?.match(/[^,\s]+/g) ?? [],
    accept: request.get("Accept") ?? "",
    body: request.body,
  };
  return findUndeclaredInput(route, routeRequest) ?? route.handle(routeRequest);
}

/** The outline of Koha's OpenAPI document: the paths, without their definitions. */
function describeApi(): Reply {
  const paths = Object.fromEntries(ROUTES.map(({ path }) => [path.replace(":id", "{id}"), {}]));
  const info = { title: "Koha REST API", version: "1" };
  return { status: 200, body: { swagger: "2.0", basePath: BASE_PATH, info, paths } };
}

async function buildReplyOrError(buildReply: ReplyBuilder, request: Request): Promise<Reply> {
  try {
    return await buildReply(request);
  } catch (error) {
    if (error instanceof ReplyError) return error.reply;
    // Koha writes the cause to its log. The header puts it where a failing test can show it.
    return { ...INTERNAL_ERROR_REPLY, headers: { "X-Stand-In-Error": encodeURI(String(error)) } };
  }
}

export function createRestServer(dependencies: RestDependencies): Server {
  const { database, tokens, faults, requests } = dependencies;

  function sendReply(response: Response, { status, headers = {}, body }: Reply): void {
    response.status(status).set({ ...headers, Date: database.clock.now().toUTCString() });
    if (headers["Content-Type"] === "text/html") response.send(body);
    else response.json(body);
  }

  function createHandler(buildReply: ReplyBuilder): RequestHandler {
    return (request, response) => {
      const receivedRequest: ReceivedRequest = {
        protocol: "http",
        name: `${request.method} ${request.path.replace(BASE_PATH, "")}`,
        query: Object.fromEntries(getQuery(request)),
        body: request.body,
      };
      requests.recordStart(receivedRequest);
      response.on("close", () => requests.recordEnd());
      return faults.runExchange(receivedRequest, {
        execute: () => buildReplyOrError(buildReply, request),
        sendReply: (reply) => sendReply(response, reply),
        sendFailure: (status) => sendReply(response, { ...INTERNAL_ERROR_REPLY, status }),
        disconnect: () => response.destroy(),
      });
    };
  }

  const app = express().disable("etag").use(express.json());
  app.get(BASE_PATH, createHandler(describeApi));
  app.post(
    `${BASE_PATH}/oauth/token`,
    express.urlencoded(),
    createHandler((request) => tokens.grantToken(request.body))
  );
  for (const route of ROUTES) {
    app[route.method](
      BASE_PATH + route.path,
      createHandler((request) => callRoute(dependencies, route, request))
    );
  }
  app.use(createHandler(() => UNKNOWN_ROUTE_REPLY));
  return createServer(app);
}
