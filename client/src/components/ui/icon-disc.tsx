import { View } from "react-native";
import { TONES, type Tone } from "@/src/constants/tones";
import { Icon, type IconName } from "./icon";

export function IconDisc({ icon, tone = "info" }: { icon: IconName; tone?: Tone }) {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-full ${TONES[tone].backgroundClass}`}
    >
      <Icon name={icon} color={TONES[tone].color} />
    </View>
  );
}
