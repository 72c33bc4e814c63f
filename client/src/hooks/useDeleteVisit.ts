import { deleteVisit } from "@/src/services/visits";
import { useAction } from "./useAction";

export function useDeleteVisit() {
  return useAction(deleteVisit);
}
