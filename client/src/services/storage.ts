import AsyncStorage from "@react-native-async-storage/async-storage";
import { useStorageStore, type StoredItem } from "@/src/stores/storage-store";
import { logFailure } from "@/src/utils/app-error";

const NAMESPACE = "lamplight:";

function parseItem(json: string | null): StoredItem<unknown> | null {
  try {
    return JSON.parse(json ?? "null");
  } catch {
    return null;
  }
}

/** Copies the stored items into memory. An item that is not valid JSON counts as absent. */
export async function loadStorage(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(NAMESPACE));
  const items: Record<string, StoredItem<unknown>> = {};
  for (const [key, json] of await AsyncStorage.multiGet(keys)) {
    const item = parseItem(json);
    if (item) items[key.slice(NAMESPACE.length)] = item;
  }
  useStorageStore.setState(items, true);
}

/** Returns undefined when `key` is absent or was written with another format `version`. */
export function readItem<Value>(key: string, version: number): StoredItem<Value> | undefined {
  const item = useStorageStore.getState()[key];
  return item?.version === version ? (item as StoredItem<Value>) : undefined;
}

export function writeItem(key: string, version: number, value: unknown): void {
  const item = { version, savedAt: new Date().toISOString(), value };
  useStorageStore.setState({ [key]: item });
  AsyncStorage.setItem(NAMESPACE + key, JSON.stringify(item)).catch(logFailure("writeItem"));
}

export function removeItems(shouldRemove: (key: string) => boolean): void {
  const items = useStorageStore.getState();
  const removedKeys = Object.keys(items).filter(shouldRemove);
  if (removedKeys.length === 0) return;

  const remainingEntries = Object.entries(items).filter(([key]) => !shouldRemove(key));
  useStorageStore.setState(Object.fromEntries(remainingEntries), true);
  AsyncStorage.multiRemove(removedKeys.map((key) => NAMESPACE + key)).catch(
    logFailure("removeItems")
  );
}
