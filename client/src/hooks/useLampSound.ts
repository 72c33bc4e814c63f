import { useEffect } from "react";
import { soundPreference } from "@/src/services/preferences";
import { logFailure } from "@/src/utils/app-error";
import { useDevice } from "./useDevice";

/** Plays the lamp sound once on mount, unless it is switched off in Settings. */
export function useLampSound(): void {
  const device = useDevice();
  useEffect(() => {
    if (soundPreference.read()) device.playLampSound().catch(logFailure("playLampSound"));
  }, [device]);
}
