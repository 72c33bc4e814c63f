import { z } from "zod";
import { normalizeCode } from "./characters";
import { toMinorUnits } from "./money";

const AMOUNT_MESSAGE = "Enter an amount such as 40 or 40.50.";
const CURRENCY_MARKS = /^(?:\p{Sc}|rs\.?|inr)\s*|\s*(?:\/-|rs\.?)$/giu;
const AMOUNT_PATTERN = /^(?:\d[\d,]*(?:\.\d*)?|\.\d+)$/;
// Accepts Indian and international grouping. "40,50" is neither, and could mean 40.50 or 4,050.
const GROUPING_PATTERN = /^(?:\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.|$)/;

/** An amount as it is typed in major units, such as "₹1,200" or "Rs. 40/-". Outputs minor units. */
export const typedAmountSchema = z
  .string(AMOUNT_MESSAGE)
  .overwrite((text) => normalizeCode(text).replace(CURRENCY_MARKS, ""))
  .regex(AMOUNT_PATTERN, { error: AMOUNT_MESSAGE, abort: true })
  .regex(GROUPING_PATTERN, "Use a point for decimals and commas for thousands, as in 1,200.50.")
  .refine((text) => !/\.\d{3}/.test(text), "An amount has at most two decimal places.")
  .transform((text) => toMinorUnits(Number(text.replaceAll(",", ""))));
