import type { DailyVisits } from "@lamplight/contracts";
import { View } from "react-native";
import { useVisitsByDay } from "@/src/hooks/useVisitsByDay";
import { formatDate } from "@/src/utils/dates";
import { formatCount } from "@/src/utils/text";
import { PagedList } from "../layout/paged-list";
import { Card } from "../ui/card";
import { EmptyState } from "../ui/empty-state";
import { ListRow } from "../ui/list-row";
import { SectionHeading } from "../ui/section-heading";
import { VisitCountTiles } from "../visits/visit-count-tiles";
import { DateRangeFields, type DateRangeProps } from "./date-range-fields";
import { RowCount } from "./row-count";

function DailyVisitsRow({ day }: { day: DailyVisits }) {
  const groups = [
    formatCount(day.student, "student"),
    formatCount(day.faculty, "faculty", "faculty"),
  ];
  if (day.other > 0) groups.push(formatCount(day.other, "other"));

  return (
    <Card accessible padded={false}>
      <ListRow
        title={formatDate(day.date, "EEE, d MMM yyyy")}
        subtitle={groups.join(" · ")}
        trailing={<RowCount count={day.total} unit="visit" />}
      />
    </Card>
  );
}

export function VisitsByDayReport({ range, onRangeChange }: DateRangeProps) {
  const report = useVisitsByDay(range);
  const { summary } = report;
  return (
    <PagedList
      list={report}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <DailyVisitsRow day={item} />}
      header={
        <View className="gap-4 pb-3">
          <DateRangeFields range={range} onRangeChange={onRangeChange} />
          {summary && <VisitCountTiles counts={summary.totals} totalLabel="Visits" />}
          {summary && summary.dayCount > 0 && (
            <SectionHeading title={`${formatCount(summary.dayCount, "day")} with visits`} />
          )}
        </View>
      }
      emptyState={
        <>
          {summary && (
            <EmptyState
              icon="footsteps-outline"
              title="No visits in this period"
              message="Try a wider range of dates."
            />
          )}
        </>
      }
    />
  );
}
