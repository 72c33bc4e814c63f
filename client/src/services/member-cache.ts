import { isMemberRole } from "@lamplight/contracts";
import { getSessionUser } from "@/src/stores/session-store";
import type { StoredItem } from "@/src/stores/storage-store";
import { readItem, removeItems, writeItem } from "./storage";

const KEY_PREFIX = "member:";

export interface MemberCacheEntry<Value> {
  read(userId: string): StoredItem<Value> | undefined;
  write(userId: string, value: Value): void;
}

/**
 * Declares a value that is kept on the device for the signed-in member, until the session ends.
 * Increment `version` whenever the shape of `Value` changes.
 */
export function defineMemberCacheEntry<Value>(
  name: string,
  version: number
): MemberCacheEntry<Value> {
  const getKey = (userId: string) => `${KEY_PREFIX}${userId}:${name}`;
  return {
    read: (userId) => readItem<Value>(getKey(userId), version),
    write(userId, value) {
      // A reply that arrives after its member signed out is dropped. Staff data is never stored.
      const user = getSessionUser();
      if (user?.userId === userId && isMemberRole(user.role)) {
        writeItem(getKey(userId), version, value);
      }
    },
  };
}

export function clearMemberCache(): void {
  removeItems((key) => key.startsWith(KEY_PREFIX));
}
