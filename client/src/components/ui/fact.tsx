import { View } from "react-native";
import { Text } from "./text";

interface FactProps {
  label: string;
  value: string;
  className?: string;
}

/** A value under its label. Screen readers read the two together. */
export function Fact({ label, value, className }: FactProps) {
  return (
    <View accessible className={className}>
      <Text variant="caption" color="inkSoft">
        {label}
      </Text>
      <Text weight="medium" tabular selectable>
        {value}
      </Text>
    </View>
  );
}
