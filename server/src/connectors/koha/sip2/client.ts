import type { Clock } from "../../../clock";
import type { Settings } from "../../../config/settings";
import { WriteNotSentError } from "../../library-system/circulation";
import { LibraryUnavailableError } from "../../library-system/errors";
import { openSip2Connection, type Sip2Connection } from "./connection";
import {
  formatCheckInRequest,
  formatLoginRequest,
  LOGIN_ACCEPTED_REPLY,
  parseCheckInReply,
  parseStatusTime,
  STATUS_REQUEST,
  type CheckInReply,
} from "./messages";

const LIVENESS_TIMEOUT_MS = 1_000;
// After this long, a firewall may have dropped an idle connection without closing it.
const LIVENESS_CHECK_AFTER_MS = 30_000;

export type Sip2Settings = Pick<
  Settings,
  | "KOHA_SIP2_URL"
  | "KOHA_SIP2_USERNAME"
  | "KOHA_SIP2_PASSWORD"
  | "KOHA_LIBRARY_ID"
  | "KOHA_TIMEOUT_MS"
  | "LIBRARY_TIME_ZONE"
>;

export interface Sip2Client {
  /** Sends the check-in at most once. Throws WriteNotSentError if it was not sent. */
  checkIn(barcode: string, returnedAt: Date): Promise<CheckInReply>;
}

async function logIn(settings: Sip2Settings): Promise<Sip2Connection> {
  const connection = openSip2Connection(new URL(settings.KOHA_SIP2_URL));
  try {
    const request = formatLoginRequest(
      settings.KOHA_SIP2_USERNAME,
      settings.KOHA_SIP2_PASSWORD,
      settings.KOHA_LIBRARY_ID
    );
    const reply = await connection.exchange(request, settings.KOHA_TIMEOUT_MS);
    if (reply.startsWith(LOGIN_ACCEPTED_REPLY)) return connection;
    throw new LibraryUnavailableError(
      "SIP2 login was refused. Check KOHA_SIP2_USERNAME and KOHA_SIP2_PASSWORD, and that the " +
        'account has the whole "circulate" permission.'
    );
  } catch (error) {
    // Koha 24.05 can carry out check-ins after a refused login, so the connection must not be used.
    connection.close();
    throw new WriteNotSentError(error instanceof Error ? error.message : String(error));
  }
}

async function isAlive(connection: Sip2Connection): Promise<boolean> {
  try {
    await connection.exchange(STATUS_REQUEST, LIVENESS_TIMEOUT_MS);
    return true;
  } catch {
    return false;
  }
}

/**
 * Tests the login and returns Koha's clock, read in LIBRARY_TIME_ZONE. It changes nothing. The
 * result is far from the current time if Koha runs in another time zone.
 */
export async function readSip2ServerTime(settings: Sip2Settings): Promise<Date> {
  const connection = await logIn(settings);
  try {
    const reply = await connection.exchange(STATUS_REQUEST, settings.KOHA_TIMEOUT_MS);
    return parseStatusTime(reply, settings.LIBRARY_TIME_ZONE);
  } finally {
    connection.close();
  }
}

/** Keeps one logged-in connection between check-ins. Concurrent check-ins each open their own. */
export function createSip2Client(settings: Sip2Settings, clock: Clock): Sip2Client {
  let idleConnection: Sip2Connection | undefined;
  let idleSinceMs = 0;

  async function acquireConnection(): Promise<Sip2Connection> {
    const connection = idleConnection;
    idleConnection = undefined;
    if (!connection?.isOpen()) return logIn(settings);

    // A check-in on a dead connection looks like a lost reply, so a status request goes first.
    const isRecentlyUsed = clock.now().getTime() - idleSinceMs < LIVENESS_CHECK_AFTER_MS;
    return isRecentlyUsed || (await isAlive(connection)) ? connection : logIn(settings);
  }

  function releaseConnection(connection: Sip2Connection): void {
    idleConnection?.close();
    idleConnection = connection;
    idleSinceMs = clock.now().getTime();
  }

  return {
    async checkIn(barcode, returnedAt) {
      const request = formatCheckInRequest({
        barcode,
        returnedAt,
        libraryId: settings.KOHA_LIBRARY_ID,
        timeZone: settings.LIBRARY_TIME_ZONE,
      });
      const connection = await acquireConnection();
      try {
        const message = await connection.exchange(request, settings.KOHA_TIMEOUT_MS);
        const reply = parseCheckInReply(message);
        releaseConnection(connection);
        return reply;
      } catch (error) {
        connection.close();
        throw error;
      }
    },
  };
}
