import { soundPreference } from "@/src/services/preferences";
import { usePreference } from "./usePreference";

export function useSoundPreference() {
  return usePreference(soundPreference);
}
