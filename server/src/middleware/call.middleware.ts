import type { CallableRequest } from "firebase-functions/https";
import type { Route } from "../routes/route";
import type { Services } from "../services";
import { toHttpsError } from "./error.middleware";
import type { TokenIdentity } from "./session.middleware";

function getTokenIdentity({ auth }: CallableRequest): TokenIdentity | null {
  const sessionId: unknown = auth?.token.sessionId;
  return auth && typeof sessionId === "string" ? { userId: auth.uid, sessionId } : null;
}

/** Google appends the address it sees to X-Forwarded-For. The caller can forge earlier entries. */
function getClientAddress({ rawRequest }: CallableRequest, trustedProxyCount: number): string {
  const addresses = rawRequest.get("X-Forwarded-For")?.split(",") ?? [];
  return addresses.at(-1 - trustedProxyCount)?.trim() ?? rawRequest.ip ?? "unknown";
}

export async function handleCall(route: Route, request: CallableRequest, services: Services) {
  const clientAddress = getClientAddress(request, services.settings.TRUSTED_PROXY_COUNT);
  try {
    return await route.handle(request.data, getTokenIdentity(request), {
      ...services,
      clientAddress,
    });
  } catch (error) {
    throw toHttpsError(error, route.name, services.logger);
  }
}
