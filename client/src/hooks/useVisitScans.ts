import { useState } from "react";
import { recordVisit, type RecordedVisit } from "@/src/services/visits";
import { toAppError, type AppError } from "@/src/utils/app-error";

interface FailedScan {
  card: string;
  error: AppError;
}

/**
 * Records a visit for each scan without waiting for earlier ones, so a fast queue loses none.
 * A failed scan stays listed until it is retried or dismissed, because that visit was not counted.
 */
export function useVisitScans(onRecorded: () => void) {
  const [pendingCount, setPendingCount] = useState(0);
  const [latestResult, setLatestResult] = useState<RecordedVisit>();
  const [failedScans, setFailedScans] = useState<FailedScan[]>([]);

  function dismissFailedScan(card: string): void {
    setFailedScans((scans) => scans.filter((scan) => scan.card !== card));
  }

  async function scanCard(card: string): Promise<void> {
    // The previous visitor's confirmation must not be taken for this one's.
    setLatestResult(undefined);
    dismissFailedScan(card);
    setPendingCount((count) => count + 1);
    try {
      setLatestResult(await recordVisit(card));
      onRecorded();
    } catch (cause) {
      const failedScan = { card, error: toAppError(cause) };
      setFailedScans((scans) => [failedScan, ...scans.filter((scan) => scan.card !== card)]);
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  return {
    scanCard,
    isPending: pendingCount > 0,
    latestResult,
    dismissResult: () => setLatestResult(undefined),
    failedScans,
    dismissFailedScan,
  };
}

export type VisitScans = ReturnType<typeof useVisitScans>;
