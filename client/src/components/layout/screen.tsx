import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FontScaleLimit } from "../ui/font-scale-limit";
import { Header, type HeaderProps } from "./header";
import { OfflineBanner } from "./offline-banner";
import { ThemedRefreshControl } from "./themed-refresh-control";

interface ScreenProps extends HeaderProps {
  /** False when `children` scroll by themselves, as a List does. They then get no padding. */
  scrollable?: boolean;
  /** Controls pinned under the header, such as a search field. */
  toolbar?: ReactNode;
  /** Controls pinned above the tab bar, or above the keyboard when it is open. */
  footer?: ReactNode;
  /** What being offline means on this screen. It follows the word "Offline" in the banner. */
  offlineMessage?: string;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?(): void;
  refreshing?: boolean;
  children: ReactNode;
}

/** The frame of a screen. The tab bar below it covers the bottom safe area. */
export function Screen({
  scrollable = true,
  toolbar,
  footer,
  offlineMessage,
  onRefresh,
  refreshing = false,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
      <View className="w-full max-w-xl flex-1 self-center">
        <FontScaleLimit limit="pinned">
          <Header {...headerProps} />
          <OfflineBanner message={offlineMessage} />
          {toolbar && <View className="gap-2 px-4 pb-2 pt-1">{toolbar}</View>}
        </FontScaleLimit>
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <ThemedRefreshControl refreshing={refreshing} onRefresh={onRefresh} />
            }
            contentContainerClassName="grow gap-4 px-4 pb-4 pt-2"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        <FontScaleLimit limit="pinned">
          {footer && <View className="gap-2 px-4 py-2">{footer}</View>}
        </FontScaleLimit>
      </View>
    </KeyboardAvoidingView>
  );
}
