import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

const ROW_CLASS = "min-h-14 flex-row items-center gap-3 px-4 py-3";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Usually an Avatar or an IconDisc. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
  disabled?: boolean;
}

/** A row with its own padding. Put one or more in a `<Card padded={false}>`. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  disabled = false,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="inkSoft">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:opacity-60 ${disabled ? "opacity-40" : ""}`}
    >
      {content}
      <Icon name="chevron-forward" size={18} color="inkSoft" />
    </Pressable>
  );
}
