import { View } from "react-native";
import { TONES } from "@/src/constants/tones";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import type { DeskEntry } from "@/src/stores/desk-state";
import { summarizeResults } from "@/src/utils/desk-text";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

export function ResultTotals({ entries }: { entries: DeskEntry[] }) {
  const summary = summarizeResults(entries);
  useAnnouncement(summary?.tone === "success" ? undefined : summary?.message);
  if (!summary) return null;

  const { icon, color } = TONES[summary.tone];
  return (
    <View accessible role="status" className="flex-row items-center justify-center gap-1.5">
      <Icon name={icon} color={color} />
      <Text weight="semibold" color={color} className="shrink">
        {summary.message}
      </Text>
    </View>
  );
}
