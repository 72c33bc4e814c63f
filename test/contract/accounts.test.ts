import { describe, expect, it } from "vitest";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { fixtures } = backend;
const { accounts } = backend.getServices().library;

async function createMemberWithPayment(reference: string) {
  const member = await fixtures.createMember({ role: "student" });
  await fixtures.addCharge({ member, amount: 5000 });
  await accounts.recordPayment(member.memberId, { amount: 4050, note: "Receipt 17", reference });
  return member;
}

describe("listOpenLoans", () => {
  it("gives each loan its title, barcode and due date", async () => {
    const member = await fixtures.createMember({ role: "student" });
    const item = await fixtures.createItem({
      title: "Compilers :",
      subtitle: "principles /",
      author: "Aho, Alfred V.",
    });
    await fixtures.createLoan({ member, item, dueDate: "2099-01-15" });

    expect(await accounts.listOpenLoans(member.memberId)).toMatchObject([
      {
        title: "Compilers: principles",
        author: "Aho, Alfred V.",
        barcode: item.barcode,
        dueDate: "2099-01-15",
      },
    ]);
  });

  it("leaves out a returned loan", async () => {
    const member = await fixtures.createMember({ role: "student" });
    const item = await fixtures.createItem();
    await fixtures.createLoan({ member, item });
    await fixtures.returnLoan(item);
    expect(await accounts.listOpenLoans(member.memberId)).toEqual([]);
  });
});

describe("getAccount", () => {
  it("links an accruing fine to its loan", async () => {
    const member = await fixtures.createMember({ role: "student" });
    const item = await fixtures.createItem();
    const { loanId } = await fixtures.createLoan({ member, item, daysLate: 3 });
    await fixtures.accrueFine(item);

    expect(await accounts.getAccount(member.memberId)).toMatchObject({
      balance: 600,
      charges: [{ loanId: Number(loanId), isOverdueFine: true, amount: 600 }],
    });
  });

  it("shows the unpaid part of a charge after a payment", async () => {
    const { memberId } = await createMemberWithPayment("request-1");
    expect(await accounts.getAccount(memberId)).toMatchObject({
      balance: 950,
      charges: [{ amount: 950 }],
    });
  });
});

describe("hasPayment", () => {
  it.each([
    ["request-12", true],
    ["request-1", false],
    ["request_12", false],
  ])("after a payment with reference request-12, is for %s: %s", async (reference, expected) => {
    const { memberId } = await createMemberWithPayment("request-12");
    expect(await accounts.hasPayment(memberId, reference)).toBe(expected);
  });
});
