import { addSeconds } from "date-fns/addSeconds";
import { z } from "zod";
import type { Clock } from "../../clock";
import type { KohaSettings } from "../../config/koha.settings";
import { LibraryTimeoutError, LibraryUnavailableError } from "../library-system/errors";
import { parseReply, type RestReply } from "./rest-reply";

const TOKEN_EXPIRY_MARGIN_SECONDS = 60;
// A proxy sends these when it stops waiting, which does not stop Koha.
const GATEWAY_ERROR_STATUSES = [502, 504];

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export interface RestRequest {
  /** Sent as `q`: an object is AND, an array is OR. Plain parameters would match substrings. */
  filter?: object;
  query?: Record<string, string | number>;
  embed?: string[];
  accept?: string;
  body?: object;
}

export interface RestClient {
  /** Returns the reply whatever its status. `path` is relative to /api/v1. */
  send(method: "GET" | "POST", path: string, request?: RestRequest): Promise<RestReply>;
  /**
   * For a POST that Koha would apply again if it were repeated. Koha goes on processing a request
   * whose connection is lost, so any missing reply is thrown as a LibraryTimeoutError.
   */
  sendNonIdempotent(path: string, request?: RestRequest): Promise<RestReply>;
  /** Returns every matching row, unless `request.query` sets `_per_page`. */
  list<Row>(path: string, rowSchema: z.ZodType<Row>, request?: RestRequest): Promise<Row[]>;
}

export function createRestClient(settings: KohaSettings, clock: Clock): RestClient {
  let token: { value: string; expiresAt: Date } | undefined;
  let pendingToken: Promise<string> | undefined;

  async function fetchReply(path: string, search: string, init: RequestInit): Promise<RestReply> {
    const endpoint = `${init.method} ${path}`;
    const url = new URL(`${settings.KOHA_URL}/api/v1${path}`);
    url.search = search;
    const signal = AbortSignal.timeout(settings.KOHA_TIMEOUT_MS);
    try {
      const response = await fetch(url, { ...init, signal, redirect: "manual" });
      const { status, headers } = response;
      return { endpoint, status, headers, text: await response.text() };
    } catch {
      throw signal.aborted
        ? new LibraryTimeoutError(`Koha ${endpoint} exceeded KOHA_TIMEOUT_MS.`)
        : new LibraryUnavailableError(`Koha ${endpoint} failed with a connection error.`);
    }
  }

  async function fetchToken(): Promise<string> {
    const body = new URLSearchParams({
      grant_type: "client_credentials",
      client_id: settings.KOHA_CLIENT_ID,
      client_secret: settings.KOHA_CLIENT_SECRET,
    });
    const reply = await fetchReply("/oauth/token", "", { method: "POST", body });
    const grant = parseReply(reply, tokenSchema);
    const lifetimeSeconds = grant.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS;
    token = { value: grant.access_token, expiresAt: addSeconds(clock.now(), lifetimeSeconds) };
    return token.value;
  }

  /** Concurrent requests share one token request. */
  function refreshToken(): Promise<string> {
    pendingToken ??= fetchToken().finally(() => (pendingToken = undefined));
    return pendingToken;
  }

  function sendWithToken(method: string, path: string, request: RestRequest, accessToken: string) {
    const search = new URLSearchParams();
    for (const [name, value] of Object.entries(request.query ?? {})) search.set(name, `${value}`);
    if (request.filter) search.set("q", JSON.stringify(request.filter));

    const headers = new Headers({
      Authorization: `Bearer ${accessToken}`,
      Accept: request.accept ?? "application/json",
    });
    if (request.embed) headers.set("x-koha-embed", request.embed.join(","));
    if (request.body) headers.set("Content-Type", "application/json");

    const body = request.body && JSON.stringify(request.body);
    return fetchReply(path, search.toString(), { method, headers, body });
  }

  const send: RestClient["send"] = async (method, path, request = {}) => {
    const accessToken = token && token.expiresAt > clock.now() ? token.value : await refreshToken();
    let reply = await sendWithToken(method, path, request, accessToken);
    // Koha rejects a token before it runs the request, so repeating a write here is safe.
    if (reply.status === 401) {
      reply = await sendWithToken(method, path, request, await refreshToken());
    }
    if (GATEWAY_ERROR_STATUSES.includes(reply.status)) {
      throw new LibraryTimeoutError(`Koha ${reply.endpoint} returned status ${reply.status}.`);
    }
    return reply;
  };

  return {
    send,
    sendNonIdempotent: (path, request) =>
      send("POST", path, request).catch((error: Error) => {
        throw new LibraryTimeoutError(error.message);
      }),
    async list(path, rowSchema, request = {}) {
      const query = { _per_page: -1, ...request.query };
      return parseReply(await send("GET", path, { ...request, query }), z.array(rowSchema));
    },
  };
}
