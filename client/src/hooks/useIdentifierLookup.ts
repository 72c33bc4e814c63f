import {
  callables,
  type CallableResponse,
  type SuggestionText,
  type SuggestionTextInput,
} from "@lamplight/contracts";
import { useRef, useState } from "react";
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
  const previousWork = useRef<CallableResponse<"lookupIdentifier">>(null);

  const lookup = useAction(async (isbnOrDoi: string) => {
    const valuesAtStart = { ...form.getValues() };
    const isUnchanged = (field: keyof SuggestionText) =>
      form.getValues(field) === valuesAtStart[field];
    setRequestedIdentifier(valuesAtStart.identifier);

    const work = await callFunction("lookupIdentifier", { isbnOrDoi });
    if (!isUnchanged("identifier")) return;
    // Text that was typed while the request was in flight is kept.
    for (const field of FILLED_FIELDS.filter(isUnchanged)) {
      // An empty value replaces the previous lookup's text, but not typed text.
      if (work[field] || valuesAtStart[field] === previousWork.current?.[field]) {
        form.setValue(field, work[field], { shouldDirty: true, shouldValidate: true });
      }
    }
    previousWork.current = work;
  });

  async function startLookup() {
    const request = callables.lookupIdentifier.request.safeParse({ isbnOrDoi: identifier });
    if (!request.success) {
      form.setError("identifier", { message: request.error.issues[0]?.message });
      return;
    }
    form.clearErrors("identifier");
    await lookup.run(request.data.isbnOrDoi);
  }

  return {
    start: startLookup,
    isPending: lookup.isPending,
    error: identifier === requestedIdentifier ? lookup.error : undefined,
  };
}
