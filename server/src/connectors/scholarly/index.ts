import type { ConnectorDependencies } from "../dependencies";
import { findCrossrefWork } from "./crossref";
import { findOpenLibraryWork } from "./open-library";
import type { Work } from "./work";

const DOI_PREFIX = "10.";

export interface ScholarlyLookup {
  /** `isbnOrDoi` must be normalised. Returns null on a miss, or throws LookupUnavailableError. */
  findWork(isbnOrDoi: string): Promise<Work | null>;
}

export function createScholarlyLookup({ settings }: ConnectorDependencies): ScholarlyLookup {
  return {
    findWork: (isbnOrDoi) =>
      isbnOrDoi.startsWith(DOI_PREFIX)
        ? findCrossrefWork(isbnOrDoi, settings)
        : findOpenLibraryWork(isbnOrDoi, settings),
  };
}
