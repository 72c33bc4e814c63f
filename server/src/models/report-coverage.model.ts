import { addDaysToDate } from "@lamplight/contracts";
import { getToday } from "../domain/calendar";
import type { Coverage } from "../domain/circulation-report";
import type { Services } from "../services";
import { getCollection } from "./collection";

/** Deleting this document makes the scheduled job aggregate every day again. */
function getCoverageReference(services: Services) {
  return getCollection<Coverage>(services, "reportCoverage").doc("dailyCirculation");
}

/** Before the job's first run, this is the empty range between yesterday and today. */
export async function getCoverage(services: Services): Promise<Coverage> {
  const coverage = (await getCoverageReference(services).get()).data();
  if (coverage) return coverage;

  const today = getToday(services);
  return { startDate: today, endDate: addDaysToDate(today, -1), hasEarlierIssues: true };
}

export async function saveCoverage(services: Services, coverage: Coverage): Promise<void> {
  await getCoverageReference(services).set(coverage);
}
