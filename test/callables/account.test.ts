import { describe, expect, it } from "vitest";
import { createUniqueCode } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { clock, fixtures } = backend;
const staff = await backend.createUser({ role: "staff" });

describe("getMember", () => {
  it("returns the caller's own card", async () => {
    const faculty = await backend.createUser({
      role: "faculty",
      name: "अनिल शर्मा",
      expiry: "2099-06-30",
    });
    expect(await faculty.call("getMember", {})).toMatchObject({
      cardNumber: faculty.cardNumber,
      name: "अनिल शर्मा",
      category: "faculty",
      expiry: "2099-06-30",
      status: "active",
      finesTotal: 0,
    });
  });

  it.each([
    [{ isRestricted: true }, "restricted"],
    [{ isCardLost: true }, "cardLost"],
  ])("reports %o as blocked", async (state, blockReason) => {
    const { cardNumber } = await fixtures.createMember({ role: "student", ...state });
    const member = await staff.call("getMember", { card: cardNumber });
    expect(member).toMatchObject({ status: "blocked", blockReason });
  });

  it.each([
    ["2027-01-15T18:29:59Z", "active"],
    ["2027-01-15T18:30:00Z", "expired"],
  ])("at %s, a card that expires on 15 January is %s", async (instant, expectedStatus) => {
    clock.freeze(instant);
    const student = await backend.createUser({ role: "student", expiry: "2027-01-15" });
    expect((await student.call("getMember", {})).status).toBe(expectedStatus);
  });

  it("follows the member when their old card number goes to someone else", async () => {
    const student = await backend.createUser({ role: "student" });
    const cardNumber = createUniqueCode("N");
    await fixtures.updateMember(student, { cardNumber });
    await fixtures.createMember({ role: "student", cardNumber: student.cardNumber });
    expect(await student.call("getMember", {})).toMatchObject({
      memberId: student.memberId,
      cardNumber,
    });
  });

  it("does not match a part of a card number", async () => {
    const { cardNumber } = await fixtures.createMember({ role: "student" });
    const refusal = await staff.getRefusal("getMember", { card: cardNumber.slice(0, -1) });
    expect(refusal.code).toBe("MEMBER_NOT_FOUND");
  });
});

describe("getLoans", () => {
  it("lists loans soonest first, with library dates", async () => {
    const member = await backend.createUser({ role: "student" });
    const laterItem = await fixtures.createItem({ title: "Optics /" });
    const soonerItem = await fixtures.createItem({ title: "Thermodynamics." });
    await fixtures.createLoan({ member, item: laterItem, dueDate: "2099-01-15" });
    await fixtures.createLoan({ member, item: soonerItem, dueDate: "2099-01-02" });

    expect((await member.call("getLoans", {})).loans).toMatchObject([
      { barcode: soonerItem.barcode, title: "Thermodynamics", dueDate: "2099-01-02", fine: 0 },
      { barcode: laterItem.barcode, title: "Optics", dueDate: "2099-01-15", fine: 0 },
    ]);
  });

  it("lists more loans than Koha's default page of 20", async () => {
    const member = await backend.createUser({ role: "faculty" });
    const { items } = await fixtures.createTitle({ copies: 21 });
    for (const item of items) await fixtures.createLoan({ member, item });
    expect((await member.call("getLoans", {})).loans).toHaveLength(21);
  });

  it("totals ₹6 on a current loan and ₹20 on a returned book as ₹26", async () => {
    const member = await backend.createUser({ role: "student" });
    const currentItem = await fixtures.createItem();
    const returnedItem = await fixtures.createItem({ title: "Fluid mechanics" });
    await fixtures.createLoan({ member, item: currentItem, daysLate: 3 });
    await fixtures.createLoan({ member, item: returnedItem, daysLate: 10 });
    await fixtures.accrueFine(currentItem);
    await fixtures.returnLoan(returnedItem);

    expect(await member.call("getLoans", {})).toMatchObject({
      finesTotal: 2600,
      loans: [{ fine: 600 }],
      charges: [{ kind: "overdueFine", description: "Fluid mechanics", amount: 2000 }],
    });
  });

  it("owes nothing after charges of 0.10 and 0.20 and a payment of 0.30", async () => {
    const member = await backend.createUser({ role: "student" });
    await fixtures.addCharge({ member, amount: 10 });
    await fixtures.addCharge({ member, amount: 20 });
    await fixtures.addPayment({ member, amount: 30 });
    expect(await member.call("getLoans", {})).toMatchObject({ finesTotal: 0, charges: [] });
  });

  it("shows an overpayment as a credit row", async () => {
    const member = await backend.createUser({ role: "student" });
    await fixtures.addCharge({ member, amount: 350 });
    await fixtures.addPayment({ member, amount: 1000 });
    expect(await member.call("getLoans", {})).toMatchObject({
      finesTotal: -650,
      charges: [{ kind: "credit", amount: -650 }],
    });
  });
});
