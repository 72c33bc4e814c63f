import { createHmac } from "node:crypto";
import type { Settings } from "../config/settings";

/** A digest that is safe as a document id and cannot be brute-forced without SERVER_SECRET. */
export function createKeyedHash(settings: Settings, ...parts: unknown[]): string {
  return createHmac("sha256", settings.SERVER_SECRET).update(JSON.stringify(parts)).digest("hex");
}
