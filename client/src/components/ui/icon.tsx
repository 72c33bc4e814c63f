import Ionicons from "@expo/vector-icons/Ionicons";
import type { ColorToken } from "@/src/constants/tokens";
import { useColors } from "@/src/hooks/useColors";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative. The control or text beside it carries the label. */
export function Icon({ name, size = 20, color = "ink" }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
