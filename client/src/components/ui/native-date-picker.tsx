import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";
import { useColors } from "@/src/hooks/useColors";
import type { DatePickerProps } from "@/src/services/dependencies";
import { Button } from "./button";
import { Sheet } from "./sheet";

function toDateString(date: Date): string {
  return formatISO(date, { representation: "date" });
}

function parseLimits({ minimumDate, maximumDate }: Partial<DatePickerProps>) {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

/** Opens the dialog once. The library's component would reset the selection on each render. */
function AndroidDatePicker({ value, onSelect, onDismiss, ...limits }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseLimits(limits),
      value: parseISO(value),
      onValueChange: (_event, date) => onSelect(toDateString(date)),
      onDismiss,
    })
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);

  return null;
}

function IosDatePicker({ title, value, onSelect, onDismiss, ...limits }: DatePickerProps) {
  const colors = useColors();
  const [draftDate, setDraftDate] = useState(() => parseISO(value));

  return (
    <Sheet
      visible
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onSelect(toDateString(draftDate))} />}
    >
      <DateTimePicker
        {...parseLimits(limits)}
        value={draftDate}
        display="inline"
        accentColor={colors.brand}
        style={{ alignSelf: "center" }}
        onValueChange={(_event, date) => setDraftDate(date)}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;
