import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { View } from "react-native";
import { SCREEN_GUTTER } from "@/src/constants/tokens";
import { ListCell } from "./list-cell";
import { ThemedRefreshControl } from "./themed-refresh-control";

const CONTENT_STYLE = {
  paddingHorizontal: SCREEN_GUTTER,
  paddingTop: 8,
  paddingBottom: SCREEN_GUTTER,
};

type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

function RowGap() {
  return <View className="h-3" />;
}

/** A FlashList with the screen's gutter and row gap. Put it in a `<Screen scrollable={false}>`. */
export function List<Item>({ onRefresh, refreshing, ...props }: ListProps<Item>) {
  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={RowGap}
      keyboardShouldPersistTaps="handled"
      // By default FlashList keeps the first visible row in position, which hides a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        onRefresh ? (
          <ThemedRefreshControl refreshing={refreshing ?? false} onRefresh={onRefresh} />
        ) : undefined
      }
      {...props}
    />
  );
}
