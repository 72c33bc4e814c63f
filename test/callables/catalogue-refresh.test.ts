import { afterEach, assert, beforeEach, describe, expect, it } from "vitest";
import type { KohaStandIn } from "../../dev/koha";
import { startTestBackend, type TestBackend, type TestUser } from "../support/backend";
import { expireSearchCache, harvestCatalogue } from "../support/catalogue";
import { isRealKoha, type TitleFixture } from "../support/fixtures";

const HOUR_MS = 3_600_000;

let backend: TestBackend;
let standIn: KohaStandIn;
let student: TestUser;

function searchAtlas(availableOnly = false) {
  expireSearchCache(backend);
  return student.call("searchCatalogue", { query: "atlas", filters: { availableOnly } });
}

async function createIndexedAtlas(copyCount: number): Promise<TitleFixture> {
  const title = await backend.fixtures.createTitle({ title: "Atlas", copies: copyCount });
  backend.clock.advance({ minutes: 1 });
  await harvestCatalogue(backend);
  await searchAtlas();
  return title;
}

async function changeCopies(copyCount: number, isLost: boolean): Promise<void> {
  const { items } = await createIndexedAtlas(copyCount);
  for (const item of items) await backend.fixtures.updateItem(item, { isLost });
}

describe.skipIf(isRealKoha)("the refresh before a search", () => {
  beforeEach(async () => {
    backend = await startTestBackend();
    assert(backend.standIn);
    standIn = backend.standIn;
    student = await backend.createUser({ role: "student" });
  });
  afterEach(() => backend.close());

  it("is shared by the searches of 2 s", async () => {
    await createIndexedAtlas(1);
    expireSearchCache(backend);
    backend.clock.freeze();
    standIn.requests.clear();

    await Promise.all(Array.from({ length: 30 }, () => student.call("searchCatalogue", {})));

    const requestNames = standIn.requests.list().map(({ name }) => name);
    expect(requestNames.toSorted()).toEqual(["GET /holds", "GET /items"]);
  });

  it.each([-1, 1])("shows an issue when Koha's clock differs from ours by %i h", async (hours) => {
    standIn.advanceClock(hours * HOUR_MS);
    const { items } = await createIndexedAtlas(1);
    await backend.fixtures.createLoan({ member: student, item: items[0] });
    expect((await searchAtlas()).results).toMatchObject([{ available: 0 }]);
  });

  it.each(["fail", "disconnect"] as const)(
    "shows no old counts when Koha's requests %s",
    async (effect) => {
      await createIndexedAtlas(1);
      standIn.faults.add({ effect });
      expireSearchCache(backend);
      expect((await student.getRefusal("searchCatalogue", {})).code).toBe("LIBRARY_UNAVAILABLE");
    }
  );

  it("keeps the total exact when the harvest directly follows a bulk import", async () => {
    await backend.fixtures.createTitle({ title: "Atlas", copies: 300 });
    await harvestCatalogue(backend);
    expect((await searchAtlas()).isTotalApproximate).toBe(false);
  });

  it("keeps the total exact at 200 changes", async () => {
    await changeCopies(200, true);
    expect(await searchAtlas(true)).toMatchObject({ total: 0, isTotalApproximate: false });
  });

  it("reads the page's copies live past 200 changes, and marks the total approximate", async () => {
    await changeCopies(201, true);
    expect(await searchAtlas()).toMatchObject({
      isTotalApproximate: true,
      results: [{ available: 0, total: 201 }],
    });
  });

  it("lists no unavailable title under available only past 200 changes", async () => {
    await changeCopies(201, true);
    expect((await searchAtlas(true)).results).toEqual([]);
  });

  it("reads one page of copies at a time past 200 changes", async () => {
    await changeCopies(201, true);
    backend.clock.freeze();
    await searchAtlas();
    standIn.faults.add({ effect: "delay", delayMs: 10 });
    standIn.requests.clear();

    await Promise.all(Array.from({ length: 10 }, () => student.call("searchCatalogue", {})));

    expect(standIn.requests.peakInFlight).toBe(1);
  });

  it.each([
    ["altered", true, 0],
    ["only touched", false, 201],
  ])(
    "is exact again after the next sync when 201 copies were %s",
    async (_kind, isLost, available) => {
      await changeCopies(201, isLost);
      expect((await searchAtlas()).isTotalApproximate).toBe(true);

      backend.clock.advance({ minutes: 1 });
      await backend.runJob("syncCatalogue");

      expect(await searchAtlas()).toMatchObject({
        isTotalApproximate: false,
        results: [{ available }],
      });
    }
  );
});
