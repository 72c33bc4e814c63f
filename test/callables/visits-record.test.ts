import { beforeEach, describe, expect, it } from "vitest";
import { createUniqueCode, isRealKoha, type MemberReference } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend({ instanceCount: 2 });
const { clock, fixtures } = backend;
const staff = await backend.createUser({ role: "staff" });

const scanCard = (card: string) => staff.call("recordVisit", { card });

async function listVisits({ memberId }: MemberReference) {
  return (await staff.call("listMemberVisits", { memberId })).visits;
}

async function getTodayTotal() {
  return (await staff.call("listTodayVisits", {})).counts.total;
}

beforeEach(() => clock.freeze());

describe("recordVisit", () => {
  it("records who came and when", async () => {
    const member = await fixtures.createMember({ role: "student" });
    const { memberId, cardNumber, name } = member;

    const { duplicate } = await scanCard(cardNumber);

    expect(duplicate).toBe(false);
    expect(await listVisits(member)).toMatchObject([
      { visitor: { memberId, cardNumber, name }, at: clock.now().toISOString() },
    ]);
  });

  it("keeps the category that the member had at the time", async () => {
    const member = await fixtures.createMember({ role: "student" });
    await scanCard(member.cardNumber);

    await fixtures.updateMember(member, { role: "faculty" });

    expect(await listVisits(member)).toMatchObject([{ category: "student" }]);
  });

  it("refuses an unknown card and counts nothing", async () => {
    const totalBefore = await getTodayTotal();

    const refusal = await staff.getRefusal("recordVisit", { card: "NO-SUCH-CARD" });

    expect(refusal).toMatchObject({ code: "MEMBER_NOT_FOUND", field: "card" });
    expect(await getTodayTotal()).toBe(totalBefore);
  });

  it.each([
    { status: "expired", options: { expiry: "2020-01-01" } },
    { status: "blocked", options: { isRestricted: true } },
    { status: "blocked", options: { isCardLost: true } },
  ])("records a member with $options and reports them as $status", async ({ status, options }) => {
    const member = await fixtures.createMember({ role: "student", ...options });

    const response = await scanCard(member.cardNumber);

    expect(response).toMatchObject({ duplicate: false, member: { status } });
    expect(await listVisits(member)).toHaveLength(1);
  });

  it("keeps a member's visits when their card is replaced", async () => {
    const member = await fixtures.createMember({ role: "student" });
    const { visit } = await scanCard(member.cardNumber);
    const newCard = createUniqueCode("S900");

    await fixtures.updateMember(member, { cardNumber: newCard });

    const holder = await staff.call("getMember", { card: newCard });
    expect(await listVisits(holder)).toMatchObject([{ visitId: visit.visitId }]);
  });

  it.skipIf(isRealKoha)("records nothing while the library system is down", async () => {
    const member = await fixtures.createMember({ role: "student" });
    backend.standIn?.faults.add({ match: "GET /patrons", effect: "fail" });

    const refusal = await staff.getRefusal("recordVisit", { card: member.cardNumber });

    expect(refusal.code).toBe("LIBRARY_UNAVAILABLE");
    expect(await listVisits(member)).toEqual([]);
  });
});

describe("a repeated scan", () => {
  it("records one visit for 10 simultaneous scans of one card", async () => {
    const member = await fixtures.createMember({ role: "student" });
    const totalBefore = await getTodayTotal();

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => scanCard(member.cardNumber))
    );

    expect(responses.filter(({ duplicate }) => !duplicate)).toHaveLength(1);
    expect(await listVisits(member)).toHaveLength(1);
    expect(await getTodayTotal()).toBe(totalBefore + 1);
  });

  it("records one more visit for 10 simultaneous scans of a returning member", async () => {
    const member = await fixtures.createMember({ role: "student" });
    await scanCard(member.cardNumber);
    clock.advance({ minutes: 3 });

    await Promise.all(Array.from({ length: 10 }, () => scanCard(member.cardNumber)));

    expect(await listVisits(member)).toHaveLength(2);
  });

  it("does not affect 20 other cards scanned simultaneously", async () => {
    const members = await Promise.all(
      Array.from({ length: 20 }, () => fixtures.createMember({ role: "student" }))
    );
    const totalBefore = await getTodayTotal();

    await Promise.all(members.map((member) => scanCard(member.cardNumber)));

    expect(await getTodayTotal()).toBe(totalBefore + 20);
  });

  it("is a duplicate at 119 s, and names the first visit", async () => {
    const member = await fixtures.createMember({ role: "student" });
    const { visitId, at } = (await scanCard(member.cardNumber)).visit;

    clock.advance({ seconds: 119 });

    expect(await scanCard(member.cardNumber)).toMatchObject({
      duplicate: true,
      visit: { visitId, at },
    });
  });

  it("is recorded at 120 s, even after a duplicate at 119 s", async () => {
    const member = await fixtures.createMember({ role: "student" });
    await scanCard(member.cardNumber);
    clock.advance({ seconds: 119 });
    await scanCard(member.cardNumber);

    clock.advance({ seconds: 1 });

    expect(await scanCard(member.cardNumber)).toMatchObject({ duplicate: false });
    expect(await listVisits(member)).toHaveLength(2);
  });

  it("is recorded after the first visit is deleted", async () => {
    const member = await fixtures.createMember({ role: "student" });
    const { visitId } = (await scanCard(member.cardNumber)).visit;

    await staff.call("deleteVisit", { visitId });

    expect(await scanCard(member.cardNumber)).toMatchObject({ duplicate: false });
    expect(await listVisits(member)).toHaveLength(1);
  });

  it("is a duplicate when the card is typed in lower case with spaces around it", async () => {
    const member = await fixtures.createMember({ role: "student" });
    await scanCard(member.cardNumber);

    const response = await scanCard(` ${member.cardNumber.toLowerCase()} `);

    expect(response.duplicate).toBe(true);
  });
});
