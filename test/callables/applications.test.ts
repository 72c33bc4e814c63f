import { APPLICATION_PAGE_SIZE } from "@lamplight/contracts";
import { beforeEach, describe, expect, it } from "vitest";
import { buildApproval, createApplicant } from "../support/joining";
import { setUpBackend } from "../support/setup-backend";

const REASON = "Not on the college roll.";

const backend = await setUpBackend();
const { clock, firestore } = backend;
const staff = await backend.createUser({ role: "staff" });

beforeEach(async () => {
  for (const path of ["applications", "enrolmentClaims", "pendingPins", "photos"]) {
    await firestore.recursiveDelete(firestore.collection(path));
  }
});

async function createApplicationIds(count: number): Promise<string[]> {
  const ids = [];
  while (ids.length < count) ids.push((await createApplicant(backend)).id);
  return ids;
}

async function listIds(query?: string): Promise<string[]> {
  const { applications } = await staff.call("listApplications", { query });
  return applications.map(({ id }) => id);
}

describe("listApplications", () => {
  it("lists the oldest first", async () => {
    const ids = await createApplicationIds(4);
    expect(await listIds()).toEqual(ids);
  });

  it("omits decided applications", async () => {
    const [rejectedId, approvedId, pendingId] = await createApplicationIds(3);
    await staff.call("rejectApplication", { id: rejectedId, reason: REASON });
    await staff.call("approveApplication", buildApproval(approvedId));
    expect(await listIds()).toEqual([pendingId]);
  });

  it("pages through applications of the same millisecond without a gap or a repeat", async () => {
    clock.freeze();
    const ids = await createApplicationIds(APPLICATION_PAGE_SIZE + 2);
    const first = await staff.call("listApplications", {});
    const second = await staff.call("listApplications", { cursor: first.nextCursor ?? undefined });

    expect(first.applications).toHaveLength(APPLICATION_PAGE_SIZE);
    expect([...first.applications, ...second.applications].map(({ id }) => id)).toEqual(
      ids.toSorted()
    );
    expect(second.nextCursor).toBeNull();
  });

  it.each(["anil", "SHAR", " sharma  anil ", "cs2024", "24017", "anil 017"])(
    "finds Anil Kumar Sharma, CS2024017, by %j",
    async (query) => {
      await createApplicant(backend, { name: "Meera Nair", enrolmentNo: "PH2023555" });
      const { id } = await createApplicant(backend, {
        name: "Anil Kumar Sharma",
        enrolmentNo: "CS2024017",
      });
      expect(await listIds(query)).toEqual([id]);
    }
  );

  it("requires every word of the query to match", async () => {
    await createApplicant(backend, { name: "Anil Sharma" });
    expect(await listIds("ravi sharma")).toEqual([]);
  });
});

describe("getApplication", () => {
  it("returns the details with the photo", async () => {
    const { id, mobile } = await createApplicant(backend);
    expect(await staff.call("getApplication", { id })).toMatchObject({
      mobile,
      photo: expect.stringMatching(/^\/9j\//),
      isApprovalStarted: false,
    });
  });
});

describe("rejectApplication", () => {
  it("shows the reason to the applicant", async () => {
    const { id, call } = await createApplicant(backend);
    await staff.call("rejectApplication", { id, reason: REASON });
    expect(await call("getMyApplication", {})).toMatchObject({
      status: "rejected",
      rejectReason: REASON,
    });
  });

  it("requires a reason", async () => {
    const { id } = await createApplicant(backend);
    expect(await staff.getRefusal("rejectApplication", { id, reason: " " })).toMatchObject({
      field: "reason",
      message: "Enter the reason.",
    });
  });

  it("deletes the chosen PIN and the photo", async () => {
    const { id } = await createApplicant(backend);
    await staff.call("rejectApplication", { id, reason: REASON });
    expect(await firestore.collection("pendingPins").listDocuments()).toEqual([]);
    expect(await firestore.collection("photos").listDocuments()).toEqual([]);
  });

  it("returns the first result to a retry", async () => {
    const { id } = await createApplicant(backend);
    const first = await staff.call("rejectApplication", { id, reason: REASON });
    expect(await staff.call("rejectApplication", { id, reason: REASON })).toEqual(first);
  });

  it("refuses an approved application", async () => {
    const { id } = await createApplicant(backend);
    await staff.call("approveApplication", buildApproval(id));
    const refusal = await staff.getRefusal("rejectApplication", { id, reason: REASON });
    expect(refusal.code).toBe("APPLICATION_DECIDED");
  });
});

describe("the next application after a decision", () => {
  it("is the one that follows in the list", async () => {
    const [, secondId, thirdId] = await createApplicationIds(3);
    expect((await staff.call("approveApplication", buildApproval(secondId))).nextId).toBe(thirdId);
  });

  it("is the oldest when the newest was decided", async () => {
    const [firstId, , id] = await createApplicationIds(3);
    expect((await staff.call("rejectApplication", { id, reason: REASON })).nextId).toBe(firstId);
  });

  it("is null when none is pending", async () => {
    const { id } = await createApplicant(backend);
    expect((await staff.call("rejectApplication", { id, reason: REASON })).nextId).toBeNull();
  });
});
