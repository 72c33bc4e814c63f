import type { ConnectorDependencies } from "../dependencies";
import type { CirculationDesk } from "../library-system/circulation";
import { createDeskLookups } from "./desk-lookups";
import { createIssueDesk } from "./issues";
import { createLoanReader } from "./loans";
import { createRenewalDesk } from "./renewals";
import type { RestClient } from "./rest-client";
import { createReturnDesk } from "./returns";

export function createCirculationDesk(
  rest: RestClient,
  dependencies: ConnectorDependencies
): CirculationDesk {
  const { settings } = dependencies;
  const loans = createLoanReader(rest, settings.LIBRARY_TIME_ZONE);
  return {
    ...loans,
    ...createDeskLookups(rest),
    ...createIssueDesk(rest, loans, settings),
    ...createRenewalDesk(rest, settings.LIBRARY_TIME_ZONE),
    ...createReturnDesk(rest, dependencies),
  };
}
