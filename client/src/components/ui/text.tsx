import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { FONT_FAMILIES, type ColorToken } from "@/src/constants/tokens";
import { useColors } from "@/src/hooks/useColors";
import { useMaxFontScale } from "./font-scale-limit";

// Line heights of 1.5 leave room for Devanagari and Tamil vowel signs.
const VARIANTS = {
  display: { fontSize: 28, lineHeight: 38, weight: "semibold" },
  title: { fontSize: 20, lineHeight: 30, weight: "semibold" },
  heading: { fontSize: 18, lineHeight: 27, weight: "semibold" },
  body: { fontSize: 16, lineHeight: 24, weight: "regular" },
  label: { fontSize: 14, lineHeight: 21, weight: "medium" },
  detail: { fontSize: 14, lineHeight: 21, weight: "regular" },
  caption: { fontSize: 12, lineHeight: 18, weight: "medium" },
  tab: { fontSize: 11, lineHeight: 16, weight: "medium" },
} as const;

/** Large variants stop growing here, as they do in the phone's own apps. */
const MAX_SCALED_FONT_SIZE = 36;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  weight?: keyof typeof FONT_FAMILIES;
  /** Equal-width figures, for money, dates, counts and card numbers. */
  tabular?: boolean;
}

/** Size, colour and weight are props. Use `className` for layout only. */
export function Text({
  variant = "body",
  color = "ink",
  weight,
  tabular = false,
  maxFontSizeMultiplier,
  numberOfLines,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const { weight: defaultWeight, ...size } = VARIANTS[variant];
  const maxFontScale = Math.min(
    useMaxFontScale(),
    maxFontSizeMultiplier ?? Infinity,
    MAX_SCALED_FONT_SIZE / size.fontSize
  );
  const fontScale = Math.max(1, Math.min(PixelRatio.getFontScale(), maxFontScale));

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      // Enlarged text gets more lines, so that a title is not cut to its first word.
      numberOfLines={numberOfLines && Math.floor(numberOfLines * fontScale)}
      style={[
        { ...size, color: colors[color], fontFamily: FONT_FAMILIES[weight ?? defaultWeight] },
        tabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...props}
    />
  );
}
