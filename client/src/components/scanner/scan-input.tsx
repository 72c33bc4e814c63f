import { useIsFocused } from "@react-navigation/native";
import { useRef } from "react";
import { TextInput, View } from "react-native";
import { MAX_FONT_SCALES } from "@/src/constants/tokens";
import { useColors } from "@/src/hooks/useColors";
import { useScanInput } from "@/src/hooks/useScanInput";
import { Icon } from "../ui/icon";
import { IconButton } from "../ui/icon-button";

interface ScanInputProps {
  /** What to scan, such as "Card number". Keep it short: it is also the placeholder. */
  label: string;
  /** Gets each trimmed code. It can be called several times before the next render. */
  onScan(code: string): void;
  /** Also releases the focus. Set it while a sheet is open or another field is in use. */
  disabled?: boolean;
}

/** Takes codes from a keyboard scanner or by hand. It holds the focus while its screen is in front. */
export function ScanInput({ label, onScan, disabled = false }: ScanInputProps) {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const isActive = useIsFocused() && !disabled;
  const { hasText, submitText, isKeyboardShown, setIsKeyboardShown, handlers } = useScanInput(
    inputRef,
    isActive,
    onScan
  );

  return (
    <View
      className={`flex-row items-center rounded-xl border pl-4 pr-1 ${disabled ? "border-outline bg-sunken opacity-60" : "border-brand bg-surface"}`}
    >
      <Icon name="barcode-outline" size={22} color="inkSoft" />
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-disabled={disabled}
        placeholder={label}
        placeholderTextColor={colors.inkSoft}
        maxFontSizeMultiplier={MAX_FONT_SCALES.pinned}
        editable={!disabled}
        // Enter then types a line break, in order with the other keys, and never moves the focus.
        multiline
        numberOfLines={1}
        showSoftInputOnFocus={isKeyboardShown}
        onPress={() => setIsKeyboardShown(true)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        textAlignVertical="center"
        className="max-h-24 min-h-[54px] min-w-0 flex-1 px-3 py-4 font-regular text-[16px] text-ink"
        {...handlers}
      />
      {hasText ? (
        <IconButton
          variant="filled"
          icon="arrow-up"
          label="Enter"
          disabled={disabled}
          onPress={submitText}
        />
      ) : (
        <IconButton
          icon={isKeyboardShown ? "chevron-down" : "keypad-outline"}
          color="brand"
          label={isKeyboardShown ? "Hide keyboard" : "Type by hand"}
          disabled={disabled}
          onPress={() => setIsKeyboardShown(!isKeyboardShown)}
        />
      )}
    </View>
  );
}
