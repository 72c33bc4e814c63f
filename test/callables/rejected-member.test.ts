import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createUniqueCode, createUniqueMobile } from "../support/fixtures";
import { buildApproval, createApplicant } from "../support/joining";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend({
  environment: { KOHA_ENROLMENT_ATTRIBUTE: "UNKNOWN", KOHA_CATEGORY_ROLES: "ST=student,S=staff" },
});
const staff = await backend.createUser({ role: "staff" });

describe("a new member whom the settings do not allow", () => {
  it("names KOHA_ENROLMENT_ATTRIBUTE when Koha has no such attribute type", async () => {
    const { id } = await createApplicant(backend);
    expect(await staff.getRefusal("approveApplication", buildApproval(id))).toEqual({
      code: "WRITE_REJECTED",
      message: expect.stringContaining("KOHA_ENROLMENT_ATTRIBUTE"),
    });
  });

  it("names KOHA_CATEGORY_ROLES when no category is mapped to the role", async () => {
    const refusal = await staff.getRefusal("addFacultyMember", {
      name: "R. Kavitha",
      card: createUniqueCode("F"),
      mobile: createUniqueMobile(),
      requestId: randomUUID(),
    });
    expect(refusal).toEqual({
      code: "WRITE_REJECTED",
      message: expect.stringContaining("KOHA_CATEGORY_ROLES"),
    });
  });
});
