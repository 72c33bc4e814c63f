import { create } from "zustand";

export interface StoredItem<Value> {
  version: number;
  savedAt: string;
  value: Value;
}

/** The in-memory copy of the app's AsyncStorage items, by key, so that reads are synchronous. */
export const useStorageStore = create<Record<string, StoredItem<unknown>>>(() => ({}));
