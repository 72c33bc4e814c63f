/** The colours and icon of each kind of status. Class names are literal so that Tailwind finds them. */
export const TONES = {
  neutral: { color: "inkSoft", backgroundClass: "bg-sunken", icon: "information-circle" },
  info: { color: "brand", backgroundClass: "bg-brandWash", icon: "information-circle" },
  success: { color: "good", backgroundClass: "bg-goodWash", icon: "checkmark-circle" },
  warning: { color: "lampInk", backgroundClass: "bg-lampWash", icon: "warning" },
  danger: { color: "bad", backgroundClass: "bg-badWash", icon: "alert-circle" },
} as const;

export type Tone = keyof typeof TONES;

/** The solid version of a tone, for the card's warning band. */
export const TONE_FILLS = {
  warning: { color: "onLamp", backgroundClass: "bg-lamp" },
  danger: { color: "onBrand", backgroundClass: "bg-bad" },
} as const;
