import type { DeskMode } from "@lamplight/contracts";
import { createStore } from "zustand";
import { playHaptic } from "@/src/services/device/haptics";
import { applyScanResult, createEntry, repeatChecks } from "./desk-scans";
import {
  cancelSwitch,
  hasStatus,
  INITIAL_DESK_STATE,
  removeEntry,
  requestSwitch,
  switchContext,
  updateEntry,
  type DeskEntry,
} from "./desk-state";
import { refreshMember, startDeskWorker } from "./desk-worker";
import { startWrites } from "./desk-writes";

export type DeskActions = ReturnType<typeof createDeskStore>["actions"];

/** The screen owns its store, so that a sign-out leaves no member's data in memory. */
export function createDeskStore() {
  const store = createStore(() => INITIAL_DESK_STATE);
  const { getState, setState } = store;
  let nextEntryId = 1;
  startDeskWorker(store);

  const actions = {
    addScan(code: string): void {
      const entry = createEntry(nextEntryId++, code);
      if (hasStatus(entry, "refused")) playHaptic("error");
      else if (getState().prompt) playHaptic("warning");
      setState((state) => ({ entries: [...state.entries, entry], notice: null }));
    },

    confirmEntries(): void {
      setState((state) => startWrites(state, state.mode, (entry) => hasStatus(entry, "ready")));
    },

    renewEntry({ id }: DeskEntry): void {
      setState((state) => startWrites(state, "renew", (entry) => entry.id === id));
    },

    retryEntry({ id, outcome }: DeskEntry): void {
      setState((state) =>
        "write" in outcome
          ? updateEntry(state, id, { pendingWrite: outcome.write })
          : repeatChecks(state, id)
      );
    },

    removeEntry({ id }: DeskEntry): void {
      setState((state) => removeEntry(state, id));
    },

    /** Starts an empty list with no member, after a warning if a scan has no result. */
    startList(mode: DeskMode): void {
      setState((state) => requestSwitch(state, { mode, member: null }));
      if (getState().prompt) playHaptic("warning");
    },

    answerSwitch(isAccepted: boolean): void {
      const state = getState();
      if (state.prompt?.kind !== "switch") return;
      const { target } = state.prompt;
      setState(isAccepted ? switchContext(state, target) : cancelSwitch(state, target));
    },

    answerCardOrBook(answer: "card" | "book"): void {
      const state = getState();
      if (state.prompt?.kind !== "cardOrBook") return;
      const { entryId, member, item } = state.prompt;
      const result = answer === "card" ? { member, item: null } : { member: null, item };
      setState(applyScanResult({ ...state, prompt: null }, entryId, result));
    },

    refreshMember: () => refreshMember(store),
  };

  return { store, actions };
}
