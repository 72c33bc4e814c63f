import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { TabBar } from "@/src/components/layout/tab-bar";
import type { RouteParams } from "../routes";

export const Tab = createBottomTabNavigator<RouteParams>();

interface TabNavigatorProps {
  /** Where the header's Back and Android's Back lead. */
  backBehavior?: "history" | "firstRoute";
  children: ReactNode;
}

/**
 * The first child is the initial route. Declare screens with `getComponent`, so that a screen's
 * modules are evaluated when it is first opened.
 */
export function TabNavigator({ backBehavior = "history", children }: TabNavigatorProps) {
  return (
    <Tab.Navigator
      backBehavior={backBehavior}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {children}
    </Tab.Navigator>
  );
}
