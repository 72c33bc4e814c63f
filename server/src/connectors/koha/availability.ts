import { toMinorUnits } from "@lamplight/contracts";
import { z } from "zod";

// Koha would go ahead: it clears the lost mark, or ends the other member's loan.
const REFUSING_WARNINGS = ["ITEM_LOST", "RETURNED_FROM_ANOTHER"];

const findingsSchema = z.record(z.string(), z.unknown());

export const availabilitySchema = z.object({
  blockers: findingsSchema,
  confirms: findingsSchema,
  warnings: findingsSchema,
  confirmation_token: z.string(),
});

export type Availability = z.output<typeof availabilitySchema>;

/** A key that starts in lower case is a detail of a reason. */
function listReasonCodes(findings: Record<string, unknown>): string[] {
  return Object.keys(findings).filter((key) => !/^[a-z]/.test(key));
}

/**
 * Returns the reason codes that stop an issue. The only confirm that does not is a debt within
 * `fineLimit`: with AllowFineOverride on, Koha reports a debt over its limit in the same way.
 */
export function listRefusingCodes(availability: Availability, fineLimit: number): string[] {
  const { blockers, confirms, warnings } = availability;
  const isDebtAllowed = toMinorUnits(Number.parseFloat(String(confirms.DEBT))) <= fineLimit;
  return [
    ...listReasonCodes(blockers),
    ...listReasonCodes(confirms).filter((code) => !(code === "DEBT" && isDebtAllowed)),
    ...listReasonCodes(warnings).filter((code) => REFUSING_WARNINGS.includes(code)),
  ];
}
