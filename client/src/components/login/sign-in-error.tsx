import { useState } from "react";
import { useCountdown } from "@/src/hooks/useCountdown";
import type { AppError } from "@/src/utils/app-error";
import { formatCountdown } from "@/src/utils/dates";
import { ErrorNotice } from "../ui/error-notice";
import { Notice } from "../ui/notice";

export function SignInError({ error, onRetry }: { error: AppError; onRetry(): void }) {
  const secondsLeft = useCountdown(error.retryAt);
  // On a phone whose clock is ahead, retryAt is already past, so the server's message is shown.
  const [hasCountdown] = useState(secondsLeft > 0);

  if (!hasCountdown) {
    return <ErrorNotice error={error} onRetry={error.isRetryable ? onRetry : undefined} />;
  }
  if (secondsLeft === 0) return <Notice message="You can try to sign in again now." />;
  return (
    <Notice
      tone="danger"
      icon="lock-closed"
      title="Sign-in is locked"
      message={`Try again in ${formatCountdown(secondsLeft)}.`}
      announcement={error.message}
    />
  );
}
