import {
  barcodeSchema,
  type CallableResponse,
  type DeskMember,
  type ScannedItem,
} from "@lamplight/contracts";
import {
  hasStatus,
  partitionEntries,
  removeEntry,
  switchContext,
  updateEntry,
  type DeskContext,
  type DeskEntry,
  type DeskState,
  type EntryOutcome,
} from "./desk-state";

const UNKNOWN_CODE: EntryOutcome = {
  status: "refused",
  code: "ITEM_NOT_FOUND",
  message: "No card or book has this number.",
};

const CARD_REQUIRED: EntryOutcome = {
  status: "refused",
  code: "INVALID_INPUT",
  message: "Scan the member's card first, then the book.",
};

export function createEntry(id: number, code: string): DeskEntry {
  const message = barcodeSchema.safeParse(code).error?.issues[0]?.message;
  const outcome: EntryOutcome = message
    ? { status: "refused", code: "INVALID_INPUT", message }
    : { status: "unchecked" };
  return { id, code, item: null, outcome, pendingWrite: null };
}

function applyCardScan(state: DeskState, entryId: number, member: DeskMember): DeskState {
  const nextState = removeEntry(state, entryId);
  if (state.member?.memberId === member.memberId) {
    return { ...nextState, member, notice: "That is this member's card. Scan a book." };
  }

  const target: DeskContext = { mode: "issue", member };
  const { currentEntries } = partitionEntries(nextState.entries, target);
  const isVisitComplete =
    currentEntries.length > 0 && currentEntries.every((entry) => hasStatus(entry, "done"));
  const isCardExpected = state.mode === "issue" && (state.member === null || isVisitComplete);
  if (isCardExpected) return switchContext(nextState, target);
  return { ...nextState, prompt: { kind: "switch", target } };
}

function getItemOutcome({ mode, member }: DeskState, item: ScannedItem): EntryOutcome {
  if (mode === "issue" && !member) return CARD_REQUIRED;
  return item.refusal ? { status: "refused", ...item.refusal } : { status: "ready" };
}

function applyItemScan(state: DeskState, entryId: number, item: ScannedItem): DeskState {
  const outcome = getItemOutcome(state, item);
  const nextState = updateEntry(state, entryId, { item, outcome });
  const earlierEntry = state.entries.findLast(
    (entry) => entry.id !== entryId && entry.item?.barcode === item.barcode
  );
  if (!earlierEntry) return nextState;

  const replacesRefusal = hasStatus(earlierEntry, "refused") && !earlierEntry.pendingWrite;
  const isNewLoanCycle = hasStatus(earlierEntry, "done") && outcome.status === "ready";
  if (replacesRefusal || isNewLoanCycle) return removeEntry(nextState, earlierEntry.id);
  return { ...removeEntry(state, entryId), notice: `${item.barcode} is already in the list.` };
}

export function applyScanResult(
  state: DeskState,
  entryId: number,
  { member, item }: CallableResponse<"checkScan">
): DeskState {
  if (member && item) return { ...state, prompt: { kind: "cardOrBook", entryId, member, item } };
  if (member) return applyCardScan(state, entryId, member);
  if (item) return applyItemScan(state, entryId, item);
  return updateEntry(state, entryId, { outcome: UNKNOWN_CODE });
}

/** Fails the waiting scans too: the failed one may have been the card that they belong to. */
export function failChecks(state: DeskState, message: string): DeskState {
  const outcome: EntryOutcome = { status: "checkFailed", message };
  const entries = state.entries.map((entry) =>
    hasStatus(entry, "unchecked") ? { ...entry, outcome } : entry
  );
  return { ...state, entries };
}

/** Queues the entry for a new check, along with every entry whose check failed. */
export function repeatChecks(state: DeskState, entryId: number): DeskState {
  const outcome: EntryOutcome = { status: "unchecked" };
  const entries = state.entries.map((entry) =>
    entry.id === entryId || hasStatus(entry, "checkFailed") ? { ...entry, outcome } : entry
  );
  return { ...state, entries };
}
