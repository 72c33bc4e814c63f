import { useResetPinForm, type ResetPinFormOptions } from "@/src/hooks/useResetPinForm";
import { Button } from "../ui/button";
import { FormField } from "../ui/form-field";
import { FormPinField } from "../ui/form-pin-field";
import { SubmitButton } from "../ui/submit-button";
import { StepHeading } from "./step-heading";

interface PinStepProps extends ResetPinFormOptions {
  onChangeCode(): void;
}

export function PinStep({ onChangeCode, ...options }: PinStepProps) {
  const { isCardRequired } = options.verifiedCode;
  const { control, submit, isPending, error } = useResetPinForm(options);
  return (
    <>
      <StepHeading
        stepNumber={3}
        title="Choose a new PIN"
        description="Use 4 to 6 digits. Saving it signs you out on every phone."
      />
      {isCardRequired && (
        <FormField
          control={control}
          name="card"
          label="Your card number"
          hint="More than one member has this mobile number."
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
        />
      )}
      <FormPinField control={control} name="pin" label="New PIN" autoFocus={!isCardRequired} />
      <FormPinField
        control={control}
        name="repeatedPin"
        label="Repeat the PIN"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <SubmitButton label="Save PIN" busy={isPending} error={error} onPress={submit} />
      {error?.code === "RESET_CODE_INVALID" && (
        <Button variant="secondary" label="Get a new code" onPress={onChangeCode} />
      )}
    </>
  );
}
