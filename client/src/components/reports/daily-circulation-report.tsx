import type { CallableResponse, HourlyCirculation } from "@lamplight/contracts";
import { View } from "react-native";
import { useDailyCirculation } from "@/src/hooks/useDailyCirculation";
import { formatHour, hasActivity } from "@/src/utils/hourly-chart";
import { formatCount } from "@/src/utils/text";
import { PagedList } from "../layout/paged-list";
import { Card } from "../ui/card";
import { CountTiles } from "../ui/count-tiles";
import { EmptyState } from "../ui/empty-state";
import { Notice } from "../ui/notice";
import { SectionHeading } from "../ui/section-heading";
import { Text } from "../ui/text";
import { DayStepper, type DayProps } from "./day-stepper";
import { HourlyChart } from "./hourly-chart";

function DaySummary({ day }: { day: CallableResponse<"getDailyCirculation"> }) {
  const { issues, returns, hours, unitemizedIssues, unitemizedReturns } = day;
  return (
    <>
      <CountTiles
        tiles={[
          { label: "Issues", count: issues, tone: "info" },
          { label: "Returns", count: returns, tone: "warning" },
        ]}
      />
      {unitemizedIssues + unitemizedReturns > 0 && (
        <Notice
          title={`${formatCount(unitemizedIssues, "issue")} and ${formatCount(unitemizedReturns, "return")} could not be itemised`}
          message="Loans of deleted members are in the totals, but not in the hours."
        />
      )}
      {hours.some(hasActivity) && (
        <Card className="gap-3">
          <SectionHeading title="By hour" />
          <HourlyChart hours={hours} />
        </Card>
      )}
    </>
  );
}

function HourRow({ counts: { hour, issues, returns } }: { counts: HourlyCirculation }) {
  return (
    <View
      accessible
      className="flex-row flex-wrap justify-between gap-x-3 border-b border-divider px-1 pb-3"
    >
      <Text variant="label">{`${formatHour(hour)} to ${formatHour(hour + 1)}`}</Text>
      <Text variant="detail" color="inkSoft" tabular>
        {`${formatCount(issues, "issue")} · ${formatCount(returns, "return")}`}
      </Text>
    </View>
  );
}

export function DailyCirculationReport({ date, onDateChange }: DayProps) {
  const report = useDailyCirculation(date);
  const day = report.summary;
  return (
    <PagedList
      list={report}
      keyExtractor={({ hour }) => String(hour)}
      renderItem={({ item }) => <HourRow counts={item} />}
      header={
        <View className="gap-4 pb-4">
          <DayStepper date={date} onDateChange={onDateChange} />
          {day && <DaySummary day={day} />}
        </View>
      }
      emptyState={
        <>
          {day?.issues === 0 && day.returns === 0 && (
            <EmptyState
              icon="bar-chart-outline"
              title="No issues or returns"
              message="Choose another date to see its figures."
            />
          )}
        </>
      }
    />
  );
}
