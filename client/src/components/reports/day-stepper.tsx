import { addDaysToDate, REPORT_MIN_DATE } from "@lamplight/contracts";
import { View } from "react-native";
import { useToday } from "@/src/hooks/useToday";
import { DateField } from "../ui/date-field";
import { IconButton } from "../ui/icon-button";

export interface DayProps {
  date: string;
  onDateChange(date: string): void;
}

export function DayStepper({ date, onDateChange }: DayProps) {
  const today = useToday();
  return (
    <View className="flex-row items-end gap-2">
      <DateField
        label="Date"
        value={date}
        minimumDate={REPORT_MIN_DATE}
        maximumDate={today}
        onChange={onDateChange}
        className="flex-1"
      />
      <View className="flex-row gap-2 pb-1">
        <IconButton
          variant="outlined"
          icon="chevron-back"
          label="Previous day"
          disabled={date <= REPORT_MIN_DATE}
          onPress={() => onDateChange(addDaysToDate(date, -1))}
        />
        <IconButton
          variant="outlined"
          icon="chevron-forward"
          label="Next day"
          disabled={date >= today}
          onPress={() => onDateChange(addDaysToDate(date, 1))}
        />
      </View>
    </View>
  );
}
