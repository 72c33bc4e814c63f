import { addDaysToDate, REPORT_PAGE_SIZE } from "@lamplight/contracts";
import { describe, expect, it } from "vitest";
import type { FixtureRole } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();

/** Returns the staff user who recorded the visits, whose session is valid at `instant`. */
async function recordVisitsAt(instant: string, roles: FixtureRole[]) {
  backend.clock.freeze(instant);
  const staff = await backend.createUser({ role: "staff" });
  for (const role of roles) {
    const { cardNumber } = await backend.fixtures.createMember({ role });
    await staff.call("recordVisit", { card: cardNumber });
  }
  return staff;
}

describe("getVisitsByDay", () => {
  it("counts a visit at 2027-01-14T19:00:00Z on 15 January", async () => {
    const staff = await recordVisitsAt("2027-01-14T19:00:00Z", ["student"]);

    const { days } = await staff.call("getVisitsByDay", {
      startDate: "2027-01-14",
      endDate: "2027-01-15",
    });

    expect(days).toMatchObject([{ date: "2027-01-15", total: 1 }]);
  });

  it("splits students from faculty and from everyone else", async () => {
    const roles: FixtureRole[] = ["student", "student", "student", "faculty", "staff", "unmapped"];
    const staff = await recordVisitsAt("2026-04-01T10:00:00+05:30", roles);

    const { days } = await staff.call("getVisitsByDay", {
      startDate: "2026-04-01",
      endDate: "2026-04-01",
    });

    expect(days).toEqual([{ date: "2026-04-01", student: 3, faculty: 1, other: 2, total: 6 }]);
  });

  it("covers both ends of the range and nothing outside it, newest first", async () => {
    await recordVisitsAt("2026-05-09T10:00:00+05:30", ["student"]);
    await recordVisitsAt("2026-05-10T10:00:00+05:30", ["student", "faculty"]);
    await recordVisitsAt("2026-05-12T10:00:00+05:30", ["student"]);
    const staff = await recordVisitsAt("2026-05-13T10:00:00+05:30", ["student"]);

    const report = await staff.call("getVisitsByDay", {
      startDate: "2026-05-10",
      endDate: "2026-05-12",
    });

    expect(report.days.map(({ date }) => date)).toEqual(["2026-05-12", "2026-05-10"]);
    expect(report.totals).toEqual({ student: 2, faculty: 1, other: 0, total: 3 });
  });

  it("pages the days, with the whole range's totals on each page", async () => {
    const range = {
      startDate: "2026-07-01",
      endDate: addDaysToDate("2026-07-01", REPORT_PAGE_SIZE),
    };
    for (let dayIndex = 0; dayIndex < REPORT_PAGE_SIZE; dayIndex++) {
      await recordVisitsAt(`${addDaysToDate(range.startDate, dayIndex)}T10:00:00+05:30`, [
        "student",
      ]);
    }
    const staff = await recordVisitsAt(`${range.endDate}T10:00:00+05:30`, ["student"]);

    expect(await staff.call("getVisitsByDay", { ...range, page: 2 })).toMatchObject({
      totals: { total: REPORT_PAGE_SIZE + 1 },
      dayCount: REPORT_PAGE_SIZE + 1,
      days: [{ date: range.startDate }],
      nextPage: null,
    });
  });

  it("leaves out a day whose only visit was deleted", async () => {
    const staff = await recordVisitsAt("2026-06-01T10:00:00+05:30", ["student"]);
    const { visits } = await staff.call("listTodayVisits", {});
    await staff.call("deleteVisit", { visitId: visits[0].visitId });

    const { days } = await staff.call("getVisitsByDay", {
      startDate: "2026-06-01",
      endDate: "2026-06-01",
    });

    expect(days).toEqual([]);
  });
});
