import { STUDY_YEARS } from "@lamplight/contracts";
import { View } from "react-native";
import { ChipGroup } from "../ui/chip-group";
import { FieldError } from "../ui/field-error";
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
    <View>
      <Text variant="label">{LABEL}</Text>
      <ChipGroup label={LABEL} options={OPTIONS} value={year} onChange={onChange} />
      <FieldError message={error} />
    </View>
  );
}
