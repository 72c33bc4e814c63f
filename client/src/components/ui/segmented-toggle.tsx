import { Pressable, View } from "react-native";
import { MAX_FONT_SCALES } from "@/src/constants/tokens";
import { Text } from "./text";

interface SegmentedToggleProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
  disabled?: boolean;
}

export function SegmentedToggle<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled = false,
}: SegmentedToggleProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-full border border-divider bg-sunken ${disabled ? "opacity-40" : ""}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => !isSelected && onChange(option.value)}
            className="min-h-12 min-w-12 grow p-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-full px-1 ${isSelected ? "bg-brand" : "bg-sunken"}`}
            >
              <Text
                variant="label"
                weight="semibold"
                color={isSelected ? "onBrand" : "inkSoft"}
                maxFontSizeMultiplier={MAX_FONT_SCALES.pinned}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
