import { Button } from "./button";
import { ErrorNotice } from "./error-notice";

interface SubmitButtonProps {
  label: string;
  variant?: "primary" | "danger";
  busy: boolean;
  disabled?: boolean;
  error: { message: string; isRetryable: boolean } | undefined;
  onPress(): void;
}

/** A form's main button under its last error. It reads "Retry" when a retry can succeed. */
export function SubmitButton({ label, error, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <ErrorNotice error={error} />
      <Button label={error?.isRetryable ? "Retry" : label} {...buttonProps} />
    </>
  );
}
