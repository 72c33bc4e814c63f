import { Pressable, View, type ViewProps } from "react-native";
import { SHADOWS } from "@/src/constants/tokens";

interface CardProps extends Omit<ViewProps, "style"> {
  /** False for content with its own padding, such as ListRows. */
  padded?: boolean;
  /** Makes the whole card a button. */
  onPress?(): void;
  disabled?: boolean;
}

export function Card({ padded = true, onPress, disabled, className = "", ...props }: CardProps) {
  const cardClass = `rounded-2xl border border-divider bg-surface ${padded ? "p-4" : ""} ${className}`;
  if (!onPress) return <View style={SHADOWS.card} className={cardClass} {...props} />;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={SHADOWS.card}
      className={`active:opacity-70 ${cardClass}`}
      {...props}
    />
  );
}
