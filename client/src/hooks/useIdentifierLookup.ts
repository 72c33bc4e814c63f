import { callables, type SuggestionText, type SuggestionTextInput } from "@lamplight/contracts";
import { useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { callFunction } from "@/src/services/call-function";
import { useAction } from "./useAction";

const FILLED_FIELDS = ["title", "author"] as const;

/** Fills the title and author of `form` from the ISBN or DOI in its identifier field. */
export function useIdentifierLookup(
  form: UseFormReturn<SuggestionTextInput, unknown, SuggestionText>
) {
  const identifier = useWatch({ control: form.control, name: "identifier" });
  const [requestedIdentifier, setRequestedIdentifier] = useState<string>();

  const lookup = useAction(async (isbnOrDoi: string) => {
    const valuesAtStart = { ...form.getValues() };
    const isUnchanged = (field: keyof SuggestionText) =>
      form.getValues(field) === valuesAtStart[field];

    const work = await callFunction("lookupIdentifier", { isbnOrDoi });
    if (!isUnchanged("identifier")) return;
    // Text that was typed while the request was in flight is kept.
    for (const field of FILLED_FIELDS.filter(isUnchanged)) {
      if (work[field])
        form.setValue(field, work[field], { shouldDirty: true, shouldValidate: true });
    }
  });

  async function start() {
    const request = callables.lookupIdentifier.request.safeParse({ isbnOrDoi: identifier });
    if (!request.success) {
      form.setError("identifier", { message: request.error.issues[0]?.message });
      return;
    }
    form.clearErrors("identifier");
    setRequestedIdentifier(identifier);
    await lookup.run(request.data.isbnOrDoi);
  }

  return {
    start,
    isPending: lookup.isPending,
    error: identifier === requestedIdentifier ? lookup.error : undefined,
  };
}
