import { randomBytes } from "node:crypto";
import {
  loadCatalogueFile,
  saveCatalogueFile,
} from "@lamplight/server/models/catalogue-file.model";
import { acquireSyncLease, getCatalogueState } from "@lamplight/server/models/catalogue.model";
import { afterEach, assert, beforeEach, describe, expect, it, vi } from "vitest";
import type { KohaStandIn } from "../../dev/koha";
import type { ReceivedRequest } from "../../dev/network/request-log";
import { startTestBackend, type TestBackend, type TestUser } from "../support/backend";
import { expireSearchCache } from "../support/catalogue";
import { isRealKoha, type TitleFixture } from "../support/fixtures";

let backend: TestBackend;
let standIn: KohaStandIn;
let student: TestUser;

function runNextSync(): Promise<void> {
  backend.clock.advance({ minutes: 5 });
  return backend.runJob("syncCatalogue");
}

async function countResults(query: string): Promise<number> {
  expireSearchCache(backend);
  return (await student.call("searchCatalogue", { query })).total;
}

function createAtlases(titleCount: number): Promise<TitleFixture[]> {
  return Promise.all(
    Array.from({ length: titleCount }, () => backend.fixtures.createTitle({ title: "Atlas" }))
  );
}

function replaceStoredRecord({ biblioId }: TitleFixture, metadata: string): void {
  const { biblios } = standIn.database;
  biblios.update(biblios.getById(Number(biblioId)), { metadata });
}

async function getSnapshotFileId() {
  return (await getCatalogueState(backend.getServices())).snapshot?.file.fileId;
}

const isLaterTitleBatch = ({ name, query }: ReceivedRequest) =>
  name === "GET /biblios" && !query.q.includes('">":0');

