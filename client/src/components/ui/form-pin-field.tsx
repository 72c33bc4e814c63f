import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { FormField, type FormFieldProps } from "./form-field";
import { IconButton } from "./icon-button";

/** A masked numeric FormField with a button that reveals the digits. */
export function FormPinField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>
) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      inputMode="numeric"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={`${isRevealed ? "Hide" : "Show"} ${props.label}`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
