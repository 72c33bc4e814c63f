import { ActivityIndicator } from "react-native";
import type { ColorToken } from "@/src/constants/tokens";
import { useColors } from "@/src/hooks/useColors";

interface SpinnerProps {
  label?: string;
  color?: ColorToken;
}

export function Spinner({ label = "Loading", color = "brand" }: SpinnerProps) {
  const colors = useColors();
  return <ActivityIndicator aria-label={label} color={colors[color]} />;
}
