import type { DailyVisits, DateRange, Visit } from "@lamplight/contracts";
import { FieldValue, type Transaction } from "firebase-admin/firestore";
import { getVisitorGroup, type VisitorGroup } from "../domain/visit";
import type { Services } from "../services";
import { getCollection } from "./collection";

/** A group has no field until its first visit of the day. */
interface DailyVisitsDocument extends Partial<Record<VisitorGroup, number>> {
  date: string;
}

function getDailyVisits(services: Services) {
  return getCollection<DailyVisitsDocument>(services, "dailyVisits");
}

/** Runs in the transaction that creates or deletes the visit, so the count cannot drift. */
export function adjustVisitCount(
  services: Services,
  transaction: Transaction,
  { date, category }: { date: string; category: Visit["category"] },
  delta: 1 | -1
): void {
  transaction.set(
    getDailyVisits(services).doc(date),
    { date, [getVisitorGroup(category)]: FieldValue.increment(delta) },
    { merge: true }
  );
}

/** Lists the days of the range that had a visit, newest first. */
export async function listDailyVisits(
  services: Services,
  { startDate, endDate }: DateRange
): Promise<DailyVisits[]> {
  const { docs } = await getDailyVisits(services)
    .where("date", ">=", startDate)
    .where("date", "<=", endDate)
    .orderBy("date", "desc")
    .get();
  return docs
    .map((snapshot) => {
      const { date, student = 0, faculty = 0, other = 0 } = snapshot.data();
      return { date, student, faculty, other, total: student + faculty + other };
    })
    .filter((day) => day.total > 0);
}
