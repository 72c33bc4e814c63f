import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";

/**
 * Calls `revalidate` when the screen regains focus, since tabs stay mounted. Returns a `refresh`
 * for pull to refresh and Retry, whose progress is separate from background revalidation.
 */
export function useRefresh(revalidate: () => Promise<unknown>, revalidateOnFocus: boolean) {
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    if (revalidateOnFocus && isFocused && !wasFocused.current) void revalidate();
    wasFocused.current = isFocused;
  }, [isFocused, revalidate, revalidateOnFocus]);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await revalidate().finally(() => setIsRefreshing(false));
  }, [revalidate]);

  return { refresh, isRefreshing };
}
