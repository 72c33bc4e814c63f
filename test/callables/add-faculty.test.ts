import { randomUUID } from "node:crypto";
import type { CallableRequest } from "@lamplight/contracts";
import { describe, expect, it } from "vitest";
import { createUniqueCode, createUniqueMobile, isRealKoha } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { fixtures, standIn } = backend;
const staff = await backend.createUser({ role: "staff" });

function createFacultyRequest(overrides: Partial<CallableRequest<"addFacultyMember">> = {}) {
  return {
    name: "R. Kavitha",
    card: createUniqueCode("F"),
    mobile: createUniqueMobile(),
    requestId: randomUUID(),
    ...overrides,
  };
}

describe("addFacultyMember", () => {
  it("creates an active faculty member in the library system", async () => {
    const mobile = createUniqueMobile();
    const request = createFacultyRequest({ mobile: `+91 ${mobile}`, email: " RK@Example.edu " });
    await staff.call("addFacultyMember", request);
    expect(await staff.call("getMember", { card: request.card })).toMatchObject({
      name: "R. Kavitha",
      category: "faculty",
      status: "active",
      mobile,
      email: "rk@example.edu",
    });
  });

  it("treats a blank e-mail address as absent", async () => {
    const request = createFacultyRequest({ email: " " });
    await staff.call("addFacultyMember", request);
    expect((await staff.call("getMember", { card: request.card })).email).toBeNull();
  });

  it.each(["cardNumber", "username"] as const)("refuses another member's %s", async (field) => {
    const member = await fixtures.createMember({ role: "student" });
    const request = createFacultyRequest({ card: member[field].toLowerCase() });
    const refusal = await staff.getRefusal("addFacultyMember", request);
    expect(refusal).toMatchObject({ code: "CARD_TAKEN", field: "card" });
  });

  it("refuses an existing member's name and mobile number, and names their card", async () => {
    const { name, mobile, cardNumber } = await fixtures.createMember({ role: "faculty" });
    const request = createFacultyRequest({ name, mobile });
    expect(await staff.getRefusal("addFacultyMember", request)).toEqual({
      code: "DUPLICATE_MEMBER",
      message: expect.stringContaining(cardNumber),
    });
  });

  it("accepts a mobile number that a member with another name has", async () => {
    const { mobile } = await fixtures.createMember({ role: "student" });
    const request = createFacultyRequest({ mobile });
    expect((await staff.call("addFacultyMember", request)).cardNumber).toBe(request.card);
  });

  it.skipIf(isRealKoha)("returns the created member when retried after a lost reply", async () => {
    const request = createFacultyRequest();
    standIn?.faults.add({ match: "POST /patrons", effect: "drop-reply", times: 1 });
    expect((await staff.getRefusal("addFacultyMember", request)).code).toBe("NOT_CONFIRMED");
    expect((await staff.call("addFacultyMember", request)).cardNumber).toBe(request.card);
  });

  it.skipIf(isRealKoha)("refuses a retry if another member has since taken the card", async () => {
    const request = createFacultyRequest();
    standIn?.faults.add({ match: "POST /patrons", effect: "disconnect", times: 1 });
    await staff.getRefusal("addFacultyMember", request);
    await fixtures.createMember({ role: "student", cardNumber: request.card });
    expect((await staff.getRefusal("addFacultyMember", request)).code).toBe("CARD_TAKEN");
  });
});
