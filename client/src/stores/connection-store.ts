import { create } from "zustand";

interface ConnectionState {
  /** The device has a network connection. */
  isConnected: boolean;
  /** The last request got a reply from the server. */
  isReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isConnected: true,
  isReachable: true,
}));

export function selectIsOnline(state: ConnectionState): boolean {
  return state.isConnected && state.isReachable;
}
