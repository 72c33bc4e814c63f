import { describe, expect, it } from "vitest";
import { createIssueRequest, createReturnRequest, setUpDesk } from "../support/desk";

const { backend, staff, fixtures, createParties, createPartiesWithLoan } = await setUpDesk();
const otherStaff = await backend.createUser({ role: "staff" });

describe("two desks on two server instances", () => {
  it("make one loan and one refusal when they issue one copy at once, 20 times", async () => {
    const { member, item } = await createParties();
    const members = [member, await fixtures.createMember({ role: "student" })];

    for (let round = 0; round < 20; round++) {
      const outcomes = await Promise.all([
        staff.tryCall("issueItem", createIssueRequest({ member: members[0], item })),
        otherStaff.tryCall("issueItem", createIssueRequest({ member: members[1], item })),
      ]);

      const borrower = members[outcomes.findIndex((outcome) => outcome.response)];
      expect(outcomes.flatMap((outcome) => outcome.refusal?.code ?? [])).toEqual(["ITEM_ON_LOAN"]);
      expect(await fixtures.getOpenLoan(item)).toMatchObject({ memberId: borrower.memberId });
      await fixtures.returnLoan(item);
    }
    expect(await fixtures.listLoans(item)).toHaveLength(20);
  });

  it("keep the loan limit when they issue five copies to one member at once", async () => {
    const member = await fixtures.createMember({ role: "student" });
    const items = await Promise.all(Array.from({ length: 5 }, () => fixtures.createItem()));

    const outcomes = await Promise.all(
      items.map((item) => staff.tryCall("issueItem", createIssueRequest({ member, item })))
    );

    const refusalCodes = outcomes.flatMap((outcome) => outcome.refusal?.code ?? []);
    expect(refusalCodes).toEqual(["LOAN_LIMIT_REACHED", "LOAN_LIMIT_REACHED"]);
  });

  it("make one return and one refusal when they return one copy at once", async () => {
    const parties = await createPartiesWithLoan({ daysLate: 3 });

    const outcomes = await Promise.all([
      staff.tryCall("returnItem", createReturnRequest(parties)),
      otherStaff.tryCall("returnItem", createReturnRequest(parties)),
    ]);

    const refusalCodes = outcomes.flatMap((outcome) => outcome.refusal?.code ?? []);
    expect(refusalCodes).toEqual(["ITEM_NOT_ON_LOAN"]);
    expect(await fixtures.getBalance(parties.member)).toBe(600);
  });
});

describe("a repeated requestId", () => {
  it("gives every concurrent repeat of an issue the same result", async () => {
    const parties = await createParties();
    const request = createIssueRequest(parties);

    const responses = await Promise.all([1, 2, 3].map(() => staff.call("issueItem", request)));

    const loans = await fixtures.listLoans(parties.item);
    expect(loans).toMatchObject([{ renewalCount: 0 }]);
    expect(responses).toEqual(Array(3).fill({ dueDate: loans[0].dueDate }));
  });

  it("does not issue a copy again after its return", async () => {
    const parties = await createParties();
    const request = createIssueRequest(parties);
    const firstResponse = await staff.call("issueItem", request);
    await fixtures.returnLoan(parties.item);

    expect(await staff.call("issueItem", request)).toEqual(firstResponse);
    expect(await fixtures.getOpenLoan(parties.item)).toBeNull();
  });

  it("does not end the next loan of a returned copy", async () => {
    const parties = await createPartiesWithLoan({ daysLate: 3 });
    const request = createReturnRequest(parties);
    const firstResponse = await staff.call("returnItem", request);
    const nextLoan = await fixtures.createLoan({ member: parties.member, item: parties.item });

    expect(await staff.call("returnItem", request)).toEqual(firstResponse);
    expect(await fixtures.getOpenLoan(parties.item)).toEqual(nextLoan);
  });

  it("is refused for another barcode", async () => {
    const request = createIssueRequest(await createParties());
    const otherItem = await fixtures.createItem();
    await staff.call("issueItem", request);

    const refusal = await staff.getRefusal("issueItem", { ...request, barcode: otherItem.barcode });

    expect(refusal).toMatchObject({ code: "INVALID_INPUT", field: "requestId" });
    expect(await fixtures.listLoans(otherItem)).toEqual([]);
  });

  it("is checked again after a refusal", async () => {
    const parties = await createParties();
    const request = createIssueRequest(parties);
    await fixtures.addCharge({ member: parties.member, amount: 15_000 });
    await staff.getRefusal("issueItem", request);
    await fixtures.addPayment({ member: parties.member, amount: 15_000 });

    const { dueDate } = await staff.call("issueItem", request);

    expect(await fixtures.getOpenLoan(parties.item)).toMatchObject({ dueDate });
  });
});
