import { Controller, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { Field, type FieldProps } from "./field";

export interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  "value" | "onChangeText" | "onBlur" | "error" | "ref"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A Field bound to a react-hook-form string value. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <Field
          ref={ref}
          value={value ?? ""}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}
