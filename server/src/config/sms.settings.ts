import { RESET_CODE_LIFETIME_MINUTES } from "@lamplight/contracts";
import { z } from "zod";
import { httpServiceUrlSchema } from "./service-url";

const JSON_MESSAGE = 'must be a JSON object of texts, such as {"to":"{mobile}"}';

const templatesSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue(JSON_MESSAGE);
      return z.NEVER;
    }
  })
  .pipe(z.record(z.string(), z.string(JSON_MESSAGE), JSON_MESSAGE));

function hasPlaceholder(templates: Record<string, string>, placeholder: string): boolean {
  return Object.values(templates).some((template) => template.includes(placeholder));
}

export const smsSettingsSchema = z.object({
  SMS_URL: httpServiceUrlSchema,
  SMS_METHOD: z
    .string()
    .toUpperCase()
    .pipe(z.enum(["GET", "POST"], "must be GET or POST"))
    .default("POST"),
  /** The request's fields. A value may use {mobile}, {message}, {secret} and {templateId}. */
  SMS_FIELDS: templatesSchema.refine(
    (fields) => hasPlaceholder(fields, "{mobile}") && hasPlaceholder(fields, "{message}"),
    "must use {mobile} and {message}"
  ),
  /** Further request headers. A value may use {secret}. */
  SMS_HEADERS: templatesSchema.default({}),
  SMS_BODY_FORMAT: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["form", "json"], "must be form or json"))
    .default("form"),
  SMS_SECRET: z.string(),
  /** Text that the reply must contain, for a gateway that reports a failure with status 200. */
  SMS_SUCCESS_TEXT: z.string().default(""),
  SMS_TIMEOUT_MS: z.coerce.number().int().positive().default(5_000),
  /** The most reset codes that are sent in 24 hours, to all numbers together. */
  SMS_DAILY_LIMIT: z.coerce.number().int().min(0).default(2_000),
  SMS_RESET_TEXT: z
    .string()
    .includes("{code}", "must use {code}")
    .default(
      `{code} is your {college} library code. It is valid for ${RESET_CODE_LIFETIME_MINUTES} minutes. Do not share it.`
    ),
  SMS_APPROVAL_TEXT: z
    .string()
    .includes("{cardNumber}", "must use {cardNumber}")
    .default("Your {college} library membership is approved. Your card number is {cardNumber}."),
  /** Indian gateways accept only registered texts, and many ask for the text's DLT template id. */
  SMS_RESET_TEMPLATE_ID: z.string().default(""),
  SMS_APPROVAL_TEMPLATE_ID: z.string().default(""),
});

export type SmsSettings = z.output<typeof smsSettingsSchema>;
