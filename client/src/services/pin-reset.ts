import { RESET_REQUEST_INTERVAL_SECONDS } from "@lamplight/contracts";
import { addSeconds } from "date-fns/addSeconds";
import { callFunction } from "./call-function";

export interface CodeRequest {
  mobile: string;
  /** The server's reply, which is the same for every number. */
  message: string;
  /** The ISO timestamp from which the server sends this number another code. */
  resendAt: string;
}

export interface VerifiedCode {
  mobile: string;
  code: string;
  isCardRequired: boolean;
}

export async function requestResetCode(mobile: string): Promise<CodeRequest> {
  const { message } = await callFunction("requestPinReset", { mobile });
  const resendAt = addSeconds(new Date(), RESET_REQUEST_INTERVAL_SECONDS).toISOString();
  return { mobile, message, resendAt };
}

export async function verifyResetCode(mobile: string, code: string): Promise<VerifiedCode> {
  const { isCardRequired } = await callFunction("verifyPinResetCode", { mobile, code });
  return { mobile, code, isCardRequired };
}
