import type { CallableResponse, RankedTitle } from "@lamplight/contracts";
import { View } from "react-native";
import { useBookCirculation } from "@/src/hooks/useBookCirculation";
import { formatCount } from "@/src/utils/text";
import { PagedList } from "../layout/paged-list";
import { Card } from "../ui/card";
import { CountTiles } from "../ui/count-tiles";
import { EmptyState } from "../ui/empty-state";
import { ListRow } from "../ui/list-row";
import { Notice } from "../ui/notice";
import { SectionHeading } from "../ui/section-heading";
import { Text } from "../ui/text";
import { DateRangeFields, type DateRangeProps } from "./date-range-fields";
import { RowCount } from "./row-count";

type CirculationSummary = Omit<CallableResponse<"getBookCirculation">, "titles" | "nextPage">;

function RangeSummary({ summary }: { summary: CirculationSummary }) {
  const { issues, titleCount, uncountedDays, unitemizedIssues } = summary;
  return (
    <>
      <CountTiles
        tiles={[
          { label: "Issues", count: issues, tone: "info" },
          { label: "Titles", count: titleCount },
        ]}
      />
      {uncountedDays > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(uncountedDays, "day")} not yet counted`}
          message="These figures are incomplete. Past days are counted in the background, so check again later."
        />
      )}
      {unitemizedIssues > 0 && (
        <Notice
          title={`${formatCount(unitemizedIssues, "issue")} could not be itemised`}
          message="Loans of deleted members and deleted copies are in the total, but under no title."
        />
      )}
      {titleCount > 0 && <SectionHeading title="Most-issued titles" />}
    </>
  );
}

function RankedTitleRow({
  rankedTitle: { rank, title, author, issues },
}: {
  rankedTitle: RankedTitle;
}) {
  return (
    <Card accessible padded={false}>
      <ListRow
        leading={
          <Text variant="label" color="inkSoft" tabular className="min-w-5 text-center">
            {rank}
          </Text>
        }
        title={title ?? "Title no longer in the catalogue"}
        subtitle={author}
        trailing={<RowCount count={issues} unit="issue" />}
      />
    </Card>
  );
}

export function BookCirculationReport({ range, onRangeChange }: DateRangeProps) {
  const report = useBookCirculation(range);
  const { summary } = report;
  return (
    <PagedList
      list={report}
      keyExtractor={({ biblioId }) => String(biblioId)}
      renderItem={({ item }) => <RankedTitleRow rankedTitle={item} />}
      header={
        <View className="gap-4 pb-3">
          <DateRangeFields range={range} onRangeChange={onRangeChange} />
          {summary && <RangeSummary summary={summary} />}
        </View>
      }
      emptyState={
        <>
          {summary?.issues === 0 && summary.uncountedDays === 0 && (
            <EmptyState
              icon="library-outline"
              title="No issues in this period"
              message="Try a wider range of dates."
            />
          )}
        </>
      }
    />
  );
}
