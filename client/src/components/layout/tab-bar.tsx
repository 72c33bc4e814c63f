import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Keyboard, Pressable, useWindowDimensions, View } from "react-native";
import { TABS, type TabAppearance } from "@/src/constants/tabs";
import { SHADOWS } from "@/src/constants/tokens";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

/** The average width in px that a labelled tab needs at the default text size. */
const LABELLED_TAB_WIDTH = 58;
const MAX_TAB_COUNT_WITH_GUTTER = 4;

interface TabButtonProps {
  name: string;
  appearance: TabAppearance;
  isActive: boolean;
  hasLabel: boolean;
  onPress(): void;
}

function TabButton({ name, appearance, isActive, hasLabel, onPress }: TabButtonProps) {
  const color = isActive ? "brand" : "inkSoft";
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isActive}
      onPress={onPress}
      className="min-h-16 min-w-12 grow items-center justify-center gap-0.5 active:opacity-60"
    >
      {isActive && <View className="absolute top-0 h-1 w-6 rounded-b-full bg-lamp" />}
      <Icon name={isActive ? appearance.activeIcon : appearance.icon} size={24} color={color} />
      {hasLabel && (
        <Text variant="tab" color={color} numberOfLines={1}>
          {appearance.shortLabel ?? name}
        </Text>
      )}
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { width, fontScale } = useWindowDimensions();
  const tabs = state.routes.flatMap((route) => {
    const appearance = TABS[route.name];
    return appearance ? [{ ...route, appearance }] : [];
  });
  if (tabs.length === 0) return <View style={{ height: insets.bottom }} className="bg-page" />;

  // While a route without a button is open, the tab that led to it stays marked.
  const activeKey = state.history.findLast(({ key }) => tabs.some((tab) => tab.key === key))?.key;
  // On a narrow phone only the active tab keeps its label. With enlarged text, none does.
  const hasLabels = tabs.length * LABELLED_TAB_WIDTH * fontScale <= width;

  function openTab({ key, name, params }: (typeof tabs)[number]) {
    const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (event.defaultPrevented) return;
    Keyboard.dismiss();
    navigation.navigate(name, params);
  }

  return (
    <View
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
      className={`bg-page pt-1 ${tabs.length > MAX_TAB_COUNT_WITH_GUTTER ? "px-1" : "px-4"}`}
    >
      <View
        role="tablist"
        style={SHADOWS.raised}
        className="w-full max-w-[544px] flex-row self-center rounded-2xl border border-divider bg-surface px-0.5"
      >
        {tabs.map((tab) => (
          <TabButton
            key={tab.key}
            name={tab.name}
            appearance={tab.appearance}
            isActive={tab.key === activeKey}
            hasLabel={hasLabels || (tab.key === activeKey && fontScale <= 1)}
            onPress={() => openTab(tab)}
          />
        ))}
      </View>
    </View>
  );
}
