// Name no colour "hairline": on a phone, NativeWind's `border-hairline` also sets every border's width.
const light = {
  page: "#F9FAFB",
  surface: "#FFFFFF",
  sunken: "#F3F4F6",
  divider: "#E5E7EB",
  outline: "#7C8594",
  ink: "#1F2937",
  inkSoft: "#4B5563",
  brand: "#003554",
  brandWash: "#E0EEF7",
  onBrand: "#FFFFFF",
  night: "#003554",
  nightDeep: "#00243B",
  onNight: "#FFFFFF",
  onNightSoft: "#C3D8E6",
  lamp: "#FFB627",
  onLamp: "#003554",
  lampInk: "#8A4B00",
  lampWash: "#FFF3D6",
  good: "#166534",
  goodWash: "#DCFCE7",
  bad: "#B91C1C",
  badWash: "#FEF2F2",
  barcodeBar: "#000000",
  barcodeSpace: "#FFFFFF",
  scrim: "#000000",
};

export type Palette = typeof light;
export type ColorToken = keyof Palette;

const dark: Palette = {
  ...light,
  page: "#07141F",
  surface: "#102433",
  sunken: "#1A3245",
  divider: "#27435A",
  outline: "#7890A3",
  ink: "#F3F4F6",
  inkSoft: "#B4C2CE",
  brand: "#8FCBEF",
  brandWash: "#123A55",
  onBrand: "#07141F",
  lampInk: "#FFC95C",
  lampWash: "#3A2C0C",
  good: "#6EE7A0",
  goodWash: "#0F3524",
  bad: "#FCA5A5",
  badWash: "#451A1D",
};

export const PALETTES = { light, dark };

export const FONT_FAMILIES = {
  regular: "Figtree_400Regular",
  medium: "Figtree_500Medium",
  semibold: "Figtree_600SemiBold",
};

export const SHADOWS = {
  card: { boxShadow: "0 2px 12px rgba(0, 0, 0, 0.06)" },
  raised: { boxShadow: "0 8px 24px rgba(0, 0, 0, 0.15)" },
};

export const SCREEN_GUTTER = 16;

/** The most that the phone's text size may enlarge text. `pinned` is for what does not scroll. */
export const MAX_FONT_SCALES = { content: 2, pinned: 1.3 };
