import { z } from "zod";
import { normalizeCode } from "./characters";
import { createRequiredTextSchema } from "./text";

export const PERSON_NAME_MAX_LENGTH = 80;

const EMAIL_MAX_LENGTH = 254;
const EMAIL_MESSAGE = "Enter an e-mail address such as name@example.com.";
// Letters and marks of any script. Indic scripts also need the joiners U+200C and U+200D.
const NAME_PATTERN = /^\p{L}(?:[\p{L}\p{M} .,'’-]|\u200C|\u200D)*$/u;

export const personNameSchema = createRequiredTextSchema("name", PERSON_NAME_MAX_LENGTH).regex(
  NAME_PATTERN,
  "A name starts with a letter, and has only letters, spaces and . , ' -"
);

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .overwrite(normalizeCode)
  .toLowerCase()
  .max(EMAIL_MAX_LENGTH, { error: EMAIL_MESSAGE, abort: true })
  .check(z.email(EMAIL_MESSAGE));
