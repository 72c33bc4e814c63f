import { View } from "react-native";
import { CATEGORY_LABELS } from "@/src/constants/category-labels";
import { useClock } from "@/src/hooks/useClock";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import type { ListedVisit } from "@/src/services/visits";
import { Card } from "../ui/card";
import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";
import { getVisitorName } from "./visitor-name";

const DELETE_WINDOW_CHECK_INTERVAL_MS = 1000;

interface DeleteButtonProps {
  label: string;
  expiresAtMs: number;
  onPress(): void;
}

/** A separate component, so that only a recent visit's row runs a timer. */
function DeleteButton({ expiresAtMs, ...buttonProps }: DeleteButtonProps) {
  const isOnline = useIsOnline();
  const hasExpired = useClock(
    (now) => now.getTime() >= expiresAtMs,
    DELETE_WINDOW_CHECK_INTERVAL_MS
  );
  if (hasExpired) return null;
  return <IconButton icon="trash-outline" disabled={!isOnline} {...buttonProps} />;
}

interface VisitRowProps {
  visit: ListedVisit;
  /** A list of one day leads with the visitor. A list of one member leads with the date. */
  variant: "day" | "member";
  onDelete(visit: ListedVisit): void;
}

export function VisitRow({ visit, variant, onDelete }: VisitRowProps) {
  const { formatTime, formatDateTime } = useFormatters();
  const name = getVisitorName(visit);
  const time = formatTime(visit.at);
  const cardDetails = [CATEGORY_LABELS[visit.category], visit.visitor?.cardNumber].filter(Boolean);
  const details = variant === "day" ? [time, ...cardDetails] : cardDetails;

  return (
    <Card padded={false} className="flex-row items-center gap-1 py-2.5 pl-4 pr-1">
      <View accessible className="flex-1">
        <Text weight="medium">{variant === "day" ? name : formatDateTime(visit.at)}</Text>
        <Text variant="detail" color="inkSoft" tabular>
          {details.join(" · ")}
        </Text>
      </View>
      {visit.deletableForMs > 0 && (
        <DeleteButton
          label={`Delete the visit of ${name} at ${time}`}
          expiresAtMs={visit.deletableUntilMs}
          onPress={() => onDelete(visit)}
        />
      )}
    </Card>
  );
}
