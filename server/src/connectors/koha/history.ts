import type { LoanHistory } from "../library-system/history";
import type { ConnectorDependencies } from "../dependencies";
import type { RestClient } from "./rest-client";

export function createLoanHistory(
  _rest: RestClient,
  _dependencies: ConnectorDependencies
): LoanHistory {
  return {};
}
