import { isStaffRole, type ParsedRequest } from "@lamplight/contracts";
import { requireMemberByCard } from "../domain/member";
import { sanitizePhoto } from "../domain/photo";
import type { SessionContext } from "../middleware/context";
import { recordAudit } from "../models/audit.model";
import { findPhoto, savePhoto } from "../models/photo.model";
import { Refusal } from "../refusal";

export async function getMemberPhoto(
  { memberId }: ParsedRequest<"getMemberPhoto">,
  context: SessionContext
) {
  const { role, userId } = context.session;
  if (!isStaffRole(role) && memberId !== userId) {
    throw new Refusal("FORBIDDEN", "You can only see your own photo.");
  }
  const photo = await findPhoto(context, memberId);
  return { photo: photo && { jpeg: photo.jpeg.toString("base64"), version: photo.version } };
}

export async function setMemberPhoto(
  { card, photo }: ParsedRequest<"setMemberPhoto">,
  context: SessionContext
) {
  const jpeg = sanitizePhoto(photo);
  const { memberId } = await requireMemberByCard(card, context);
  const photoVersion = await savePhoto(context, memberId, jpeg);
  await recordAudit(context, photoVersion, { action: "setMemberPhoto", subject: { memberId } });
  return { photoVersion };
}
