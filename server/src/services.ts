import { initializeApp } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, type Firestore } from "firebase-admin/firestore";
import * as cloudLogger from "firebase-functions/logger";
import { createCatalogueSearch, type CatalogueSearch } from "./catalogue";
import { systemClock } from "./clock";
import { parseSettings, type Environment } from "./config/settings";
import type { ConnectorDependencies } from "./connectors/dependencies";
import { createKohaConnector } from "./connectors/koha";
import type { LibrarySystem } from "./connectors/library-system";
import { createScholarlyLookup, type ScholarlyLookup } from "./connectors/scholarly";
import { createSmsGateway, type SmsGateway } from "./connectors/sms";

export interface Platform extends ConnectorDependencies {
  firestore: Firestore;
  auth: Auth;
}

/** Everything that a controller may use. One instance's concurrent requests share it. */
export interface Services extends Platform {
  library: LibrarySystem;
  catalogue: CatalogueSearch;
  sms: SmsGateway;
  scholarly: ScholarlyLookup;
}

export function createServices(platform: Platform): Services {
  const library = createKohaConnector(platform);
  return {
    ...platform,
    library,
    catalogue: createCatalogueSearch(platform, library),
    sms: createSmsGateway(platform),
    scholarly: createScholarlyLookup(platform),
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
