import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from "react";
import type { TextInput, TextInputKeyPressEvent } from "react-native";
import { EMPTY_SCAN_BUFFER, getUnreadText, readScanBuffer } from "@/src/utils/scan-buffer";

/** Reads codes from an uncontrolled input, and keeps it focused while `isActive`. */
export function useScanInput(
  inputRef: RefObject<TextInput | null>,
  isActive: boolean,
  onScan: (code: string) => void
) {
  // Several change events can arrive before the next render, so the handler reads the ref.
  const bufferRef = useRef(EMPTY_SCAN_BUFFER);
  const [buffer, setBuffer] = useState(EMPTY_SCAN_BUFFER);
  const [isKeyboardShown, setIsKeyboardShown] = useState(false);
  const lastKeyRef = useRef("");

  // The soft keyboard opens or closes only when the input gains focus.
  useEffect(() => {
    if (!isActive) return;
    const input = inputRef.current;
    input?.focus();
    return () => input?.blur();
  }, [inputRef, isActive, isKeyboardShown]);

  // Inside the change handler, clear() would carry the previous event count and be ignored.
  useLayoutEffect(() => {
    if (buffer.text && !getUnreadText(buffer)) inputRef.current?.clear();
  }, [inputRef, buffer]);

  function handleChangeText(text: string): void {
    const result = readScanBuffer(bufferRef.current, text);
    bufferRef.current = result.buffer;
    setBuffer(result.buffer);
    if (result.codes.length > 0) setIsKeyboardShown(false);
    for (const code of result.codes) onScan(code);
  }

  function handleKeyPress({ nativeEvent }: TextInputKeyPressEvent): void {
    lastKeyRef.current = nativeEvent.key;
  }

  function handleBlur(): void {
    // A keyboard user can leave with Tab. Any other blur would send the next scan elsewhere.
    if (isActive && lastKeyRef.current !== "Tab") inputRef.current?.focus();
    if (!isActive) setIsKeyboardShown(false);
    lastKeyRef.current = "";
  }

  return {
    hasText: getUnreadText(buffer).trim() !== "",
    submitText: () => handleChangeText(`${bufferRef.current.text}\n`),
    isKeyboardShown,
    setIsKeyboardShown,
    handlers: { onChangeText: handleChangeText, onKeyPress: handleKeyPress, onBlur: handleBlur },
  };
}
