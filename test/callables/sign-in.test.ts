import { ACCOUNT_ROLES } from "@lamplight/contracts";
import { describe, expect, it } from "vitest";
import { toSignInRequest } from "../support/backend";
import { createUniqueCode } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { anonymous, fixtures } = backend;

function decodeClaims(idToken: string) {
  return JSON.parse(Buffer.from(idToken.split(".")[1], "base64url").toString());
}

describe("signIn", () => {
  it.each(ACCOUNT_ROLES)("takes the role %s from the record's category", async (role) => {
    const user = await backend.createUser({ role });
    expect(decodeClaims(user.idToken)).toMatchObject({ role, sub: user.memberId });
  });

  it("puts a member's card number in the token", async () => {
    const { idToken, cardNumber } = await backend.createUser({ role: "student" });
    expect(decodeClaims(idToken).cardNumber).toBe(cardNumber);
  });

  it("puts a staff user's id in the token", async () => {
    const { idToken, memberId } = await backend.createUser({ role: "staff" });
    expect(decodeClaims(idToken).staffId).toBe(memberId);
  });

  it("returns the card with the token", async () => {
    const student = await fixtures.createMember({ role: "student", name: "Asha Kulkarni" });
    const { member } = await anonymous.call("signIn", toSignInRequest(student));
    expect(member).toMatchObject({ name: "Asha Kulkarni", cardNumber: student.cardNumber });
  });

  it("accepts a card typed in lower case between spaces", async () => {
    const { cardNumber, pin, memberId } = await fixtures.createMember({ role: "student" });
    const identifier = ` ${cardNumber.toLowerCase()} `;
    const { user } = await anonymous.call("signIn", { role: "student", identifier, pin });
    expect(user.userId).toBe(memberId);
  });

  it("accepts a card that the library system stores with Indic digits", async () => {
    const cardNumber = `${createUniqueCode("D")}१२३`;
    const student = await fixtures.createMember({ role: "student", cardNumber });
    const { member } = await anonymous.call("signIn", toSignInRequest(student));
    expect(member?.cardNumber).toBe(cardNumber);
  });

  it("keeps a student a student under the Faculty toggle", async () => {
    const student = await fixtures.createMember({ role: "student" });
    const { user } = await anonymous.call("signIn", {
      ...toSignInRequest(student),
      role: "faculty",
    });
    expect(user.role).toBe("student");
  });

  it("keeps a staff user from becoming an admin by asking", async () => {
    const staff = await fixtures.createMember({ role: "staff" });
    const { user } = await anonymous.call("signIn", { ...toSignInRequest(staff), role: "admin" });
    expect(user.role).toBe("staff");
  });

  it.each(["cardNumber", "username"] as const)(
    "gives the ordinary failure for a student's %s and PIN under the Staff toggle",
    async (field) => {
      const student = await fixtures.createMember({ role: "student" });
      const request = { role: "staff", identifier: student[field], pin: student.pin };
      expect(await anonymous.getRefusal("signIn", request)).toEqual({
        code: "SIGN_IN_FAILED",
        message: "Wrong username or PIN.",
      });
    }
  );

  it("leaves no session after a wrong PIN", async () => {
    const member = await fixtures.createMember({ role: "student" });
    await anonymous.getRefusal("signIn", toSignInRequest({ ...member, pin: "0000" }));
    const sessions = backend.firestore.collection("sessions");
    expect((await sessions.where("userId", "==", member.memberId).get()).empty).toBe(true);
  });

  it("refuses a record whose category is not mapped", async () => {
    const { cardNumber, pin } = await fixtures.createMember({ role: "unmapped" });
    const refusal = await anonymous.getRefusal("signIn", {
      role: "student",
      identifier: cardNumber,
      pin,
    });
    expect(refusal.code).toBe("SIGN_IN_FAILED");
  });

  it("lets an expired member see their card", async () => {
    const student = await fixtures.createMember({ role: "student", expiry: "2020-01-01" });
    const { member } = await anonymous.call("signIn", toSignInRequest(student));
    expect(member?.status).toBe("expired");
  });

  it("refuses an expired staff user", async () => {
    const staff = await fixtures.createMember({ role: "staff", expiry: "2020-01-01" });
    const refusal = await anonymous.getRefusal("signIn", toSignInRequest(staff));
    expect(refusal.code).toBe("FORBIDDEN");
  });
});

describe("signIn when one member's username is another's card number", async () => {
  const cardNumber = createUniqueCode("C");
  const cardOwner = await fixtures.createMember({ role: "student", cardNumber, pin: "1357" });
  await fixtures.createMember({ role: "student", username: cardNumber, pin: "2468" });
  const request = { role: "student", identifier: cardNumber } as const;

  it("signs the card's owner in with their own PIN", async () => {
    const { user } = await anonymous.call("signIn", { ...request, pin: "1357" });
    expect(user.userId).toBe(cardOwner.memberId);
  });

  it("signs nobody in with the other member's PIN", async () => {
    const refusal = await anonymous.getRefusal("signIn", { ...request, pin: "2468" });
    expect(refusal.code).toBe("SIGN_IN_FAILED");
  });
});
