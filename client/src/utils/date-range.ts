import { dateRangeSchema, type DateRange } from "@lamplight/contracts";

export function getDateRangeError(range: DateRange): string | undefined {
  return dateRangeSchema.safeParse(range).error?.issues[0]?.message;
}
