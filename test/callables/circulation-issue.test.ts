import { describe, expect, it } from "vitest";
import { createIssueRequest, setUpDesk } from "../support/desk";
import { createUniqueCode, isRealKoha } from "../support/fixtures";

const desk = await setUpDesk();
const { staff, fixtures, createParties, createPartiesWithLoan, getRefusalWithoutChange } = desk;

describe("issueItem", () => {
  it("creates the loan and returns Koha's due date", async () => {
    const parties = await createParties();

    const { dueDate } = await staff.call("issueItem", createIssueRequest(parties));

    expect(await fixtures.listLoans(parties.item)).toMatchObject([
      { memberId: parties.member.memberId, dueDate, isReturned: false },
    ]);
  });

  it("records the staff user who issued the copy", async () => {
    const parties = await createParties();
    const request = createIssueRequest(parties);

    await staff.call("issueItem", request);

    expect(await desk.findAuditEntry(request.requestId)).toMatchObject({
      action: "issueItem",
      staffId: staff.memberId,
      subject: { memberId: parties.member.memberId, barcode: parties.item.barcode },
    });
  });

  it("trims the card number and the barcode", async () => {
    const { member, item } = await createParties();

    await staff.call("issueItem", {
      ...createIssueRequest({ member, item }),
      card: ` ${member.cardNumber} `,
      barcode: ` ${item.barcode} `,
    });

    expect(await fixtures.listLoans(item)).toMatchObject([{ memberId: member.memberId }]);
  });

  it("issues a copy that is set aside for this member", async () => {
    const { member, item } = await createParties();
    await fixtures.placeHold({ member, title: item, waitingItem: item });

    await staff.call("issueItem", createIssueRequest({ member, item }));

    expect(await fixtures.getItem(item)).toMatchObject({ isOnLoan: true, isWaiting: false });
  });

  it("issues one of three copies and refuses two when two of three loans are out", async () => {
    const member = await fixtures.createMember({ role: "student" });
    await fixtures.createLoan({ member, item: await fixtures.createItem() });
    await fixtures.createLoan({ member, item: await fixtures.createItem() });
    const createScan = async () => ({ member, item: await fixtures.createItem() });

    await staff.call("issueItem", createIssueRequest(await createScan()));
    const refusals = [
      await getRefusalWithoutChange("issueItem", await createScan()),
      await getRefusalWithoutChange("issueItem", await createScan()),
    ];

    const expectedRefusal = {
      code: "LOAN_LIMIT_REACHED",
      message: "The member is at the loan limit: 3 of 3 books are out.",
    };
    expect(refusals).toEqual([expectedRefusal, expectedRefusal]);
  });

  it.skipIf(isRealKoha)("needs two look-ups and one write for a member with no debt", async () => {
    const { requests } = desk.getStandIn();

    await staff.call("issueItem", createIssueRequest(await createParties()));

    const requestNames = requests.list(/^(?!POST \/oauth)/).map((request) => request.name);
    expect(requestNames.sort()).toEqual(["GET /items", "GET /patrons", "POST /checkouts"]);
  });
});

describe("issueItem refuses", () => {
  it.each([
    ["an expired member", { expiry: "2020-03-31" }, "MEMBER_EXPIRED", "expired on 31 Mar 2020"],
    ["a blocked member", { isRestricted: true }, "MEMBER_BLOCKED", "blocked from borrowing"],
    ["a lost card", { isCardLost: true }, "MEMBER_CARD_LOST", "reported lost"],
  ])("%s", async (_description, memberOptions, code, message) => {
    const member = await fixtures.createMember({ role: "student", ...memberOptions });
    const item = await fixtures.createItem();

    const refusal = await getRefusalWithoutChange("issueItem", { member, item });

    expect(refusal).toEqual({ code, message: expect.stringContaining(message) });
  });

  it.each([
    ["a lost copy", { isLost: true }, "ITEM_LOST"],
    ["a withdrawn copy", { isWithdrawn: true }, "ITEM_WITHDRAWN"],
    ["a copy that is not for loan", { isNotForLoan: true }, "ITEM_NOT_FOR_LOAN"],
  ])("%s", async (_description, itemFlags, code) => {
    const member = await fixtures.createMember({ role: "student" });
    const item = await fixtures.createItem(itemFlags);

    expect(await getRefusalWithoutChange("issueItem", { member, item })).toMatchObject({ code });
  });

  it("a copy on loan to another member", async () => {
    const { item } = await createPartiesWithLoan();
    const member = await fixtures.createMember({ role: "student" });

    const refusal = await getRefusalWithoutChange("issueItem", { member, item });

    expect(refusal.code).toBe("ITEM_ON_LOAN");
  });

  it("a copy on loan to the same member, without renewing it", async () => {
    const refusal = await getRefusalWithoutChange("issueItem", await createPartiesWithLoan());

    expect(refusal.code).toBe("ITEM_ALREADY_ISSUED");
  });

  it.each([
    ["a copy reserved for another member", false],
    ["a copy set aside for another member", true],
  ])("%s", async (_description, isWaiting) => {
    const { member, item } = await createParties();
    const holder = await fixtures.createMember({ role: "student" });
    const waitingItem = isWaiting ? item : undefined;
    await fixtures.placeHold({ member: holder, title: item, waitingItem });

    expect(await getRefusalWithoutChange("issueItem", { member, item })).toEqual({
      code: "ITEM_RESERVED",
      message: `This copy is reserved for ${holder.name} (${holder.cardNumber}).`,
    });
  });

  it.each([
    ["an unknown card", "card", "MEMBER_NOT_FOUND"],
    ["an unknown barcode", "barcode", "ITEM_NOT_FOUND"],
  ])("%s", async (_description, field, code) => {
    const overrides = { [field]: createUniqueCode("X") };

    const refusal = await getRefusalWithoutChange("issueItem", await createParties(), overrides);

    expect(refusal).toMatchObject({ code, field });
  });

  it("a member's card sent as the barcode", async () => {
    const parties = await createParties();
    const overrides = { barcode: parties.member.cardNumber };

    const refusal = await getRefusalWithoutChange("issueItem", parties, overrides);

    expect(refusal.code).toBe("ITEM_NOT_FOUND");
  });
});

