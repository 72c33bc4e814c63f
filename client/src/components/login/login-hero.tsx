import { Animated, View } from "react-native";
import { useAnimatedProgress } from "@/src/hooks/useAnimatedProgress";
import { useLampSound } from "@/src/hooks/useLampSound";
import { LampGlow } from "../brand/lamp-glow";
import { LampMark } from "../brand/lamp-mark";
import { Text } from "../ui/text";

const LAMP_SIZE = 96;
const GLOW_SIZE = 400;

/** The lamp lights and its sound plays once, when Login opens. */
export function LoginHero() {
  const opacity = useAnimatedProgress({ durationMs: 900 });
  useLampSound();

  return (
    <View className="max-h-96 grow items-center justify-center overflow-hidden rounded-b-[32px] bg-night px-6 pb-5 pt-2">
      <View className="items-center justify-center">
        <Animated.View style={{ position: "absolute", opacity }}>
          <LampGlow size={GLOW_SIZE} />
        </Animated.View>
        <LampMark size={LAMP_SIZE} isLit={false} />
        <Animated.View style={{ position: "absolute", opacity }}>
          <LampMark size={LAMP_SIZE} />
        </Animated.View>
      </View>
      <Text role="heading" variant="display" color="onNight">
        Lamplight
      </Text>
      <Text variant="detail" color="onNightSoft" className="text-center">
        Your college library, in your pocket
      </Text>
    </View>
  );
}
