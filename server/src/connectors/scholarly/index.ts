import type { ConnectorDependencies } from "../dependencies";

export type ScholarlyLookup = Record<string, never>;

export function createScholarlyLookup(_dependencies: ConnectorDependencies): ScholarlyLookup {
  return {};
}
