import { listMemberVisits } from "@/src/services/visits";
import { usePagedList } from "./usePagedList";

export function useMemberVisits(memberId: string) {
  return usePagedList(["memberVisits", memberId], (cursor: string | undefined) =>
    listMemberVisits(memberId, cursor)
  );
}