describe("issueItem with a fine limit of ₹100", () => {
  const OVER_LIMIT_REFUSAL = {
    code: "FINES_OVER_LIMIT",
    message: "The member owes ₹150 in fines, over the limit of ₹100.",
  };

  async function createPartiesWithDebt(amount: number) {
    const parties = await createParties();
    await fixtures.addCharge({ member: parties.member, amount });
    return parties;
  }

  it.each([4_000, 10_000])("issues to a member who owes %i paise", async (amount) => {
    const parties = await createPartiesWithDebt(amount);

    const { dueDate } = await staff.call("issueItem", createIssueRequest(parties));

    expect(await fixtures.getOpenLoan(parties.item)).toMatchObject({ dueDate });
  });

  it("refuses ₹150 that Koha reports as a blocker", async () => {
    const parties = await createPartiesWithDebt(15_000);

    expect(await getRefusalWithoutChange("issueItem", parties)).toEqual(OVER_LIMIT_REFUSAL);
  });

  it.skipIf(isRealKoha)("refuses ₹150 that Koha reports as a confirm", async () => {
    desk.getStandIn().database.settings.preferences.AllowFineOverride = true;
    const parties = await createPartiesWithDebt(15_000);

    expect(await getRefusalWithoutChange("issueItem", parties)).toEqual(OVER_LIMIT_REFUSAL);
  });

  it("does not override a second confirm along with a small debt", async () => {
    const parties = await createPartiesWithDebt(4_000);
    const holder = await fixtures.createMember({ role: "student" });
    await fixtures.placeHold({ member: holder, title: parties.item });

    const refusal = await getRefusalWithoutChange("issueItem", parties);

    expect(refusal.code).toBe("ITEM_RESERVED");
  });
});

describe("renewItem", () => {
  it("renews the loan once and returns Koha's new due date", async () => {
    const parties = await createPartiesWithLoan();

    const { dueDate } = await staff.call("renewItem", createIssueRequest(parties));

    expect(dueDate).not.toBe(parties.loan.dueDate);
    expect(await fixtures.listLoans(parties.item)).toMatchObject([{ dueDate, renewalCount: 1 }]);
  });

  it("refuses a title that another member has reserved", async () => {
    const parties = await createPartiesWithLoan();
    const holder = await fixtures.createMember({ role: "student" });
    await fixtures.placeHold({ member: holder, title: parties.item });

    expect(await getRefusalWithoutChange("renewItem", parties)).toEqual({
      code: "RENEWAL_REFUSED",
      message: "Another member has reserved this title.",
    });
  });

  it("refuses a loan that is at its renewal limit", async () => {
    const parties = await createPartiesWithLoan();
    await staff.call("renewItem", createIssueRequest(parties));

    expect(await getRefusalWithoutChange("renewItem", parties)).toEqual({
      code: "RENEWAL_REFUSED",
      message: "This loan has reached its renewal limit.",
    });
  });

  it("refuses another member's loan", async () => {
    const { item } = await createPartiesWithLoan();
    const member = await fixtures.createMember({ role: "student" });

    const refusal = await getRefusalWithoutChange("renewItem", { member, item });

    expect(refusal.code).toBe("ITEM_NOT_ON_LOAN");
  });
});
