import type { ComponentType } from "react";
import { View } from "react-native";
import { AppShell } from "@/app/app-shell";
import { Tab, TabNavigator } from "@/app/common/tab-navigator";
import { registerDependencies, type AppDependencies } from "@/src/services/dependencies";
import type { LaunchOptions } from "./launch-options";

function BareView() {
  return <View testID="baseline" />;
}

/** The app's startup, providers and navigator around a screen with no header, tabs or content. */
function EmptyScreenApp() {
  return (
    <AppShell>
      <TabNavigator>
        <Tab.Screen name="Settings" component={BareView} />
      </TabNavigator>
    </AppShell>
  );
}

export function createBaseline(
  baseline: LaunchOptions["baseline"],
  dependencies: AppDependencies
): ComponentType {
  registerDependencies(dependencies);
  return baseline === "emptyScreen" ? EmptyScreenApp : BareView;
}
