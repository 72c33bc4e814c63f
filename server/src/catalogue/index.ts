import type { LibrarySystem } from "../connectors/library-system";
import type { Platform } from "../services";

export type CatalogueSearch = Record<string, never>;

export function createCatalogueSearch(
  _platform: Platform,
  _library: LibrarySystem
): CatalogueSearch {
  return {};
}
