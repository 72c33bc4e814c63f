import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import type { TestUser } from "../support/backend";
import { isRealKoha } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { clock, fixtures } = backend;

async function issueInApp(staff: TestUser) {
  const member = await fixtures.createMember({ role: "student" });
  const item = await fixtures.createItem();
  await staff.call("issueItem", {
    card: member.cardNumber,
    barcode: item.barcode,
    requestId: randomUUID(),
  });
  return { member, item };
}

// These tests move the library system's clock, and each expects a day to itself.
describe.skipIf(isRealKoha)("getDailyCirculation", () => {
  it("counts an issue at 2027-01-14T19:00:00Z on 15 January, in hour 0", async () => {
    clock.freeze("2027-01-14T19:00:00Z");
    const staff = await backend.createUser({ role: "staff" });
    await issueInApp(staff);

    const january14 = await staff.call("getDailyCirculation", { date: "2027-01-14" });
    const january15 = await staff.call("getDailyCirculation", { date: "2027-01-15" });

    expect([january14.issues, january15.issues]).toEqual([0, 1]);
    expect(january15.hours[0]).toEqual({ hour: 0, issues: 1, returns: 0 });
  });

  it("puts the issue and the return of one loan in their own hours", async () => {
    clock.freeze("2026-08-03T09:59:59+05:30");
    const staff = await backend.createUser({ role: "staff" });
    const { item } = await issueInApp(staff);
    await fixtures.returnLoan(item, { returnedAt: "2026-08-03T16:00:00+05:30" });

    const { hours } = await staff.call("getDailyCirculation", { date: "2026-08-03" });

    expect(hours.filter(({ issues, returns }) => issues + returns > 0)).toEqual([
      { hour: 9, issues: 1, returns: 0 },
      { hour: 16, issues: 0, returns: 1 },
    ]);
  });

  it("totals 250 loans in a day, some made in Koha itself, one by a member since deleted", async () => {
    clock.freeze("2026-08-04T11:00:00+05:30");
    const staff = await backend.createUser({ role: "staff" });
    const member = await fixtures.createMember({ role: "faculty" });
    const { items } = await fixtures.createTitle({ copies: 245 });
    for (const item of items) await fixtures.createLoan({ member, item });
    for (const item of items.slice(0, 100)) await fixtures.returnLoan(item);
    for (let index = 0; index < 4; index++) await issueInApp(staff);
    const deleted = await issueInApp(staff);
    await fixtures.returnLoan(deleted.item);
    await fixtures.deleteMember(deleted.member);

    const report = await staff.call("getDailyCirculation", { date: "2026-08-04" });

    expect(report).toMatchObject({
      issues: 250,
      returns: 101,
      unitemizedIssues: 1,
      unitemizedReturns: 1,
    });
    expect(report.hours[11]).toEqual({ hour: 11, issues: 249, returns: 100 });
  });

  it("counts an issue once when its copy is returned during the report", async () => {
    clock.freeze("2026-08-05T11:00:00+05:30");
    const staff = await backend.createUser({ role: "staff" });
    const { item } = await issueInApp(staff);
    backend.standIn?.requests.clear();
    backend.standIn?.faults.add({
      match: "GET /checkouts",
      effect: "delay",
      delayMs: 300,
      times: 2,
    });

    const pendingReport = staff.call("getDailyCirculation", { date: "2026-08-05" });
    await expect
      .poll(() => backend.standIn?.requests.count("GET /checkouts"), { timeout: 30_000 })
      .toBeGreaterThan(1);
    await fixtures.returnLoan(item);

    expect((await pendingReport).issues).toBe(1);
  });

  it("gives 24 empty hours for a day with no loan", async () => {
    const staff = await backend.createUser({ role: "staff" });

    const report = await staff.call("getDailyCirculation", { date: "2026-08-15" });

    expect(report).toMatchObject({ issues: 0, returns: 0 });
    expect(report.hours).toEqual(
      Array.from({ length: 24 }, (_, hour) => ({ hour, issues: 0, returns: 0 }))
    );
  });

  it("is refused, and shows no zeros, when the library system fails", async () => {
    const staff = await backend.createUser({ role: "staff" });
    backend.standIn?.faults.add({ match: "GET /checkouts", effect: "fail" });

    const refusal = await staff.getRefusal("getDailyCirculation", { date: "2026-08-15" });

    expect(refusal.code).toBe("LIBRARY_UNAVAILABLE");
  });
});
