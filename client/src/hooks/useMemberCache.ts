import { useCallback } from "react";
import type { MemberCacheEntry } from "@/src/services/member-cache";
import { useStorageStore } from "@/src/stores/storage-store";
import { useSession } from "./useSession";

/** The signed-in member's cached value of `entry`. It is available on the first render. */
export function useMemberCache<Value>(entry: MemberCacheEntry<Value>) {
  const { userId } = useSession().user;
  const item = useStorageStore(() => entry.read(userId));
  const setValue = useCallback((value: Value) => entry.write(userId, value), [entry, userId]);
  return { value: item?.value, savedAt: item?.savedAt, setValue };
}
