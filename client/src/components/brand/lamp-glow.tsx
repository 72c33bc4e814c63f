import Svg, { Circle } from "react-native-svg";
import { useColors } from "@/src/hooks/useColors";

const RING_RADII = [50, 39, 28];

/** Concentric rings of light, for a `night` background. */
export function LampGlow({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {RING_RADII.map((radius) => (
        <Circle
          key={radius}
          cx={50}
          cy={50}
          r={radius}
          fill={colors.onNightSoft}
          fillOpacity={0.045}
        />
      ))}
    </Svg>
  );
}
