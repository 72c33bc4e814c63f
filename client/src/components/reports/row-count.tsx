import { View } from "react-native";
import { formatNumber } from "@/src/utils/number";
import { FontScaleLimit } from "../ui/font-scale-limit";
import { Text } from "../ui/text";

/** The figure at the end of a report's row. `unit` is singular. */
export function RowCount({ count, unit }: { count: number; unit: string }) {
  return (
    <FontScaleLimit limit="pinned">
      <View className="items-end">
        <Text variant="heading" color="brand" tabular>
          {formatNumber(count)}
        </Text>
        <Text variant="caption" color="inkSoft">
          {count === 1 ? unit : `${unit}s`}
        </Text>
      </View>
    </FontScaleLimit>
  );
}
