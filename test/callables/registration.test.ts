import { PHOTO_MAX_BYTES } from "@lamplight/contracts";
import {
  DAILY_SUBMISSIONS_PER_ADDRESS,
  DAILY_SUBMISSIONS_PER_MOBILE,
} from "@lamplight/server/controllers/registration.controller";
import { describe, expect, it } from "vitest";
import { createUniqueMobile } from "../support/fixtures";
import { buildSubmission, createApplicant, dumpFirestore } from "../support/joining";
import { createJpeg } from "../support/photo";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend({ instanceCount: 2 });
const { anonymous, clock, firestore } = backend;
const staff = await backend.createUser({ role: "staff" });

async function listStoredCourses(enrolmentNo: string): Promise<string[]> {
  const query = firestore.collection("applications").where("enrolmentNo", "==", enrolmentNo);
  return (await query.get()).docs.map((document) => document.get("course"));
}

describe("submitApplication", () => {
  it("returns a token that reads the pending application", async () => {
    const applicant = await createApplicant(backend, { name: "R. Kavitha" });
    expect(await applicant.call("getMyApplication", {})).toMatchObject({
      id: applicant.id,
      name: "R. Kavitha",
      status: "pending",
    });
  });

  it.each(["+91 90000 00001", "09000000001"])("stores %s as 9000000001", async (mobile) => {
    expect((await createApplicant(backend, { mobile })).mobile).toBe("9000000001");
  });

  it.each([
    ["enrolmentNo", "AB123"],
    ["enrolmentNo", "A".repeat(16)],
    ["enrolmentNo", "AB/1234"],
    ["year", 7],
    ["mobile", "900000001"],
    ["email", "meera"],
    ["pin", "1111"],
    ["pin", "1234"],
    ["photo", ""],
    ["requestId", "guessable"],
  ])("refuses the %s %j and names the field", async (field, value) => {
    const submission = { ...buildSubmission(), [field]: value };
    expect(await anonymous.getRefusal("submitApplication", submission)).toMatchObject({
      code: "INVALID_INPUT",
      field,
    });
  });

  it.each([
    ["over 150 kB", Buffer.alloc(PHOTO_MAX_BYTES + 1).toString("base64"), "larger than 150 kB"],
    ["over 600 pixels", createJpeg({ width: 601 }), "at most 600 pixels"],
    ["that is no JPEG", Buffer.from("GIF89a").toString("base64"), "must be a JPEG"],
  ])("refuses a photo %s", async (_description, photo, expectedText) => {
    const refusal = await anonymous.getRefusal("submitApplication", buildSubmission({ photo }));
    expect(refusal).toMatchObject({
      field: "photo",
      message: expect.stringContaining(expectedText),
    });
  });
});

describe("one application per enrolment number", () => {
  it("accepts one of ab1234 and AB1234 submitted at once", async () => {
    const outcomes = await Promise.all(
      ["ab1234", "AB1234"].map((enrolmentNo) =>
        anonymous.tryCall("submitApplication", buildSubmission({ enrolmentNo }))
      )
    );
    expect(outcomes.flatMap(({ refusal }) => refusal?.code ?? [])).toEqual([
      "APPLICATION_DUPLICATE",
    ]);
    expect(await listStoredCourses("AB1234")).toHaveLength(1);
  });

  it("points a duplicate to the desk and tells nothing of the other application", async () => {
    const { enrolmentNo } = await createApplicant(backend);
    const duplicate = buildSubmission({ enrolmentNo });
    expect(await anonymous.getRefusal("submitApplication", duplicate)).toEqual({
      code: "APPLICATION_DUPLICATE",
      field: "enrolmentNo",
      message:
        "There is already an application with this enrolment number. Check the number, or ask at the library desk.",
    });
  });

  it("frees the number on withdrawal", async () => {
    const { enrolmentNo, call } = await createApplicant(backend);
    await call("withdrawApplication", {});
    expect((await createApplicant(backend, { enrolmentNo })).status).toBe("pending");
  });

  it("frees the number on rejection", async () => {
    const { id, enrolmentNo } = await createApplicant(backend);
    await staff.call("rejectApplication", { id, reason: "The photo is unclear." });
    expect((await createApplicant(backend, { enrolmentNo })).status).toBe("pending");
  });
});

