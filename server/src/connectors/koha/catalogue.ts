import type { CatalogueSource } from "../library-system/catalogue";
import type { ConnectorDependencies } from "../dependencies";
import type { RestClient } from "./rest-client";

export function createCatalogueSource(
  _rest: RestClient,
  _dependencies: ConnectorDependencies
): CatalogueSource {
  return {};
}
