import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { AppState } from "react-native";
import { useConnectionStore } from "@/src/stores/connection-store";
import { useSessionStore } from "@/src/stores/session-store";
import { useStorageStore } from "@/src/stores/storage-store";
import { hideToast } from "@/src/stores/toast-store";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock")
);
jest.mock("expo-crypto", () => ({ getRandomBytes: jest.requireActual("node:crypto").randomBytes }));
// The test renderer has no layout. FlashList 2.0.2's own jestSetup names an export that it lacks.
jest.mock("@shopify/flash-list", () => ({
  FlashList: jest.requireActual("react-native").FlatList,
}));

configure({ asyncUtilTimeout: 10_000 });

// React Navigation updates its own state on a timer after each tab change, outside any act().
const logError = console.error;
console.error = (message, ...details) => {
  const isTabTimerWarning =
    String(message).includes("not wrapped in act") && details[0] === "BottomTabView";
  if (!isTabTimerWarning) logError(message, ...details);
};

beforeEach(async () => {
  jest.clearAllMocks();
  AppState.currentState = "active";
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useStorageStore.setState({}, true);
  hideToast();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.useRealTimers();
});
