import { useResetMobileForm } from "@/src/hooks/useResetMobileForm";
import type { CodeRequest } from "@/src/services/pin-reset";
import { FormField } from "../ui/form-field";
import { SubmitButton } from "../ui/submit-button";
import { Text } from "../ui/text";
import { StepHeading } from "./step-heading";

export function MobileStep({ onRequested }: { onRequested(codeRequest: CodeRequest): void }) {
  const { control, submit, isPending, error } = useResetMobileForm(onRequested);
  return (
    <>
      <StepHeading
        stepNumber={1}
        title="Get a code by SMS"
        description="Enter the mobile number that the library has for you. This also sets a first PIN for a card that has none."
      />
      <FormField
        control={control}
        name="mobile"
        label="Mobile number"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <SubmitButton label="Send code" busy={isPending} error={error} onPress={submit} />
      <Text variant="detail" color="inkSoft" className="text-center">
        Library staff: your Koha administrator resets your PIN.
      </Text>
    </>
  );
}
