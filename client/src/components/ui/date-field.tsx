import { useState } from "react";
import { Pressable, View } from "react-native";
import { useDevice } from "@/src/hooks/useDevice";
import { formatDate } from "@/src/utils/dates";
import { Icon } from "./icon";
import { Text } from "./text";

/** All dates are YYYY-MM-DD. */
interface DateFieldProps {
  label: string;
  value: string;
  onChange(date: string): void;
  minimumDate?: string;
  maximumDate?: string;
  className?: string;
}

export function DateField({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  className = "",
}: DateFieldProps) {
  const { DatePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(date: string) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      <Pressable
        role="button"
        aria-label={`${label}: ${formatDate(value)}`}

        onPress={() => setIsPickerOpen(true)}
        className="min-h-14 flex-row items-center gap-2 rounded-xl border border-outline bg-sunken px-3 active:opacity-70"
      >
        <Icon name="calendar-outline" size={18} color="brand" />
        <Text className="shrink">{formatDate(value)}</Text>
      </Pressable>
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={handleSelect}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
