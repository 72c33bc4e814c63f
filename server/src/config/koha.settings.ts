import { ACCOUNT_ROLES, toMinorUnits } from "@lamplight/contracts";
import { z } from "zod";
import { createServiceUrlSchema, httpServiceUrlSchema } from "./service-url";

const CATEGORY_ROLES_MESSAGE = "must look like ST=student,T=faculty,S=staff,ADM=admin";

const categoryRoleSchema = z.tuple(
  [z.string().min(1, CATEGORY_ROLES_MESSAGE), z.enum(ACCOUNT_ROLES, CATEGORY_ROLES_MESSAGE)],
  CATEGORY_ROLES_MESSAGE
);

function splitCategoryRole(pair: string) {
  const [category = "", role = ""] = pair.split("=");
  return [category.trim().toUpperCase(), role.trim().toLowerCase()];
}

export const kohaSettingsSchema = z.object({
  KOHA_URL: httpServiceUrlSchema.transform((url) => url.replace(/(\/api\/v1)?\/*$/, "")),
  KOHA_CLIENT_ID: z.string(),
  KOHA_CLIENT_SECRET: z.string(),
  KOHA_LIBRARY_ID: z.string(),
  /** From an upper-case patron category code to its role. */
  KOHA_CATEGORY_ROLES: z
    .string()
    .transform((text): unknown => text.split(",").map(splitCategoryRole))
    .pipe(z.array(categoryRoleSchema))
    .refine((pairs) => new Map(pairs).size === pairs.length, "must list each category once")
    .transform((pairs) => new Map(pairs)),
  KOHA_ENROLMENT_ATTRIBUTE: z.string(),
  /** Written in major units like Koha's noissuescharge, and held in minor units. */
  KOHA_FINE_LIMIT: z
    .string()
    .regex(/^\d+(\.\d{1,2})?$/, "must be an amount such as 100 or 99.50")
    .transform((amount) => toMinorUnits(Number(amount))),
  KOHA_SIP2_URL: createServiceUrlSchema("tls", "tcp").refine(
    (url) => new URL(url).port !== "",
    "must include a port"
  ),
  KOHA_SIP2_USERNAME: z.string(),
  KOHA_SIP2_PASSWORD: z.string(),
  /** The default is above a Koha worker's restart (7 s) and below the app's timeout (15 s). */
  KOHA_TIMEOUT_MS: z.coerce.number().int().positive().default(12_000),
});

export type KohaSettings = z.output<typeof kohaSettingsSchema>;
