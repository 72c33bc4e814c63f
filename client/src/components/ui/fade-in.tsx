import type { ReactNode } from "react";
import { Animated, type ViewStyle } from "react-native";
import { useAnimatedProgress } from "@/src/hooks/useAnimatedProgress";

interface FadeInProps {
  /** The starting vertical offset in px. Negative enters from above. */
  offsetY: number;
  style?: ViewStyle;
  children: ReactNode;
}

export function FadeIn({ offsetY, style, children }: FadeInProps) {
  const progress = useAnimatedProgress({ durationMs: 250 });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
