import { listTodayVisits } from "@/src/services/visits";
import { usePagedList } from "./usePagedList";
import { useToday } from "./useToday";

/** The server decides which day it is. The date in the key only reloads the list at midnight. */
export function useTodayVisits() {
  return usePagedList(["todayVisits", useToday()], listTodayVisits);
}
