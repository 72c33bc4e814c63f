import { View } from "react-native";
import { TONE_FILLS, TONES } from "@/src/constants/tones";
import type { CardWarning } from "@/src/utils/card-status";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

export function CardWarningBand({ warning }: { warning: CardWarning }) {
  const { backgroundClass, color } = TONE_FILLS[warning.tone];
  return (
    <View accessible className={`flex-row items-center gap-3 px-5 py-2 ${backgroundClass}`}>
      <Icon name={TONES[warning.tone].icon} size={24} color={color} />
      <View className="flex-1">
        <Text weight="semibold" color={color}>
          {warning.label}
        </Text>
        <Text variant="caption" color={color}>
          {warning.advice}
        </Text>
      </View>
    </View>
  );
}
