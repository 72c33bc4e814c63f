import type { Decision } from "@/src/hooks/useApplicationDecision";
import { Notice } from "../ui/notice";

/** Reports the last decision, and says whether another application follows. */
export function DecisionNotice({ decision }: { decision: Decision }) {
  const { name, category, cardNumber, mobile, nextId } = decision;
  const hasSmsFailed = "isSmsSent" in decision && !decision.isSmsSent;
  const sentences = [
    cardNumber && `Card number ${cardNumber}.`,
    hasSmsFailed && `The SMS to ${mobile} could not be sent.`,
    nextId ? "Here is the next application." : "No more applications are pending.",
  ];
  return (
    <Notice
      tone={hasSmsFailed ? "warning" : "success"}
      title={category ? `${name}: approved as ${category}` : `${name}: rejected`}
      message={sentences.filter(Boolean).join(" ")}
    />
  );
}
