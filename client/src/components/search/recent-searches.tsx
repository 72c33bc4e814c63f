import { View } from "react-native";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useRecentSearches } from "@/src/hooks/useRecentSearches";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { Icon } from "../ui/icon";
import { ListRow } from "../ui/list-row";
import { RowCard } from "../ui/row-card";
import { SectionHeading } from "../ui/section-heading";

export function RecentSearches({ onSelect }: { onSelect(query: string): void }) {
  const isOnline = useIsOnline();
  const { queries, clearQueries } = useRecentSearches();
  if (queries.length === 0) {
    return (
      <EmptyState
        icon="library-outline"
        title="Find a book"
        message="Type a title, author, subject or ISBN, or scan the barcode on a book’s cover."
      />
    );
  }

  return (
    <View className="gap-1">
      <SectionHeading
        title="Recent searches"
        trailing={
          <Button
            variant="text"
            label="Clear"
            aria-label="Clear recent searches"
            onPress={clearQueries}
          />
        }
      />
      <RowCard>
        {queries.map((query) => (
          <ListRow
            key={query}
            title={query}
            leading={<Icon name="time-outline" color="inkSoft" />}
            disabled={!isOnline}
            onPress={() => onSelect(query)}
          />
        ))}
      </RowCard>
    </View>
  );
}
