import type { z } from "zod";
import type { Settings } from "../../config/settings";

/** The provider gave no usable reply. `message` is safe to log: it holds no reply body. */
export class LookupUnavailableError extends Error {}

function getUserAgent({ SCHOLARLY_CONTACT_EMAIL: email }: Settings): string {
  return email ? `Lamplight/1.0 (mailto:${email})` : "Lamplight/1.0";
}

/** Returns the parsed body, or null on status 404. Any other failure is a LookupUnavailableError. */
export async function fetchJson<Body>(
  url: URL,
  schema: z.ZodType<Body>,
  settings: Settings
): Promise<Body | null> {
  let failure: string;
  try {
    const response = await fetch(url, {
      headers: { Accept: "application/json", "User-Agent": getUserAgent(settings) },
      signal: AbortSignal.timeout(settings.SCHOLARLY_TIMEOUT_MS),
    });
    const text = await response.text();
    if (response.status === 404) return null;
    if (response.ok) return schema.parse(JSON.parse(text));
    failure = `status ${response.status}`;
  } catch (error) {
    failure = error instanceof Error ? error.name : "an unknown error";
  }
  throw new LookupUnavailableError(`GET ${url.origin} failed with ${failure}.`);
}
