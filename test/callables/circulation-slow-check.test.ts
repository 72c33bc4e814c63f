import { describe, expect, it, vi } from "vitest";
import { createIssueRequest, createReturnRequest } from "../support/desk";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { clock, fixtures } = backend;
const staff = await backend.createUser({ role: "staff" });

describe("a return whose look-up is slow", () => {
  it("does not end a loan that another desk has made meanwhile", async () => {
    const item = await fixtures.createItem();
    const firstMember = await fixtures.createMember({ role: "student" });
    const nextMember = await fixtures.createMember({ role: "student" });
    await staff.call("issueItem", createIssueRequest({ member: firstMember, item }));
    const { circulation } = backend.getServices().library;
    const { findOpenLoan } = circulation;
    vi.spyOn(circulation, "findOpenLoan").mockImplementationOnce(async (filter) => {
      const firstLoan = await findOpenLoan(filter);
      await staff.call("returnItem", createReturnRequest({ item }));
      await staff.call("issueItem", createIssueRequest({ member: nextMember, item }));
      clock.advance({ seconds: 7 });
      return firstLoan;
    });

    const refusal = await staff.getRefusal("returnItem", createReturnRequest({ item }));

    expect(refusal.code).toBe("RETURN_REFUSED");
    expect((await staff.call("getLoans", { card: nextMember.cardNumber })).loans).toHaveLength(1);
  });
});
