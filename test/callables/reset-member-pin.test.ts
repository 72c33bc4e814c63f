import { randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import { toSignInRequest } from "../support/backend";
import { isRealKoha, type MemberFixture } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const NEW_PIN = "739182";

const backend = await setUpBackend();
const { anonymous, firestore, fixtures, standIn } = backend;
const staff = await backend.createUser({ role: "staff" });

function createResetRequest({ cardNumber }: MemberFixture, newPin = NEW_PIN) {
  return { card: cardNumber, newPin, requestId: randomUUID() };
}

async function canSignIn(member: MemberFixture, pin: string): Promise<boolean> {
  const { refusal } = await anonymous.tryCall("signIn", toSignInRequest({ ...member, pin }));
  return refusal === undefined;
}

describe("resetMemberPin", () => {
  it("replaces the PIN", async () => {
    const member = await fixtures.createMember({ role: "student" });
    await staff.call("resetMemberPin", createResetRequest(member));
    expect(await canSignIn(member, NEW_PIN)).toBe(true);
    expect(await canSignIn(member, member.pin)).toBe(false);
  });

  it("ends the member's sessions", async () => {
    const student = await backend.createUser({ role: "student" });
    await staff.call("resetMemberPin", createResetRequest(student));
    expect((await student.getRefusal("getMember", {})).code).toBe("SESSION_ENDED");
  });

  it("ends the session of a sign-in whose PIN was checked just before the reset", async () => {
    const member = await fixtures.createMember({ role: "student" });
    const { members } = backend.getServices().library;
    const { verifyPin } = members;
    vi.spyOn(members, "verifyPin").mockImplementationOnce(async (record, pin) => {
      const isValid = await verifyPin(record, pin);
      await staff.call("resetMemberPin", createResetRequest(member));
      return isValid;
    });
    const student = await backend.signIn(member);
    expect((await student.getRefusal("getMember", {})).code).toBe("SESSION_ENDED");
  });

  it("clears a lockout", async () => {
    const member = await fixtures.createMember({ role: "student" });
    for (let count = 0; count < 5; count++) await canSignIn(member, NEW_PIN);
    await staff.call("resetMemberPin", createResetRequest(member));
    expect(await canSignIn(member, NEW_PIN)).toBe(true);
  });

  it("records the staff user and the member, but not the PIN", async () => {
    const member = await fixtures.createMember({ role: "student" });
    const request = createResetRequest(member);
    await staff.call("resetMemberPin", request);
    expect((await firestore.doc(`audit/${request.requestId}`).get()).data()).toEqual({
      action: "resetMemberPin",
      subject: { memberId: member.memberId },
      staffId: staff.memberId,
      staffName: staff.name,
      at: expect.anything(),
    });
  });

  it.each([
    { role: "staff" },
    { role: "admin" },
    { role: "faculty", hasPermissions: true },
  ] as const)("refuses the record %o", async (options) => {
    const member = await fixtures.createMember(options);
    const refusal = await staff.getRefusal("resetMemberPin", createResetRequest(member));
    expect(refusal.code).toBe("PIN_CHANGE_FORBIDDEN");
  });

  it("refuses a PIN that is easy to guess", async () => {
    const member = await fixtures.createMember({ role: "student" });
    const refusal = await staff.getRefusal("resetMemberPin", createResetRequest(member, "1234"));
    expect(refusal).toMatchObject({ code: "INVALID_INPUT", field: "newPin" });
  });

  it.skipIf(isRealKoha)("ends the sessions when retried after a lost reply", async () => {
    const student = await backend.createUser({ role: "student" });
    const request = createResetRequest(student);
    standIn?.faults.add({ match: /^POST .*\/password$/, effect: "drop-reply", times: 1 });
    await staff.getRefusal("resetMemberPin", request);
    await staff.call("resetMemberPin", request);
    expect((await student.getRefusal("getMember", {})).code).toBe("SESSION_ENDED");
  });
});
