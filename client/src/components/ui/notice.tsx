import type { ReactNode } from "react";
import { View } from "react-native";
import { TONES, type Tone } from "@/src/constants/tones";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface NoticeProps {
  message: string;
  title?: string;
  /** Screen readers announce the warning and danger tones. */
  tone?: Tone;
  icon?: IconName;
  /** Replaces the announced text, for a `message` that changes often. */
  announcement?: string;
  onDismiss?(): void;
  /** Actions, usually text buttons. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = "info",
  icon = TONES[tone].icon,
  announcement = title ? `${title}. ${message}` : message,
  onDismiss,
  children,
}: NoticeProps) {
  const { color, backgroundClass } = TONES[tone];
  const isAlert = tone === "warning" || tone === "danger";
  useAnnouncement(isAlert ? announcement : undefined);

  return (
    <View className={`rounded-xl ${backgroundClass}`}>
      <View className="flex-row">
        <View
          accessible
          role={isAlert ? "alert" : "status"}
          className="flex-1 flex-row gap-2.5 p-3.5"
        >
          <Icon name={icon} color={color} />
          <View className="flex-1">
            {title ? (
              <Text variant="label" weight="semibold" color={color}>
                {title}
              </Text>
            ) : null}
            <Text variant="detail">{message}</Text>
          </View>
        </View>
        {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
      </View>
      {children ? (
        <View className="-mt-3 flex-row flex-wrap justify-end gap-x-2 px-2 pb-1">{children}</View>
      ) : null}
    </View>
  );
}
