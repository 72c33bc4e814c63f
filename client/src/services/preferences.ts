import { readItem, writeItem } from "./storage";

export interface Preference<Value> {
  read(): Value;
  write(value: Value): void;
}

/**
 * Declares a device setting that outlives sign-out. Increment `version` whenever the shape of
 * `Value` changes.
 */
export function definePreference<Value>(
  name: string,
  version: number,
  defaultValue: Value
): Preference<Value> {
  const key = `preference:${name}`;
  return {
    read: () => readItem<Value>(key, version)?.value ?? defaultValue,
    write: (value) => writeItem(key, version, value),
  };
}

export const soundPreference = definePreference<boolean>("sound", 1, true);
