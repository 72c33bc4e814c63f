/** Minimal REST and SIP2 clients, independent of the connector, for tests that address Koha. */
import { once } from "node:events";
import { connect } from "node:net";

import type { KohaEnvironment } from "..";

export interface RestRequest {
  method?: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: unknown;
  signal?: AbortSignal;
}

export interface RestResponse {
  status: number;
  headers: Headers;
  body: unknown;
}

type RestCredentials = Pick<KohaEnvironment, "KOHA_URL" | "KOHA_CLIENT_ID" | "KOHA_CLIENT_SECRET">;
export type RestClient = (path: string, request?: RestRequest) => Promise<RestResponse>;
export type Sip2Client = Awaited<ReturnType<typeof connectSip2Client>>;

export async function createRestClient(credentials: RestCredentials): Promise<RestClient> {
  const baseUrl = `${credentials.KOHA_URL}/api/v1`;
  const tokenResponse = await fetch(`${baseUrl}/oauth/token`, {
    method: "POST",
    body: new URLSearchParams({
      grant_type: "client_credentials",
      client_id: credentials.KOHA_CLIENT_ID,
      client_secret: credentials.KOHA_CLIENT_SECRET,
    }),
  });
  if (!tokenResponse.ok) throw new Error(`POST /oauth/token answered ${tokenResponse.status}.`);
  const { access_token } = (await tokenResponse.json()) as { access_token: string };

  return async (path, { query, headers, body, ...options } = {}) => {
    const response = await fetch(`${baseUrl}${path}?${new URLSearchParams(query)}`, {
      ...options,
      body: body ? JSON.stringify(body) : undefined,
      headers: {
        Accept: "application/json",
        // Koha answers 500 to some GET requests that declare a JSON body and have none.
        ...(body !== undefined && body !== null && { "Content-Type": "application/json" }),
        ...headers,
        Authorization: `Bearer ${access_token}`,
      },
    });
    const text = await response.text();
    const isJson = text !== "" && response.headers.get("Content-Type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  };
}

export async function connectSip2Client(environment: KohaEnvironment) {
  const { hostname, port } = new URL(environment.KOHA_SIP2_URL);
  const socket = connect(Number(port), hostname).setEncoding("utf8");
  await once(socket, "connect");
  const chunks: AsyncIterator<string, undefined> = socket[Symbol.asyncIterator]();

  /** Resolves to the next reply with its terminator, or to "" if the server closes instead. */
  async function readReply(): Promise<string> {
    return (await chunks.next()).value ?? "";
  }

  function sendMessage(framedMessage: string): Promise<string> {
    socket.write(framedMessage);
    return readReply();
  }

  const { KOHA_SIP2_USERNAME, KOHA_SIP2_PASSWORD, KOHA_LIBRARY_ID } = environment;
  return {
    readReply,
    sendMessage,
    logIn: () =>
      sendMessage(`9300CN${KOHA_SIP2_USERNAME}|CO${KOHA_SIP2_PASSWORD}|CP${KOHA_LIBRARY_ID}|\r`),
    /** `sip2Time` is formatted as "20270108    012500". */
    checkIn: (barcode: string, sip2Time: string) =>
      sendMessage(
        `09N${sip2Time}${sip2Time}AP${KOHA_LIBRARY_ID}|AO${KOHA_LIBRARY_ID}|AB${barcode}|AC|\r`
      ),
    close: () => void socket.destroy(),
  };
}
