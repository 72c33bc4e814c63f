import { describe, expect, it } from "vitest";
import type { TitleFixture } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const MAX_CHANGE_COUNT = 1000;

const backend = await setUpBackend();
const { fixtures } = backend;
const { catalogue } = backend.getServices().library;
const member = await fixtures.createMember({ role: "faculty" });

const getBiblioId = (title: TitleFixture) => Number(title.biblioId);
const listItemIds = (title: TitleFixture) => title.items.map((item) => Number(item.itemId));

async function getFutureCursor(): Promise<Date> {
  return new Date((await catalogue.getChangeCursor()).getTime() + 60_000);
}

describe("titles", () => {
  it("reads a record in any script", async () => {
    const title = await fixtures.createTitle({
      title: "Yaśodharā",
      originalScript: { title: "यशोधरा" },
      subjects: ["தமிழ் இலக்கியம்"],
    });
    expect(await catalogue.findTitle(getBiblioId(title))).toMatchObject({
      biblioId: getBiblioId(title),
      title: "Yaśodharā",
      originalTitle: "यशोधरा",
      subjects: ["தமிழ் இலக்கியம்"],
      itemType: "BK",
      isSuppressed: false,
    });
  });

  it("finds no deleted title", async () => {
    const title = await fixtures.createTitle();
    await fixtures.deleteTitle(title);
    expect(await catalogue.findTitle(getBiblioId(title))).toBeNull();
  });

  it("starts a batch after the given id, with the record that findTitle gives", async () => {
    const biblioId = getBiblioId(await fixtures.createTitle({ title: "धर्मपद" }));
    const { rows } = await catalogue.readTitleBatch({ afterId: biblioId - 1, changedSince: null });
    expect(rows[0]).toEqual(await catalogue.findTitle(biblioId));
  });

  it("lists a title that was edited after the cursor", async () => {
    const title = await fixtures.createTitle();
    const changedSince = await catalogue.getChangeCursor();
    await fixtures.updateTitle(title, { subjects: ["Cartography"] });

    const { rows } = await catalogue.readTitleBatch({
      afterId: getBiblioId(title) - 1,
      changedSince,
    });

    expect(rows[0]).toMatchObject({ biblioId: getBiblioId(title), subjects: ["Cartography"] });
  });

  it("lists no title that was edited before the cursor", async () => {
    await fixtures.createTitle();
    const batch = await catalogue.readTitleBatch({
      afterId: 0,
      changedSince: await getFutureCursor(),
    });
    expect(batch).toEqual({ rows: [], nextAfterId: null });
  });
});

describe("copies", () => {
  it("starts a batch after the given id", async () => {
    const title = await fixtures.createTitle();
    const [itemId] = listItemIds(title);
    const { rows } = await catalogue.readCopyBatch({ afterId: itemId - 1, changedSince: null });
    expect(rows[0]).toEqual({
      itemId,
      biblioId: getBiblioId(title),
      itemType: "BK",
      status: "available",
      dueDate: null,
    });
  });

  it("lists the copies of several titles", async () => {
    const titles = [await fixtures.createTitle({ copies: 2 }), await fixtures.createTitle()];
    const copies = await catalogue.listCopies(titles.map(getBiblioId));
    expect(new Set(copies.map((copy) => copy.itemId))).toEqual(
      new Set(titles.flatMap(listItemIds))
    );
  });

  it("treats a copy of a not-for-loan item type as not for loan", async () => {
    const title = await fixtures.createTitle({ itemType: "REF" });
    expect(await catalogue.listCopies([getBiblioId(title)])).toMatchObject([
      { status: "notForLoan" },
    ]);
  });

  it("reports an issue made in the same second as the cursor", async () => {
    const item = await fixtures.createItem();
    const cursor = await catalogue.getChangeCursor();
    const { dueDate } = await fixtures.createLoan({ member, item });

    const { copies } = await catalogue.getCopyChanges(cursor, MAX_CHANGE_COUNT);

    expect(copies).toContainEqual(
      expect.objectContaining({ itemId: Number(item.itemId), status: "onLoan", dueDate })
    );
  });

  it("lists no changes when there are more than maxCount", async () => {
    const cursor = await catalogue.getChangeCursor();
    await fixtures.createTitle({ copies: 3 });
    expect((await catalogue.getCopyChanges(cursor, 2)).copies).toBeNull();
  });

  it("counts no change made before the cursor", async () => {
    await fixtures.createItem();
    expect(await catalogue.countChangedCopies(await getFutureCursor())).toBe(0);
  });

  it("reports only the copy that a hold has claimed", async () => {
    const title = await fixtures.createTitle({ copies: 2 });
    await fixtures.placeHold({ member, title, waitingItem: title.items[0] });
    await fixtures.placeHold({ member: await fixtures.createMember({ role: "student" }), title });

    const heldItemIds = await catalogue.listHeldItemIds();

    expect(listItemIds(title).map((itemId) => heldItemIds.includes(itemId))).toEqual([true, false]);
  });
});

describe("listCopyDetails", () => {
  it("gives each copy's barcode, status and due date", async () => {
    const title = await fixtures.createTitle({ copies: 2 });
    const [shelvedItem, lentItem] = title.items;
    await fixtures.createLoan({ member, item: lentItem, dueDate: "2099-01-15" });

    expect(await catalogue.listCopyDetails(getBiblioId(title))).toMatchObject([
      { barcode: shelvedItem.barcode, status: "available", dueDate: null },
      { barcode: lentItem.barcode, status: "onLoan", dueDate: "2099-01-15" },
    ]);
  });
});

describe("item types", () => {
  it("lists them with the library's own names", async () => {
    expect(await catalogue.listItemTypes()).toContainEqual({ code: "BK", name: "Books" });
  });
});
