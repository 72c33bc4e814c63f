import { getRandomBytes } from "expo-crypto";

/** Create one id for each write, and send the same id with every retry of that write. */
export function createRequestId(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
