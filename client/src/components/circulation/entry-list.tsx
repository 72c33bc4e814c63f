import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { SCREEN_GUTTER } from "@/src/constants/tokens";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useFormatters } from "@/src/hooks/useFormatters";
import type { DeskEntry, DeskState } from "@/src/stores/desk-state";
import type { DeskActions } from "@/src/stores/desk-store";
import { List } from "../layout/list";
import { EmptyState } from "../ui/empty-state";
import { EntryRow } from "./entry-row";
import { getEntryView, type EntryViewContext } from "./entry-view";

// Tighter than other lists, so that three results fit between the member and the controls.
const LIST_STYLE = { paddingHorizontal: SCREEN_GUTTER };

const EMPTY_STATES = {
  card: {
    icon: "id-card-outline",
    title: "Scan a member's card",
    message: "Then scan each book and confirm once.",
  },
  issue: {
    icon: "book-outline",
    title: "Scan the books",
    message: "Each one is checked as you scan it.",
  },
  return: {
    icon: "return-down-back",
    title: "Scan the books to return",
    message: "No card is needed.",
  },
} as const;

function RowGap() {
  return <View className="h-2" />;
}

function describeEntry(entry: DeskEntry, context: EntryViewContext): string {
  const { status, headline, messages = [] } = getEntryView(entry, context);
  return [entry.item?.title ?? entry.code, status, headline, ...messages]
    .filter(Boolean)
    .join(". ");
}

export function EntryList({ state, actions }: { state: DeskState; actions: DeskActions }) {
  const { mode, member, entries } = state;
  const { formatMoney } = useFormatters();
  const listRef = useRef<FlashListRef<DeskEntry>>(null);
  const [listHeight, setListHeight] = useState(0);
  const isPaused = state.prompt !== null;
  const lastEntry = entries.at(-1);

  useAnnouncement(lastEntry && describeEntry(lastEntry, { mode, isPaused, formatMoney }));

  // Keeps the latest scan in view, also when the controls below the list change its height.
  useEffect(() => {
    listRef.current?.scrollToEnd({ animated: false });
  }, [lastEntry, listHeight]);

  if (!lastEntry) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerClassName="grow justify-center"
      >
        <EmptyState {...EMPTY_STATES[mode === "issue" && !member ? "card" : mode]} />
      </ScrollView>
    );
  }
  return (
    <View className="flex-1" onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}>
      <List
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => String(entry.id)}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={LIST_STYLE}
        ItemSeparatorComponent={RowGap}
        renderItem={({ item: entry }) => (
          <EntryRow entry={entry} mode={mode} isPaused={isPaused} actions={actions} />
        )}
      />
    </View>
  );
}
