import { deleteMyData } from "@/src/services/auth";
import { showToast } from "@/src/stores/toast-store";
import { useAction } from "./useAction";

export function useDeleteMyData() {
  return useAction(async () => {
    await deleteMyData();
    showToast("Your app data was deleted.");
  });
}
