import type { DeskAction, DeskWrite } from "@/src/services/circulation";
import type { AppError } from "@/src/utils/app-error";
import { createRequestId } from "@/src/utils/request-id";
import { updateEntry, type DeskEntry, type DeskState, type EntryOutcome } from "./desk-state";

export function startWrites(
  state: DeskState,
  action: DeskAction,
  isSelected: (entry: DeskEntry) => boolean
): DeskState {
  const card = state.member?.cardNumber ?? "";
  const entries = state.entries.map((entry) => {
    const { item } = entry;
    if (!item || entry.pendingWrite || !isSelected(entry)) return entry;
    return { ...entry, pendingWrite: { action, item, card, requestId: createRequestId() } };
  });
  return { ...state, entries, notice: null };
}

function getErrorOutcome(write: DeskWrite, error: AppError): EntryOutcome {
  const { code, message } = error;
  if (error.isUnconfirmed) return { status: "unconfirmed", message, write };
  if (error.isRetryable) return { status: "writeFailed", message, write };
  return { status: "refused", code, message };
}

export function applyWriteError(
  state: DeskState,
  entryId: number,
  write: DeskWrite,
  error: AppError
): DeskState {
  const outcome = getErrorOutcome(write, error);
  const nextState = updateEntry(state, entryId, { outcome, pendingWrite: null });
  if (error.code !== "OFFLINE" && error.code !== "TIMEOUT") return nextState;

  // No write waits for the connection to return: the unsent ones need a new Confirm.
  const entries = nextState.entries.map((entry) => ({ ...entry, pendingWrite: null }));
  return { ...nextState, entries };
}
