import DateTimePicker from "@react-native-community/datetimepicker";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Platform } from "react-native";
import { useColors } from "@/src/hooks/useColors";
import type { DatePickerProps } from "@/src/services/dependencies";
import { Button } from "./button";
import { Sheet } from "./sheet";

function toDateString(date: Date): string {
  return formatISO(date, { representation: "date" });
}

/** Android's picker is a dialog. The iOS picker is a view, so it is shown in a sheet. */
export function NativeDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const colors = useColors();
  const [draftDate, setDraftDate] = useState(() => parseISO(value));
  const pickerProps = {
    value: draftDate,
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };

  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_event, date) => onSelect(toDateString(date))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet
      visible
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onSelect(toDateString(draftDate))} />}
    >
      <DateTimePicker
        {...pickerProps}
        display="inline"
        accentColor={colors.brand}
        style={{ alignSelf: "center" }}
        onValueChange={(_event, date) => setDraftDate(date)}
      />
    </Sheet>
  );
}
