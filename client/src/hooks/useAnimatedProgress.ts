import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing } from "react-native";

interface AnimationOptions {
  durationMs: number;
  isLooping?: boolean;
}

/** A value that runs from 0 to 1 after mount. With Reduce Motion on, it is set to 1 at once. */
export function useAnimatedProgress({
  durationMs,
  isLooping = false,
}: AnimationOptions): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const timing = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: isLooping ? Easing.linear : Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    const animation = isLooping ? Animated.loop(timing) : timing;
    let isMounted = true;

    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced) progress.setValue(1);
      else if (isMounted) animation.start();
    });

    return () => {
      isMounted = false;
      animation.stop();
    };
  }, [progress, durationMs, isLooping]);

  return progress;
}
