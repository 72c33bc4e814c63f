import { View } from "react-native";
import { TONES, type Tone } from "@/src/constants/tones";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "info", icon }: BadgeProps) {
  const { color, backgroundClass } = TONES[tone];
  return (
    // The outer row keeps the pill at its content's width in a column.
    <View className="max-w-full flex-row">
      <View
        className={`shrink flex-row items-center gap-1 rounded-2xl px-2.5 py-1 ${backgroundClass}`}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="caption" weight="semibold" color={color} tabular className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
