import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  RESET_REQUESTS_PER_DAY,
} from "@lamplight/contracts";
import { View } from "react-native";
import { useCountdown } from "@/src/hooks/useCountdown";
import { useResetCodeForm, type ResetCodeFormOptions } from "@/src/hooks/useResetCodeForm";
import { formatCountdown } from "@/src/utils/dates";
import { Button } from "../ui/button";
import { FormField } from "../ui/form-field";
import { SubmitButton } from "../ui/submit-button";
import { Text } from "../ui/text";
import { StepHeading } from "./step-heading";

const CODE_STYLE = { fontSize: 28, letterSpacing: 8, textAlign: "center" } as const;

interface CodeStepProps extends ResetCodeFormOptions {
  onChangeMobile(): void;
}

export function CodeStep({ onChangeMobile, ...options }: CodeStepProps) {
  const { mobile, message, resendAt } = options.codeRequest;
  const { control, submit, isVerifying, resendCode, isResending, error } =
    useResetCodeForm(options);
  const resendSeconds = useCountdown(resendAt);
  return (
    <>
      <StepHeading
        stepNumber={2}
        title={message}
        description={`Look for an SMS on ${mobile}. The code works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
      />
      <FormField
        control={control}
        name="code"
        label={`${RESET_CODE_LENGTH}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
        style={CODE_STYLE}
      />
      <SubmitButton label="Continue" busy={isVerifying} error={error} onPress={submit} />
      <View>
        {resendSeconds > 0 ? (
          <Text color="inkSoft" tabular className="py-3 text-center">
            Send a new code in {formatCountdown(resendSeconds)}
          </Text>
        ) : (
          <Button variant="text" label="Send a new code" busy={isResending} onPress={resendCode} />
        )}
        <Button variant="text" label="Use another number" onPress={onChangeMobile} />
      </View>
      <Text variant="detail" color="inkSoft" className="text-center">
        No SMS? A number gets at most {RESET_REQUESTS_PER_DAY} codes a day. You can also set a PIN
        at the library desk.
      </Text>
    </>
  );
}
