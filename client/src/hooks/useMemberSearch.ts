import { MEMBER_PAGE_SIZE } from "@lamplight/contracts";
import { callFunction } from "@/src/services/call-function";
import { usePagedList } from "./usePagedList";

export function useMemberSearch(query: string) {
  return usePagedList(["searchMembers", query], async (page: number = 1) => {
    const { total, members } = await callFunction("searchMembers", { query, page });
    return { items: members, nextCursor: page * MEMBER_PAGE_SIZE < total ? page + 1 : null };
  });
}
