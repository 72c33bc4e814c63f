import type { VisitCounts } from "@lamplight/contracts";
import { View } from "react-native";
import { formatCount } from "@/src/utils/text";
import { CountTiles } from "../ui/count-tiles";
import { Text } from "../ui/text";

interface VisitCountTilesProps {
  counts: VisitCounts;
  totalLabel: string;
}

export function VisitCountTiles({ counts, totalLabel }: VisitCountTilesProps) {
  return (
    <View className="gap-2">
      <CountTiles
        tiles={[
          { label: totalLabel, count: counts.total, tone: "info" },
          { label: "Students", count: counts.student },
          { label: "Faculty", count: counts.faculty },
        ]}
      />
      {counts.other > 0 && (
        <Text variant="caption" color="inkSoft">
          {`The total includes ${formatCount(counts.other, "visit")} by staff or others.`}
        </Text>
      )}
    </View>
  );
}
