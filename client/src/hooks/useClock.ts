import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

/**
 * Returns `select(now)`, evaluated every `intervalMs` and when the app returns to the foreground.
 * The component renders again only when the selected value changes, so it must be coarser than a
 * millisecond.
 */
export function useClock<Value extends string | number | boolean>(
  select: (now: Date) => Value,
  intervalMs: number
): Value {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, intervalMs);
      const subscription = AppState.addEventListener("change", onTick);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    },
    [intervalMs]
  );
  return useSyncExternalStore(subscribe, () => select(new Date()));
}
