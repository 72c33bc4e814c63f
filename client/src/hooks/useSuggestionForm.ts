import { zodResolver } from "@hookform/resolvers/zod";
import { suggestionTextSchema, type SuggestionText } from "@lamplight/contracts";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { callFunction } from "@/src/services/call-function";
import { updateSuggestion, type Suggestion } from "@/src/services/suggestions";
import { createRequestId } from "@/src/utils/request-id";
import { useFormAction } from "./useFormAction";
import { useIdentifierLookup } from "./useIdentifierLookup";

const EMPTY_TEXT: SuggestionText = { identifier: "", title: "", author: "", reason: "" };

interface SuggestionFormOptions {
  /** The suggestion to edit. Without it, the form creates suggestions. */
  suggestion?: Suggestion;
  onSaved(): void;
}

export type SuggestionForm = ReturnType<typeof useSuggestionForm>;

export function useSuggestionForm({ suggestion, onSaved }: SuggestionFormOptions) {
  const { identifier, title, author, reason } = suggestion ?? EMPTY_TEXT;
  const form = useForm({
    resolver: zodResolver(suggestionTextSchema),
    defaultValues: { identifier, title, author, reason },
  });
  const lookup = useIdentifierLookup(form);
  const [requestId, setRequestId] = useState(createRequestId);

  const save = useFormAction(form, async (text) => {
    if (suggestion) await updateSuggestion(suggestion.id, text);
    else await callFunction("createSuggestion", { ...text, requestId });

    setRequestId(createRequestId());
    form.reset();
    onSaved();
  });

  return {
    control: form.control,
    setFocus: form.setFocus,
    isDirty: form.formState.isDirty,
    lookup,
    submit: save.submit,
    isSaving: save.isPending,
    error: save.error,
    clearError: save.reset,
  };
}
