import { z } from "zod";
import { removeInvisibleCharacters } from "./characters";

const CONTROL_CHARACTERS = /[\p{Cc}\p{Cs}]/u;

/** One line of typed text, possibly empty. Each run of white space becomes one space. */
export function createTextSchema(label: string, maxLength: number) {
  return z
    .string(`Enter the ${label}.`)
    .overwrite((text) => removeInvisibleCharacters(text).replace(/\s+/g, " ").trim())
    .max(maxLength, `The ${label} can have at most ${maxLength} characters.`)
    .refine(
      (text) => !CONTROL_CHARACTERS.test(text),
      `The ${label} cannot contain control characters.`
    );
}

export function createRequiredTextSchema(label: string, maxLength: number) {
  return createTextSchema(label, maxLength).min(1, `Enter the ${label}.`);
}
