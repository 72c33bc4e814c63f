import { callFunction } from "@/src/services/call-function";
import { useRead } from "./useRead";

export type MemberAccountRead = ReturnType<typeof useMemberAccount>;

/** Any member's record, loans and fines, for staff. */
export function useMemberAccount(card: string) {
  return useRead(["memberAccount", card], async () => {
    const [member, account] = await Promise.all([
      callFunction("getMember", { card }),
      callFunction("getLoans", { card }),
    ]);
    return { member, account };
  });
}
