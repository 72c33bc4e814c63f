import { readSip2ServerTime } from "@lamplight/server/connectors/koha/sip2/client";
import { WriteNotSentError } from "@lamplight/server/connectors/library-system/circulation";
import { requireMemberAndItem, requireResult } from "@lamplight/server/domain/circulation";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { describe, expect, it } from "vitest";
import { createIssueRequest, setUpDesk, type Parties } from "../support/desk";
import { isRealKoha } from "../support/fixtures";

const { backend, fixtures, createParties, createPartiesWithLoan, getStandIn } = await setUpDesk();
const services = backend.getServices();
const { circulation } = services.library;

function readRecords(parties: Parties) {
  return requireMemberAndItem(createIssueRequest(parties), services);
}

async function checkIn(parties: Parties) {
  const { item } = await readRecords(parties);
  return circulation.checkIn(item, backend.clock.now());
}

describe("findItem", () => {
  it("reads a copy's title and status", async () => {
    const { itemId, barcode, title } = await fixtures.createItem({ isLost: true });

    expect(await circulation.findItem(barcode)).toEqual({
      itemId: Number(itemId),
      barcode,
      title,
      isOnLoan: false,
      isLost: true,
      isWithdrawn: false,
      changedAt: expect.any(Date),
    });
  });

  it.each(["", "%", "_"])("does not match a barcode's prefix followed by %j", async (suffix) => {
    const { barcode } = await fixtures.createItem();

    expect(await circulation.findItem(barcode.slice(0, -1) + suffix)).toBeNull();
  });
});

describe("findBorrower", () => {
  it("reads a member's id, expiry and balance", async () => {
    const member = await fixtures.createMember({ role: "student", expiry: "2099-06-30" });
    await fixtures.addCharge({ member, amount: 4_050 });

    expect(await circulation.findBorrower(member.cardNumber)).toEqual({
      memberId: member.memberId,
      expiry: "2099-06-30",
      balance: 4_050,
    });
  });
});

describe("findItemStatus", () => {
  it("reports a copy that is on loan", async () => {
    const { item } = await createPartiesWithLoan();

    expect(await circulation.findItemStatus(item.barcode)).toMatchObject({
      itemId: Number(item.itemId),
      isOnLoan: true,
    });
  });
});

describe("findIssueRefusal", () => {
  it("finds none for an active member and an available copy", async () => {
    const { member, item } = await readRecords(await createParties());

    expect(await circulation.findIssueRefusal(member, item)).toBeNull();
  });

  it("gives the reason for an expired member", async () => {
    const parties = await createParties();
    await fixtures.updateMember(parties.member, { expiry: "2020-01-01" });
    const { member, item } = await readRecords(parties);

    expect((await circulation.findIssueRefusal(member, item))?.code).toBe("MEMBER_EXPIRED");
  });
});

describe("issue", () => {
  it("creates a loan that findOpenLoan finds by copy and by id", async () => {
    const { member, item } = await readRecords(await createParties());

    const loan = requireResult(await circulation.issue(member, item));

    const expectedLoan = { loanId: loan.loanId, memberId: member.memberId, dueDate: loan.dueDate };
    expect(await circulation.findOpenLoan({ itemId: item.itemId })).toMatchObject(expectedLoan);
    expect(await circulation.findOpenLoan({ loanId: loan.loanId })).toMatchObject(expectedLoan);
  });

  it("does not renew a loan that was made after the copy was read", async () => {
    const parties = await createParties();
    const { member, item } = await readRecords(parties);
    const loan = await fixtures.createLoan(parties);

    const outcome = await circulation.issue(member, item);

    expect(outcome).toMatchObject({ refusal: { code: "ITEM_ALREADY_ISSUED" } });
    expect(await fixtures.listLoans(parties.item)).toEqual([loan]);
  });

  it("accepts a small debt that was charged after the member was read", async () => {
    const parties = await createParties();
    const { member, item } = await readRecords(parties);
    await fixtures.addCharge({ member, amount: 4_000 });

    const outcome = await circulation.issue(member, item);

    expect(outcome).toMatchObject({ result: { memberId: member.memberId } });
  });
});

describe("renew", () => {
  it("refuses a loan that has ended", async () => {
    const { item, loan } = await createPartiesWithLoan();
    await fixtures.returnLoan(item);

    const outcome = await circulation.renew(Number(loan.loanId));

    expect(outcome).toMatchObject({ refusal: { code: "ITEM_NOT_ON_LOAN" } });
  });
});

describe("checkIn", () => {
  it("finishes a late loan and charges its fine", async () => {
    const parties = await createPartiesWithLoan({ daysLate: 3 });

    await checkIn(parties);

    const [loan] = await circulation.listFinishedLoans({ loanId: Number(parties.loan.loanId) });
    expect(await circulation.getReturnFine(loan)).toBe(600);
  });

  it("sets a reserved copy aside, which findItemHold then reads", async () => {
    const parties = await createPartiesWithLoan();
    const { memberId, name, cardNumber } = await fixtures.createMember({ role: "student" });
    await fixtures.placeHold({ member: { memberId }, title: parties.item });

    const outcome = await checkIn(parties);

    const hold = await circulation.findItemHold(Number(parties.item.itemId));
    expect(outcome).toEqual({ result: { reservedFor: { name, cardNumber }, transferTo: null } });
    expect(hold).toEqual({ memberId, transferTo: null });
  });

  it("refuses a copy that is not on loan", async () => {
    const outcome = await checkIn(await createParties());

    expect(outcome).toMatchObject({ refusal: { code: "ITEM_NOT_ON_LOAN" } });
  });

  it.skipIf(isRealKoha)("refuses a copy that is not on loan under checked_in_ok", async () => {
    getStandIn().database.settings.sip2.isCheckedInOk = true;

    const outcome = await checkIn(await createParties());

    expect(outcome).toMatchObject({ refusal: { code: "ITEM_NOT_ON_LOAN" } });
  });

  it.skipIf(isRealKoha)("reuses the logged-in connection", async () => {
    await checkIn(await createPartiesWithLoan());
    getStandIn().requests.clear();

    await checkIn(await createPartiesWithLoan());

    expect(getStandIn().requests.count("SIP2 login")).toBe(0);
  });

  it.skipIf(isRealKoha)("replaces an idle connection that is open but silent", async () => {
    await checkIn(await createPartiesWithLoan());
    getStandIn().faults.add({ match: "SIP2 status", effect: "hang" });
    getStandIn().requests.clear();
    backend.clock.advance({ minutes: 1 });

    expect(await checkIn(await createPartiesWithLoan())).toHaveProperty("result");
    expect(getStandIn().requests.count("SIP2 login")).toBe(1);
  });
});

describe("readSip2ServerTime", () => {
  it("reads Koha's clock in the library's time zone", async () => {
    const serverTime = await readSip2ServerTime(services.settings);

    expect(Math.abs(differenceInMinutes(serverTime, backend.clock.now()))).toBeLessThan(5);
  });

  it("names the settings to check when the login is refused", async () => {
    const reading = readSip2ServerTime({ ...services.settings, KOHA_SIP2_PASSWORD: "incorrect" });

    await expect(reading).rejects.toThrow(WriteNotSentError);
    await expect(reading).rejects.toThrow("KOHA_SIP2_PASSWORD");
  });
});
