import type { KohaStandIn } from "../koha";
import { runFinesJob } from "../koha/operations/fines";
import { addSampleCatalogue } from "./catalogue";
import { addTermHistory } from "./history";
import { addOtherMembers, addSampleAccounts } from "./members";
import { runBeforeTerm } from "./run-at";
import { addScenarios } from "./scenarios";

export { addCatalogueFile } from "./catalogue-file";

/** Fills an empty stand-in with the college that dev/README.md describes, dated from today. */
export function seedSampleCollege(standIn: KohaStandIn): void {
  const { database } = standIn;
  runBeforeTerm(standIn, () => addSampleCatalogue(database));
  addSampleAccounts(database);
  addTermHistory(standIn, addOtherMembers(database));
  addScenarios(standIn);
  runFinesJob(database);
}
