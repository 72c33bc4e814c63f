import "../global.css";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType } from "react";
import { registerDependencies, type AppDependencies } from "@/src/services/dependencies";
import { AppShell } from "./app-shell";
import { RootNavigator } from "./root-navigator";

/** Returns the root component. An entry point calls this once. */
export function createApp(dependencies: AppDependencies): ComponentType {
  registerDependencies(dependencies);
  void preventAutoHideAsync();

  return function App() {
    return (
      <AppShell>
        <RootNavigator />
      </AppShell>
    );
  };
}
