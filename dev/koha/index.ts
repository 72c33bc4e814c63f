import { FaultInjector } from "../network/faults";
import { listenOnLoopback, LOOPBACK_HOST } from "../network/listen";
import { RequestLog } from "../network/request-log";
import { KohaDatabase } from "./database/database";
import {
  API_CLIENT,
  CATEGORY_BY_ROLE,
  ENROLMENT_ATTRIBUTE,
  LIBRARY,
  SIP2_ACCOUNT,
} from "./database/settings";
import type { Clock } from "./library-time";
import { createRestServer } from "./rest/server";
import { TokenStore } from "./rest/tokens";
import { createSip2Server } from "./sip2/server";

export interface KohaStandInOptions {
  /** Default: a free port. */
  httpPort?: number;
  /** Default: a free port. */
  sip2Port?: number;
  /** Default: the system clock. */
  clock?: Clock;
}

export type KohaStandIn = Awaited<ReturnType<typeof startKohaStandIn>>;
export type KohaEnvironment = KohaStandIn["environment"];

/** Starts an empty in-memory library that speaks Koha 24.05's REST and SIP2 on loopback. */
export async function startKohaStandIn({
  httpPort,
  sip2Port,
  clock = { now: () => new Date() },
}: KohaStandInOptions = {}) {
  let clockOffsetMs = 0;
  const database = new KohaDatabase({ now: () => new Date(clock.now().getTime() + clockOffsetMs) });
  const tokens = new TokenStore(database.clock);
  const faults = new FaultInjector();
  const requests = new RequestLog();

  const restServer = createRestServer({ database, tokens, faults, requests });
  const sip2 = createSip2Server({ database, faults, requests });
  const restListener = await listenOnLoopback(restServer, httpPort);
  const sip2Listener = await listenOnLoopback(sip2.server, sip2Port).catch(
    async (error: unknown) => {
      await restListener.close();
      throw error;
    }
  );

  return {
    /** The server's settings for this library. */
    environment: {
      KOHA_URL: `http://${LOOPBACK_HOST}:${restListener.port}`,
      KOHA_CLIENT_ID: API_CLIENT.id,
      KOHA_CLIENT_SECRET: API_CLIENT.secret,
      KOHA_LIBRARY_ID: LIBRARY.id,
      KOHA_CATEGORY_ROLES: Object.entries(CATEGORY_BY_ROLE)
        .map(([role, categoryId]) => `${categoryId}=${role}`)
        .join(","),
      KOHA_ENROLMENT_ATTRIBUTE: ENROLMENT_ATTRIBUTE,
      KOHA_FINE_LIMIT: String(database.settings.preferences.noissuescharge),
      KOHA_SIP2_URL: `tcp://${LOOPBACK_HOST}:${sip2Listener.port}`,
      KOHA_SIP2_USERNAME: SIP2_ACCOUNT.username,
      KOHA_SIP2_PASSWORD: SIP2_ACCOUNT.password,
    },
    database,
    faults,
    requests,
    expireTokens: () => tokens.expireTokens(),
    closeIdleSip2Connections: sip2.closeIdleConnections,
    /** Moves Koha's time away from `clock`; a negative `durationMs` moves it back. */
    advanceClock(durationMs: number): void {
      clockOffsetMs += durationMs;
    },
    /** Restores the settings and the clock, and clears the faults and the log. Records stay. */
    reset(): void {
      clockOffsetMs = 0;
      database.resetSettings();
      faults.clear();
      requests.clear();
    },
    async close(): Promise<void> {
      await Promise.all([restListener.close(), sip2Listener.close()]);
    },
  };
}
