import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { constants, gunzip, gzip } from "node:zlib";
import type { Services } from "../services";
import { getCollection } from "./collection";

// A document holds 1 MiB.
const CHUNK_BYTE_COUNT = 1_000_000;
const ZLIB_OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: CHUNK_BYTE_COUNT };

type Store = Pick<Services, "firestore">;

/** Names an immutable compressed file that is split over documents. */
export interface CatalogueFile {
  fileId: string;
  chunkCount: number;
}

function getChunks(store: Store) {
  return getCollection<{ bytes: Buffer }>(store, "catalogueChunks");
}

function listChunkReferences(store: Store, { fileId, chunkCount }: CatalogueFile) {
  return Array.from({ length: chunkCount }, (_, index) =>
    getChunks(store).doc(`${fileId}_${index}`)
  );
}

export async function saveCatalogueFile(store: Store, content: Uint8Array): Promise<CatalogueFile> {
  const bytes = await promisify(gzip)(content, ZLIB_OPTIONS);
  const file = { fileId: randomUUID(), chunkCount: Math.ceil(bytes.length / CHUNK_BYTE_COUNT) };
  // Each chunk has its own commit, because a commit holds 10 MiB.
  for (const [index, reference] of listChunkReferences(store, file).entries()) {
    const offset = index * CHUNK_BYTE_COUNT;
    await reference.set({ bytes: bytes.subarray(offset, offset + CHUNK_BYTE_COUNT) });
  }
  return file;
}

/** Returns null when a chunk has been deleted. */
export async function loadCatalogueFile(store: Store, file: CatalogueFile): Promise<Buffer | null> {
  const documents = await Promise.all(listChunkReferences(store, file).map((chunk) => chunk.get()));
  const chunks = documents.flatMap((document) => document.data()?.bytes ?? []);
  if (chunks.length < file.chunkCount) return null;
  return promisify(gunzip)(Buffer.concat(chunks), ZLIB_OPTIONS);
}

export async function deleteCatalogueFilesExcept(
  store: Store,
  keptFiles: CatalogueFile[]
): Promise<void> {
  const references = await getChunks(store).listDocuments();
  const unusedReferences = references.filter(
    ({ id }) => !keptFiles.some(({ fileId }) => id.startsWith(fileId))
  );
  await Promise.all(unusedReferences.map((reference) => reference.delete()));
}
