import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ToastHost } from "@/src/components/layout/toast-host";
import { useAppStartup } from "@/src/hooks/useAppStartup";
import { useColors } from "@/src/hooks/useColors";
import { SessionScope } from "./session-scope";

/** The providers around a navigator. The splash screen stays until the first screen is mounted. */
export function AppShell({ children }: { children: ReactNode }) {
  const { isReady } = useAppStartup();
  const colors = useColors();
  if (!isReady) return null;

  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={{ backgroundColor: colors.page }}
    >
      <StatusBar style="auto" />
      <SessionScope>
        <NavigationContainer theme={theme} onReady={hideSplashScreen}>
          {children}
        </NavigationContainer>
      </SessionScope>
      <ToastHost />
    </SafeAreaProvider>
  );
}
