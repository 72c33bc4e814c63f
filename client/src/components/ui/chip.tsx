import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

interface ChipProps {
  label: string;
  onPress(): void;
  /** When given, the chip is a radio button. Put such chips in a ChipGroup. */
  selected?: boolean;
  /** Adds a cross and the name "Remove <label>". `onPress` does the removal. */
  removable?: boolean;
  disabled?: boolean;
}

/** A 36 px pill inside a 48 px touch target, so wrapped rows need no vertical gap. */
export function Chip({ label, onPress, selected, removable = false, disabled = false }: ChipProps) {
  const color = selected ? "onBrand" : "brand";
  return (
    <Pressable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      aria-label={removable ? `Remove ${label}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 max-w-full justify-center py-1.5 active:opacity-60 ${disabled ? "opacity-40" : ""}`}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1 ${selected ? "bg-brand" : "bg-brandWash"}`}
      >
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {removable && <Icon name="close" size={16} color={color} />}
      </View>
    </Pressable>
  );
}
