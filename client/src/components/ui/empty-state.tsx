import type { ReactNode } from "react";
import { View } from "react-native";
import { TONES, type Tone } from "@/src/constants/tones";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  /** An action, usually one Button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = "info", children }: EmptyStateProps) {
  return (
    <View className="items-center gap-4 px-4 py-10">
      <View
        className={`h-20 w-20 items-center justify-center rounded-3xl ${TONES[tone].backgroundClass}`}
      >
        <Icon name={icon} size={32} color={TONES[tone].color} />
      </View>
      <View className="w-full max-w-80 gap-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant="detail" color="inkSoft" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
