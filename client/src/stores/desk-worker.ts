import type { StoreApi } from "zustand";
import { callFunction } from "@/src/services/call-function";
import { sendDeskWrite, type DeskWrite } from "@/src/services/circulation";
import { playHaptic } from "@/src/services/device/haptics";
import { toAppError } from "@/src/utils/app-error";
import { listReturnWarnings } from "@/src/utils/desk-text";
import { applyScanResult, failChecks } from "./desk-scans";
import {
  hasPendingWrite,
  hasStatus,
  updateEntry,
  type DeskEntry,
  type DeskState,
} from "./desk-state";
import { applyWriteError } from "./desk-writes";

type DeskStore = StoreApi<DeskState>;

function getScanHaptic(state: DeskState, entryId: number) {
  if (state.prompt || state.notice) return "warning";
  const entry = state.entries.find(({ id }) => id === entryId);
  const isAccepted = entry ? hasStatus(entry, "ready") : state.member?.status === "active";
  return isAccepted ? "success" : "error";
}

async function checkEntry(store: DeskStore, entry: DeskEntry): Promise<void> {
  const { mode, member } = store.getState();
  try {
    const request = { mode, code: entry.code, card: member?.cardNumber };
    const result = await callFunction("checkScan", request);

    // During the call, staff may have removed the entry or asked to switch.
    const state = store.getState();
    if (state.prompt || !state.entries.some(({ id }) => id === entry.id)) return;

    store.setState(applyScanResult(state, entry.id, result));
    playHaptic(getScanHaptic(store.getState(), entry.id));
  } catch (cause) {
    store.setState((state) => failChecks(state, toAppError(cause).message));
    playHaptic("error");
  }
}

async function writeEntry(store: DeskStore, entryId: number, write: DeskWrite): Promise<void> {
  try {
    const receipt = await sendDeskWrite(write);
    store.setState((state) =>
      updateEntry(state, entryId, { outcome: { status: "done", receipt }, pendingWrite: null })
    );
    playHaptic(listReturnWarnings(receipt).length > 0 ? "warning" : "success");
  } catch (cause) {
    const error = toAppError(cause);
    store.setState((state) => applyWriteError(state, entryId, write, error));
    playHaptic(error.isUnconfirmed ? "warning" : "error");
  }
  if (!hasPendingWrite(store.getState().entries)) void refreshMember(store);
}

/** On failure the previous figures stay. They decide nothing: the server checks every write. */
export async function refreshMember(store: DeskStore): Promise<void> {
  const code = store.getState().member?.cardNumber;
  if (!code) return;

  const result = await callFunction("checkScan", { mode: "issue", code }).catch(() => null);
  const member = result?.member;
  if (member && member.memberId === store.getState().member?.memberId) store.setState({ member });
}

/**
 * Sends the store's writes and then checks its scans, one request at a time, so that each scan is
 * read against the result of the one before it.
 */
export function startDeskWorker(store: DeskStore): void {
  let isRunning = false;

  function findNextTask(): (() => Promise<void>) | undefined {
    const { entries, prompt } = store.getState();
    for (const { id, pendingWrite } of entries) {
      if (pendingWrite) return () => writeEntry(store, id, pendingWrite);
    }
    const entry = entries.find((candidate) => hasStatus(candidate, "unchecked"));
    return entry && !prompt ? () => checkEntry(store, entry) : undefined;
  }

  store.subscribe(async () => {
    if (isRunning) return;
    isRunning = true;
    for (let runTask = findNextTask(); runTask; runTask = findNextTask()) await runTask();
    isRunning = false;
  });
}
