import { View } from "react-native";
import { Chip } from "./chip";

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A single choice among chips that wrap onto more lines. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}

          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
