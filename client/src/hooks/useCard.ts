import { useDeferredValue } from "react";
import { refreshCard, refreshLoans, refreshPhoto } from "@/src/services/account";
import { useCachedCard } from "./useCachedCard";
import { useIsStale } from "./useIsStale";
import { useRead } from "./useRead";
import { useSession } from "./useSession";

/** Returns the cached card at once, and updates the cache in the background. */
export function useCard() {
  const { userId } = useSession().user;
  const cachedCard = useCachedCard();
  // The first request evaluates the Firebase SDK, which must not delay the barcode.
  const hasRendered = useDeferredValue(true, false);
  const read = useRead(hasRendered ? ["card"] : null, () => refreshCard(userId));
  const isStale = useIsStale(cachedCard.savedAt, read);
  const { data: member, error, refresh, isRefreshing } = read;

  // savedAt changes with each refresh of the card, so a failed photo download is tried again.
  useRead(
    member ? ["card-photo", member.photoVersion, cachedCard.savedAt] : null,
    () => refreshPhoto(userId, member?.photoVersion ?? null),
    { revalidateOnFocus: false }
  );
  // The loans are cached for offline use even if their tab is never opened.
  useRead(
    member ? ["loans-prefetch", member.loanCount, member.finesTotal] : null,
    () => refreshLoans(userId),
    { revalidateOnFocus: false }
  );

  return { ...cachedCard, isStale, error, refresh, isRefreshing };
}