describe.skipIf(isRealKoha)("syncCatalogue", () => {
  beforeEach(async () => {
    backend = await startTestBackend();
    assert(backend.standIn);
    standIn = backend.standIn;
    backend.clock.freeze("2027-03-10T12:00:00+05:30");
    student = await backend.createUser({ role: "student" });
  });
  afterEach(() => backend.close());

  it("leaves search saying that the catalogue is being prepared until the first harvest ends", async () => {
    await createAtlases(1);
    standIn.faults.add({ match: "GET /item_types", effect: "disconnect" });
    await expect(runNextSync()).rejects.toThrow("connection error");

    expect(await student.getRefusal("searchCatalogue", { query: "atlas" })).toEqual({
      code: "CATALOGUE_PREPARING",
      message: "The catalogue is being prepared. Try again in a few minutes.",
    });
  });

  it("sends one request at a time", async () => {
    await createAtlases(450);
    standIn.faults.add({ effect: "delay", delayMs: 10 });
    standIn.requests.clear();
    await runNextSync();
    expect(standIn.requests.peakInFlight).toBe(1);
  });

  it("adds a new title at the next run", async () => {
    await runNextSync();
    expect(await countResults("atlas")).toBe(0);

    await createAtlases(1);
    await runNextSync();
    expect(await countResults("atlas")).toBe(1);
  });

  it.each([
    ["a new title", { title: "Gazetteer" }, "gazetteer", 1],
    ["the loss of the old title", { title: "Gazetteer" }, "atlas", 0],
    ["an edit to only a subject", { subjects: ["Cartography"] }, "cartography", 1],
    ["suppression", { isSuppressed: true }, "atlas", 0],
  ])("applies %s to an indexed record", async (_kind, changes, query, expectedCount) => {
    const [title] = await createAtlases(1);
    backend.clock.advance({ hours: 1 });
    await runNextSync();

    await backend.fixtures.updateTitle(title, changes);
    await runNextSync();

    expect(await countResults(query)).toBe(expectedCount);
  });

  it("adds a title that Koha committed minutes after stamping it", async () => {
    await runNextSync();
    standIn.advanceClock(-180_000);
    await createAtlases(1);
    standIn.advanceClock(180_000);

    await runNextSync();

    expect(await countResults("atlas")).toBe(1);
  });

  it("removes a deleted title and a deleted copy at the nightly harvest", async () => {
    const [deletedTitle, keptTitle] = await createAtlases(2);
    await runNextSync();
    await backend.fixtures.deleteTitle(deletedTitle);
    await backend.fixtures.deleteItem(keptTitle.items[0]);

    backend.clock.freeze("2027-03-11T02:00:00+05:30");
    await runNextSync();

    const { results } = await student.call("searchCatalogue", { query: "atlas" });
    expect(results).toMatchObject([{ biblioId: Number(keptTitle.biblioId), total: 0 }]);
  });

  it("keeps the whole snapshot when the nightly harvest fails halfway", async () => {
    await createAtlases(250);
    await runNextSync();
    backend.clock.advance({ days: 1 });
    standIn.faults.add({ match: isLaterTitleBatch, effect: "fail" });

    await expect(runNextSync()).rejects.toThrow("status 500");

    expect(await countResults("atlas")).toBe(250);
  });

  it("resumes a failed harvest without reading the finished batches again", async () => {
    await createAtlases(250);
    standIn.faults.add({ match: isLaterTitleBatch, effect: "disconnect", times: 1 });
    await expect(runNextSync()).rejects.toThrow("connection error");
    standIn.requests.clear();

    await runNextSync();

    expect(standIn.requests.count("GET /biblios")).toBe(1);
    expect(await countResults("atlas")).toBe(250);
  });

  it("stops at its time limit and continues in the next run", async () => {
    await createAtlases(250);
    const { catalogue } = backend.getServices().library;
    const { readTitleBatch } = catalogue;
    vi.spyOn(catalogue, "readTitleBatch").mockImplementationOnce((request) => {
      backend.clock.advance({ minutes: 4 });
      return readTitleBatch(request);
    });

    await runNextSync();
    expect(await getSnapshotFileId()).toBeUndefined();

    await runNextSync();
    expect(await countResults("atlas")).toBe(250);
  });

  it.each([
    ["fails its whole page in Koha", "not a record"],
    ["has no id", JSON.stringify({ leader: "", fields: [["245", "10", "a", "Atlas"]] })],
  ])("logs and skips each record that %s", async (_kind, metadata) => {
    const titles = await createAtlases(250);
    for (const index of [0, 57, 58, 249]) replaceStoredRecord(titles[index], metadata);

    await runNextSync();

    expect(await countResults("atlas")).toBe(246);
    expect(backend.logs.filter((line) => line.includes("Skipped an unreadable"))).toHaveLength(4);
  });

  it("loses no record to a passing server error", async () => {
    await createAtlases(250);
    standIn.faults.add({ match: "GET /biblios", effect: "fail", times: 1 });
    await runNextSync();
    expect(await countResults("atlas")).toBe(250);
  });

  it("keeps the snapshot file when nothing has changed", async () => {
    await createAtlases(1);
    await backend.runJob("syncCatalogue");
    const fileId = await getSnapshotFileId();

    await runNextSync();

    expect(await getSnapshotFileId()).toBe(fileId);
  });

  it("deletes a replaced snapshot file one run later", async () => {
    await runNextSync();
    await createAtlases(1);
    await runNextSync();
    const chunks = backend.firestore.collection("catalogueChunks");
    expect(await chunks.listDocuments()).toHaveLength(2);

    await runNextSync();
    expect(await chunks.listDocuments()).toHaveLength(1);
  });

  it("rebuilds a snapshot whose file was deleted", async () => {
    await createAtlases(1);
    backend.clock.advance({ hours: 1 });
    await runNextSync();
    await backend.firestore.recursiveDelete(backend.firestore.collection("catalogueChunks"));

    await runNextSync();

    expect(await countResults("atlas")).toBe(1);
  });

  it("ignores a snapshot of another format version", async () => {
    await runNextSync();
    await backend.firestore.doc("catalogue/state").update({ formatVersion: 0 });
    expect((await student.getRefusal("searchCatalogue", {})).code).toBe("CATALOGUE_PREPARING");
  });

  it("waits for the lease of another run to expire", async () => {
    await acquireSyncLease(backend.getServices(), 9 * 60_000);

    await runNextSync();
    expect(await getSnapshotFileId()).toBeUndefined();

    await runNextSync();
    expect(await getSnapshotFileId()).toBeDefined();
  });

  it("stores a file that is larger than one Firestore commit", async () => {
    const content = randomBytes(11_000_000);
    const file = await saveCatalogueFile(backend, content);
    expect((await loadCatalogueFile(backend, file))?.equals(content)).toBe(true);
  });
});
