import { REPORT_MIN_DATE, type DateRange } from "@lamplight/contracts";
import { View } from "react-native";
import { useToday } from "@/src/hooks/useToday";
import { getDateRangeError } from "@/src/utils/date-range";
import { DateField } from "../ui/date-field";
import { FieldError } from "../ui/field-error";

export interface DateRangeProps {
  range: DateRange;
  onRangeChange(range: DateRange): void;
}

/** Neither date limits the other, so they can be changed in any order. */
export function DateRangeFields({ range, onRangeChange }: DateRangeProps) {
  const today = useToday();
  const fieldProps = { minimumDate: REPORT_MIN_DATE, maximumDate: today, className: "grow" };
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        <DateField
          {...fieldProps}
          label="From"
          value={range.startDate}
          onChange={(startDate) => onRangeChange({ ...range, startDate })}
        />
        <DateField
          {...fieldProps}
          label="To"
          value={range.endDate}
          onChange={(endDate) => onRangeChange({ ...range, endDate })}
        />
      </View>
      <FieldError message={getDateRangeError(range)} />
    </View>
  );
}
