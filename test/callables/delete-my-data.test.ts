import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  buildApproval,
  createApplicant,
  dumpFirestore,
  signInAsApproved,
} from "../support/joining";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const staff = await backend.createUser({ role: "staff" });

/** A member who joined through the app, visited, and suggested a book. */
async function createActiveMember(name: string) {
  const applicant = await createApplicant(backend, { name });
  await staff.call("approveApplication", buildApproval(applicant.id));
  const { token, user } = await signInAsApproved(backend, applicant);
  const client = await backend.signInWithToken(token);
  await client.call("createSuggestion", {
    title: "Optics",
    author: "Hecht",
    requestId: randomUUID(),
  });
  await staff.call("recordVisit", { card: applicant.enrolmentNo });
  return { applicant, client, memberId: user.userId };
}

describe("after deleteMyData", async () => {
  const member = await createActiveMember("Farida Contractor");
  const otherMember = await createActiveMember("Joseph Mathew");
  await member.client.call("deleteMyData", {});

  it.each(["name", "enrolmentNo", "mobile"] as const)(
    "no document holds the member's %s",
    async (field) => {
      expect(await dumpFirestore(backend)).not.toContain(member.applicant[field]);
    }
  );

  it("only the other member's photo remains", async () => {
    const photos = await backend.firestore.collection("photos").listDocuments();
    expect(photos.map((photo) => photo.id)).toEqual([otherMember.memberId]);
  });

  it.each(["suggestions", "applications"])(
    "only the other member's %s remain",
    async (collection) => {
      const { docs } = await backend.firestore.collection(collection).get();
      expect(docs.map((document) => document.get("memberId"))).toEqual([otherMember.memberId]);
    }
  );

  it("the visit still counts", async () => {
    expect((await staff.call("listTodayVisits", {})).counts.total).toBe(2);
  });

  it("the session has ended", async () => {
    expect((await member.client.getRefusal("getMember", {})).code).toBe("SESSION_ENDED");
  });

  it("the library record remains", async () => {
    const record = await staff.call("getMember", { card: member.applicant.enrolmentNo });
    expect(record.name).toBe("Farida Contractor");
  });
});
