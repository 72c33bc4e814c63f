import { beforeAll, describe, expect, it } from "vitest";
import { expireSearchCache, HARVEST_TIMEOUT_MS, harvestCatalogue } from "../support/catalogue";
import { createUniqueWord, type TitleFixture } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { fixtures } = backend;
const student = await backend.createUser({ role: "student" });

async function createIndexedTitle(copyCount: number): Promise<TitleFixture> {
  const title = await fixtures.createTitle({ title: createUniqueWord(), copies: copyCount });
  await harvestCatalogue(backend);
  await searchTitle(title);
  return title;
}

function searchTitle({ title }: TitleFixture, availableOnly = false) {
  expireSearchCache(backend);
  return student.call("searchCatalogue", { query: title, filters: { availableOnly } });
}

async function getResult(title: TitleFixture) {
  return (await searchTitle(title)).results[0];
}

beforeAll(() => harvestCatalogue(backend), HARVEST_TIMEOUT_MS);

describe("availability between harvests", () => {
  it("shows an issue made in Koha", async () => {
    const title = await createIndexedTitle(2);
    await fixtures.createLoan({ member: student, item: title.items[0] });
    expect(await getResult(title)).toMatchObject({ available: 1, total: 2 });
  });

  it("shows a return made in Koha", async () => {
    const title = await createIndexedTitle(1);
    await fixtures.createLoan({ member: student, item: title.items[0] });
    expect(await getResult(title)).toMatchObject({ available: 0 });

    await fixtures.returnLoan(title.items[0]);
    expect(await getResult(title)).toMatchObject({ available: 1, nextDueDate: null });
  });

  it("gives the earliest due date", async () => {
    const title = await createIndexedTitle(2);
    await fixtures.createLoan({ member: student, item: title.items[0], daysLate: -9 });
    const loan = await fixtures.createLoan({ member: student, item: title.items[1], daysLate: -3 });
    expect(await getResult(title)).toMatchObject({ available: 0, nextDueDate: loan.dueDate });
  });

  it.each(["isLost", "isWithdrawn", "isNotForLoan"])(
    "does not count a copy with %s as available",
    async (flag) => {
      const title = await createIndexedTitle(2);
      await fixtures.updateItem(title.items[0], { [flag]: true });
      expect(await getResult(title)).toMatchObject({ available: 1, total: 2 });
    }
  );

  it("does not count a copy while it is set aside for a hold", async () => {
    const title = await createIndexedTitle(1);
    await fixtures.placeHold({ member: student, title, waitingItem: title.items[0] });
    expect(await getResult(title)).toMatchObject({ available: 0 });

    await fixtures.cancelHolds(title);
    expect(await getResult(title)).toMatchObject({ available: 1 });
  });

  it("leaves a title whose only copy is held out of an available-only total", async () => {
    const title = await createIndexedTitle(1);
    await fixtures.placeHold({ member: student, title, waitingItem: title.items[0] });
    expect((await searchTitle(title, true)).total).toBe(0);
  });
});
