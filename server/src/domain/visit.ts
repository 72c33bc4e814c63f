import {
  VISIT_DELETE_WINDOW_MINUTES,
  VISIT_DUPLICATE_WINDOW_MINUTES,
  type Visit,
  type VisitCounts,
} from "@lamplight/contracts";
import { addMinutes } from "date-fns/addMinutes";
import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";
import type { SessionOwner } from "../models/session.model";

export interface VisitRecord extends Pick<Visit, "visitId" | "visitor" | "category"> {
  at: Date;
  /** The staff user's id. */
  recordedBy: string;
}

export type VisitorGroup = Exclude<keyof VisitCounts, "total">;

export function getVisitorGroup(category: Visit["category"]): VisitorGroup {
  return category === "student" || category === "faculty" ? category : "other";
}

export function sumVisitCounts(days: VisitCounts[]): VisitCounts {
  const sumField = (field: keyof VisitCounts) => days.reduce((sum, day) => sum + day[field], 0);
  return {
    student: sumField("student"),
    faculty: sumField("faculty"),
    other: sumField("other"),
    total: sumField("total"),
  };
}

/** The window runs from the recorded visit. An ignored scan does not extend it. */
export function isDuplicateScan(latestVisit: VisitRecord, now: Date): boolean {
  return now < addMinutes(latestVisit.at, VISIT_DUPLICATE_WINDOW_MINUTES);
}

export function hasDeletePermission(visit: VisitRecord, user: SessionOwner): boolean {
  return user.role === "admin" || user.userId === visit.recordedBy;
}

export function getRemainingDeleteWindowMs(visit: VisitRecord, now: Date): number {
  const closesAt = addMinutes(visit.at, VISIT_DELETE_WINDOW_MINUTES);
  return Math.max(0, differenceInMilliseconds(closesAt, now));
}
