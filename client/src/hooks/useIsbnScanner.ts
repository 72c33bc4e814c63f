import { useState } from "react";
import { Keyboard } from "react-native";
import { playHaptic } from "@/src/services/device/haptics";

export function useIsbnScanner(onScan: (isbn: string) => void) {
  const [isOpen, setIsOpen] = useState(false);

  function openScanner(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleScan(isbn: string): void {
    playHaptic("success");
    setIsOpen(false);
    onScan(isbn);
  }

  return { isOpen, openScanner, closeScanner: () => setIsOpen(false), handleScan };
}
