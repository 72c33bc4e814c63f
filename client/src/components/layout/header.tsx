import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { TABS } from "@/src/constants/tabs";
import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";

export interface HeaderProps {
  title: string;
  /** Icon buttons at the right. */
  headerActions?: ReactNode;
}

/** A tab's header has the Settings gear. Any other route's header has Back. */
export function Header({ title, headerActions }: HeaderProps) {
  const navigation = useNavigation();
  const isTab = useRoute().name in TABS;

  function goBack() {
    Keyboard.dismiss();
    navigation.goBack();
  }

  function openSettings() {
    Keyboard.dismiss();
    navigation.navigate("Settings");
  }

  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      {!isTab && <IconButton variant="outlined" icon="arrow-back" label="Back" onPress={goBack} />}
      <Text
        role="heading"
        variant={isTab ? "display" : "title"}
        numberOfLines={1}
        // A tab's title is already large, and would be cut short beside two buttons.
        allowFontScaling={!isTab}
        className="flex-1"
      >
        {title}
      </Text>
      {headerActions}
      {isTab && (
        <IconButton
          variant="outlined"
          icon="settings-outline"
          label="Settings"
          onPress={openSettings}
        />
      )}
    </View>
  );
}
