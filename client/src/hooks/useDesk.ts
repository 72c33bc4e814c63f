import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useStore } from "zustand";
import { createDeskStore } from "@/src/stores/desk-store";

export function useDesk() {
  const [{ store, actions }] = useState(createDeskStore);
  const state = useStore(store);

  // The member may have paid a fine on another tab.
  useFocusEffect(useCallback(() => void actions.refreshMember(), [actions]));

  return { state, actions };
}
