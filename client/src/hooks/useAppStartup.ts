import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { verifyRestoredSession } from "@/src/services/auth";
import { monitorConnection } from "@/src/services/connection";
import { restoreSession } from "@/src/services/session";
import { loadStorage } from "@/src/services/storage";
import { logFailure } from "@/src/utils/app-error";
import { useIsAppActive } from "./useIsAppActive";

const FONTS = { Figtree_400Regular, Figtree_500Medium, Figtree_600SemiBold, ...Ionicons.font };

/** Loads the fonts and the stored session. It waits for no network request. */
export function useAppStartup(): { isReady: boolean } {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const isAppActive = useIsAppActive();

  useEffect(() => monitorConnection(), []);

  useEffect(() => {
    void loadStorage()
      .catch(logFailure("loadStorage"))
      .then(() => {
        restoreSession();
        setIsSessionRestored(true);
      });
  }, []);

  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (!isReady || !isAppActive) return;
    verifyRestoredSession().catch(logFailure("verifyRestoredSession"));
  }, [isReady, isAppActive]);

  return { isReady };
}
