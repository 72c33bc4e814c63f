import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from "node:crypto";
import type { Settings } from "../config/settings";

const ALGORITHM = "aes-256-gcm";
const KEY_BYTES = 32;
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

type SecretSettings = Pick<Settings, "SERVER_SECRET">;

function deriveKey({ SERVER_SECRET }: SecretSettings): Buffer {
  return Buffer.from(hkdfSync("sha256", SERVER_SECRET, "", "encryption", KEY_BYTES));
}

/** Returns the IV, the ciphertext and the authentication tag, in that order. */
export function encryptText(settings: SecretSettings, text: string): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(settings), iv);
  return Buffer.concat([iv, cipher.update(text, "utf8"), cipher.final(), cipher.getAuthTag()]);
}

/** Returns null when `encrypted` was altered, or was encrypted under another SERVER_SECRET. */
export function decryptText(settings: SecretSettings, encrypted: Buffer): string | null {
  const iv = encrypted.subarray(0, IV_BYTES);
  const ciphertext = encrypted.subarray(IV_BYTES, -AUTH_TAG_BYTES);
  const decipher = createDecipheriv(ALGORITHM, deriveKey(settings), iv);
  decipher.setAuthTag(encrypted.subarray(-AUTH_TAG_BYTES));
  try {
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString("utf8");
  } catch {
    return null;
  }
}
