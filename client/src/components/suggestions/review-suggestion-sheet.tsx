import {
  NEXT_SUGGESTION_STATUSES,
  STAFF_NOTE_MAX_LENGTH,
  type SuggestionStatus,
} from "@lamplight/contracts";
import { View } from "react-native";
import { CATEGORY_LABELS } from "@/src/constants/category-labels";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useSuggestionReview } from "@/src/hooks/useSuggestionReview";
import type { Suggestion } from "@/src/services/suggestions";
import { showToast } from "@/src/stores/toast-store";
import { Button } from "../ui/button";
import { Fact } from "../ui/fact";
import { FormField } from "../ui/form-field";
import { FormSheet } from "../ui/form-sheet";
import { SuggestionSummary } from "./suggestion-summary";

const ACTION_LABELS: Partial<Record<SuggestionStatus, string>> = {
  accepted: "Accept",
  rejected: "Reject",
};

interface ReviewSuggestionSheetProps {
  suggestion: Suggestion;
  onClose(): void;
}

export function ReviewSuggestionSheet({ suggestion, onClose }: ReviewSuggestionSheetProps) {
  const { memberName, memberCategory, identifier, reason, staffNote } = suggestion;
  const nextStatuses = NEXT_SUGGESTION_STATUSES[suggestion.status];
  const isFinal = nextStatuses.length === 0;
  const isOnline = useIsOnline();
  const review = useSuggestionReview(suggestion, (status) => {
    showToast(`Marked ${status}`);
    onClose();
  });
  const isSaving = review.savingStatus !== null;

  const actions = (
    <View className="flex-row-reverse gap-2">
      {nextStatuses.map((status) => (
        <Button
          key={status}
          variant={status === "rejected" ? "danger" : "primary"}
          label={ACTION_LABELS[status] ?? `Mark as ${status}`}
          busy={review.savingStatus === status}
          disabled={!isOnline || (isSaving && review.savingStatus !== status)}
          onPress={() => review.submitStatus(status)}
          className="flex-1"
        />
      ))}
    </View>
  );

  return (
    <FormSheet
      title="Suggestion"
      isDirty={review.isDirty}
      busy={isSaving}
      error={review.error}
      onClose={onClose}
      footer={isFinal ? null : actions}
    >
      <SuggestionSummary suggestion={suggestion} />
      <Fact label="Suggested by" value={`${memberName} · ${CATEGORY_LABELS[memberCategory]}`} />
      {identifier ? <Fact label="ISBN or DOI" value={identifier} /> : null}
      {reason ? <Fact label="Reason" value={reason} /> : null}
      {isFinal && staffNote ? <Fact label="Note to the member" value={staffNote} /> : null}
      {!isFinal && (
        <FormField
          control={review.control}
          name="staffNote"
          label="Note to the member (optional)"
          editable={!isSaving}
          multiline
          characterLimit={STAFF_NOTE_MAX_LENGTH}
        />
      )}
    </FormSheet>
  );
}
