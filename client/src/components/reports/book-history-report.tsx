import type { CallableResponse } from "@lamplight/contracts";
import { View } from "react-native";
import { useBookHistory } from "@/src/hooks/useBookHistory";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useScanCameraPreference } from "@/src/hooks/useScanCameraPreference";
import { formatCount } from "@/src/utils/text";
import { PagedList } from "../layout/paged-list";
import { ScanCamera } from "../scanner/scan-camera";
import { ScanInput } from "../scanner/scan-input";
import { EmptyState } from "../ui/empty-state";
import { FieldError } from "../ui/field-error";
import { Notice } from "../ui/notice";
import { SectionHeading } from "../ui/section-heading";
import { Text } from "../ui/text";
import { HistoryLoanRow } from "./history-loan-row";

type HistorySummary = Omit<CallableResponse<"getBookHistory">, "loans" | "nextPage">;

interface BookHistoryReportProps {
  /** Empty until a book is scanned. */
  barcode: string;
  onBarcodeChange(barcode: string): void;
}

function CopySummary({ summary }: { summary: HistorySummary }) {
  return (
    <>
      <View>
        <SectionHeading title={summary.title} />
        <Text variant="detail" color="inkSoft" tabular>
          {`${summary.barcode} · ${formatCount(summary.issues, "loan")}`}
        </Text>
      </View>
      {summary.unitemizedIssues > 0 && (
        <Notice
          title={`${formatCount(summary.unitemizedIssues, "loan")} could not be itemised`}
          message="Loans of deleted members are in the total, but not in the list."
        />
      )}
    </>
  );
}

function HistoryEmptyState({ summary }: { summary: HistorySummary | undefined }) {
  if (!summary) {
    return (
      <EmptyState
        icon="barcode-outline"
        title="Scan a book"
        message="Scan or type its barcode to see every loan of that copy."
      />
    );
  }
  if (summary.issues > 0) return null;
  return (
    <EmptyState
      icon="book-outline"
      title="No loans"
      message="This copy has never been issued. Scan another to see its loans."
    />
  );
}

export function BookHistoryReport({ barcode, onBarcodeChange }: BookHistoryReportProps) {
  const history = useBookHistory(barcode);
  const [isCameraShown] = useScanCameraPreference();
  const isOffline = !useIsOnline();
  // A wrong barcode needs another scan, not Retry, so its refusal goes under the field.
  const barcodeError = history.error?.field === "barcode" ? history.error : undefined;

  function handleScan(scannedBarcode: string) {
    if (scannedBarcode === barcode) void history.refresh();
    else onBarcodeChange(scannedBarcode);
  }

  return (
    <PagedList
      list={barcodeError ? { ...history, error: undefined } : history}
      keyExtractor={({ loanId }) => String(loanId)}
      renderItem={({ item }) => <HistoryLoanRow loan={item} />}
      header={
        <View className="gap-4 pb-3">
          <View className="gap-2">
            {isCameraShown && <ScanCamera onScan={handleScan} disabled={isOffline} />}
            <ScanInput label="Book barcode" onScan={handleScan} disabled={isOffline} />
            <FieldError message={barcodeError?.message} />
          </View>
          {history.summary && <CopySummary summary={history.summary} />}
        </View>
      }
      emptyState={<HistoryEmptyState summary={history.summary} />}
    />
  );
}
