import { z } from "zod";
import { kohaSettingsSchema } from "./koha.settings";
import { librarySettingsSchema } from "./library.settings";
import { scholarlySettingsSchema } from "./scholarly.settings";
import { smsSettingsSchema } from "./sms.settings";

/** The settings that a deployment keeps in Secret Manager. */
export const SECRET_NAMES = [
  "SERVER_SECRET",
  "KOHA_CLIENT_SECRET",
  "KOHA_SIP2_PASSWORD",
  "SMS_SECRET",
];

const settingsSchema = z.object({
  SERVER_SECRET: z.string().min(32, "must have at least 32 characters"),
  /** The number of proxies in front of Cloud Run that append to X-Forwarded-For. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  ...librarySettingsSchema.shape,
  ...kohaSettingsSchema.shape,
  ...smsSettingsSchema.shape,
  ...scholarlySettingsSchema.shape,
});

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws one error that names every missing or invalid setting, and none of their values. */
export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: Environment
): Values {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return values[name] === undefined ? `${name} is missing` : `${name}: ${issue.message}`;
  });
  throw new Error(`Invalid settings: ${[...new Set(problems)].join("; ")}.`);
}

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}
