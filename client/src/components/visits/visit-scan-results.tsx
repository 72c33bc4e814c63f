import { ScrollView, useWindowDimensions, View } from "react-native";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import type { VisitScans } from "@/src/hooks/useVisitScans";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";
import { Spinner } from "../ui/spinner";
import { Text } from "../ui/text";
import { VisitNotice } from "./visit-notice";

/** The results' largest share of the window's height. */
const MAX_HEIGHT_RATIO = 0.3;

export function VisitScanResults({ scans }: { scans: VisitScans }) {
  const { height: windowHeight } = useWindowDimensions();
  const isOnline = useIsOnline();
  const { isPending, latestResult, failedScans } = scans;
  if (!isPending && !latestResult && failedScans.length === 0) return null;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight: windowHeight * MAX_HEIGHT_RATIO }}
      contentContainerClassName="gap-2"
    >
      {isPending && (
        <View className="min-h-[70px] flex-row items-center gap-2.5 rounded-xl bg-sunken p-3.5">
          <Spinner />
          <Text variant="label">Logging the visit…</Text>
        </View>
      )}
      {latestResult && <VisitNotice result={latestResult} onDismiss={scans.dismissResult} />}
      {failedScans.map(({ card, error }) => (
        <Notice
          key={card}
          tone="danger"
          title={`${card} ${error.isUnconfirmed ? "may not be logged" : "was not logged"}`}
          message={error.message}
          onDismiss={() => scans.dismissFailedScan(card)}
        >
          {error.isRetryable && (
            <Button
              variant="text"
              icon="refresh"
              label="Retry"
              aria-label={`Retry ${card}`}
              disabled={!isOnline}
              onPress={() => scans.scanCard(card)}
            />
          )}
        </Notice>
      ))}
    </ScrollView>
  );
}
