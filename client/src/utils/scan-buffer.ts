/**
 * The text of a field that a keyboard scanner types into, one code per line.
 *
 * Android and iOS ignore a request to clear a field if another key has arrived since, so a line
 * that was already read can still be in `text`. `readLength` marks where the unread text starts.
 */
interface ScanBuffer {
  text: string;
  readLength: number;
}

export const EMPTY_SCAN_BUFFER: ScanBuffer = { text: "", readLength: 0 };

export function getUnreadText({ text, readLength }: ScanBuffer): string {
  return text.slice(readLength);
}

function splitCodes(lines: string): string[] {
  return lines
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Takes the field's new `text`, and returns the codes that it completes. */
export function readScanBuffer(
  previous: ScanBuffer,
  text: string
): { buffer: ScanBuffer; codes: string[] } {
  const readText = previous.text.slice(0, previous.readLength);
  const wasCleared = !text.startsWith(readText) || text === previous.text;
  const startIndex = wasCleared ? 0 : previous.readLength;
  const unreadText = text.slice(startIndex);

  // Enter submits the whole code, wherever the cursor is in it.
  const previousCode = getUnreadText(previous);
  if (unreadText.includes("\n") && unreadText.replace("\n", "") === previousCode) {
    return { buffer: { text, readLength: text.length }, codes: splitCodes(previousCode) };
  }

  const readLength = text.lastIndexOf("\n") + 1;
  return { buffer: { text, readLength }, codes: splitCodes(text.slice(startIndex, readLength)) };
}
