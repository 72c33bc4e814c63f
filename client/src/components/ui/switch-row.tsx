import { Pressable, Switch, View } from "react-native";
import { useColors } from "@/src/hooks/useColors";
import type { IconName } from "./icon";
import { IconDisc } from "./icon-disc";
import { ListRow } from "./list-row";

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, description, icon, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  return (
    <View className="flex-row items-center pr-4">
      {/* The label extends the touch target. Screen readers and keyboards use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="flex-1 active:opacity-60"
      >
        <ListRow title={label} subtitle={description} leading={icon && <IconDisc icon={icon} />} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.brand }}
        thumbColor={colors.onNight}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}
