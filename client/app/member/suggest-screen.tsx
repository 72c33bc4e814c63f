import { MAX_PENDING_SUGGESTIONS } from "@lamplight/contracts";
import { useState } from "react";
import { Keyboard, View } from "react-native";
import { PagedList } from "@/src/components/layout/paged-list";
import { Screen } from "@/src/components/layout/screen";
import { DeleteSuggestionSheet } from "@/src/components/suggestions/delete-suggestion-sheet";
import { EditSuggestionSheet } from "@/src/components/suggestions/edit-suggestion-sheet";
import { OwnSuggestionCard } from "@/src/components/suggestions/own-suggestion-card";
import { SuggestionFields } from "@/src/components/suggestions/suggestion-fields";
import { Badge } from "@/src/components/ui/badge";
import { Card } from "@/src/components/ui/card";
import { EmptyState } from "@/src/components/ui/empty-state";
import { SectionHeading } from "@/src/components/ui/section-heading";
import { SubmitButton } from "@/src/components/ui/submit-button";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useOwnSuggestions } from "@/src/hooks/useOwnSuggestions";
import { useSuggestionForm } from "@/src/hooks/useSuggestionForm";
import type { Suggestion } from "@/src/services/suggestions";
import { showToast } from "@/src/stores/toast-store";

interface OpenSheet {
  action: "edit" | "delete";
  suggestion: Suggestion;
}

function PendingCountBadge({ count }: { count: number | undefined }) {
  if (count === undefined) return null;
  return (
    <Badge
      tone={count < MAX_PENDING_SUGGESTIONS ? "neutral" : "warning"}
      label={`${count} of ${MAX_PENDING_SUGGESTIONS} pending`}
    />
  );
}

export function SuggestScreen() {
  const isOnline = useIsOnline();
  const suggestions = useOwnSuggestions();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const form = useSuggestionForm({
    onSaved() {
      Keyboard.dismiss();
      showToast("Suggestion sent");
      void suggestions.revalidate();
    },
  });

  function closeSheet() {
    setSheet(null);
    void suggestions.revalidate();
    if (form.error?.code === "SUGGESTION_LIMIT_REACHED") form.clearError();
  }

  return (
    <Screen title="Suggest" scrollable={false} offlineMessage="Connect to suggest a book">
      <PagedList
        list={suggestions}
        header={
          <View className="gap-5 pb-3">
            <Card className="gap-4">
              <SectionHeading
                title="Ask for a book"
                trailing={<PendingCountBadge count={suggestions.pendingCount} />}
              />
              <SuggestionFields form={form} />
              <SubmitButton
                label="Send suggestion"
                error={form.error}
                busy={form.isSaving}
                disabled={!isOnline}
                onPress={form.submit}
              />
            </Card>
            <SectionHeading title="Your suggestions" />
          </View>
        }
        keyExtractor={(suggestion) => suggestion.id}
        renderItem={({ item }) => (
          <OwnSuggestionCard
            suggestion={item}
            onEdit={() => setSheet({ action: "edit", suggestion: item })}
            onDelete={() => setSheet({ action: "delete", suggestion: item })}
          />
        )}
        emptyState={
          <EmptyState
            icon="bulb-outline"
            title="No suggestions yet"
            message="Send one above, then follow it here until it reaches the shelf."
          />
        }
      />
      {sheet?.action === "edit" && (
        <EditSuggestionSheet suggestion={sheet.suggestion} onClose={closeSheet} />
      )}
      {sheet?.action === "delete" && (
        <DeleteSuggestionSheet suggestion={sheet.suggestion} onClose={closeSheet} />
      )}
    </Screen>
  );
}
