import type { ConnectorDependencies } from "../dependencies";

export type SmsGateway = Record<string, never>;

export function createSmsGateway(_dependencies: ConnectorDependencies): SmsGateway {
  return {};
}
