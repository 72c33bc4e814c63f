import { countDaysBetween, type Member } from "@lamplight/contracts";
import { formatCount } from "./text";

const EXPIRY_WARNING_DAYS = 30;

export interface CardWarning {
  tone: "warning" | "danger";
  label: string;
  advice: string;
}

/** Compares the expiry with `today`, because a cached card can expire while the phone is offline. */
export function getCardWarning(member: Member, today: string): CardWarning | null {
  if (member.status === "blocked") {
    return member.blockReason === "cardLost"
      ? {
          tone: "danger",
          label: "Blocked: reported lost",
          advice: "Ask at the desk for a new card.",
        }
      : { tone: "danger", label: "Blocked", advice: "Ask at the desk before you borrow." };
  }

  const daysLeft = member.expiry === null ? Infinity : countDaysBetween(today, member.expiry);
  const advice = "Renew your card at the desk.";
  if (member.status === "expired" || daysLeft < 0)
    return { tone: "danger", label: "Expired", advice };
  if (daysLeft > EXPIRY_WARNING_DAYS) return null;

  const label = daysLeft === 0 ? "Expires today" : `Expires in ${formatCount(daysLeft, "day")}`;
  return { tone: "warning", label, advice };
}
