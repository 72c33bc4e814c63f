import type { DeskMode, ScannedItem } from "@lamplight/contracts";
import { TONES, type Tone } from "@/src/constants/tones";
import type { DeskReceipt } from "@/src/services/circulation";
import type { DeskEntry } from "@/src/stores/desk-state";
import type { AppErrorCode } from "@/src/utils/app-error";
import { formatDate } from "@/src/utils/dates";
import { ACTION_LABELS, listReturnWarnings } from "@/src/utils/desk-text";
import type { IconName } from "../ui/icon";

interface EntryView {
  tone: Tone;
  /** Null shows a spinner. */
  icon: IconName | null;
  status: string;
  /** The due date or the fine, in large type. */
  headline?: string;
  messages?: string[];
  action?: "renew" | "retry";
  isRemovable?: boolean;
}

export interface EntryViewContext {
  mode: DeskMode;
  /** True while a question stops the checks. */
  isPaused: boolean;
  formatMoney(minorAmount: number): string;
}

function createView(tone: Tone, status: string, details: Partial<EntryView> = {}): EntryView {
  return { tone, status, icon: TONES[tone].icon, ...details };
}

function getReceiptView(receipt: DeskReceipt, { formatMoney }: EntryViewContext): EntryView {
  const status = ACTION_LABELS[receipt.action].done;
  if (receipt.action !== "return") {
    return createView("success", status, { headline: `Due ${formatDate(receipt.dueDate)}` });
  }
  const headline = receipt.fine > 0 ? `Fine ${formatMoney(receipt.fine)}` : "No fine";
  const messages = listReturnWarnings(receipt);
  return createView(messages.length > 0 ? "warning" : "success", status, { headline, messages });
}

function getRefusalView(
  { code, message }: { code: AppErrorCode; message: string },
  item: ScannedItem | null
): EntryView {
  const isStillLost = code === "ITEM_NOT_ON_LOAN" && item?.isLost;
  const messages = isStillLost
    ? [message, "It is marked lost. Clear the mark in Koha."]
    : [message];
  const details = { messages, isRemovable: true };
  if (code === "ITEM_ALREADY_ISSUED") {
    return createView("warning", "On loan", { ...details, icon: "repeat", action: "renew" });
  }
  const action = code === "INVALID_INPUT" ? undefined : "retry";
  return createView("danger", "Refused", { ...details, action });
}

export function getEntryView(entry: DeskEntry, context: EntryViewContext): EntryView {
  const { item, outcome, pendingWrite } = entry;
  if (pendingWrite) {
    return createView("info", ACTION_LABELS[pendingWrite.action].pending, { icon: null });
  }

  switch (outcome.status) {
    case "unchecked":
      return context.isPaused
        ? createView("info", "Waiting for your answer", { icon: "pause-circle-outline" })
        : createView("info", "Checking…", { icon: null, isRemovable: true });
    case "checkFailed":
      return createView("danger", "Not checked", {
        messages: [outcome.message],
        action: "retry",
        isRemovable: true,
      });
    case "ready":
      return createView("info", `Ready to ${context.mode}`, {
        icon: "book-outline",
        messages: item?.isWithdrawn ? ["This copy is withdrawn, so Koha may refuse it."] : [],
        isRemovable: true,
      });
    case "refused":
      return getRefusalView(outcome, item);
    case "writeFailed":
      return createView("danger", ACTION_LABELS[outcome.write.action].failed, {
        messages: [outcome.message],
        action: "retry",
        isRemovable: true,
      });
    case "unconfirmed":
      return createView("warning", "Not confirmed", {
        icon: "help-circle",
        messages: ["No answer came back. Retry finds out what happened."],
        action: "retry",
      });
    case "done":
      return getReceiptView(outcome.receipt, context);
  }
}
