import NetInfo from "@react-native-community/netinfo";
import { useConnectionStore } from "@/src/stores/connection-store";
import { probeServer } from "./call-function";

const PROBE_INTERVAL_MS = 5_000;

/** Keeps the connection store current. Returns a function that stops monitoring. */
export function monitorConnection(): () => void {
  // NetInfo's own probe asks a Google host, which a campus firewall may block.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const unsubscribe = NetInfo.addEventListener((network) => {
    const isConnected = network.isConnected !== false;
    if (isConnected !== useConnectionStore.getState().isConnected) {
      useConnectionStore.setState({ isConnected, isReachable: true });
    }
  });

  const probeTimer = setInterval(() => {
    if (!useConnectionStore.getState().isReachable) void probeServer();
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(probeTimer);
  };
}
