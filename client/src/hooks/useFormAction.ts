import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import type { AppError } from "@/src/utils/app-error";
import { useAction } from "./useAction";

/** Validates `form` and runs `action`. A refusal that names a field becomes that field's error. */
export function useFormAction<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  action: (values: Output) => Promise<void>
) {
  const { run, reset, isPending, error } = useAction(action);

  function findField({ field }: AppError) {
    return field && field in form.getValues() ? (field as FieldPath<Values>) : null;
  }

  const submit = form.handleSubmit(async (values) => {
    const result = await run(values);
    if (result.ok) return;
    const field = findField(result.error);
    if (field) form.setError(field, { message: result.error.message }, { shouldFocus: true });
  });

  return { submit, reset, isPending, error: error && !findField(error) ? error : undefined };
}
