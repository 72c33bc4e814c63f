import type { Preference } from "@/src/services/preferences";
import { useStorageStore } from "@/src/stores/storage-store";

export function usePreference<Value>(preference: Preference<Value>) {
  const value = useStorageStore(preference.read);
  return [value, preference.write] as const;
}
