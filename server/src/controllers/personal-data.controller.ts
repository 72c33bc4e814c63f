import type { ParsedRequest } from "@lamplight/contracts";
import type { SessionContext } from "../middleware/context";
import { deleteMemberSnapshot } from "../models/member.model";
import { deletePhoto } from "../models/photo.model";
import { deleteUserSessions } from "../models/session.model";

/** Removes what the app stores about a member. Their library record is closed at the desk. */
export async function deleteMyData(
  _request: ParsedRequest<"deleteMyData">,
  context: SessionContext
) {
  const memberId = context.session.userId;
  await deletePhoto(context, memberId);
  await deleteMemberSnapshot(context, memberId);
  // Sessions go last, so that the member can retry after a failure above.
  await deleteUserSessions(context, memberId);
  return {};
}
