import { Pressable, View } from "react-native";
import type { ColorToken } from "@/src/constants/tokens";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const VARIANTS = {
  plain: { backgroundClass: "", color: "inkSoft" },
  outlined: { backgroundClass: "border border-divider bg-surface", color: "brand" },
  filled: { backgroundClass: "bg-brand", color: "onBrand" },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  /** Shown in the corner when above 0. Include it in `label` too. */
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = VARIANTS[variant].color,
  badgeCount = 0,
  disabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${VARIANTS[variant].backgroundClass} ${disabled ? "opacity-40" : ""}`}
    >
      <Icon name={icon} size={22} color={color} />
      {badgeCount > 0 && (
        <View className="absolute -right-0.5 -top-0.5 min-w-5 items-center rounded-full bg-lamp px-1 py-px">
          <Text variant="caption" weight="semibold" color="onLamp" allowFontScaling={false}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
