import { deleteMemberApplication } from "@lamplight/server/models/application-lifecycle.model";
import { describe, expect, it } from "vitest";
import { createUniqueCode, isRealKoha } from "../support/fixtures";
import {
  buildApproval,
  buildSubmission,
  createApplicant,
  dumpFirestore,
  listSmsTexts,
  signInAsApproved,
  type Submission,
} from "../support/joining";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend({ instanceCount: 2 });
const { anonymous, firestore, fixtures, standIn } = backend;
const staff = await backend.createUser({ role: "staff" });
const otherStaff = await backend.createUser({ role: "staff" });

async function createApprovedApplicant(overrides?: Partial<Submission>) {
  const applicant = await createApplicant(backend, overrides);
  await staff.call("approveApplication", buildApproval(applicant.id));
  return applicant;
}

describe("approveApplication", () => {
  it.each(["Kavitha", "R. Kavitha", "D'Souza", "अनिल शर्मा"])(
    "puts the name %s on the card as typed",
    async (name) => {
      const applicant = await createApprovedApplicant({ name });
      expect((await signInAsApproved(backend, applicant)).member?.name).toBe(name);
    }
  );

  it("shows the card number to the applicant", async () => {
    const { enrolmentNo, call } = await createApprovedApplicant();
    expect(await call("getMyApplication", {})).toMatchObject({
      status: "approved",
      cardNumber: enrolmentNo,
    });
  });

  it.skipIf(isRealKoha)("gives the same card number when Koha numbers cards itself", async () => {
    if (standIn) standIn.database.settings.preferences.autoMemberNum = true;
    const { enrolmentNo } = await createApprovedApplicant();
    expect(await fixtures.findMembersByEnrolmentNumber(enrolmentNo)).toMatchObject([
      { cardNumber: enrolmentNo },
    ]);
  });

  it("creates the member in the chosen category", async () => {
    const { id, enrolmentNo, mobile } = await createApplicant(backend);
    await staff.call("approveApplication", { ...buildApproval(id), category: "faculty" });
    expect(await fixtures.findMembersByEnrolmentNumber(enrolmentNo)).toMatchObject([
      { role: "faculty", mobile },
    ]);
  });

  it("texts the card number", async () => {
    const { mobile, enrolmentNo } = await createApprovedApplicant();
    expect(listSmsTexts(backend, mobile)).toEqual([expect.stringContaining(enrolmentNo)]);
  });

  it("approves, and reports it, when the SMS gateway fails", async () => {
    const { id } = await createApplicant(backend);
    backend.sms.faults.add({ effect: "fail", times: 1 });
    expect(await staff.call("approveApplication", buildApproval(id))).toMatchObject({
      status: "approved",
      isSmsSent: false,
    });
  });

  it("makes the application's photo the member's", async () => {
    const applicant = await createApplicant(backend);
    const { photo } = await staff.call("getApplication", { id: applicant.id });
    await staff.call("approveApplication", buildApproval(applicant.id));
    const { user } = await signInAsApproved(backend, applicant);
    expect((await staff.call("getMemberPhoto", { memberId: user.userId })).photo?.jpeg).toBe(photo);
  });

  it("records the staff user", async () => {
    const { id } = await createApprovedApplicant();
    const application = await firestore.doc(`applications/${id}`).get();
    expect(application.get("reviewedBy")).toBe(staff.memberId);
  });

  it("requires the confirmation that the applicant is on the roll", async () => {
    const { id } = await createApplicant(backend);
    const refusal = await staff.getRefusal("approveApplication", { id, category: "student" });
    expect(refusal).toMatchObject({ code: "INVALID_INPUT", field: "isOnRoll" });
  });

  it("refuses a rejected application", async () => {
    const { id } = await createApplicant(backend);
    await staff.call("rejectApplication", { id, reason: "Not on the roll." });
    const refusal = await staff.getRefusal("approveApplication", buildApproval(id));
    expect(refusal.code).toBe("APPLICATION_DECIDED");
  });

  it("keeps the enrolment number claimed", async () => {
    const { enrolmentNo } = await createApprovedApplicant();
    const refusal = await anonymous.getRefusal(
      "submitApplication",
      buildSubmission({ enrolmentNo })
    );
    expect(refusal.code).toBe("APPLICATION_DUPLICATE");
  });
});

