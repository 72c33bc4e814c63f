import type { AccountRole } from "@lamplight/contracts";
import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { act, render } from "@testing-library/react-native";
import type { ComponentType, ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Tab, TabNavigator } from "@/app/common/tab-navigator";
import type { RouteParams, ScreenProps } from "@/app/routes";
import { SessionScope } from "@/app/session-scope";
import { ToastHost } from "@/src/components/layout/toast-host";
import type { AuthUser } from "@/src/services/dependencies";
import { startSession } from "@/src/services/session";
import { useConnectionStore } from "@/src/stores/connection-store";
import { buildSession } from "./test-data";
import { registerTestDependencies, type CallableHandlers } from "./test-dependencies";

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Empty screens, so that a test can check where the screen under test navigates. */
const DESTINATIONS = [
  "Login",
  "Register",
  "ForgotPin",
  "Loans",
  "Search",
  "Suggest",
  "BookDetail",
  "Circulation",
  "Members",
  "MemberDetail",
  "Applications",
  "ApplicationDetail",
  "Settings",
] as const;

export interface RenderOptions {
  /** Null renders signed out. */
  role?: AccountRole | null;
  handlers?: CallableHandlers;
  authUser?: AuthUser;
  isOnline?: boolean;
  /** Runs after sign-in and before the first render, to fill the cache or set preferences. */
  beforeRender?(userId: string): void;
}

function EmptyScreen() {
  return null;
}

export async function renderNavigator(
  navigator: ReactNode,
  { role = "student", handlers, authUser, isOnline = true, beforeRender }: RenderOptions = {}
) {
  const dependencies = registerTestDependencies(handlers, authUser);
  const navigation = createNavigationContainerRef<RouteParams>();
  const session = buildSession(role ?? undefined);
  if (role) startSession(session);
  useConnectionStore.setState({ isConnected: isOnline });
  beforeRender?.(session.user.userId);

  await render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <SessionScope>
        <NavigationContainer ref={navigation}>{navigator}</NavigationContainer>
      </SessionScope>
      <ToastHost />
    </SafeAreaProvider>
  );
  return { ...dependencies, navigation };
}

/** Renders `component` as route `name`, inside the app's providers and tab navigator. */
export function renderScreen<Name extends keyof RouteParams>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  { params, ...options }: RenderOptions & { params?: RouteParams[Name] } = {}
) {
  return renderNavigator(
    <TabNavigator>
      <Tab.Screen<keyof RouteParams>
        name={name}
        component={component as ComponentType}
        initialParams={params}
      />
      {DESTINATIONS.filter((destination) => destination !== name).map((destination) => (
        <Tab.Screen key={destination} name={destination} component={EmptyScreen} />
      ))}
    </TabNavigator>,
    options
  );
}

export async function setOnline(isOnline: boolean): Promise<void> {
  await act(async () => useConnectionStore.setState({ isConnected: isOnline, isReachable: true }));
}
