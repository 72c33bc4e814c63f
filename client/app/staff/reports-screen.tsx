import { addDaysToDate, type DateRange } from "@lamplight/contracts";
import { useState } from "react";
import { Screen } from "@/src/components/layout/screen";
import { BookCirculationReport } from "@/src/components/reports/book-circulation-report";
import { BookHistoryReport } from "@/src/components/reports/book-history-report";
import { DailyCirculationReport } from "@/src/components/reports/daily-circulation-report";
import { VisitsByDayReport } from "@/src/components/reports/visits-by-day-report";
import { CameraToggle } from "@/src/components/scanner/camera-toggle";
import { ChipGroup } from "@/src/components/ui/chip-group";
import { useToday } from "@/src/hooks/useToday";

const DEFAULT_RANGE_DAYS = 30;

const REPORT_OPTIONS = [
  { value: "dailyCirculation", label: "Daily circulation" },
  { value: "bookHistory", label: "Book history" },
  { value: "bookCirculation", label: "Book circulation" },
  { value: "visitsByDay", label: "Visits by day" },
] as const;

type ReportName = (typeof REPORT_OPTIONS)[number]["value"];

export function ReportsScreen() {
  const today = useToday();
  const [reportName, setReportName] = useState<ReportName>("dailyCirculation");
  const [barcode, setBarcode] = useState("");
  // Null follows today's date, so a screen left open overnight moves on.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [chosenRange, setChosenRange] = useState<DateRange | null>(null);

  const date = chosenDate ?? today;
  const range = chosenRange ?? {
    startDate: addDaysToDate(today, 1 - DEFAULT_RANGE_DAYS),
    endDate: today,
  };

  const reports = {
    dailyCirculation: <DailyCirculationReport date={date} onDateChange={setChosenDate} />,
    bookHistory: <BookHistoryReport barcode={barcode} onBarcodeChange={setBarcode} />,
    bookCirculation: <BookCirculationReport range={range} onRangeChange={setChosenRange} />,
    visitsByDay: <VisitsByDayReport range={range} onRangeChange={setChosenRange} />,
  };

  return (
    <Screen
      title="Reports"
      scrollable={false}
      offlineMessage="Figures may be out of date"
      headerActions={reportName === "bookHistory" && <CameraToggle />}
      toolbar={
        <ChipGroup<ReportName>
          label="Report"
          options={REPORT_OPTIONS}
          value={reportName}
          onChange={setReportName}
        />
      }
    >
      {reports[reportName]}
    </Screen>
  );
}
