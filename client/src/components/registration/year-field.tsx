import { STUDY_YEARS } from "@lamplight/contracts";
import { View } from "react-native";
import { FieldError } from "../ui/field-error";
import { SegmentedToggle } from "../ui/segmented-toggle";
import { Text } from "../ui/text";

const LABEL = "Year of study";
const OPTIONS = STUDY_YEARS.map((year) => ({ value: year, label: String(year) }));

interface YearFieldProps {
  year: number | undefined;
  error: string | undefined;
  onChange(year: number): void;
}

export function YearField({ year, error, onChange }: YearFieldProps) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{LABEL}</Text>
      {/* The margin cancels the border, so that six 48 px targets fit a 320 px screen. */}
      <View className="-mx-px">
        <SegmentedToggle label={LABEL} options={OPTIONS} value={year} onChange={onChange} />
      </View>
      <FieldError message={error} />
    </View>
  );
}
