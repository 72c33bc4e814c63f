import type { Clock } from "../clock";
import type { Settings } from "../config/settings";
import type { Logger } from "../logger";

export interface ConnectorDependencies {
  settings: Settings;
  clock: Clock;
  logger: Logger;
}
