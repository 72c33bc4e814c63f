import { beforeEach, describe, expect, it } from "vitest";
import type { TestUser } from "../support/backend";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { clock, fixtures } = backend;
const recorder = await backend.createUser({ role: "staff" });
const colleague = await backend.createUser({ role: "staff" });
const admin = await backend.createUser({ role: "admin" });

async function recordNewVisit() {
  const { memberId, cardNumber } = await fixtures.createMember({ role: "student" });
  const { visit } = await recorder.call("recordVisit", { card: cardNumber });
  return { memberId, visitId: visit.visitId };
}

async function listVisits(memberId: string, user: TestUser = recorder) {
  return (await user.call("listMemberVisits", { memberId })).visits;
}

async function getTodayTotal() {
  return (await recorder.call("listTodayVisits", {})).counts.total;
}

beforeEach(() => clock.freeze());

describe("deleteVisit", () => {
  it("lets the recorder delete a visit at 9 min 59 s", async () => {
    const { memberId, visitId } = await recordNewVisit();
    clock.advance({ minutes: 9, seconds: 59 });

    await recorder.call("deleteVisit", { visitId });

    expect(await listVisits(memberId)).toEqual([]);
  });

  it("lets an admin delete a visit that someone else recorded", async () => {
    const { memberId, visitId } = await recordNewVisit();

    await admin.call("deleteVisit", { visitId });

    expect(await listVisits(memberId)).toEqual([]);
  });

  it("refuses another staff user", async () => {
    const { memberId, visitId } = await recordNewVisit();

    const refusal = await colleague.getRefusal("deleteVisit", { visitId });

    expect(refusal.code).toBe("FORBIDDEN");
    expect(await listVisits(memberId)).toHaveLength(1);
  });

  it.each([
    { label: "the recorder", user: recorder },
    { label: "an admin", user: admin },
  ])("refuses $label at 10 min", async ({ user }) => {
    const { memberId, visitId } = await recordNewVisit();
    clock.advance({ minutes: 10 });

    const refusal = await user.getRefusal("deleteVisit", { visitId });

    expect(refusal.code).toBe("VISIT_DELETE_WINDOW_CLOSED");
    expect(await listVisits(memberId)).toHaveLength(1);
  });

  it("lowers the day's count once when it is retried", async () => {
    const { visitId } = await recordNewVisit();
    const totalBefore = await getTodayTotal();

    await recorder.call("deleteVisit", { visitId });
    await recorder.call("deleteVisit", { visitId });

    expect(await getTodayTotal()).toBe(totalBefore - 1);
  });

  it("lowers the day's count once for two simultaneous deletes", async () => {
    await recordNewVisit();
    const { visitId } = await recordNewVisit();
    const totalBefore = await getTodayTotal();

    await Promise.all([recorder, admin].map((user) => user.call("deleteVisit", { visitId })));

    expect(await getTodayTotal()).toBe(totalBefore - 1);
  });
});

describe("deletableForMs", () => {
  it.each([
    { label: "the recorder", user: recorder, expectedMs: 360_000 },
    { label: "an admin", user: admin, expectedMs: 360_000 },
    { label: "another staff user", user: colleague, expectedMs: 0 },
  ])("is $expectedMs for $label after 4 min", async ({ user, expectedMs }) => {
    const { memberId } = await recordNewVisit();

    clock.advance({ minutes: 4 });

    expect(await listVisits(memberId, user)).toMatchObject([{ deletableForMs: expectedMs }]);
  });
});
