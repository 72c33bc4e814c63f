import { VISIT_PAGE_SIZE } from "@lamplight/contracts";
import { unlinkMemberVisits } from "@lamplight/server/models/visit.model";
import { describe, expect, it } from "vitest";
import type { TestUser } from "../support/backend";
import type { FixtureRole } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { clock, fixtures } = backend;

/** Each test uses dates of its own, so that no count depends on another test. */
function signInStaffAt(instant: string) {
  clock.freeze(instant);
  return backend.createUser({ role: "staff" });
}

async function recordNewMemberVisit(staff: TestUser, role: FixtureRole = "student") {
  const { cardNumber } = await fixtures.createMember({ role });
  return staff.call("recordVisit", { card: cardNumber });
}

describe("listTodayVisits", () => {
  it("is empty on a day with no visit", async () => {
    const staff = await signInStaffAt("2026-03-02T10:00:00+05:30");

    expect(await staff.call("listTodayVisits", {})).toEqual({
      date: "2026-03-02",
      counts: { student: 0, faculty: 0, other: 0, total: 0 },
      visits: [],
      nextCursor: null,
    });
  });

  it("lists the newest visit first", async () => {
    const staff = await signInStaffAt("2026-03-03T10:00:00+05:30");
    const first = await recordNewMemberVisit(staff);
    clock.advance({ seconds: 5 });
    const second = await recordNewMemberVisit(staff);

    const { visits } = await staff.call("listTodayVisits", {});

    expect(visits.map(({ visitId }) => visitId)).toEqual([
      second.visit.visitId,
      first.visit.visitId,
    ]);
  });

  it("starts again at the library's midnight", async () => {
    const staff = await signInStaffAt("2026-03-04T23:59:59+05:30");
    await recordNewMemberVisit(staff);

    clock.advance({ seconds: 1 });

    expect(await staff.call("listTodayVisits", {})).toMatchObject({
      date: "2026-03-05",
      counts: { total: 0 },
      visits: [],
    });
  });

  it("pages visits of one millisecond with no gap or repeat", async () => {
    const staff = await signInStaffAt("2026-03-06T10:00:00.123+05:30");
    const visitCount = VISIT_PAGE_SIZE + 3;
    for (let index = 0; index < visitCount; index++) await recordNewMemberVisit(staff);

    const first = await staff.call("listTodayVisits", {});
    const second = await staff.call("listTodayVisits", { cursor: first.nextCursor ?? undefined });

    const visitIds = [...first.visits, ...second.visits].map(({ visitId }) => visitId);
    expect([first.visits.length, second.visits.length]).toEqual([VISIT_PAGE_SIZE, 3]);
    expect(new Set(visitIds).size).toBe(visitCount);
    expect(second.nextCursor).toBeNull();
  });

  it("refuses a malformed cursor", async () => {
    const staff = await backend.createUser({ role: "staff" });

    const refusal = await staff.getRefusal("listTodayVisits", { cursor: "1_a/b" });

    expect(refusal).toMatchObject({ code: "INVALID_INPUT", field: "cursor" });
  });
});

describe("listMemberVisits", () => {
  it("pages one member's visits, ending with their first", async () => {
    const staff = await signInStaffAt("2026-03-09T09:00:00+05:30");
    await recordNewMemberVisit(staff);
    const { member, visit } = await recordNewMemberVisit(staff);
    const { memberId } = member;
    for (let index = 0; index < VISIT_PAGE_SIZE; index++) {
      clock.advance({ minutes: 2 });
      await staff.call("recordVisit", { card: member.cardNumber });
    }

    const first = await staff.call("listMemberVisits", { memberId });
    const cursor = first.nextCursor ?? undefined;
    const second = await staff.call("listMemberVisits", { memberId, cursor });

    expect(first.visits).toHaveLength(VISIT_PAGE_SIZE);
    expect(second).toMatchObject({ visits: [{ visitId: visit.visitId }], nextCursor: null });
  });
});

describe("unlinkMemberVisits", () => {
  it("keeps the visit and the day's counts", async () => {
    const staff = await signInStaffAt("2026-03-10T10:00:00+05:30");
    const { member } = await recordNewMemberVisit(staff, "faculty");

    await unlinkMemberVisits(backend.getServices(), member.memberId);

    expect(await staff.call("listTodayVisits", {})).toMatchObject({
      counts: { faculty: 1, total: 1 },
      visits: [{ visitor: null, category: "faculty" }],
    });
  });

  it("erases the member's identity from the stored documents", async () => {
    const staff = await signInStaffAt("2026-03-11T10:00:00+05:30");
    const { member, visit } = await recordNewMemberVisit(staff);

    await unlinkMemberVisits(backend.getServices(), member.memberId);

    const storedVisit = await backend.firestore.doc(`visits/${visit.visitId}`).get();
    const pointer = await backend.firestore.doc(`latestVisits/${member.memberId}`).get();
    expect(storedVisit.data()).toMatchObject({ memberId: null, cardNumber: null, name: null });
    expect(pointer.exists).toBe(false);
  });

  it("leaves other members' visits linked", async () => {
    const staff = await signInStaffAt("2026-03-12T10:00:00+05:30");
    const unlinked = await recordNewMemberVisit(staff);
    const other = await recordNewMemberVisit(staff);

    await unlinkMemberVisits(backend.getServices(), unlinked.member.memberId);

    const { visits } = await staff.call("listMemberVisits", { memberId: other.member.memberId });
    expect(visits).toEqual([other.visit]);
  });
});
