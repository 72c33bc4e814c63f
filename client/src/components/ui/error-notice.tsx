import { Button } from "./button";
import { Notice } from "./notice";

interface ErrorNoticeProps {
  error: { message: string } | undefined;
  onRetry?(): void;
  isRetrying?: boolean;
}

/** An error beside content that is still usable. Renders nothing without an `error`. */
export function ErrorNotice({ error, onRetry, isRetrying }: ErrorNoticeProps) {
  if (!error) return null;
  return (
    <Notice tone="danger" message={error.message}>
      {onRetry && (
        <Button variant="text" icon="refresh" label="Retry" busy={isRetrying} onPress={onRetry} />
      )}
    </Notice>
  );
}
