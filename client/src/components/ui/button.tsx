import { Pressable } from "react-native";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";

const VARIANTS = {
  primary: { backgroundClass: "bg-brand", color: "onBrand" },
  secondary: { backgroundClass: "bg-brandWash", color: "brand" },
  danger: { backgroundClass: "border border-bad/30 bg-badWash", color: "bad" },
  text: { backgroundClass: "", color: "brand" },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 48 high instead of 56. Text buttons always are. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, when `label` alone is ambiguous. */
  "aria-label"?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  compact = variant === "text",
  busy = false,
  disabled = false,
  "aria-label": accessibleName = label,
  className = "",
}: ButtonProps) {
  const { backgroundClass, color } = VARIANTS[variant];
  const sizeClass = compact ? "min-h-12 px-3" : "min-h-14 px-4";
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-w-12 flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70 ${sizeClass} ${backgroundClass} ${disabled ? "opacity-40" : ""} ${className}`}
    >
      {busy && <Spinner color={color} />}
      {!busy && icon && <Icon name={icon} color={color} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
