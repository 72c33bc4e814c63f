import { useNavigation } from "@react-navigation/native";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import type { UpdateCriteria } from "@/src/hooks/useSearchCriteria";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";

const TITLE = "No results — try fewer filters";

interface NoResultsProps {
  isFiltered: boolean;
  suggestedQuery: string | null;
  onChange: UpdateCriteria;
}

export function NoResults({ isFiltered, suggestedQuery, onChange }: NoResultsProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  useAnnouncement(TITLE);

  return (
    <EmptyState
      icon="search-outline"
      title={TITLE}
      message="Or use fewer words, such as one from the title and the author’s surname."
    >
      {suggestedQuery ? (
        <Button
          variant="secondary"
          label={`Search for “${suggestedQuery}”`}
          disabled={!isOnline}
          onPress={() => onChange({ query: suggestedQuery })}
        />
      ) : null}
      {isFiltered ? (
        <Button
          label="Clear filters"
          disabled={!isOnline}
          onPress={() => onChange({ filters: {} })}
          className="px-6"
        />
      ) : (
        <Button
          variant="text"
          icon="bulb-outline"
          label="Ask the library to buy it"
          onPress={() => navigation.navigate("Suggest")}
        />
      )}
    </EmptyState>
  );
}
