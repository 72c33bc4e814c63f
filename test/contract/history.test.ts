import { describe, expect, it } from "vitest";
import { isRealKoha, type ItemFixture, type MemberReference } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { fixtures } = backend;
const { history } = backend.getServices().library;
const borrower = await fixtures.createMember({ role: "faculty" });

const FIRST_PAGE = { page: 1, pageSize: 2 };

/** A real Koha holds other loans on the same day, so only the copy's own events are compared. */
async function listEventTimes(
  method: "listIssues" | "listReturns",
  date: string,
  item: ItemFixture
) {
  const { events } = await history[method](date);
  return events.filter(({ itemId }) => itemId === Number(item.itemId)).map(({ at }) => at);
}

async function createFinishedLoan(
  item: ItemFixture,
  date: string,
  member: MemberReference = borrower
) {
  await fixtures.createLoan({ member, item, issuedAt: `${date}T10:00:00+05:30` });
  await fixtures.returnLoan(item, { returnedAt: `${date}T15:00:00+05:30` });
}

describe("listIssues", () => {
  it.each([
    { issuedAt: "2026-02-03T00:00:00+05:30", adjacentDate: "2026-02-02" },
    { issuedAt: "2026-02-03T23:59:59+05:30", adjacentDate: "2026-02-04" },
  ])("lists an issue at $issuedAt on its library date only", async ({ issuedAt, adjacentDate }) => {
    const item = await fixtures.createItem();
    await fixtures.createLoan({ member: borrower, item, issuedAt });

    expect(await listEventTimes("listIssues", "2026-02-03", item)).toEqual([new Date(issuedAt)]);
    expect(await listEventTimes("listIssues", adjacentDate, item)).toEqual([]);
  });

  it("lists an issue that has since been returned", async () => {
    const item = await fixtures.createItem();
    await createFinishedLoan(item, "2026-02-05");

    expect(await listEventTimes("listIssues", "2026-02-05", item)).toEqual([
      new Date("2026-02-05T10:00:00+05:30"),
    ]);
  });

  it("lists an issue of a deleted copy with no item id", async () => {
    const countWithoutItem = async () =>
      (await history.listIssues("2026-02-06")).events.filter(({ itemId }) => itemId === null)
        .length;
    const countBefore = await countWithoutItem();
    const item = await fixtures.createItem();
    await createFinishedLoan(item, "2026-02-06");

    await fixtures.deleteItem(item);

    expect(await countWithoutItem()).toBe(countBefore + 1);
  });

  it.skipIf(isRealKoha)("reads every page of a day with 1,001 issues", async () => {
    const item = await fixtures.createItem();
    for (let index = 0; index < 1001; index++) await createFinishedLoan(item, "2026-02-07");

    expect((await history.listIssues("2026-02-07")).events).toHaveLength(1001);
  });
});

describe("listReturns", () => {
  it("lists a return on the day of the return, not of the issue", async () => {
    const item = await fixtures.createItem();
    const returnedAt = new Date("2026-02-10T00:10:00+05:30");
    await fixtures.createLoan({ member: borrower, item, issuedAt: "2026-02-09T10:00:00+05:30" });
    await fixtures.returnLoan(item, { returnedAt });

    expect(await listEventTimes("listReturns", "2026-02-10", item)).toEqual([returnedAt]);
    expect(await listEventTimes("listReturns", "2026-02-09", item)).toEqual([]);
  });
});

describe("a loan of a deleted member", () => {
  async function createDeletedMemberLoan(date: string) {
    const member = await fixtures.createMember({ role: "student" });
    const item = await fixtures.createItem();
    await createFinishedLoan(item, date, member);
    await fixtures.deleteMember(member);
    return item;
  }

  it.each(["listIssues", "listReturns"] as const)("is unitemized in %s", async (method) => {
    const before = await history[method]("2026-02-11");

    await createDeletedMemberLoan("2026-02-11");

    expect(await history[method]("2026-02-11")).toEqual({
      events: before.events,
      unitemizedCount: before.unitemizedCount + 1,
    });
  });

  it("is unitemized in getItemHistory", async () => {
    const item = await createDeletedMemberLoan("2026-02-12");
    await createFinishedLoan(item, "2026-02-13");

    expect(await history.getItemHistory(Number(item.itemId), FIRST_PAGE)).toMatchObject({
      loans: [{ issueDate: "2026-02-13" }],
      totalCount: 2,
      unitemizedCount: 1,
    });
  });
});

describe("hasIssuesBefore", () => {
  it("is true on the day after an issue", async () => {
    await createFinishedLoan(await fixtures.createItem(), "2026-01-20");

    expect(await history.hasIssuesBefore("2026-01-21")).toBe(true);
  });

  it("is false before the first issue", async () => {
    expect(await history.hasIssuesBefore("2000-01-01")).toBe(false);
  });
});

describe("getItemHistory", () => {
  it("describes a finished loan", async () => {
    const item = await fixtures.createItem();
    const loan = await fixtures.createLoan({
      member: borrower,
      item,
      issuedAt: "2026-02-16T00:30:00+05:30",
      dueDate: "2026-03-02",
    });
    await fixtures.returnLoan(item, { returnedAt: "2026-02-20T00:30:00+05:30" });

    const { loans } = await history.getItemHistory(Number(item.itemId), FIRST_PAGE);

    expect(loans).toEqual([
      {
        loanId: Number(loan.loanId),
        memberId: borrower.memberId,
        issueDate: "2026-02-16",
        dueDate: "2026-03-02",
        returnDate: "2026-02-20",
      },
    ]);
  });

  it("pages from the open loan back to the earliest issue", async () => {
    const item = await fixtures.createItem();
    for (const date of ["2026-02-24", "2026-02-23", "2026-02-25"])
      await createFinishedLoan(item, date);
    await fixtures.createLoan({ member: borrower, item, issuedAt: "2026-02-26T10:00:00+05:30" });

    const first = await history.getItemHistory(Number(item.itemId), FIRST_PAGE);
    const second = await history.getItemHistory(Number(item.itemId), { ...FIRST_PAGE, page: 2 });

    expect(first).toMatchObject({
      loans: [
        { issueDate: "2026-02-26", returnDate: null },
        { issueDate: "2026-02-25" },
        { issueDate: "2026-02-24" },
      ],
      hasNextPage: true,
      totalCount: 4,
    });
    expect(second).toMatchObject({ loans: [{ issueDate: "2026-02-23" }], hasNextPage: false });
  });
});

describe("getBiblioIds", () => {
  it("maps each copy to its title and leaves out a deleted copy", async () => {
    const { biblioId, items } = await fixtures.createTitle({ copies: 2 });
    await fixtures.deleteItem(items[1]);

    const biblioIds = await history.getBiblioIds(items.map(({ itemId }) => Number(itemId)));

    expect([...biblioIds]).toEqual([[Number(items[0].itemId), Number(biblioId)]]);
  });
});

describe("listTitles", () => {
  it("gives the title and author without cataloguing punctuation", async () => {
    const { biblioId } = await fixtures.createTitle({ title: "Optics /", author: "Ghatak, Ajoy," });

    expect(await history.listTitles([Number(biblioId)])).toEqual([
      { biblioId: Number(biblioId), title: "Optics", author: "Ghatak, Ajoy" },
    ]);
  });

  it("leaves out a deleted title", async () => {
    const title = await fixtures.createTitle();
    await fixtures.deleteTitle(title);

    expect(await history.listTitles([Number(title.biblioId)])).toEqual([]);
  });
});
