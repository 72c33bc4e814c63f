import { signOut } from "@/src/services/auth";
import { useAction } from "./useAction";

export function useSignOut() {
  return useAction(signOut);
}
