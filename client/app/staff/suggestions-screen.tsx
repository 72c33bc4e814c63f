import { SUGGESTION_STATUSES, type SuggestionStatus } from "@lamplight/contracts";
import { useState } from "react";
import { Screen } from "@/src/components/layout/screen";
import { SuggestionQueue } from "@/src/components/suggestions/suggestion-queue";
import { ChipGroup } from "@/src/components/ui/chip-group";
import { SUGGESTION_STATUS_BADGES } from "@/src/constants/suggestion-statuses";

const STATUS_OPTIONS = SUGGESTION_STATUSES.map((status) => ({
  value: status,
  label: SUGGESTION_STATUS_BADGES[status].label,
}));

export function SuggestionsScreen() {
  const [status, setStatus] = useState<SuggestionStatus>("pending");

  return (
    <Screen
      title="Suggestions"
      scrollable={false}
      offlineMessage="Connect to review suggestions"
      toolbar={
        <ChipGroup<SuggestionStatus>
          label="State"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <SuggestionQueue key={status} status={status} />
    </Screen>
  );
}
