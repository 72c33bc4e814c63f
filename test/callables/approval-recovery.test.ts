import { approveApplication } from "@lamplight/server/controllers/applications.controller";
import { WriteBatch } from "firebase-admin/firestore";
import { afterEach, describe, expect, it, vi } from "vitest";
import { isRealKoha } from "../support/fixtures";
import { buildApproval, createApplicant, listSmsTexts, signInAsApproved } from "../support/joining";
import { setUpBackend } from "../support/setup-backend";

/** The writes of one approval, in order. */
const APPROVAL_STEPS = [
  "taking the lock",
  "marking the approval as started",
  "creating the member",
  "setting the PIN",
  "clearing the lockout",
  "deleting the pending PIN",
  "sending the SMS",
  "marking the application as approved",
] as const;

const backend = await setUpBackend();
const { anonymous, clock, fixtures, standIn } = backend;
const staff = await backend.createUser({ role: "staff" });

afterEach(() => standIn?.reset());

/** Starts an approval that stops for good after `lastStep`, as it does when its instance crashes. */
async function crashApprovalAfter(lastStep: (typeof APPROVAL_STEPS)[number], id: string) {
  const services = backend.getServices();
  const { memberId: userId, name } = staff;
  const session = { sessionId: "", userId, name, role: "staff", renewedAt: clock.now() } as const;
  let stepIndex = 0;

  await new Promise<void>((reportCrash, reportFailure) => {
    function instrumentStep<Arguments extends unknown[], Result>(
      step: (...stepArguments: Arguments) => Promise<Result>
    ) {
      return async function (this: unknown, ...stepArguments: Arguments): Promise<Result> {
        const result = await step.apply(this, stepArguments);
        if (APPROVAL_STEPS[stepIndex++] !== lastStep) return result;
        reportCrash();
        return new Promise<never>(() => undefined);
      };
    }
    const { members } = services.library;
    const commit = instrumentStep(WriteBatch.prototype.commit);
    vi.spyOn(WriteBatch.prototype, "commit").mockImplementation(commit);
    const create = instrumentStep(members.create);
    const setPin = instrumentStep(members.setPin);

    approveApplication(buildApproval(id), {
      ...services,
      library: { ...services.library, members: { ...members, create, setPin } },
      sms: { ...services.sms, sendCardNumber: instrumentStep(services.sms.sendCardNumber) },
      clientAddress: "127.0.0.1",
      session,
    }).then(() => reportFailure(new Error(`The approval skipped "${lastStep}".`)), reportFailure);
  }).finally(() => vi.restoreAllMocks());
}

describe("a crash during approval", () => {
  it.each(APPROVAL_STEPS)("after %s leaves one member, who can sign in", async (lastStep) => {
    const applicant = await createApplicant(backend);
    await crashApprovalAfter(lastStep, applicant.id);
    clock.advance({ minutes: 1 });

    const decision = await staff.call("approveApplication", buildApproval(applicant.id));
    const { user } = await signInAsApproved(backend, applicant);
    expect(decision.status).toBe("approved");
    expect(listSmsTexts(backend, applicant.mobile)).not.toEqual([]);
    expect(await fixtures.findMembersByEnrolmentNumber(applicant.enrolmentNo)).toMatchObject([
      { memberId: user.userId },
    ]);
  });

  it("reports the first attempt's category when the retry names another", async () => {
    const { id } = await createApplicant(backend);
    await crashApprovalAfter("creating the member", id);
    clock.advance({ minutes: 1 });
    const retry = { ...buildApproval(id), category: "faculty" } as const;
    expect((await staff.call("approveApplication", retry)).category).toBe("student");
  });

  it("does not adopt, or set the PIN of, an identical member that staff added in Koha", async () => {
    const { id, name, mobile, enrolmentNo } = await createApplicant(backend);
    await crashApprovalAfter("marking the approval as started", id);
    const { memberId, pin } = await fixtures.createMember({
      role: "student",
      name,
      mobile,
      cardNumber: enrolmentNo,
      enrolmentNumber: enrolmentNo,
    });
    clock.advance({ minutes: 1 });

    const refusal = await staff.getRefusal("approveApplication", buildApproval(id));
    const login = await anonymous.call("signIn", { role: "student", identifier: enrolmentNo, pin });
    expect(refusal.code).toBe("ENROLMENT_HAS_MEMBER");
    expect(login.user.userId).toBe(memberId);
  });
});

describe("cancelling an application whose approval has started", () => {
  it("is refused while Koha may still create the member", async () => {
    const { id, getRefusal } = await createApplicant(backend);
    await crashApprovalAfter("marking the approval as started", id);
    expect((await getRefusal("withdrawApplication", {})).code).toBe("APPROVAL_STARTED");
  });

  it("is allowed two minutes after an attempt that created no member", async () => {
    const { id, tryCall } = await createApplicant(backend);
    await crashApprovalAfter("marking the approval as started", id);
    clock.advance({ minutes: 2 });
    expect(await tryCall("withdrawApplication", {})).toEqual({ response: {} });
  });

  it("stays refused once the member exists", async () => {
    const { id } = await createApplicant(backend);
    await crashApprovalAfter("creating the member", id);
    clock.advance({ hours: 1 });
    const refusal = await staff.getRefusal("rejectApplication", { id, reason: "A mistake." });
    expect(refusal.code).toBe("APPROVAL_STARTED");
  });
});

describe.skipIf(isRealKoha)("a Koha failure during approval", () => {
  it.each([
    { match: "POST /patrons", effect: "fail" },
    { match: "POST /patrons", effect: "drop-reply" },
    { match: /\d\/password$/, effect: "fail" },
    { match: /\d\/password$/, effect: "drop-reply" },
  ] as const)("resumes on Retry after $effect on $match", async (fault) => {
    const applicant = await createApplicant(backend);
    standIn?.faults.add({ ...fault, times: 1 });
    await staff.getRefusal("approveApplication", buildApproval(applicant.id));
    await staff.call("approveApplication", buildApproval(applicant.id));

    const { user } = await signInAsApproved(backend, applicant);
    expect(await fixtures.findMembersByEnrolmentNumber(applicant.enrolmentNo)).toMatchObject([
      { memberId: user.userId },
    ]);
  });
});

describe.skipIf(isRealKoha)("a password policy that refuses the PIN", () => {
  function setMinPasswordLength(minPasswordLength: number): void {
    if (standIn) standIn.database.settings.categories.ST.minPasswordLength = minPasswordLength;
  }

  it("is named in the refusal", async () => {
    const { id } = await createApplicant(backend);
    setMinPasswordLength(8);
    expect(await staff.getRefusal("approveApplication", buildApproval(id))).toMatchObject({
      code: "PIN_POLICY",
      message: expect.stringContaining("minPasswordLength"),
    });
  });

  it("lets Retry resume once it is changed", async () => {
    const applicant = await createApplicant(backend);
    setMinPasswordLength(8);
    await staff.getRefusal("approveApplication", buildApproval(applicant.id));
    setMinPasswordLength(4);
    await staff.call("approveApplication", buildApproval(applicant.id));
    expect((await signInAsApproved(backend, applicant)).user.name).toBe(applicant.name);
  });
});
