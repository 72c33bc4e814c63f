import { parseHexColor } from "../utils/color";
import { PALETTES, type ColorToken } from "./tokens";

const SURFACES: ColorToken[] = ["page", "surface", "sunken"];
const WASHES: ColorToken[] = ["brandWash", "lampWash", "goodWash", "badWash"];

const REQUIREMENTS: [foreground: ColorToken, minimumRatio: number, backgrounds: ColorToken[]][] = [
  ["ink", 4.5, [...SURFACES, ...WASHES]],
  ["inkSoft", 4.5, [...SURFACES, ...WASHES]],
  ["brand", 4.5, [...SURFACES, ...WASHES]],
  ["lampInk", 4.5, [...SURFACES, "lampWash"]],
  ["good", 4.5, [...SURFACES, "goodWash"]],
  ["bad", 4.5, [...SURFACES, "badWash"]],
  ["onBrand", 4.5, ["brand", "good", "bad"]],
  ["onLamp", 4.5, ["lamp"]],
  ["onNight", 4.5, ["night", "nightDeep"]],
  ["onNightSoft", 4.5, ["night", "nightDeep"]],
  ["lamp", 4.5, ["night", "nightDeep"]],
  ["outline", 3, SURFACES],
  ["barcodeBar", 21, ["barcodeSpace"]],
];

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hex: string): number {
  const [red, green, blue] = parseHexColor(hex);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

function getContrastRatio(firstHex: string, secondHex: string): number {
  const luminances = [getLuminance(firstHex), getLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))("the %s palette", (_name, palette) => {
  it.each(REQUIREMENTS)(
    "gives %s a WCAG contrast of %d",
    (foreground, minimumRatio, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        (background) => getContrastRatio(palette[foreground], palette[background]) < minimumRatio
      );

      expect(failingBackgrounds).toEqual([]);
    }
  );
});
