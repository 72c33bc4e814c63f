import { selectIsOnline, useConnectionStore } from "@/src/stores/connection-store";

/** False while the device has no connection or the server is unreachable. */
export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}
