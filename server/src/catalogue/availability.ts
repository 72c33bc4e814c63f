import type { TitleAvailability } from "@lamplight/contracts";
import type { CopyDetail } from "../connectors/library-system/catalogue";

export type CopyState = Pick<CopyDetail, "status" | "dueDate">;

export function summarizeAvailability(copies: CopyState[]): TitleAvailability {
  const dueDates = copies.flatMap((copy) => copy.dueDate ?? []);
  return {
    available: copies.filter((copy) => copy.status === "available").length,
    total: copies.length,
    nextDueDate: dueDates.toSorted()[0] ?? null,
  };
}
