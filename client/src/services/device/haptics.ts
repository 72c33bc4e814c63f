import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { logFailure } from "@/src/utils/app-error";

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(outcome: keyof typeof FEEDBACK_TYPES): void {
  notificationAsync(FEEDBACK_TYPES[outcome]).catch(logFailure("playHaptic"));
}
