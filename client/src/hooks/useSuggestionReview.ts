import { zodResolver } from "@hookform/resolvers/zod";
import { callables, type SuggestionStatus } from "@lamplight/contracts";
import { useForm, useWatch } from "react-hook-form";
import { callFunction } from "@/src/services/call-function";
import type { Suggestion } from "@/src/services/suggestions";
import { useAction } from "./useAction";

const reviewSchema = callables.setSuggestionStatus.request.pick({ status: true, staffNote: true });

export function useSuggestionReview(
  suggestion: Suggestion,
  onSaved: (status: SuggestionStatus) => void
) {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: { status: suggestion.status, staffNote: suggestion.staffNote },
  });
  const selectedStatus = useWatch({ control, name: "status" });

  const save = useAction(async (status: SuggestionStatus, staffNote: string | undefined) => {
    const { id, title: expectedTitle } = suggestion;
    await callFunction("setSuggestionStatus", { id, status, staffNote, expectedTitle });
    onSaved(status);
  });

  function submitStatus(status: SuggestionStatus) {
    setValue("status", status);
    return handleSubmit(({ staffNote }) => save.run(status, staffNote))();
  }

  return {
    control,
    isDirty: formState.dirtyFields.staffNote === true,
    submitStatus,
    /** The status that is being saved, or null while no request is in flight. */
    savingStatus: save.isPending ? selectedStatus : null,
    error: save.error,
  };
}
