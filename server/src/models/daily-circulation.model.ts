import type { DateRange } from "@lamplight/contracts";
import type { DailyAggregate } from "../domain/circulation-report";
import type { Services } from "../services";
import { getCollection } from "./collection";

function getDailyCirculation(services: Services) {
  return getCollection<DailyAggregate>(services, "dailyCirculation");
}

export async function saveDailyAggregate(
  services: Services,
  aggregate: DailyAggregate
): Promise<void> {
  await getDailyCirculation(services).doc(aggregate.date).set(aggregate);
}

export async function listDailyAggregates(
  services: Services,
  { startDate, endDate }: DateRange
): Promise<DailyAggregate[]> {
  const { docs } = await getDailyCirculation(services)
    .where("date", ">=", startDate)
    .where("date", "<=", endDate)
    .get();
  return docs.map((snapshot) => snapshot.data());
}
