import type { MemberName } from "@lamplight/contracts";
import type { Tone } from "@/src/constants/tones";
import type { DeskAction, DeskReceipt } from "@/src/services/circulation";
import {
  countEntries,
  countUnsettledEntries,
  partitionEntries,
  type DeskContext,
  type DeskEntry,
  type DeskState,
} from "@/src/stores/desk-state";
import { formatCount } from "./text";

export const ACTION_LABELS: Record<DeskAction, { pending: string; done: string; failed: string }> =
  {
    issue: { pending: "Issuing…", done: "Issued", failed: "Not issued" },
    renew: { pending: "Renewing…", done: "Renewed", failed: "Not renewed" },
    return: { pending: "Returning…", done: "Returned", failed: "Not returned" },
  };

export function formatMemberName({ name, cardNumber }: MemberName): string {
  return name && cardNumber ? `${name} (${cardNumber})` : name || cardNumber || "another member";
}

function listShelvingWarnings(receipt: DeskReceipt): string[] {
  if (receipt.action !== "return") return [];
  const { reservedFor, transferTo } = receipt;
  const reasons = [
    reservedFor && `Reserved for ${formatMemberName(reservedFor)}.`,
    transferTo && `Send it to branch ${transferTo}.`,
  ].filter(Boolean);
  return reasons.length > 0 ? [`Do not shelve. ${reasons.join(" ")}`] : [];
}

/** What staff must know before they put a returned book down. */
export function listReturnWarnings(receipt: DeskReceipt): string[] {
  const wasLost = receipt.action === "return" && receipt.wasLost;
  return [...listShelvingWarnings(receipt), ...(wasLost ? ["This copy was marked lost."] : [])];
}

/** Counts the results, some of which may be scrolled out of view. Null if there are none. */
export function summarizeResults(entries: DeskEntry[]): { message: string; tone: Tone } | null {
  const receipts = entries.flatMap(({ outcome }) =>
    outcome.status === "done" ? outcome.receipt : []
  );
  const countReceipts = (action: DeskAction) =>
    receipts.filter((receipt) => receipt.action === action).length;

  // In order of severity. The last one that occurs gives the tone.
  const totals: { label: string; tone: Tone; count: number }[] = [
    { label: "issued", tone: "success", count: countReceipts("issue") },
    { label: "renewed", tone: "success", count: countReceipts("renew") },
    { label: "returned", tone: "success", count: countReceipts("return") },
    {
      label: "to set aside",
      tone: "warning",
      count: receipts.flatMap(listShelvingWarnings).length,
    },
    {
      label: "to retry",
      tone: "warning",
      count: countEntries(entries, "unconfirmed", "writeFailed"),
    },
    { label: "refused", tone: "danger", count: countEntries(entries, "refused") },
  ];
  const shownTotals = totals.filter(({ count }) => count > 0);
  const tone = shownTotals.at(-1)?.tone;
  if (!tone || receipts.length === 0) return null;
  return { tone, message: shownTotals.map(({ label, count }) => `${count} ${label}`).join(", ") };
}

function describeSwitchTarget(state: DeskState, target: DeskContext): string {
  if (target.member) return `Switching to ${target.member.name}`;
  if (target.mode !== state.mode)
    return `Switching to ${target.mode === "issue" ? "Issue" : "Return"}`;
  return "Starting again";
}

export function describeSwitch(state: DeskState, target: DeskContext) {
  const { currentEntries } = partitionEntries(state.entries, target);
  const unsettledCount = countUnsettledEntries(currentEntries);
  if (unsettledCount === 0 && target.member) {
    return {
      isDestructive: false,
      title: "That is a member's card",
      message: `Start issuing to ${formatMemberName(target.member)}?`,
      acceptLabel: state.member ? "Switch member" : "Switch to Issue",
    };
  }

  const participle = ACTION_LABELS[state.mode].done.toLowerCase();
  const recipient = state.member ? ` to ${state.member.name}` : "";
  const consequence =
    countEntries(currentEntries, "unconfirmed") > 0
      ? `A book may already be ${participle}${recipient}: go back and Retry to find out.`
      : `Nothing more will be ${participle}${recipient}.`;
  return {
    isDestructive: true,
    title: `${formatCount(unsettledCount, "book is", "books are")} not confirmed`,
    message: `${describeSwitchTarget(state, target)} discards this list. ${consequence}`,
    acceptLabel: "Discard list",
  };
}
