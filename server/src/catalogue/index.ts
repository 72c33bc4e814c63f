import type { CallableResponse, SearchResult, TitleSummary } from "@lamplight/contracts";
import pLimit from "p-limit";
import type { LibrarySystem } from "../connectors/library-system";
import type { CopyRecord } from "../connectors/library-system/catalogue";
import { Refusal } from "../refusal";
import type { Platform } from "../services";
import { summarizeAvailability, type CopyState } from "./availability";
import type { SearchRequest } from "./index-reader";
import { createLiveIndexProvider } from "./live-index";

const MAX_QUEUED_COPY_READS = 20;

export interface CatalogueSearch {
  search(request: SearchRequest): Promise<CallableResponse<"searchCatalogue">>;
}

function addAvailability(
  title: TitleSummary,
  copies: CopyRecord[],
  heldItemIds: Set<number>
): SearchResult {
  const applyHold = (copy: CopyRecord): CopyState =>
    copy.status === "available" && heldItemIds.has(copy.itemId)
      ? { ...copy, status: "onHold" }
      : copy;
  const ownCopies = copies.filter((copy) => copy.biblioId === title.biblioId);
  return { ...title, ...summarizeAvailability(ownCopies.map(applyHold)) };
}

export function createCatalogueSearch(platform: Platform, library: LibrarySystem): CatalogueSearch {
  const getLiveIndex = createLiveIndexProvider({ ...platform, library });
  const copyReadQueue = pLimit(1);

  /** One request at a time, so that searches during a stock-take cannot hold up the desk. */
  function readLiveCopies(biblioIds: number[]): Promise<CopyRecord[]> {
    if (copyReadQueue.pendingCount >= MAX_QUEUED_COPY_READS) {
      throw new Refusal("BUSY", "Search is busy. Try again in a moment.");
    }
    return copyReadQueue(() => library.catalogue.listCopies(biblioIds));
  }

  return {
    async search(request) {
      const { reader, snapshot, heldItemIds, hasStaleCopies } = await getLiveIndex();
      const { titles, ...matchSummary } = reader.findTitles(request);
      const biblioIds = titles.map((title) => title.biblioId);
      const copies = hasStaleCopies
        ? await readLiveCopies(biblioIds)
        : reader.listCopies(biblioIds);
      const results = titles
        .map((title) => addAvailability(title, copies, heldItemIds))
        // Live copies can contradict the stale ones that the index filtered by.
        .filter((result) => !request.filters.availableOnly || result.available > 0);
      return {
        ...matchSummary,
        isTotalApproximate: hasStaleCopies,
        results,
        itemTypes: snapshot.itemTypes,
      };
    },
  };
}
