import { randomUUID } from "node:crypto";

import { z } from "zod";

import { API_CLIENT } from "../database/settings";
import type { Clock } from "../library-time";
import { buildErrorReply, type Reply } from "./replies";
import { parseBody } from "./route";

const TOKEN_LIFETIME_SECONDS = 3600;

const tokenRequestSchema = z.object({
  grant_type: z.string(),
  client_id: z.string().optional(),
  client_secret: z.string().optional(),
});

/** OAuth2 client credentials. A new token leaves older ones valid. */
export class TokenStore {
  private readonly expiryTimes = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  grantToken(form: unknown): Reply {
    const { grant_type, client_id, client_secret } = parseBody(tokenRequestSchema, form);
    if (grant_type !== "client_credentials")
      return buildErrorReply(400, "Unimplemented grant type");
    if (client_id !== API_CLIENT.id) return buildErrorReply(403, "unauthorized_client");
    if (client_secret !== API_CLIENT.secret) return buildErrorReply(403, "access_denied");

    const token = randomUUID();
    this.expiryTimes.set(token, this.clock.now().getTime() + TOKEN_LIFETIME_SECONDS * 1000);
    return {
      status: 200,
      body: { access_token: token, expires_in: TOKEN_LIFETIME_SECONDS, token_type: "Bearer" },
    };
  }

  isAuthenticated(authorizationHeader = ""): boolean {
    const [scheme, token = ""] = authorizationHeader.split(" ");
    return scheme === "Bearer" && this.clock.now().getTime() < (this.expiryTimes.get(token) ?? 0);
  }

  expireTokens(): void {
    this.expiryTimes.clear();
  }
}
