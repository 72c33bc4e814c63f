import { recordVisit } from "@/src/services/visits";
import { useAction } from "./useAction";

/** Records a visit from a button. For a stream of scans, use `useVisitScans`. */
export function useRecordVisit() {
  return useAction(recordVisit);
}
