import type { TitleAvailability } from "@lamplight/contracts";
import { useToday } from "@/src/hooks/useToday";
import { describeDueDate } from "@/src/utils/copy-status";
import { Badge } from "../ui/badge";

export function AvailabilityBadge({ availability }: { availability: TitleAvailability }) {
  const { available, total, nextDueDate } = availability;
  const today = useToday();
  const countLabel = `${available} of ${total} available`;

  if (available > 0) return <Badge tone="success" icon="checkmark-circle" label={countLabel} />;
  if (nextDueDate) {
    return (
      <Badge
        tone="warning"
        icon="time"
        label={`${countLabel} · ${describeDueDate(nextDueDate, today)}`}
      />
    );
  }
  return <Badge tone="neutral" label={total === 0 ? "No copies" : countLabel} />;
}
