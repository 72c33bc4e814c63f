import type { Visit } from "@lamplight/contracts";
import { useState } from "react";
import { View } from "react-native";
import { PagedList } from "@/src/components/layout/paged-list";
import { Screen } from "@/src/components/layout/screen";
import { CameraToggle } from "@/src/components/scanner/camera-toggle";
import { ScanCamera } from "@/src/components/scanner/scan-camera";
import { ScanInput } from "@/src/components/scanner/scan-input";
import { EmptyState } from "@/src/components/ui/empty-state";
import { DeleteVisitSheet } from "@/src/components/visits/delete-visit-sheet";
import { VisitCountTiles } from "@/src/components/visits/visit-count-tiles";
import { VisitRow } from "@/src/components/visits/visit-row";
import { VisitScanResults } from "@/src/components/visits/visit-scan-results";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useScanCameraPreference } from "@/src/hooks/useScanCameraPreference";
import { useTodayVisits } from "@/src/hooks/useTodayVisits";
import { useVisitScans } from "@/src/hooks/useVisitScans";

export function VisitsScreen() {
  const visits = useTodayVisits();
  const reloadVisits = () => void visits.mutate();
  const scans = useVisitScans(reloadVisits);
  const [visitToDelete, setVisitToDelete] = useState<Visit | null>(null);
  const [isCameraShown] = useScanCameraPreference();
  const isOnline = useIsOnline();
  const isScanDisabled = !isOnline || visitToDelete !== null;

  function handleDeleted() {
    scans.dismissResult();
    reloadVisits();
  }

  return (
    <Screen
      title="Visits"
      scrollable={false}
      offlineMessage="Visits cannot be logged"
      headerActions={<CameraToggle />}
      toolbar={
        isCameraShown &&
        isOnline && <ScanCamera onScan={scans.scanCard} disabled={isScanDisabled} />
      }
      footer={
        <>
          <VisitScanResults scans={scans} />
          <ScanInput label="Card number" onScan={scans.scanCard} disabled={isScanDisabled} />
        </>
      }
    >
      <PagedList
        list={visits}
        keyExtractor={(visit) => visit.visitId}
        renderItem={({ item }) => (
          <VisitRow visit={item} variant="day" onDelete={setVisitToDelete} />
        )}
        header={
          visits.summary && (
            <View className="pb-3">
              <VisitCountTiles counts={visits.summary} totalLabel="Visits today" />
            </View>
          )
        }
        emptyState={
          <EmptyState
            icon="footsteps-outline"
            title="No visits today"
            message="Scan a card to log the first one."
          />
        }
      />
      {visitToDelete && (
        <DeleteVisitSheet
          visit={visitToDelete}
          onDeleted={handleDeleted}
          onClose={() => setVisitToDelete(null)}
        />
      )}
    </Screen>
  );
}
