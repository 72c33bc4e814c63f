import { useConnectionStore } from "@/src/stores/connection-store";
import { getSessionUser } from "@/src/stores/session-store";
import { createAppError, toAppError } from "@/src/utils/app-error";
import { getDependencies, type Backend } from "./dependencies";
import { endSession } from "./session";

const REQUEST_TIMEOUT_MS = 15_000;

function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createAppError("TIMEOUT")), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Every network request passes here, for the timeout, the Offline state and the end of a session. */
export async function sendRequest<Result>(
  send: (backend: Backend) => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS
): Promise<Result> {
  if (!useConnectionStore.getState().isConnected) throw createAppError("OFFLINE");

  const sender = getSessionUser();
  try {
    const result = await withTimeout(send(getDependencies().backend), timeoutMs);
    useConnectionStore.setState({ isReachable: true });
    return result;
  } catch (cause) {
    const error = toAppError(cause);
    if (error.code !== "TIMEOUT") {
      useConnectionStore.setState({ isReachable: error.code !== "OFFLINE" });
    }
    // A late refusal of an earlier session must not end the current one.
    if (error.code === "SESSION_ENDED" && sender && sender === getSessionUser()) {
      endSession({ hasExpired: true });
    }
    throw error;
  }
}
