import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { TabBar } from "@/src/components/layout/tab-bar";
import type { RouteParams } from "../routes";

export const Tab = createBottomTabNavigator<RouteParams>();

/**
 * The first child is the initial route. Declare screens with `getComponent`, so that a screen's
 * modules are evaluated when it is first opened.
 */
export function TabNavigator({ children }: { children: ReactNode }) {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {children}
    </Tab.Navigator>
  );
}
