import { createKeyedHash } from "@lamplight/server/crypto/keyed-hash";
import { tryBeginAttempt } from "@lamplight/server/models/operation.model";
import { describe, expect, it, vi } from "vitest";
import type { Fault } from "../../dev/network/faults";
import { createIssueRequest, createReturnRequest, setUpDesk } from "../support/desk";
import { isRealKoha } from "../support/fixtures";

const KOHA_TIMEOUT_MS = 2_000;

const desk = await setUpDesk(isRealKoha ? {} : { KOHA_TIMEOUT_MS: String(KOHA_TIMEOUT_MS) });
const { backend, staff, fixtures, createParties, createPartiesWithLoan, getStandIn } = desk;

/** Makes the call with `fault` applied once, and asserts that it is not confirmed. */
async function callWithFault(
  name: "issueItem" | "renewItem" | "returnItem",
  request: object,
  fault: Fault
): Promise<void> {
  getStandIn().faults.add({ ...fault, times: 1 });
  expect(await staff.getRefusal(name, request)).toMatchObject({ code: "NOT_CONFIRMED" });
}

describe.skipIf(isRealKoha)("Retry of an issue", () => {
  const match = "POST /checkouts";

  it.each(["drop-reply", "hang-after-commit"] as const)(
    "gives the committed due date with no second write after %s",
    async (effect) => {
      const parties = await createParties();
      const request = createIssueRequest(parties);
      await callWithFault("issueItem", request, { match, effect });

      const { dueDate } = await staff.call("issueItem", request);

      expect(await fixtures.listLoans(parties.item)).toMatchObject([{ dueDate, renewalCount: 0 }]);
      expect(getStandIn().requests.count(match)).toBe(1);
      expect(await desk.findAuditEntry(request.requestId)).toMatchObject({ action: "issueItem" });
    }
  );

  it.each(["disconnect", "fail"] as const)("issues the copy after %s", async (effect) => {
    const parties = await createParties();
    const request = createIssueRequest(parties);
    await callWithFault("issueItem", request, { match, effect });

    const { dueDate } = await staff.call("issueItem", request);

    expect(await fixtures.listLoans(parties.item)).toMatchObject([{ dueDate, renewalCount: 0 }]);
  });

  it("writes once when two instances retry at the same time", async () => {
    const request = createIssueRequest(await createParties());
    await callWithFault("issueItem", request, { match, effect: "disconnect" });
    getStandIn().requests.clear();

    await Promise.all([staff.call("issueItem", request), staff.call("issueItem", request)]);

    expect(getStandIn().requests.count(match)).toBe(1);
  });

  it("does not issue again a copy that has been returned since", async () => {
    const parties = await createParties();
    const request = createIssueRequest(parties);
    backend.clock.advance({ seconds: 2 });
    await callWithFault("issueItem", request, { match, effect: "drop-reply" });
    await fixtures.returnLoan(parties.item);

    const { dueDate } = await staff.call("issueItem", request);

    expect(await fixtures.listLoans(parties.item)).toMatchObject([{ dueDate, isReturned: true }]);
  });

  it("finds a write that Koha committed after the timeout", async () => {
    const parties = await createParties();
    const request = createIssueRequest(parties);
    const delayMs = KOHA_TIMEOUT_MS + 500;
    await callWithFault("issueItem", request, { match, effect: "delay", delayMs });
    const loan = await vi.waitUntil(() => fixtures.getOpenLoan(parties.item), 10_000);

    expect(await staff.call("issueItem", request)).toEqual({ dueDate: loan.dueDate });
  });

  it("does not write again while a timed-out write may still be running", async () => {
    const request = createIssueRequest(await createParties());
    await callWithFault("issueItem", request, { match, effect: "hang" });

    expect(await staff.getRefusal("issueItem", request)).toMatchObject({ code: "NOT_CONFIRMED" });
    expect(getStandIn().requests.count(match)).toBe(1);
  });

  it("keeps another desk from the copy while a timed-out write may still be running", async () => {
    const parties = await createParties();
    const member = await fixtures.createMember({ role: "student" });
    await callWithFault("issueItem", createIssueRequest(parties), { match, effect: "hang" });

    const refusal = await desk.getRefusalWithoutChange("issueItem", { ...parties, member });

    expect(refusal.code).toBe("BUSY");
  });

  it("issues the copy once a timed-out write can no longer be running", async () => {
    const parties = await createParties();
    const request = createIssueRequest(parties);
    await callWithFault("issueItem", request, { match, effect: "hang" });
    backend.clock.advance({ seconds: 46 });

    const { dueDate } = await staff.call("issueItem", request);

    expect(await fixtures.listLoans(parties.item)).toMatchObject([{ dueDate }]);
  });

  it("stays not confirmed while Koha cannot be read", async () => {
    const request = createIssueRequest(await createParties());
    await callWithFault("issueItem", request, { match, effect: "drop-reply" });
    getStandIn().faults.add({ effect: "disconnect" });

    expect(await staff.getRefusal("issueItem", request)).toMatchObject({ code: "NOT_CONFIRMED" });
  });
});

