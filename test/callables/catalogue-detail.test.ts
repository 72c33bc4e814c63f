import { assert, describe, expect, it } from "vitest";
import { isRealKoha, type TitleFixture } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { fixtures } = backend;
const student = await backend.createUser({ role: "student" });

const toRequest = ({ biblioId }: TitleFixture) => ({ biblioId: Number(biblioId) });

describe("getBiblio", () => {
  it("reads a title that no harvest has seen", async () => {
    const title = await fixtures.createTitle({
      title: "Computer networks",
      author: "Tanenbaum, Andrew S.,",
      additionalAuthors: ["Wetherall, David."],
      publisher: "Pearson,",
      edition: "5th ed.",
      year: "c2011.",
      isbn: "9780132126953 (hbk.)",
      subjects: ["Computer networks."],
      callNumber: "004.6 TAN",
    });

    expect(await student.call("getBiblio", toRequest(title))).toMatchObject({
      title: "Computer networks",
      authors: ["Tanenbaum, Andrew S.", "Wetherall, David"],
      publisher: "Pearson",
      edition: "5th ed.",
      year: 2011,
      isbn: "9780132126953",
      subjects: ["Computer networks"],
      callNumber: "004.6 TAN",
      items: [
        {
          barcode: title.items[0].barcode,
          location: "General stacks",
          status: "available",
          dueDate: null,
        },
      ],
    });
  });

  it("gives each copy's status, available first", async () => {
    const title = await fixtures.createTitle({
      copies: [{ isWithdrawn: true }, { isLost: true }, {}, {}, { isNotForLoan: true }, {}],
    });
    await fixtures.placeHold({ member: student, title, waitingItem: title.items[2] });
    const borrower = await fixtures.createMember({ role: "student" });
    const { dueDate } = await fixtures.createLoan({ member: borrower, item: title.items[3] });

    expect(await student.call("getBiblio", toRequest(title))).toMatchObject({
      available: 1,
      total: 6,
      items: [
        { status: "available", statusReason: null },
        { status: "notForLoan", statusReason: null },
        { status: "onLoan", dueDate },
        { status: "notForLoan", statusReason: "onHold" },
        { status: "lost" },
        { status: "notForLoan", statusReason: "withdrawn" },
      ],
    });
  });

  it("lists all of sixty copies", async () => {
    const title = await fixtures.createTitle({ copies: 60 });
    expect((await student.call("getBiblio", toRequest(title))).items).toHaveLength(60);
  });

  it("tells nothing about a borrower, even to staff", async () => {
    const staff = await backend.createUser({ role: "staff" });
    const title = await fixtures.createTitle();
    await fixtures.createLoan({ member: student, item: title.items[0] });

    const { items } = await staff.call("getBiblio", toRequest(title));

    expect(Object.keys(items[0]).toSorted()).toEqual([
      "barcode",
      "callNumber",
      "dueDate",
      "itemId",
      "location",
      "status",
      "statusReason",
    ]);
  });

  it("refuses a suppressed record exactly as it does an unknown one", async () => {
    const title = await fixtures.createTitle({ isSuppressed: true });
    const unknownRefusal = await student.getRefusal("getBiblio", { biblioId: 2_000_000_000 });

    expect(unknownRefusal.code).toBe("TITLE_NOT_FOUND");
    expect(await student.getRefusal("getBiblio", toRequest(title))).toEqual(unknownRefusal);
  });

  it.each([0, 1.5, "1/items", 2 ** 31])("refuses the biblioId %j", async (biblioId) => {
    expect(await student.getRefusal("getBiblio", { biblioId })).toMatchObject({
      code: "INVALID_INPUT",
      field: "biblioId",
    });
  });

  it.skipIf(isRealKoha)("says so when the library system is unreachable", async () => {
    assert(backend.standIn);
    const title = await fixtures.createTitle();
    backend.standIn.faults.add({ effect: "disconnect" });
    expect((await student.getRefusal("getBiblio", toRequest(title))).code).toBe(
      "LIBRARY_UNAVAILABLE"
    );
  });
});
