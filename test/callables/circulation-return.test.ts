import { describe, expect, it } from "vitest";
import { createReturnRequest, setUpDesk } from "../support/desk";
import { createUniqueCode, isRealKoha } from "../support/fixtures";

const desk = await setUpDesk();
const { staff, fixtures, createParties, createPartiesWithLoan, getRefusalWithoutChange } = desk;

const NOT_ON_LOAN = { code: "ITEM_NOT_ON_LOAN", message: "Item not on loan" };

describe("returnItem", () => {
  it("ends a loan that is not yet due, with no fine", async () => {
    const parties = await createPartiesWithLoan();

    const response = await staff.call("returnItem", createReturnRequest(parties));

    expect(response).toEqual({
      fine: 0,
      wasLost: false,
      reservedFor: null,
      transferTo: null,
    });
    expect(await fixtures.listLoans(parties.item)).toMatchObject([{ isReturned: true }]);
  });

  it("returns only 0042 when 0042, 42 and B0042 are all on loan", async () => {
    const digits = isRealKoha ? createUniqueCode("42") : "42";
    const copies = [`00${digits}`, digits, `B00${digits}`].map((barcode) => ({ barcode }));
    const { items } = await fixtures.createTitle({ copies });
    const member = await fixtures.createMember({ role: "student" });
    for (const item of items) await fixtures.createLoan({ member, item });

    await staff.call("returnItem", createReturnRequest({ item: items[0] }));

    const itemStates = await Promise.all(items.map((item) => fixtures.getItem(item)));
    expect(itemStates.map((state) => state.isOnLoan)).toEqual([false, true, true]);
  });

  it("gives Koha's ₹6 for three days late at ₹2, and the copy is available", async () => {
    const parties = await createPartiesWithLoan({ daysLate: 3 });

    const { fine } = await staff.call("returnItem", createReturnRequest(parties));

    expect(fine).toBe(600);
    expect(await fixtures.getBalance(parties.member)).toBe(600);
    expect(await fixtures.getItem(parties.item)).toMatchObject({ isOnLoan: false });
  });

  it.skipIf(isRealKoha)("gives no fine within the grace period", async () => {
    desk.getStandIn().database.settings.categories.ST.graceDays = 2;
    const parties = await createPartiesWithLoan({ daysLate: 2 });

    const { fine } = await staff.call("returnItem", createReturnRequest(parties));

    expect(fine).toBe(0);
    expect(await fixtures.getItem(parties.item)).toMatchObject({ isOnLoan: false });
  });

  it("leaves the member's other charges out of the fine", async () => {
    const parties = await createPartiesWithLoan({ daysLate: 3 });
    await fixtures.addCharge({ member: parties.member, amount: 2_500 });

    const { fine } = await staff.call("returnItem", createReturnRequest(parties));

    expect(fine).toBe(600);
  });

  it("gives the fine of a loan whose accrued fine was already paid", async () => {
    const parties = await createPartiesWithLoan({ daysLate: 3 });
    await fixtures.accrueFine(parties.item);
    await fixtures.addPayment({ member: parties.member, amount: 600 });

    const { fine } = await staff.call("returnItem", createReturnRequest(parties));

    expect(fine).toBe(600);
  });

  it.skipIf(isRealKoha)("dates the return in library time when UTC is a day behind", async () => {
    desk.backend.clock.freeze("2026-03-10T00:30:00+05:30");
    const parties = await createParties();
    await fixtures.createLoan({ ...parties, dueDate: "2026-03-07" });

    const { fine } = await staff.call("returnItem", createReturnRequest(parties));

    expect(fine).toBe(600);
  });

  it("names the member who has reserved the copy", async () => {
    const parties = await createPartiesWithLoan();
    const holder = await fixtures.createMember({ role: "student", name: "अनन्या शर्मा" });
    await fixtures.placeHold({ member: holder, title: parties.item });

    const { reservedFor } = await staff.call("returnItem", createReturnRequest(parties));

    expect(reservedFor).toEqual({ name: "अनन्या शर्मा", cardNumber: holder.cardNumber });
  });

  it("reports that the copy had been marked lost", async () => {
    const parties = await createPartiesWithLoan();
    await fixtures.updateItem(parties.item, { isLost: true });

    const { wasLost } = await staff.call("returnItem", createReturnRequest(parties));

    expect(wasLost).toBe(true);
  });

  it("ends the loan that loanId names", async () => {
    const parties = await createPartiesWithLoan();
    const loanId = Number(parties.loan.loanId);

    await staff.call("returnItem", { ...createReturnRequest(parties), loanId });

    expect(await fixtures.getOpenLoan(parties.item)).toBeNull();
  });
});

describe("returnItem refuses", () => {
  it("a copy that is not on loan", async () => {
    expect(await getRefusalWithoutChange("returnItem", await createParties())).toEqual(NOT_ON_LOAN);
  });

  it("a lost copy that is not on loan, and keeps its lost mark", async () => {
    const parties = await createParties();
    await fixtures.updateItem(parties.item, { isLost: true });

    expect(await getRefusalWithoutChange("returnItem", parties)).toEqual(NOT_ON_LOAN);
  });

  it.skipIf(isRealKoha)("a lost copy that is not on loan, with no SIP2 message", async () => {
    const item = await fixtures.createItem({ isLost: true });

    await staff.getRefusal("returnItem", createReturnRequest({ item }));

    expect(desk.getStandIn().requests.count(/^SIP2/)).toBe(0);
  });

  it("a withdrawn copy, in Koha's words", async () => {
    const parties = await createPartiesWithLoan();
    await fixtures.updateItem(parties.item, { isWithdrawn: true });

    expect(await getRefusalWithoutChange("returnItem", parties)).toEqual({
      code: "RETURN_REFUSED",
      message: "Item withdrawn, return not allowed",
    });
  });

  it("a withdrawn copy that is not on loan, and says that it is withdrawn", async () => {
    const parties = await createParties();
    await fixtures.updateItem(parties.item, { isWithdrawn: true });

    const refusal = await getRefusalWithoutChange("returnItem", parties);

    expect(refusal.message).toBe("Item not on loan. It is withdrawn: do not shelve it.");
  });

  it("an unknown barcode", async () => {
    const overrides = { barcode: createUniqueCode("X") };

    const refusal = await getRefusalWithoutChange("returnItem", await createParties(), overrides);

    expect(refusal.code).toBe("ITEM_NOT_FOUND");
  });

  it("a copy that was returned and issued again after the scan", async () => {
    const { item, loan } = await createPartiesWithLoan();
    const member = await fixtures.createMember({ role: "student" });
    await fixtures.returnLoan(item);
    await fixtures.createLoan({ member, item });
    const overrides = { loanId: Number(loan.loanId) };

    const refusal = await getRefusalWithoutChange("returnItem", { member, item }, overrides);

    expect(refusal.message).toBe("This copy has been issued again since it was scanned.");
  });
});

describe.skipIf(isRealKoha).each(["issueItem", "returnItem"] as const)("%s", (name) => {
  it.each(["|junk", "\rjunk"])("refuses a barcode with %j before calling Koha", async (suffix) => {
    const parties = await createPartiesWithLoan();
    const overrides = { barcode: parties.item.barcode + suffix };

    const refusal = await getRefusalWithoutChange(name, parties, overrides);

    expect(refusal).toMatchObject({ code: "INVALID_INPUT", field: "barcode" });
    expect(desk.getStandIn().requests.count()).toBe(0);
  });
});
