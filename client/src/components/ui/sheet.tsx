import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FadeIn } from "./fade-in";
import { FontScaleLimit } from "./font-scale-limit";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called by the Close button, a tap outside and Android's Back. */
  onClose(): void;
  /** Buttons pinned under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open one at a time: iOS ignores a sibling modal, and can freeze when nested ones close together. */
export function Sheet({ visible, title, onClose, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim/60">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            className="min-h-6 grow"
          />
          <FadeIn offsetY={48} style={{ flexShrink: 1 }}>
            <View
              onAccessibilityEscape={onClose}
              style={{ paddingBottom: insets.bottom }}
              className="w-full max-w-xl shrink self-center rounded-t-3xl bg-surface"
            >
              <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3">
                <FontScaleLimit limit="pinned">
                  <Text role="heading" variant="title" className="flex-1">
                    {title}
                  </Text>
                </FontScaleLimit>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                className="grow-0"
                contentContainerClassName="gap-4 px-5 pb-4 pt-1"
              >
                {/* A sheet that opens from a pinned control would inherit its limit. */}
                <FontScaleLimit limit="content">{children}</FontScaleLimit>
              </ScrollView>
              <FontScaleLimit limit="pinned">
                {footer && <View className="gap-2 px-5 pb-4 pt-2">{footer}</View>}
              </FontScaleLimit>
            </View>
          </FadeIn>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
