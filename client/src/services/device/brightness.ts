import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { Platform } from "react-native";

const MAXIMUM_BRIGHTNESS = 1;

let originalBrightness: number | null = null;
let lastChange = Promise.resolve();

/** Runs changes in order, so that a quick tab switch cannot save the raised level as the original. */
function enqueueChange(change: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

export function raiseBrightness(): Promise<void> {
  return enqueueChange(async () => {
    originalBrightness ??= await getBrightnessAsync();
    await setBrightnessAsync(MAXIMUM_BRIGHTNESS);
  });
}

export function restoreBrightness(): Promise<void> {
  return enqueueChange(async () => {
    if (originalBrightness === null) return;
    // Android has a per-window override to remove. On iOS the level is the system's own.
    if (Platform.OS === "android") await restoreSystemBrightnessAsync();
    else await setBrightnessAsync(originalBrightness);
    originalBrightness = null;
  });
}
