// Copied text often carries zero-width spaces and direction marks. The joiners U+200C and U+200D
// are not in this set, because they change how Indic letters are drawn.
const INVISIBLE_CHARACTERS = /(?!\u200C|\u200D)\p{Cf}/gu;
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const DECIMAL_DIGITS = /\p{Nd}/gu;

/** The Arabic, Urdu, Indic and full-width zeros. In Unicode, the digits 1 to 9 follow each. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0xff10,
];

function toAsciiDigit(digit: string): string {
  const offsets = ZERO_CODE_POINTS.map((zero) => digit.charCodeAt(0) - zero);
  return String(offsets.find((offset) => offset >= 0 && offset <= 9) ?? digit);
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, "");
}

/** A keyboard in an Indian language can type the digits of its own script. */
export function normalizeDigits(text: string): string {
  return text.replace(DECIMAL_DIGITS, toAsciiDigit);
}

/** Returns a number or identifier with ASCII digits, and no format characters or outer spaces. */
export function normalizeCode(text: string): string {
  return normalizeDigits(text.replace(FORMAT_CHARACTERS, "")).trim();
}
