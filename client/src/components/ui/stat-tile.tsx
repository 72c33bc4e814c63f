import { View } from "react-native";
import { TONES, type Tone } from "@/src/constants/tones";
import { Text } from "./text";

interface StatTileProps {
  label: string;
  value: string | number;
  tone?: Tone;
}

/** Put tiles in a `flex-row flex-wrap gap-2` view. A long value widens its tile and never breaks. */
export function StatTile({ label, value, tone = "info" }: StatTileProps) {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className={`min-w-[25%] grow rounded-2xl p-3 ${backgroundClass}`}
    >
      <Text variant="display" color={color} tabular>
        {value}
      </Text>
      <Text variant="caption" color="inkSoft">
        {label}
      </Text>
    </View>
  );
}
