import {
  loadCatalogueFile,
  saveCatalogueFile,
  type CatalogueFile,
} from "../models/catalogue-file.model";
import { deserializeDatabase, serializeDatabase, type Database } from "./database";
import type { CatalogueDependencies } from "./dependencies";

export async function saveIndexFile(
  dependencies: CatalogueDependencies,
  database: Database
): Promise<CatalogueFile> {
  return saveCatalogueFile(dependencies, await serializeDatabase(database));
}

/** Returns null when a part of `file` has been deleted. */
export async function openIndexFile(
  dependencies: CatalogueDependencies,
  file: CatalogueFile
): Promise<Database | null> {
  const bytes = await loadCatalogueFile(dependencies, file);
  return bytes && deserializeDatabase(bytes);
}
