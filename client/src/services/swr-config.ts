import { AppState } from "react-native";
import { selectIsOnline, useConnectionStore } from "@/src/stores/connection-store";

/** Connects swr to the app's foreground and connection events. */
export const SWR_CONFIG = {
  provider: () => new Map(),
  shouldRetryOnError: false,
  // swr would otherwise answer a revalidation with a reply that is up to 2 s old.
  dedupingInterval: 0,
  isVisible: () => AppState.currentState !== "background",
  isOnline: () => selectIsOnline(useConnectionStore.getState()),

  initFocus(onFocus: () => void) {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") onFocus();
    });
    return () => subscription.remove();
  },

  initReconnect(onReconnect: () => void) {
    return useConnectionStore.subscribe((state, previousState) => {
      if (selectIsOnline(state) && !selectIsOnline(previousState)) onReconnect();
    });
  },
};
