import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
