import { SUGGESTION_MAX_LENGTHS } from "@lamplight/contracts";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import type { SuggestionForm } from "@/src/hooks/useSuggestionForm";
import { Button } from "../ui/button";
import { FormField } from "../ui/form-field";
import { Notice } from "../ui/notice";

export function SuggestionFields({ form }: { form: SuggestionForm }) {
  const { control, setFocus, lookup, isSaving } = form;
  const isEditable = useIsOnline() && !isSaving;

  return (
    <>
      <FormField
        control={control}
        name="identifier"
        label="ISBN or DOI (optional)"
        hint="Look up fills in the title and author."
        editable={isEditable}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={lookup.start}
        trailing={
          <Button
            variant="text"
            label="Look up"
            busy={lookup.isPending}
            disabled={!isEditable}
            onPress={lookup.start}
          />
        }
      />
      {lookup.error && <Notice tone="warning" message={lookup.error.message} />}
      <FormField
        control={control}
        name="title"
        label="Title"
        editable={isEditable}
        onNext={() => setFocus("author")}
      />
      <FormField
        control={control}
        name="author"
        label="Author"
        editable={isEditable}
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus("reason")}
      />
      <FormField
        control={control}
        name="reason"
        label="Reason (optional)"
        placeholder="The course or project it would help"
        editable={isEditable}
        multiline
        characterLimit={SUGGESTION_MAX_LENGTHS.reason}
      />
    </>
  );
}
