import { useId } from "react";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { LAMP_SHAPE } from "@/src/constants/lamp-shape";
import { useColors } from "@/src/hooks/useColors";

/** The logo, for a `night` background. */
export function LampMark({ size, isLit = true }: { size: number; isLit?: boolean }) {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.lamp} stopOpacity={0.6} />
          <Stop offset="1" stopColor={colors.lamp} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {isLit && <Path d={LAMP_SHAPE.beam} fill={`url(#${gradientId})`} />}
      <Path d={LAMP_SHAPE.stand} fill={colors.onNight} />
      <Path d={LAMP_SHAPE.chain} fill={colors.onNight} />
      <Path d={LAMP_SHAPE.shade} fill={isLit ? colors.lamp : colors.outline} />
    </Svg>
  );
}
