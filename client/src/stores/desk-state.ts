import type { DeskMember, DeskMode, ScannedItem } from "@lamplight/contracts";
import type { DeskReceipt, DeskWrite } from "@/src/services/circulation";
import type { AppErrorCode } from "@/src/utils/app-error";

export type EntryOutcome =
  | { status: "unchecked" }
  | { status: "checkFailed"; message: string }
  | { status: "ready" }
  | { status: "refused"; code: AppErrorCode; message: string }
  /** A failed write changed nothing. An unconfirmed one may have been applied. */
  | { status: "writeFailed" | "unconfirmed"; message: string; write: DeskWrite }
  | { status: "done"; receipt: DeskReceipt };

type EntryStatus = EntryOutcome["status"];

/** One scanned code. */
export interface DeskEntry {
  id: number;
  code: string;
  item: ScannedItem | null;
  outcome: EntryOutcome;
  /** Set from Confirm, Renew or Retry until the reply. */
  pendingWrite: DeskWrite | null;
}

/** What a list of scans is for. */
export interface DeskContext {
  mode: DeskMode;
  member: DeskMember | null;
}

export type DeskPrompt =
  | { kind: "cardOrBook"; entryId: number; member: DeskMember; item: ScannedItem }
  | { kind: "switch"; target: DeskContext };

export interface DeskState extends DeskContext {
  /** In the order of scanning. */
  entries: DeskEntry[];
  /** No further scan is checked until staff answer it. */
  prompt: DeskPrompt | null;
  /** Explains a scan that added no entry. */
  notice: string | null;
}

export const INITIAL_DESK_STATE: DeskState = {
  mode: "issue",
  member: null,
  entries: [],
  prompt: null,
  notice: null,
};

export function hasStatus(entry: DeskEntry, ...statuses: EntryStatus[]): boolean {
  return statuses.includes(entry.outcome.status);
}

export function hasPendingWrite(entries: DeskEntry[]): boolean {
  return entries.some((entry) => entry.pendingWrite !== null);
}

export function countEntries(entries: DeskEntry[], ...statuses: EntryStatus[]): number {
  return entries.filter((entry) => hasStatus(entry, ...statuses)).length;
}

/** Counts the scans that have neither a result nor a refusal. */
export function countUnsettledEntries(entries: DeskEntry[]): number {
  return entries.length - countEntries(entries, "done", "refused");
}

export function updateEntry(state: DeskState, id: number, changes: Partial<DeskEntry>): DeskState {
  const entries = state.entries.map((entry) =>
    entry.id === id ? { ...entry, ...changes } : entry
  );
  return { ...state, entries };
}

export function removeEntry(state: DeskState, id: number): DeskState {
  return { ...state, entries: state.entries.filter((entry) => entry.id !== id) };
}

/** Scans are checked in order, so those still unchecked behind a card belong to its member. */
export function partitionEntries(entries: DeskEntry[], target: DeskContext) {
  const isForTarget = (entry: DeskEntry) => target.member !== null && hasStatus(entry, "unchecked");
  return {
    currentEntries: entries.filter((entry) => !isForTarget(entry)),
    targetEntries: entries.filter(isForTarget),
  };
}

export function switchContext(state: DeskState, target: DeskContext): DeskState {
  const { targetEntries } = partitionEntries(state.entries, target);
  return { ...INITIAL_DESK_STATE, ...target, entries: targetEntries };
}

/** Switches at once, unless that would discard a scan that has no result. */
export function requestSwitch(state: DeskState, target: DeskContext): DeskState {
  if (countUnsettledEntries(state.entries) === 0) return switchContext(state, target);
  return { ...state, prompt: { kind: "switch", target } };
}

export function cancelSwitch(state: DeskState, target: DeskContext): DeskState {
  const { currentEntries, targetEntries } = partitionEntries(state.entries, target);
  const notice = targetEntries.length > 0 ? "The scans after that card were not added." : null;
  return { ...state, entries: currentEntries, prompt: null, notice };
}
