import { useIsFocused } from "@react-navigation/native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { logFailure } from "@/src/utils/app-error";
import { useDevice } from "./useDevice";
import { useIsAppActive } from "./useIsAppActive";

const KEEP_AWAKE_TAG = "member-card";

/** Keeps the display awake and at full brightness, only while the calling screen is in front. */
export function useScanReadyDisplay(): void {
  const device = useDevice();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFocused || !isAppActive) return;

    device.raiseBrightness().catch(logFailure("raiseBrightness"));
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logFailure("activateKeepAwakeAsync"));
    return () => {
      device.restoreBrightness().catch(logFailure("restoreBrightness"));
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logFailure("deactivateKeepAwake"));
    };
  }, [device, isFocused, isAppActive]);
}
