import { initializeApp } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, type Firestore } from "firebase-admin/firestore";
import * as cloudLogger from "firebase-functions/logger";
import { systemClock, type Clock } from "./clock";
import { parseSettings, type Environment, type Settings } from "./config/settings";
import { createKohaConnector } from "./connectors/koha";
import type { LibrarySystem } from "./connectors/library-system";
import type { Logger } from "./logger";

interface Platform {
  settings: Settings;
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  logger: Logger;
}

/** Everything that a controller may use. One instance's concurrent requests share it. */
export interface Services extends Platform {
  library: LibrarySystem;
}

export function createServices(platform: Platform): Services {
  const library = createKohaConnector(platform);
  return {
    ...platform,
    library,
  };
}

export function createFirebaseServices(environment: Environment): Services {
  const settings = parseSettings(environment);
  const app = initializeApp();
  return createServices({
    settings,
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: systemClock,
    logger: cloudLogger,
  });
}
