import type { ParsedRequest } from "@lamplight/contracts";
import type { SessionContext } from "../middleware/context";
import { deleteMemberApplication } from "../models/application-lifecycle.model";
import { deleteMemberSnapshot } from "../models/member.model";
import { deletePhoto } from "../models/photo.model";
import { deleteUserSessions } from "../models/session.model";
import { deleteMemberSuggestions } from "../models/suggestion.model";
import { unlinkMemberVisits } from "../models/visit.model";

/** Removes what the app stores about a member. Their library record is closed at the desk. */
export async function deleteMyData(
  _request: ParsedRequest<"deleteMyData">,
  context: SessionContext
) {
  const memberId = context.session.userId;
  await deletePhoto(context, memberId);
  await deleteMemberSnapshot(context, memberId);
  await deleteMemberSuggestions(context, memberId);
  await deleteMemberApplication(context, memberId);
  await unlinkMemberVisits(context, memberId);
  // Sessions go last, so that the member can retry after a failure above.
  await deleteUserSessions(context, memberId);
  return {};
}
