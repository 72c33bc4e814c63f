import { useRef } from "react";
import { ScrollView } from "react-native";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useFormatters } from "@/src/hooks/useFormatters";
import type { DeskEntry, DeskState } from "@/src/stores/desk-state";
import type { DeskActions } from "@/src/stores/desk-store";
import { EmptyState } from "../ui/empty-state";
import { EntryRow } from "./entry-row";
import { getEntryView, type EntryViewContext } from "./entry-view";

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

function describeEntry(entry: DeskEntry, context: EntryViewContext): string {
  const { status, headline, messages = [] } = getEntryView(entry, context);
  return [entry.item?.title ?? entry.code, status, headline, ...messages]
    .filter(Boolean)
    .join(". ");
}

export function EntryList({ state, actions }: { state: DeskState; actions: DeskActions }) {
  const { mode, member, entries } = state;
  const { formatMoney } = useFormatters();
  const listRef = useRef<ScrollView>(null);
  const contentHeightRef = useRef(0);
  const isPaused = state.prompt !== null;
  const lastEntry = entries.at(-1);

  useAnnouncement(lastEntry && describeEntry(lastEntry, { mode, isPaused, formatMoney }));

  function showLatestEntry(): void {
    listRef.current?.scrollToEnd({ animated: false });
  }

  function handleContentSizeChange(_width: number, height: number): void {
    if (height > contentHeightRef.current) showLatestEntry();
    contentHeightRef.current = height;
  }

  return (
    <ScrollView
      ref={listRef}
      keyboardShouldPersistTaps="always"
      onLayout={showLatestEntry}
      onContentSizeChange={handleContentSizeChange}
      className="flex-1"
      contentContainerClassName={`grow gap-2 px-4 ${lastEntry ? "" : "justify-center"}`}
    >
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} mode={mode} isPaused={isPaused} actions={actions} />
      ))}
      {!lastEntry && <EmptyState {...EMPTY_STATES[mode === "issue" && !member ? "card" : mode]} />}
    </ScrollView>
  );
}
