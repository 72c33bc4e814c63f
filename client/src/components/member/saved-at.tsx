import { View } from "react-native";
import { useFormatters } from "@/src/hooks/useFormatters";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

/** Tells whether cached data is current. It is one line in both states, so nothing below it moves. */
export function SavedAt({ savedAt, isStale }: { savedAt: string; isStale: boolean }) {
  const { formatDateTime } = useFormatters();
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon
        name={isStale ? "time-outline" : "checkmark-circle"}
        size={16}
        color={isStale ? "lampInk" : "good"}
      />
      <Text variant="label" color={isStale ? "lampInk" : "inkSoft"} className="shrink">
        {isStale ? `Saved at ${formatDateTime(savedAt)}` : "Up to date, and available offline"}
      </Text>
    </View>
  );
}
