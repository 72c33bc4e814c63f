import type { BiblioItem } from "@lamplight/contracts";
import { formatDate } from "./dates";

const COPY_STATUSES = {
  available: { label: "Available", tone: "success" },
  onLoan: { label: "On loan", tone: "warning" },
  onHold: { label: "On hold", tone: "warning" },
  notForLoan: { label: "Not for loan", tone: "info" },
  lost: { label: "Lost", tone: "neutral" },
  withdrawn: { label: "Withdrawn", tone: "neutral" },
} as const;

export function getCopyStatus({ status, statusReason }: BiblioItem) {
  return COPY_STATUSES[statusReason ?? status];
}

/** Returns "25 available · 33 on loan · 2 lost", in the order of `items`. */
export function summarizeCopyStatuses(items: BiblioItem[]): string {
  const counts = new Map<string, number>();
  for (const item of items) {
    const label = getCopyStatus(item).label.toLowerCase();
    counts.set(label, (counts.get(label) ?? 0) + 1);
  }
  return [...counts].map(([label, count]) => `${count} ${label}`).join(" · ");
}

/** Returns "Due 15 Jan" or "Was due 30 Dec 2026". The current year is left out. */
export function describeDueDate(dueDate: string, today: string): string {
  const isThisYear = formatDate(dueDate, "yyyy") === formatDate(today, "yyyy");
  const date = isThisYear ? formatDate(dueDate, "d MMM") : formatDate(dueDate);
  return dueDate < today ? `Was due ${date}` : `Due ${date}`;
}
