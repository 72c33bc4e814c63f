import { countDaysBetween } from "@lamplight/contracts";
import { formatCount } from "./text";

const DUE_SOON_DAYS = 3;

interface DueStatus {
  urgency: "overdue" | "soon" | "later";
  label: string;
}

/** A loan is overdue from the day after `dueDate`, whether or not it has a fine yet. */
export function getDueStatus(dueDate: string, today: string): DueStatus {
  const daysLeft = countDaysBetween(today, dueDate);
  if (daysLeft < 0) return { urgency: "overdue", label: `${formatCount(-daysLeft, "day")} late` };
  if (daysLeft === 0) return { urgency: "soon", label: "Due today" };
  return {
    urgency: daysLeft <= DUE_SOON_DAYS ? "soon" : "later",
    label: `${formatCount(daysLeft, "day")} left`,
  };
}
