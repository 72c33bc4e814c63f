import type { Application } from "@lamplight/contracts";
import { Badge } from "../ui/badge";

const BADGES = {
  pending: { label: "Pending", tone: "warning", icon: "time" },
  approved: { label: "Approved", tone: "success", icon: "checkmark-circle" },
  rejected: { label: "Rejected", tone: "danger", icon: "close-circle" },
} as const;

export function ApplicationStatusBadge({ status }: Pick<Application, "status">) {
  return <Badge {...BADGES[status]} />;
}
