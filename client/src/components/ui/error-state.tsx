import { View } from "react-native";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import type { AppErrorCode } from "@/src/utils/app-error";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import type { IconName } from "./icon";

/** Errors that pass with time. They are shown as warnings. */
const TEMPORARY_ERROR_ICONS: Partial<Record<AppErrorCode, IconName>> = {
  OFFLINE: "cloud-offline-outline",
  CATALOGUE_PREPARING: "hourglass-outline",
};

interface ErrorStateProps {
  error: { message: string; code: AppErrorCode };
  title?: string;
  onRetry(): void;
  isRetrying?: boolean;
}

/** Replaces content that could not be loaded. */
export function ErrorState({
  error,
  title = "Could not load this",
  onRetry,
  isRetrying,
}: ErrorStateProps) {
  const temporaryErrorIcon = TEMPORARY_ERROR_ICONS[error.code];
  useAnnouncement(error.message);
  return (
    <View role="alert">
      <EmptyState
        icon={temporaryErrorIcon ?? "alert-circle-outline"}
        tone={temporaryErrorIcon ? "warning" : "danger"}
        title={title}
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
    </View>
  );
}
