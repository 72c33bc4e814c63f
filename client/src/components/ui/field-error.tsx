import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { Text } from "./text";

/** The validation message under a control. Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="detail" color="bad">
      {message}
    </Text>
  );
}
