import { View } from "react-native";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import type { Suggestion } from "@/src/services/suggestions";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";
import { SuggestionSummary } from "./suggestion-summary";

interface OwnSuggestionCardProps {
  suggestion: Suggestion;
  onEdit(): void;
  onDelete(): void;
}

export function OwnSuggestionCard({ suggestion, onEdit, onDelete }: OwnSuggestionCardProps) {
  const isOnline = useIsOnline();
  const { title, reason, staffNote, status } = suggestion;

  return (
    <Card className="gap-3">
      <SuggestionSummary suggestion={suggestion} />
      {reason ? <Text variant="detail">{reason}</Text> : null}
      {staffNote ? (
        <Notice icon="chatbubble-outline" title="Note from the library" message={staffNote} />
      ) : null}
      {status === "pending" && (
        <View className="-mb-2 -mr-2 -mt-2 flex-row flex-wrap justify-end">
          <Button
            variant="text"
            icon="create-outline"
            label="Edit"
            aria-label={`Edit ${title}`}
            disabled={!isOnline}
            onPress={onEdit}
          />
          <Button
            variant="text"
            icon="trash-outline"
            label="Delete"
            aria-label={`Delete ${title}`}
            disabled={!isOnline}
            onPress={onDelete}
          />
        </View>
      )}
    </Card>
  );
}
