import type { AppError } from "@/src/utils/app-error";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { ErrorState } from "../ui/error-state";

interface SearchErrorProps {
  error: AppError;
  isRetrying: boolean;
  onRetry(): void;
}

export function SearchError({ error, isRetrying, onRetry }: SearchErrorProps) {
  if (error.code !== "CATALOGUE_PREPARING") {
    return (
      <ErrorState
        title="Could not search"
        error={error}
        isRetrying={isRetrying}
        onRetry={onRetry}
      />
    );
  }
  return (
    <EmptyState
      icon="hourglass-outline"
      tone="warning"
      title="Almost ready"
      message={error.message}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label="Retry"
        busy={isRetrying}
        onPress={onRetry}
        className="px-6"
      />
    </EmptyState>
  );
}
