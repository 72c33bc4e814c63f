import { AccountSummary } from "@/src/components/card/account-summary";
import { MemberCard } from "@/src/components/card/member-card";
import { Screen } from "@/src/components/layout/screen";
import { SavedAt } from "@/src/components/member/saved-at";
import { ErrorNotice } from "@/src/components/ui/error-notice";
import { ErrorState } from "@/src/components/ui/error-state";
import { FontScaleLimit } from "@/src/components/ui/font-scale-limit";
import { Skeleton } from "@/src/components/ui/skeleton";
import { Text } from "@/src/components/ui/text";
import { useCard } from "@/src/hooks/useCard";
import { useScanReadyDisplay } from "@/src/hooks/useScanReadyDisplay";
import type { ScreenProps } from "../routes";

export function CardScreen({ navigation }: ScreenProps<"Card">) {
  const { member, photoUri, savedAt, isStale, error, refresh, isRefreshing } = useCard();
  useScanReadyDisplay();

  if (!member || !savedAt) {
    return (
      <Screen title="Card">
        {error ? (
          <ErrorState
            title="Could not load your card"
            error={error}
            onRetry={refresh}
            isRetrying={isRefreshing}
          />
        ) : (
          <Skeleton rowCount={2} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title="Card"
      offlineMessage="Your card still scans"
      onRefresh={refresh}
      refreshing={isRefreshing}
    >
      {/* The barcode must stay on screen at large text sizes. */}
      <FontScaleLimit limit="pinned">
        <MemberCard member={member} photoUri={photoUri} />
      </FontScaleLimit>
      <SavedAt savedAt={savedAt} isStale={isStale} />
      {error?.code !== "OFFLINE" && (
        <ErrorNotice error={error} onRetry={refresh} isRetrying={isRefreshing} />
      )}
      <AccountSummary member={member} onPress={() => navigation.navigate("Loans")} />
      <Text variant="detail" color="inkSoft" className="text-center">
        Hard to scan? Tap the barcode to enlarge it.
      </Text>
    </Screen>
  );
}
