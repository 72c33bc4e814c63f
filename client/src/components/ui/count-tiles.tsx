import { View } from "react-native";
import type { Tone } from "@/src/constants/tones";
import { formatNumber } from "@/src/utils/number";
import { StatTile } from "./stat-tile";

interface CountTilesProps {
  tiles: { label: string; count: number; tone?: Tone }[];
}

export function CountTiles({ tiles }: CountTilesProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ label, count, tone = "neutral" }) => (
        <StatTile key={label} label={label} value={formatNumber(count)} tone={tone} />
      ))}
    </View>
  );
}