describe("an enrolment number that already has a member", () => {
  it.each(["enrolmentNumber", "cardNumber", "username"])("is refused as a %s", async (field) => {
    const { id, enrolmentNo } = await createApplicant(backend);
    await fixtures.createMember({ role: "student", [field]: enrolmentNo.toLowerCase() });
    const refusal = await staff.getRefusal("approveApplication", buildApproval(id));
    expect(refusal.code).toBe("ENROLMENT_HAS_MEMBER");
  });

  it("can be rejected at once after the refusal", async () => {
    const { cardNumber } = await fixtures.createMember({
      role: "student",
      cardNumber: createUniqueCode("EN"),
    });
    const { id } = await createApplicant(backend, { enrolmentNo: cardNumber });
    await staff.getRefusal("approveApplication", buildApproval(id));
    const decision = await staff.call("rejectApplication", { id, reason: "Already a member." });
    expect(decision.status).toBe("rejected");
  });
});

describe("races", () => {
  it("creates one member, who can sign in, when two staff approve at once", async () => {
    const applicant = await createApplicant(backend);
    await Promise.all(
      [staff, otherStaff].map((user) =>
        user.call("approveApplication", buildApproval(applicant.id))
      )
    );
    const { user } = await signInAsApproved(backend, applicant);
    expect(await fixtures.findMembersByEnrolmentNumber(applicant.enrolmentNo)).toMatchObject([
      { memberId: user.userId },
    ]);
  });

  it("lets one of Withdraw and Approve win", { repeats: 4 }, async () => {
    const { id, enrolmentNo, tryCall } = await createApplicant(backend);
    const [approval, withdrawal] = await Promise.all([
      staff.tryCall("approveApplication", buildApproval(id)),
      tryCall("withdrawApplication", {}),
    ]);
    expect([
      { isApproved: true, isWithdrawn: false, status: "approved", memberCount: 1 },
      { isApproved: false, isWithdrawn: true, status: undefined, memberCount: 0 },
    ]).toContainEqual({
      isApproved: !approval.refusal,
      isWithdrawn: !withdrawal.refusal,
      status: (await firestore.doc(`applications/${id}`).get()).get("status"),
      memberCount: (await fixtures.findMembersByEnrolmentNumber(enrolmentNo)).length,
    });
  });
});

describe("the chosen PIN", () => {
  it("is in no document, log or reply", async () => {
    const submission = buildSubmission({ pin: "829461" });
    const submitted = await anonymous.call("submitApplication", submission);
    const applicant = await backend.signInWithToken(submitted.token);
    const { id } = submitted.application;
    const outputs = [
      submitted,
      await dumpFirestore(backend),
      await staff.call("listApplications", {}),
      await staff.call("getApplication", { id }),
      await staff.call("approveApplication", buildApproval(id)),
      await applicant.call("getMyApplication", {}),
      await dumpFirestore(backend),
      backend.logs,
      backend.sms.messages,
    ];
    expect(JSON.stringify(outputs)).not.toMatch(/\b829461\b/);
  });

  it("is deleted on approval", async () => {
    const { id } = await createApprovedApplicant();
    expect((await firestore.doc(`pendingPins/${id}`).get()).exists).toBe(false);
  });
});

describe("deleteMemberApplication", () => {
  async function createDeletedApplicant() {
    const applicant = await createApprovedApplicant();
    const { user } = await signInAsApproved(backend, applicant);
    await deleteMemberApplication(backend.getServices(), user.userId);
    return applicant;
  }

  it("deletes the application and its enrolment claim", async () => {
    const { id, enrolmentNo } = await createDeletedApplicant();
    expect((await firestore.doc(`applications/${id}`).get()).exists).toBe(false);
    expect((await firestore.doc(`enrolmentClaims/${enrolmentNo}`).get()).exists).toBe(false);
  });

  it("ends the applicant's session", async () => {
    const { getRefusal } = await createDeletedApplicant();
    expect((await getRefusal("getMyApplication", {})).code).toBe("SESSION_ENDED");
  });
});
