import { Animated, View } from "react-native";
import { useAnimatedProgress } from "@/src/hooks/useAnimatedProgress";
import { Card } from "./card";

const PULSE_CYCLE_MS = 1600;

/** Pulsing placeholder cards, shown while content loads for the first time. */
export function Skeleton({ rowCount = 3 }: { rowCount?: number }) {
  const progress = useAnimatedProgress({ durationMs: PULSE_CYCLE_MS, isLooping: true });
  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.4, 1] });
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity, gap: 12 }}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="h-4 w-4/5 rounded-full bg-divider" />
          <View className="h-3 w-1/2 rounded-full bg-divider" />
          <View className="h-6 w-1/3 rounded-full bg-divider" />
        </Card>
      ))}
    </Animated.View>
  );
}
