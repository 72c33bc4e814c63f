import { randomUUID } from "node:crypto";
import { paymentFormSchema } from "@lamplight/contracts";
import { describe, expect, it } from "vitest";
import { isRealKoha, type MemberFixture } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const PAYMENT_ROUTE = /^POST .*\/account\/credits$/;

const backend = await setUpBackend({ instanceCount: 2 });
const { fixtures, standIn } = backend;
const staff = await backend.createUser({ role: "staff", name: "Lata Menon" });

async function createMemberWithBalance(amount: number) {
  const member = await fixtures.createMember({ role: "student" });
  await fixtures.addCharge({ member, amount });
  return member;
}

function createPaymentRequest({ cardNumber }: MemberFixture, amount: number, note?: string) {
  return { card: cardNumber, amount, note, requestId: randomUUID() };
}

describe("recordPayment", () => {
  it.each([
    ["40", 4000],
    ["40.50", 4050],
    ["₹1,200", 120000],
  ])("pays an amount typed as %s, and returns the new balance", async (text, expectedAmount) => {
    const member = await createMemberWithBalance(120000);
    const { amount } = paymentFormSchema.parse({ amount: text, note: "" });
    const response = await staff.call("recordPayment", createPaymentRequest(member, amount));
    expect(response).toEqual({ finesTotal: 120000 - expectedAmount });
    expect(await fixtures.listPayments(member)).toMatchObject([{ amount: expectedAmount }]);
  });

  it("stores the staff user's name and note with the payment", async () => {
    const member = await createMemberWithBalance(4000);
    await staff.call("recordPayment", createPaymentRequest(member, 4000, "रसीद 12"));
    const [payment] = await fixtures.listPayments(member);
    expect(payment.note).toContain("Received by Lata Menon in Lamplight. रसीद 12");
  });

  it("refuses more than the balance", async () => {
    const member = await createMemberWithBalance(4000);
    expect(await staff.getRefusal("recordPayment", createPaymentRequest(member, 4001))).toEqual({
      code: "PAYMENT_EXCEEDS_BALANCE",
      message: "That is more than the ₹40 that this member owes.",
      field: "amount",
    });
    expect(await fixtures.listPayments(member)).toEqual([]);
  });

  it("refuses a member who has no balance", async () => {
    const member = await fixtures.createMember({ role: "student" });
    const refusal = await staff.getRefusal("recordPayment", createPaymentRequest(member, 100));
    expect(refusal.message).toBe("This member owes nothing.");
  });

  it.each([0, -100, 40.5])("refuses the amount %d", async (amount) => {
    const refusal = await staff.getRefusal("recordPayment", createPaymentRequest(staff, amount));
    expect(refusal).toMatchObject({ code: "INVALID_INPUT", field: "amount" });
  });

  it("pays once when the same request is sent concurrently", async () => {
    const member = await createMemberWithBalance(10000);
    const request = createPaymentRequest(member, 1000);
    const responses = await Promise.all(
      Array.from({ length: 3 }, () => staff.call("recordPayment", request))
    );
    expect(responses).toEqual(Array(3).fill({ finesTotal: 9000 }));
    expect(await fixtures.listPayments(member)).toHaveLength(1);
  });

  it("pays once when two desks pay the whole balance concurrently", async () => {
    const member = await createMemberWithBalance(4000);
    await Promise.all([
      staff.tryCall("recordPayment", createPaymentRequest(member, 4000)),
      staff.tryCall("recordPayment", createPaymentRequest(member, 4000)),
    ]);
    expect(await fixtures.getBalance(member)).toBe(0);
  });

  it.skipIf(isRealKoha).each(["drop-reply", "fail"] as const)(
    "pays once when retried after the fault %s",
    async (effect) => {
      const member = await createMemberWithBalance(10000);
      const request = createPaymentRequest(member, 4000);
      standIn?.faults.add({ match: PAYMENT_ROUTE, effect, times: 1 });
      expect((await staff.getRefusal("recordPayment", request)).code).toBe("NOT_CONFIRMED");
      expect(await staff.call("recordPayment", request)).toEqual({ finesTotal: 6000 });
      expect(await fixtures.listPayments(member)).toHaveLength(1);
    }
  );

  it.skipIf(isRealKoha)("pays once when Koha commits after the connection was lost", async () => {
    const member = await createMemberWithBalance(10000);
    const request = createPaymentRequest(member, 4000);
    standIn?.faults.add({ match: PAYMENT_ROUTE, effect: "disconnect", times: 1 });
    await staff.getRefusal("recordPayment", request);
    await staff.tryCall("recordPayment", request);
    const latePayment = { amount: 4000, note: "", reference: request.requestId };
    await backend.getServices().library.accounts.recordPayment(member.memberId, latePayment);
    expect(await staff.call("recordPayment", request)).toEqual({ finesTotal: 6000 });
    expect(await fixtures.listPayments(member)).toHaveLength(1);
  });

  it.skipIf(isRealKoha)("pays on a retry a minute after a payment never reached Koha", async () => {
    const member = await createMemberWithBalance(10000);
    const request = createPaymentRequest(member, 4000);
    standIn?.faults.add({ match: PAYMENT_ROUTE, effect: "disconnect", times: 1 });
    await staff.getRefusal("recordPayment", request);
    backend.clock.advance({ minutes: 1 });
    expect(await staff.call("recordPayment", request)).toEqual({ finesTotal: 6000 });
  });

  it.skipIf(isRealKoha)("confirms a retried payment that already cleared the balance", async () => {
    const member = await createMemberWithBalance(4000);
    const request = createPaymentRequest(member, 4000);
    standIn?.faults.add({ match: PAYMENT_ROUTE, effect: "drop-reply", times: 1 });
    await staff.getRefusal("recordPayment", request);
    expect(await staff.call("recordPayment", request)).toEqual({ finesTotal: 0 });
  });
});
