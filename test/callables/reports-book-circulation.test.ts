import { REPORT_PAGE_SIZE } from "@lamplight/contracts";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { startTestBackend, type TestBackend } from "../support/backend";
import { isRealKoha, type ItemReference } from "../support/fixtures";

const TODAY = "2026-09-20";
const SEPTEMBER = { startDate: "2026-09-01", endDate: "2026-09-30" };

// The job reads a library's whole history, so each test starts with an empty library.
let backend: TestBackend;
beforeEach(async () => {
  backend = await startTestBackend();
  backend.clock.freeze(`${TODAY}T18:00:00+05:30`);
});
afterEach(() => backend.close());

const runAggregation = () => backend.runJob("aggregateCirculation");

async function getReport(request: Partial<typeof SEPTEMBER> & { page?: number } = {}) {
  const staff = await backend.createUser({ role: "staff" });
  return staff.call("getBookCirculation", { ...SEPTEMBER, ...request });
}

/** Lends `item` to one new member on each of `dates`, and returns that member. */
async function createLoans(item: ItemReference, dates: string[]) {
  const member = await backend.fixtures.createMember({ role: "student" });
  for (const date of dates) {
    await backend.fixtures.createLoan({ member, item, issuedAt: `${date}T10:00:00+05:30` });
    await backend.fixtures.returnLoan(item, { returnedAt: `${date}T15:00:00+05:30` });
  }
  return member;
}

describe.skipIf(isRealKoha)("getBookCirculation", () => {
  it("ranks titles by the issues of all their copies", async () => {
    const optics = await backend.fixtures.createItem({ title: "Optics" });
    const algebra = await backend.fixtures.createTitle({ title: "Algebra", copies: 2 });
    await createLoans(optics, ["2026-09-15", "2026-09-16"]);
    await createLoans(algebra.items[0], ["2026-09-15", "2026-09-17"]);
    await createLoans(algebra.items[1], ["2026-09-17"]);
    await runAggregation();

    expect(await getReport()).toMatchObject({
      issues: 5,
      titleCount: 2,
      uncountedDays: 0,
      titles: [
        { rank: 1, title: "Algebra", issues: 3 },
        { rank: 2, title: "Optics", issues: 2 },
      ],
    });
  });

  it("covers both ends of the range and nothing outside it", async () => {
    const dates = ["2026-09-14", "2026-09-15", "2026-09-17", "2026-09-18", TODAY];
    await createLoans(await backend.fixtures.createItem(), dates);
    await runAggregation();

    const report = await getReport({ startDate: "2026-09-15", endDate: "2026-09-17" });

    expect(report.issues).toBe(2);
  });

  it("reads today's issues live", async () => {
    await runAggregation();

    await createLoans(await backend.fixtures.createItem(), [TODAY]);

    expect(await getReport()).toMatchObject({ issues: 1, uncountedDays: 0 });
  });

  it("reports the past days as uncounted before the job has run", async () => {
    await createLoans(await backend.fixtures.createItem(), ["2026-09-15"]);

    expect(await getReport()).toMatchObject({ issues: 0, uncountedDays: 19 });
  });

  it("reports loans of a deleted member and of a deleted copy as unitemized", async () => {
    const { fixtures } = backend;
    const deletedItem = await fixtures.createItem();
    await createLoans(deletedItem, ["2026-09-17"]);
    await fixtures.deleteItem(deletedItem);
    await fixtures.deleteMember(await createLoans(await fixtures.createItem(), ["2026-09-15"]));
    await runAggregation();

    expect(await getReport()).toMatchObject({ issues: 2, unitemizedIssues: 2, titles: [] });
  });

  it("keeps the count of a title deleted after it was aggregated", async () => {
    const item = await backend.fixtures.createItem();
    await createLoans(item, ["2026-09-15"]);
    await runAggregation();

    await backend.fixtures.deleteTitle(item);

    expect((await getReport()).titles).toMatchObject([{ title: null, issues: 1 }]);
  });

  it("pages the titles", async () => {
    for (let index = 0; index < REPORT_PAGE_SIZE + 1; index++) {
      await createLoans(await backend.fixtures.createItem(), ["2026-09-19"]);
    }
    await runAggregation();

    const first = await getReport();
    const second = await getReport({ page: 2 });

    expect([first.titles.length, first.nextPage]).toEqual([REPORT_PAGE_SIZE, 2]);
    expect([second.titles.length, second.nextPage]).toEqual([1, null]);
  });
});

describe.skipIf(isRealKoha)("aggregateCirculation", () => {
  it("sends no request to the library system when it is up to date", async () => {
    await createLoans(await backend.fixtures.createItem(), ["2026-09-15"]);
    await runAggregation();
    backend.standIn?.requests.clear();

    await runAggregation();

    expect(backend.standIn?.requests.list()).toEqual([]);
  });

  it("catches up on the days that it missed, counting no loan twice", async () => {
    const item = await backend.fixtures.createItem();
    await createLoans(item, ["2026-09-19"]);
    await runAggregation();
    backend.clock.advance({ days: 5 });
    await createLoans(item, [TODAY, "2026-09-24"]);

    await runAggregation();

    expect(await getReport()).toMatchObject({ issues: 3, uncountedDays: 0 });
  });

  it("picks up a backdated loan on the next day", async () => {
    await runAggregation();
    await createLoans(await backend.fixtures.createItem(), ["2026-09-14"]);
    backend.clock.advance({ days: 1 });

    await runAggregation();

    expect((await getReport()).issues).toBe(1);
  });

  it("stops at its time budget, and the next run continues", async () => {
    await createLoans(await backend.fixtures.createItem(), ["2026-09-12"]);
    const { history } = backend.getServices().library;
    const { hasIssuesBefore } = history;
    // Each day now takes one of the budget's five minutes.
    vi.spyOn(history, "hasIssuesBefore").mockImplementation((date) => {
      backend.clock.advance({ minutes: 1 });
      return hasIssuesBefore(date);
    });
    await runAggregation();
    expect(await getReport()).toMatchObject({ issues: 0, uncountedDays: 14 });

    await runAggregation();

    expect(await getReport()).toMatchObject({ issues: 1, uncountedDays: 0 });
  });

  it("resumes after a failure of the library system", async () => {
    const item = await backend.fixtures.createItem();
    await createLoans(item, ["2026-09-10"]);
    backend.standIn?.faults.add({ match: "GET /items", effect: "fail", times: 1 });
    await expect(runAggregation()).rejects.toThrow("GET /items");
    expect(await getReport()).toMatchObject({ issues: 0, uncountedDays: 10 });

    await runAggregation();

    expect(await getReport()).toMatchObject({ issues: 1, uncountedDays: 0 });
  });
});
