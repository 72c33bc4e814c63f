import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { SWRConfig } from "swr";
import { ToastHost } from "@/src/components/layout/toast-host";
import { useAppStartup } from "@/src/hooks/useAppStartup";
import { useColors } from "@/src/hooks/useColors";
import { SWR_CONFIG } from "@/src/services/swr-config";
import { useSessionStore } from "@/src/stores/session-store";

/** The providers around a navigator. The splash screen stays until the first screen is mounted. */
export function AppShell({ children }: { children: ReactNode }) {
  const { isReady } = useAppStartup();
  const userId = useSessionStore((state) => state.session?.user.userId);
  const colors = useColors();
  if (!isReady) return null;

  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={{ backgroundColor: colors.page }}
    >
      <StatusBar style="auto" />
      {/* The key discards every cached read and all screen state when the user changes. */}
      <SWRConfig key={userId} value={SWR_CONFIG}>
        <NavigationContainer theme={theme} onReady={hideSplashScreen}>
          {children}
        </NavigationContainer>
      </SWRConfig>
      <ToastHost />
    </SafeAreaProvider>
  );
}