describe.skipIf(isRealKoha)("Retry of a return", () => {
  const match = "SIP2 checkin";

  it.each(["drop-reply", "hang-after-commit"] as const)(
    "gives the committed fine with no second check-in after %s",
    async (effect) => {
      const parties = await createPartiesWithLoan({ daysLate: 3 });
      const request = createReturnRequest(parties);
      await callWithFault("returnItem", request, { match, effect });

      const { fine } = await staff.call("returnItem", request);

      expect(fine).toBe(600);
      expect(await fixtures.getBalance(parties.member)).toBe(600);
      expect(getStandIn().requests.count(match)).toBe(1);
    }
  );

  it("returns the copy if the check-in never reached Koha", async () => {
    const parties = await createPartiesWithLoan();
    const request = createReturnRequest(parties);
    await callWithFault("returnItem", request, { match, effect: "disconnect" });

    await staff.call("returnItem", request);

    expect(await fixtures.getOpenLoan(parties.item)).toBeNull();
  });

  it("gives the fine that could not be read after the check-in", async () => {
    const request = createReturnRequest(await createPartiesWithLoan({ daysLate: 3 }));
    await callWithFault("returnItem", request, { match: /account\/debits/, effect: "fail" });

    expect(await staff.call("returnItem", request)).toMatchObject({ fine: 600 });
  });

  it("still reports the reservation and the lost mark", async () => {
    const parties = await createPartiesWithLoan();
    const holder = await fixtures.createMember({ role: "student" });
    await fixtures.placeHold({ member: holder, title: parties.item });
    await fixtures.updateItem(parties.item, { isLost: true });
    const request = createReturnRequest(parties);
    await callWithFault("returnItem", request, { match, effect: "drop-reply" });

    expect(await staff.call("returnItem", request)).toMatchObject({
      wasLost: true,
      reservedFor: { name: holder.name, cardNumber: holder.cardNumber },
    });
  });
});

describe.skipIf(isRealKoha)("Retry of a renewal", () => {
  it("gives the committed due date and does not renew again", async () => {
    getStandIn().database.settings.categories.ST.maxRenewalCount = 5;
    const parties = await createPartiesWithLoan();
    const request = createIssueRequest(parties);
    await callWithFault("renewItem", request, { match: /renewals$/, effect: "drop-reply" });

    const { dueDate } = await staff.call("renewItem", request);

    expect(await fixtures.listLoans(parties.item)).toMatchObject([{ dueDate, renewalCount: 1 }]);
  });

  it("does not write again while a renewal that lost its connection may be running", async () => {
    const request = createIssueRequest(await createPartiesWithLoan());
    await callWithFault("renewItem", request, { match: /renewals$/, effect: "disconnect" });

    expect(await staff.getRefusal("renewItem", request)).toMatchObject({ code: "NOT_CONFIRMED" });
  });
});

describe.skipIf(isRealKoha)("a minute after an instance crashed with the locks held", () => {
  async function createCrashedIssue() {
    const { member, item } = await createParties();
    const request = createIssueRequest({ member, item });
    const services = backend.getServices();
    await tryBeginAttempt(services, {
      requestId: request.requestId,
      fingerprint: createKeyedHash(services.settings, "issueItem", request),
      lockKeys: [`item:${item.itemId}`, `member:${member.memberId}`],
      subject: { memberId: member.memberId, itemId: Number(item.itemId) },
    });
    backend.clock.advance({ minutes: 1 });
    return { member, item, request };
  }

  it("a retry issues the copy", async () => {
    const { item, request } = await createCrashedIssue();

    await staff.call("issueItem", request);

    expect(await fixtures.listLoans(item)).toHaveLength(1);
  });

  it("a new request issues the copy", async () => {
    const { member, item } = await createCrashedIssue();

    await staff.call("issueItem", createIssueRequest({ member, item }));

    expect(await fixtures.listLoans(item)).toHaveLength(1);
  });
});

describe.skipIf(isRealKoha)("the connections to Koha", () => {
  /** Returns one copy through each of the two server instances. */
  async function returnOnBothInstances() {
    const returnCopy = async () =>
      staff.call("returnItem", createReturnRequest(await createPartiesWithLoan()));
    return [await returnCopy(), await returnCopy()];
  }

  it("issue a copy after the token has lapsed", async () => {
    const parties = await createParties();
    await returnOnBothInstances();
    getStandIn().expireTokens();

    await staff.call("issueItem", createIssueRequest(parties));

    expect(await fixtures.listLoans(parties.item)).toHaveLength(1);
  });

  it("return a copy after Koha has closed the idle SIP2 connection", async () => {
    await returnOnBothInstances();
    getStandIn().closeIdleSip2Connections();

    expect(await returnOnBothInstances()).toMatchObject([{ fine: 0 }, { fine: 0 }]);
  });

  it("report a SIP2 outage as unavailable, because nothing was sent", async () => {
    backend.restartInstances();
    getStandIn().faults.add({ match: "SIP2 login", effect: "disconnect" });

    const refusal = await desk.getRefusalWithoutChange("returnItem", await createPartiesWithLoan());

    expect(refusal.code).toBe("LIBRARY_UNAVAILABLE");
  });
});