describe("a retry with the same requestId", () => {
  it("returns the first application", async () => {
    const first = await createApplicant(backend);
    expect((await createApplicant(backend, first.submission)).id).toBe(first.id);
  });

  it("is no duplicate while the first attempt is still running", async () => {
    const submission = buildSubmission();
    await Promise.all([createApplicant(backend, submission), createApplicant(backend, submission)]);
    expect(await listStoredCourses(submission.enrolmentNo)).toHaveLength(1);
  });

  it("replaces the first application when a field was edited", async () => {
    const { submission } = await createApplicant(backend);
    await createApplicant(backend, { ...submission, course: "B.Com." });
    expect(await listStoredCourses(submission.enrolmentNo)).toEqual(["B.Com."]);
  });

  it("does not change the details under an id that staff have opened", async () => {
    const { id, submission } = await createApplicant(backend);
    await createApplicant(backend, { ...submission, name: "Another Person" });
    expect((await staff.getRefusal("getApplication", { id })).code).toBe("APPLICATION_NOT_FOUND");
  });
});

describe("submission limits", () => {
  async function exhaustMobileLimit(): Promise<string> {
    const mobile = createUniqueMobile();
    for (let count = 0; count < DAILY_SUBMISSIONS_PER_MOBILE; count++) {
      await anonymous.call("submitApplication", buildSubmission({ mobile }));
    }
    return mobile;
  }

  /** Returns a client whose address has already made `count` submissions. */
  async function createCampusClient(count: number) {
    await firestore.recursiveDelete(firestore.collection("rateLimits"));
    const client = backend.createClient({ address: "203.0.113.7" });
    await client.call("submitApplication", buildSubmission());
    const counters = await firestore.collection("rateLimits").listDocuments();
    await Promise.all(counters.map((counter) => counter.update({ count })));
    return client;
  }

  it("refuses a mobile number over its daily limit", async () => {
    const submission = buildSubmission({ mobile: await exhaustMobileLimit() });
    expect((await anonymous.getRefusal("submitApplication", submission)).code).toBe("RATE_LIMITED");
  });

  it("accepts that mobile number a day later", async () => {
    const mobile = await exhaustMobileLimit();
    clock.advance({ days: 1 });
    expect((await createApplicant(backend, { mobile })).status).toBe("pending");
  });

  it("accepts an address from which 800 students have each submitted twice", async () => {
    const campus = await createCampusClient(1_600);
    const { application } = await campus.call("submitApplication", buildSubmission());
    expect(application.status).toBe("pending");
  });

  it("refuses an address over its daily limit", async () => {
    const campus = await createCampusClient(DAILY_SUBMISSIONS_PER_ADDRESS);
    const refusal = await campus.getRefusal("submitApplication", buildSubmission());
    expect(refusal.code).toBe("RATE_LIMITED");
  });
});

describe("withdrawApplication", () => {
  it("deletes the application, its claim, PIN, photo and session", async () => {
    const { id, enrolmentNo, call } = await createApplicant(backend);
    const authUserId = (await firestore.doc(`applications/${id}`).get()).get("authUserId");
    await call("withdrawApplication", {});
    expect(await dumpFirestore(backend)).not.toMatch(
      new RegExp(`${id}|${enrolmentNo}|${authUserId}`)
    );
  });

  it("refuses once the application is decided", async () => {
    const { id, getRefusal } = await createApplicant(backend);
    await staff.call("rejectApplication", { id, reason: "Not on the roll." });
    expect((await getRefusal("withdrawApplication", {})).code).toBe("APPLICATION_DECIDED");
  });
});
