import type { Clock } from "../../clock";
import type { Settings } from "../../config/settings";
import type { Logger } from "../../logger";
import type { LibrarySystem } from "../library-system";
import { createMemberAccounts } from "./accounts";
import { createMemberDirectory } from "./members";
import { createRestClient } from "./rest-client";

interface KohaDependencies {
  settings: Settings;
  clock: Clock;
  logger: Logger;
}

/** Connects to stock Koha 24.05 or later, with no plugin. */
export function createKohaConnector({ settings, clock }: KohaDependencies): LibrarySystem {
  const rest = createRestClient(settings, clock);
  return {
    members: createMemberDirectory(rest, settings),
    accounts: createMemberAccounts(rest, settings),
  };
}
