import type { Session } from "../models/session.model";
import type { Services } from "../services";

export interface CallContext extends Services {
  /** The caller's IP address. A whole campus can share one. */
  clientAddress: string;
}

export interface SessionContext extends CallContext {
  session: Session;
}
