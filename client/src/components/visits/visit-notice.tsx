import type { Member } from "@lamplight/contracts";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useFormatters } from "@/src/hooks/useFormatters";
import type { RecordedVisit } from "@/src/services/visits";
import { Notice } from "../ui/notice";

interface VisitNoticeProps {
  result: RecordedVisit;
  onDismiss?(): void;
}

function describeCardProblem({ status, blockReason }: Member): string | null {
  if (blockReason === "cardLost") return "this card is reported lost";
  if (status === "blocked") return "this member is blocked";
  return status === "expired" ? "this card has expired" : null;
}

/** The outcome of recording a visit. */
export function VisitNotice({ result: { duplicate, visit, member }, onDismiss }: VisitNoticeProps) {
  const time = useFormatters().formatTime(visit.at);
  const cardWarning = describeCardProblem(member);
  // Notice announces warnings only.
  useAnnouncement(duplicate || cardWarning ? undefined : `Visit logged for ${member.name}`);

  if (duplicate) {
    return (
      <Notice
        tone="warning"
        title={
          cardWarning ? `Duplicate scan ignored, and ${cardWarning}` : "Duplicate scan ignored"
        }
        message={`${member.name} was already logged at ${time}.`}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Notice
      tone={cardWarning ? "warning" : "success"}
      title={cardWarning ? `Visit logged, but ${cardWarning}` : "Visit logged"}
      message={`${member.name}, ${time}`}
      onDismiss={onDismiss}
    />
  );
}
