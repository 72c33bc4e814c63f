import type { CallableName, CallableRequest, CallableResponse } from "@lamplight/contracts";
import { sendRequest } from "./request";

/** Calls a Cloud Function once, with no automatic retry. Rejects with an AppError. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
  timeoutMs?: number
): Promise<CallableResponse<Name>> {
  const response = await sendRequest((backend) => backend.call(name, request), timeoutMs);
  return response as CallableResponse<Name>;
}

/** Sends a read only for its side effects: it updates the Offline state and detects an ended session. */
export async function probeServer(): Promise<void> {
  await callFunction("getMember", {}).catch(() => undefined);
}
