import type { ReactNode, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { MAX_FONT_SCALES } from "@/src/constants/tokens";
import { useColors } from "@/src/hooks/useColors";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Spinner } from "./spinner";

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** Replaces the magnifier with a spinner. */
  busy?: boolean;
  /** A control shown while the field is empty, where Clear appears otherwise. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  busy = false,
  trailing,
  className = "",
  ...inputProps
}: SearchFieldProps) {
  const colors = useColors();
  const isDisabled = inputProps.editable === false;
  return (
    <View
      className={`flex-row items-center rounded-full border border-outline bg-surface pl-4 ${isDisabled ? "opacity-60" : ""} ${className}`}
    >
      {busy ? <Spinner label="Searching" /> : <Icon name="search" color="inkSoft" />}
      <TextInput
        role="searchbox"
        aria-label={label}
        aria-disabled={isDisabled}
        placeholder={label}
        placeholderTextColor={colors.inkSoft}
        maxFontSizeMultiplier={MAX_FONT_SCALES.pinned}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 px-2 font-regular text-[16px] text-ink"
        {...inputProps}
      />
      {inputProps.value === "" ? (
        trailing
      ) : (
        <IconButton
          icon="close-circle"
          label="Clear search"
          disabled={isDisabled}
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}
