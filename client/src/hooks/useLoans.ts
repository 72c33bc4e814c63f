import { loansCache, refreshLoans } from "@/src/services/account";
import { useIsStale } from "./useIsStale";
import { useMemberCache } from "./useMemberCache";
import { useRead } from "./useRead";
import { useSession } from "./useSession";

/** Returns the cached loans and fines at once, and updates the cache in the background. */
export function useLoans() {
  const { userId } = useSession().user;
  const { value: account, savedAt } = useMemberCache(loansCache);
  const read = useRead(["loans"], () => refreshLoans(userId));
  const isStale = useIsStale(savedAt, read);
  const { error, refresh, isRefreshing } = read;
  return { account, savedAt, isStale, error, refresh, isRefreshing };
}
