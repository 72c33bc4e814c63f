import { View } from "react-native";
import { SUGGESTION_STATUS_BADGES } from "@/src/constants/suggestion-statuses";
import { useFormatters } from "@/src/hooks/useFormatters";
import type { Suggestion } from "@/src/services/suggestions";
import { formatDate } from "@/src/utils/dates";
import { Badge } from "../ui/badge";
import { Text } from "../ui/text";

export function SuggestionSummary({ suggestion }: { suggestion: Suggestion }) {
  const { toLibraryDate } = useFormatters();

  return (
    <View>
      <View className="mb-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Badge {...SUGGESTION_STATUS_BADGES[suggestion.status]} />
        <Text variant="caption" color="inkSoft" tabular>
          Sent {formatDate(toLibraryDate(suggestion.createdAt))}
        </Text>
      </View>
      <Text weight="semibold">{suggestion.title}</Text>
      <Text variant="detail" color="inkSoft">
        {suggestion.author}
      </Text>
    </View>
  );
}
