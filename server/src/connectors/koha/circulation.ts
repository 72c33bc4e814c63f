import type { CirculationDesk } from "../library-system/circulation";
import type { ConnectorDependencies } from "../dependencies";
import type { RestClient } from "./rest-client";

export function createCirculationDesk(
  _rest: RestClient,
  _dependencies: ConnectorDependencies
): CirculationDesk {
  return {};
}
