import { View } from "react-native";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface ErrorStateProps {
  error: { message: string; code?: string };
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
  const isOffline = error.code === "OFFLINE";
  useAnnouncement(error.message);
  return (
    <View role="alert">
      <EmptyState
        icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
        tone={isOffline ? "warning" : "danger"}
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
