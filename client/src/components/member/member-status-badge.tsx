import type { Member } from "@lamplight/contracts";
import { Badge } from "../ui/badge";

type MemberStatus = Pick<Member, "status"> & Partial<Pick<Member, "blockReason">>;

export function MemberStatusBadge({ member }: { member: MemberStatus }) {
  switch (member.status) {
    case "active":
      return <Badge tone="success" label="Active" />;
    case "expired":
      return <Badge tone="danger" label="Expired" />;
    case "blocked":
      return (
        <Badge tone="danger" label={member.blockReason === "cardLost" ? "Card lost" : "Blocked"} />
      );
  }
}
