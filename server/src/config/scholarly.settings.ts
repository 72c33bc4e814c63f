import { z } from "zod";
import { httpServiceUrlSchema } from "./service-url";

const baseUrlSchema = httpServiceUrlSchema.transform((url) => url.replace(/\/+$/, ""));

export const scholarlySettingsSchema = z.object({
  OPEN_LIBRARY_URL: baseUrlSchema.default("https://openlibrary.org"),
  CROSSREF_URL: baseUrlSchema.default("https://api.crossref.org"),
  /** Sent in the User-Agent header. Both providers give an identified caller a higher rate limit. */
  SCHOLARLY_CONTACT_EMAIL: z.email("must be an e-mail address").optional(),
  /** The default is below the app's timeout (15 s). */
  SCHOLARLY_TIMEOUT_MS: z.coerce.number().int().positive().default(8_000),
});
