import { useRef } from "react";
import { Button } from "@/src/components/ui/button";
import { Sheet } from "@/src/components/ui/sheet";
import { FONT_FAMILIES } from "@/src/constants/tokens";
import { useColors } from "@/src/hooks/useColors";
import type { DatePickerProps } from "@/src/services/dependencies";

export function BrowserDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const colors = useColors();
  const inputRef = useRef<HTMLInputElement>(null);

  function submitDate() {
    if (inputRef.current?.reportValidity()) onSelect(inputRef.current.value);
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={submitDate} />}
    >
      <input
        ref={inputRef}
        type="date"
        aria-label="Choose a date"
        required
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        style={{
          height: 56,
          padding: 16,
          border: `1px solid ${colors.outline}`,
          borderRadius: 12,
          background: colors.sunken,
          color: colors.ink,
          colorScheme: "light dark",
          fontFamily: FONT_FAMILIES.regular,
        }}
      />
    </Sheet>
  );
}
