import type { SuggestionStatus } from "@lamplight/contracts";
import { useState } from "react";
import { View } from "react-native";
import { CATEGORY_LABELS } from "@/src/constants/category-labels";
import { useSuggestionsByStatus } from "@/src/hooks/useSuggestionsByStatus";
import type { Suggestion } from "@/src/services/suggestions";
import { PagedList } from "../layout/paged-list";
import { Card } from "../ui/card";
import { EmptyState } from "../ui/empty-state";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { ReviewSuggestionSheet } from "./review-suggestion-sheet";
import { SuggestionSummary } from "./suggestion-summary";

const EMPTY_MESSAGES: Record<SuggestionStatus, string> = {
  pending: "Books that members suggest appear here.",
  accepted: "Accept a pending suggestion, and it waits here until you order it.",
  ordered: "Mark an accepted suggestion as ordered, and it waits here until it arrives.",
  available: "Mark an ordered book as available once it is on the shelf.",
  rejected: "Suggestions that you reject appear here.",
};

/** The staff list of suggestions in one status. */
export function SuggestionQueue({ status }: { status: SuggestionStatus }) {
  const suggestions = useSuggestionsByStatus(status);
  const [selectedSuggestion, setSelectedSuggestion] = useState<Suggestion | null>(null);

  function closeSheet() {
    setSelectedSuggestion(null);
    // A refused change also means that the row is out of date.
    void suggestions.mutate();
  }

  return (
    <>
      <PagedList
        list={suggestions}
        keyExtractor={(suggestion) => suggestion.id}
        renderItem={({ item }) => (
          <Card onPress={() => setSelectedSuggestion(item)} className="gap-2">
            <SuggestionSummary suggestion={item} />
            <View className="flex-row items-center gap-2">
              <Icon name="person-outline" size={16} color="inkSoft" />
              <Text variant="detail" className="flex-1">
                {item.memberName} · {CATEGORY_LABELS[item.memberCategory]}
              </Text>
              <Icon name="chevron-forward" size={18} color="inkSoft" />
            </View>
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="bulb-outline"
            title={`No ${status} suggestions`}
            message={EMPTY_MESSAGES[status]}
          />
        }
      />
      {selectedSuggestion && (
        <ReviewSuggestionSheet suggestion={selectedSuggestion} onClose={closeSheet} />
      )}
    </>
  );
}
