import { describe, expect, it } from "vitest";
import { setUpDesk, type Parties } from "../support/desk";
import { createUniqueCode } from "../support/fixtures";
import { createJpeg } from "../support/photo";

const { staff, fixtures, createParties, createPartiesWithLoan } = await setUpDesk();

function scanForIssue({ member, item }: Parties) {
  return staff.call("checkScan", { mode: "issue", code: item.barcode, card: member.cardNumber });
}

describe("checkScan", () => {
  it("reads a card as the member's current loans, fines and status", async () => {
    const { member } = await createPartiesWithLoan({ daysLate: 1 });
    await fixtures.addCharge({ member, amount: 4_000 });

    expect(await staff.call("checkScan", { mode: "issue", code: member.cardNumber })).toEqual({
      item: null,
      member: expect.objectContaining({
        name: member.name,
        category: "student",
        status: "active",
        loanCount: 1,
        overdueCount: 1,
        finesTotal: 4_000,
      }),
    });
  });

  it("gives the version of the member's photo", async () => {
    const { cardNumber: card } = await fixtures.createMember({ role: "student" });
    const { photoVersion } = await staff.call("setMemberPhoto", { card, photo: createJpeg() });

    const { member } = await staff.call("checkScan", { mode: "issue", code: card });

    expect(member?.photoVersion).toBe(photoVersion);
  });

  it("gives both records for a code that is a card and a barcode", async () => {
    const code = createUniqueCode("1042");
    await fixtures.createMember({ role: "student", cardNumber: code });
    await fixtures.createItem({ barcode: code });

    expect(await staff.call("checkScan", { mode: "issue", code })).toMatchObject({
      member: { cardNumber: code },
      item: { barcode: code },
    });
  });

  it("gives neither record for an unknown code", async () => {
    const response = await staff.call("checkScan", { mode: "return", code: createUniqueCode("X") });

    expect(response).toEqual({ member: null, item: null });
  });

  it("gives the title of an available copy without issuing it", async () => {
    const parties = await createParties();

    const { item } = await scanForIssue(parties);

    expect(item).toMatchObject({ title: parties.item.title, refusal: null });
    expect(await fixtures.listLoans(parties.item)).toEqual([]);
  });

  it("gives the refusal that Confirm would meet", async () => {
    const parties = await createParties();
    await fixtures.updateItem(parties.item, { isNotForLoan: true });

    const { item } = await scanForIssue(parties);

    expect(item?.refusal?.code).toBe("ITEM_NOT_FOR_LOAN");
  });

  it("reports the member's own loan without renewing it", async () => {
    const parties = await createPartiesWithLoan();

    const { item } = await scanForIssue(parties);

    expect(item?.refusal?.code).toBe("ITEM_ALREADY_ISSUED");
    expect(await fixtures.listLoans(parties.item)).toEqual([parties.loan]);
  });

  it("gives the borrower and due date of a copy to return", async () => {
    const { member, item, loan } = await createPartiesWithLoan();

    const response = await staff.call("checkScan", { mode: "return", code: item.barcode });

    expect(response.item?.loan).toEqual({
      loanId: Number(loan.loanId),
      dueDate: loan.dueDate,
      borrower: { name: member.name, cardNumber: member.cardNumber },
    });
  });

  it("reports a copy to return that is not on loan", async () => {
    const { barcode } = await fixtures.createItem();

    const { item } = await staff.call("checkScan", { mode: "return", code: barcode });

    expect(item?.refusal?.message).toBe("Item not on loan");
  });

  it("gives Koha's spelling of a barcode typed in lower case", async () => {
    const { barcode } = await fixtures.createItem({ barcode: createUniqueCode("B") });

    const { item } = await staff.call("checkScan", { mode: "return", code: barcode.toLowerCase() });

    expect(item?.barcode).toBe(barcode);
  });
});
