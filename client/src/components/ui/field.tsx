import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { MAX_FONT_SCALES } from "@/src/constants/tokens";
import { useColors } from "@/src/hooks/useColors";
import { FieldError } from "./field-error";
import { Text } from "./text";

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a "12/300" counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** A control inside the right edge, such as an IconButton. */
  trailing?: ReactNode;
  /** Makes the Enter key read "Next" and call this, with the keyboard left open. */
  onNext?(): void;
  ref?: Ref<TextInput>;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return "border-bad";
  return isFocused ? "border-brand" : "border-outline";
}

export function Field({
  label,
  hint,
  error,
  characterLimit,
  trailing,
  onNext,
  className = "",
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = inputProps.value?.length ?? 0;
  const stateClasses = [
    getBorderClass(Boolean(error), isFocused),
    isFocused ? "bg-surface" : "bg-sunken",
    inputProps.editable === false ? "opacity-60" : "",
  ].join(" ");

  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            tabular
            color={characterCount > characterLimit ? "bad" : "inkSoft"}
          >
            {characterCount}/{characterLimit}
          </Text>
        )}
      </View>
      <View className={`flex-row items-center rounded-xl border ${stateClasses}`}>
        <TextInput
          aria-label={label}
          aria-disabled={inputProps.editable === false}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.inkSoft}
          maxFontSizeMultiplier={MAX_FONT_SCALES.content}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          // iOS moves a multiline input above the keyboard only if it does not scroll by itself.
          scrollEnabled={!inputProps.multiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-4 py-3 font-regular text-[16px] text-ink ${inputProps.multiline ? "min-h-28" : "min-h-[54px]"}`}
          {...(onNext && {
            enterKeyHint: "next",
            submitBehavior: "submit",
            onSubmitEditing: onNext,
          })}
          {...inputProps}
        />
        {trailing && <View className="flex-row pr-1">{trailing}</View>}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="detail" color="inkSoft">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
