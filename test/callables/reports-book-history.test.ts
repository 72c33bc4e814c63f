import { REPORT_PAGE_SIZE } from "@lamplight/contracts";
import { describe, expect, it } from "vitest";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { fixtures } = backend;
const staff = await backend.createUser({ role: "staff" });

describe("getBookHistory", () => {
  it("names each borrower, the current one first", async () => {
    const item = await fixtures.createItem();
    const earlier = await fixtures.createMember({ role: "student" });
    const current = await fixtures.createMember({ role: "faculty" });
    await fixtures.createLoan({ member: earlier, item, issuedAt: "2026-07-01T10:00:00+05:30" });
    await fixtures.returnLoan(item, { returnedAt: "2026-07-09T10:00:00+05:30" });
    await fixtures.createLoan({ member: current, item });

    expect(await staff.call("getBookHistory", { barcode: item.barcode })).toMatchObject({
      title: item.title,
      issues: 2,
      loans: [
        { borrower: { name: current.name }, returnDate: null },
        { borrower: { name: earlier.name }, issueDate: "2026-07-01", returnDate: "2026-07-09" },
      ],
    });
  });

  it("discloses only a borrower's id, card and name", async () => {
    const item = await fixtures.createItem();
    const { memberId, cardNumber, name } = await fixtures.createMember({ role: "student" });
    await fixtures.createLoan({ member: { memberId }, item });

    const { loans } = await staff.call("getBookHistory", { barcode: item.barcode });

    expect(loans[0].borrower).toEqual({ memberId, cardNumber, name });
  });

  it("counts a deleted member's loan as unitemized", async () => {
    const item = await fixtures.createItem();
    const member = await fixtures.createMember({ role: "student" });
    await fixtures.createLoan({ member, item });
    await fixtures.returnLoan(item);
    await fixtures.deleteMember(member);

    expect(await staff.call("getBookHistory", { barcode: item.barcode })).toMatchObject({
      issues: 1,
      unitemizedIssues: 1,
      loans: [],
    });
  });

  it("pages a long history", async () => {
    const item = await fixtures.createItem();
    const member = await fixtures.createMember({ role: "student" });
    for (let index = 0; index < REPORT_PAGE_SIZE + 1; index++) {
      await fixtures.createLoan({ member, item });
      await fixtures.returnLoan(item);
    }

    const first = await staff.call("getBookHistory", { barcode: item.barcode });
    const second = await staff.call("getBookHistory", { barcode: item.barcode, page: 2 });

    expect([first.loans.length, first.nextPage]).toEqual([REPORT_PAGE_SIZE, 2]);
    expect([second.loans.length, second.nextPage]).toEqual([1, null]);
  });

  it("refuses an unknown barcode", async () => {
    const refusal = await staff.getRefusal("getBookHistory", { barcode: "NO-SUCH-BOOK" });

    expect(refusal).toMatchObject({ code: "ITEM_NOT_FOUND", field: "barcode" });
  });
});
