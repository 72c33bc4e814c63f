import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, disabled = false }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className={`min-h-12 flex-row items-center gap-3 py-2 active:opacity-60 ${disabled ? "opacity-40" : ""}`}
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-md border-2 ${checked ? "border-brand bg-brand" : "border-outline"}`}
      >
        {checked && <Icon name="checkmark" size={18} color="onBrand" />}
      </View>
      <Text className="flex-1">{label}</Text>
    </Pressable>
  );
}
