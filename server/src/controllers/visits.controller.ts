import {
  VISIT_DELETE_WINDOW_MINUTES,
  type ParsedRequest,
  type Visit,
  type VisitPage,
} from "@lamplight/contracts";
import { getToday } from "../domain/calendar";
import { requireMemberByCard, toMember } from "../domain/member";
import {
  getRemainingDeleteWindowMs,
  hasDeletePermission,
  sumVisitCounts,
  type VisitRecord,
} from "../domain/visit";
import type { SessionContext } from "../middleware/context";
import { recordAudit } from "../models/audit.model";
import { listDailyVisits } from "../models/daily-visits.model";
import {
  createVisitUnlessDuplicate,
  findVisit,
  listVisitsByDate,
  listVisitsByMember,
  removeVisit,
  type VisitRecordPage,
} from "../models/visit.model";
import { Refusal } from "../refusal";

function toVisit(record: VisitRecord, { session, clock }: SessionContext): Visit {
  const { visitId, visitor, category, at } = record;
  const deletableForMs = hasDeletePermission(record, session)
    ? getRemainingDeleteWindowMs(record, clock.now())
    : 0;
  return { visitId, visitor, category, at: at.toISOString(), deletableForMs };
}

function toVisitPage({ visits, nextCursor }: VisitRecordPage, context: SessionContext): VisitPage {
  return { visits: visits.map((visit) => toVisit(visit, context)), nextCursor };
}

/** An expired or blocked member's visit is recorded too. The reply's member tells the desk. */
export async function recordVisit({ card }: ParsedRequest<"recordVisit">, context: SessionContext) {
  const member = toMember(await requireMemberByCard(card, context), context);
  const staffId = context.session.userId;
  const { visit, isDuplicate } = await createVisitUnlessDuplicate(context, member, staffId);
  return { duplicate: isDuplicate, visit: toVisit(visit, context), member };
}

export async function deleteVisit(
  { visitId }: ParsedRequest<"deleteVisit">,
  context: SessionContext
) {
  const visit = await findVisit(context, visitId);
  // A retry after a lost reply finds the visit already deleted.
  if (!visit) return {};

  if (!hasDeletePermission(visit, context.session)) {
    throw new Refusal(
      "FORBIDDEN",
      "Only the person who logged a visit, or an admin, can delete it."
    );
  }
  if (getRemainingDeleteWindowMs(visit, context.clock.now()) === 0) {
    throw new Refusal(
      "VISIT_DELETE_WINDOW_CLOSED",
      `A visit can only be deleted within ${VISIT_DELETE_WINDOW_MINUTES} minutes of being logged.`
    );
  }
  await removeVisit(context, visitId);
  await recordAudit(context, visitId, { action: "deleteVisit", subject: { visitId } });
  return {};
}

export async function listTodayVisits(
  { cursor }: ParsedRequest<"listTodayVisits">,
  context: SessionContext
) {
  const date = getToday(context);
  const [page, days] = await Promise.all([
    listVisitsByDate(context, date, cursor),
    listDailyVisits(context, { startDate: date, endDate: date }),
  ]);
  return { ...toVisitPage(page, context), date, counts: sumVisitCounts(days) };
}

export async function listMemberVisits(
  { memberId, cursor }: ParsedRequest<"listMemberVisits">,
  context: SessionContext
) {
  return toVisitPage(await listVisitsByMember(context, memberId, cursor), context);
}
