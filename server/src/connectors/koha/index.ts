import type { ConnectorDependencies } from "../dependencies";
import type { LibrarySystem } from "../library-system";
import { createMemberAccounts } from "./accounts";
import { createCatalogueSource } from "./catalogue";
import { createCirculationDesk } from "./circulation";
import { createLoanHistory } from "./history";
import { createMemberDirectory } from "./members";
import { createRestClient } from "./rest-client";

/** Connects to stock Koha 24.05 or later, with no plugin. */
export function createKohaConnector(dependencies: ConnectorDependencies): LibrarySystem {
  const rest = createRestClient(dependencies.settings, dependencies.clock);
  return {
    members: createMemberDirectory(rest, dependencies),
    accounts: createMemberAccounts(rest, dependencies),
    catalogue: createCatalogueSource(rest, dependencies),
    circulation: createCirculationDesk(rest, dependencies),
    history: createLoanHistory(rest, dependencies),
  };
}
