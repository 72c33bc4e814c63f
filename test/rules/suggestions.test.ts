import { assertFails, initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { SUGGESTION_MAX_LENGTHS, suggestionTextSchema } from "@lamplight/contracts";
import { afterAll, afterEach, beforeEach, describe, expect, it } from "vitest";
import type { TestUser } from "../support/backend";
import { setUpBackend } from "../support/setup-backend";
import { submitSuggestions } from "../support/suggestions";

const REVIEWED_STATUSES = ["accepted", "ordered", "available", "rejected"];

const backend = await setUpBackend();
const environment = await initializeTestEnvironment({ projectId: backend.projectId });
afterAll(() => environment.cleanup());

/** The collection as the app sees it when `user` is signed in. */
async function getSuggestionsAs(user: TestUser) {
  const { role, sessionId } = await backend.getServices().auth.verifyIdToken(user.idToken);
  const context = environment.authenticatedContext(user.memberId, { role, sessionId });
  return context.firestore().collection("suggestions");
}

const student = await backend.createUser({ role: "student" });
const collections = {
  owner: await getSuggestionsAs(student),
  otherMember: await getSuggestionsAs(await backend.createUser({ role: "faculty" })),
  staff: await getSuggestionsAs(await backend.createUser({ role: "staff" })),
  admin: await getSuggestionsAs(await backend.createUser({ role: "admin" })),
  anonymous: environment.unauthenticatedContext().firestore().collection("suggestions"),
};

let id: string;
const getStoredReference = () => backend.firestore.doc(`suggestions/${id}`);
const getStoredData = async () => (await getStoredReference().get()).data();

beforeEach(async () => {
  [id] = await submitSuggestions(student, 1);
});
afterEach(() => getStoredReference().delete());

describe("reading suggestions", () => {
  it.each(["owner", "staff", "admin"] as const)("is allowed for %s", async (user) => {
    const { docs } = await collections[user].where("memberId", "==", student.memberId).get();
    expect(docs.map((snapshot) => snapshot.id)).toEqual([id]);
  });

  it.each(["otherMember", "anonymous"] as const)("is denied for %s", async (user) => {
    await assertFails(collections[user].doc(id).get());
  });

  it("is denied for a member's query that is not limited to their own", async () => {
    await assertFails(collections.owner.where("status", "==", "pending").get());
  });

  it("tells the owner that a deleted suggestion does not exist", async () => {
    await getStoredReference().delete();
    expect((await collections.owner.doc(id).get()).exists).toBe(false);
  });
});

describe("the owner's direct writes", () => {
  const limits = Object.entries(SUGGESTION_MAX_LENGTHS);

  it.each(limits)("can set %s to %i Tamil characters", async (field, maxLength) => {
    const change = { [field]: "ழ".repeat(maxLength) };
    await collections.owner.doc(id).update(change);
    expect(await getStoredData()).toMatchObject(change);
  });

  it.each(limits)("cannot set %s to more than %i characters", async (field, maxLength) => {
    await assertFails(collections.owner.doc(id).update({ [field]: "x".repeat(maxLength + 1) }));
  });

  it("can set a reason of 300 emoji, which the form accepts", async () => {
    const reason = suggestionTextSchema.shape.reason.parse("📚".repeat(300));
    await collections.owner.doc(id).update({ reason });
    expect(await getStoredData()).toMatchObject({ reason });
  });

  it.each([
    { status: "accepted" },
    { staffNote: "Approved" },
    { memberId: "another" },
    { memberName: "The Principal" },
    { memberCategory: "faculty" },
    { cardNumber: "S900" },
    { createdAt: new Date(0) },
    { priority: 1 },
    { title: " " },
    { author: "" },
    { reason: 42 },
    { reason: "two\nlines" },
  ])("cannot set %j", async (change) => {
    await assertFails(collections.owner.doc(id).update(change));
  });

  it("cannot remove a text field", async () => {
    const { reason, ...remainingFields } = { ...(await collections.owner.doc(id).get()).data() };
    await assertFails(collections.owner.doc(id).set(remainingFields));
  });

  it("cannot create a suggestion, which would bypass the pending limit", async () => {
    const snapshot = await collections.owner.doc(id).get();
    await assertFails(collections.owner.add({ ...snapshot.data() }));
  });

  it("can delete a pending suggestion", async () => {
    await collections.owner.doc(id).delete();
    expect(await getStoredData()).toBeUndefined();
  });

  it.each(REVIEWED_STATUSES)("cannot edit a suggestion that is %s", async (status) => {
    await getStoredReference().update({ status });
    await assertFails(collections.owner.doc(id).update({ title: "Gaban" }));
  });

  it.each(REVIEWED_STATUSES)("cannot delete a suggestion that is %s", async (status) => {
    await getStoredReference().update({ status });
    await assertFails(collections.owner.doc(id).delete());
  });

  it("are denied after sign-out", async () => {
    const member = await backend.createUser({ role: "student" });
    const [ownId] = await submitSuggestions(member, 1);
    const suggestions = await getSuggestionsAs(member);
    await member.call("signOut", {});
    await assertFails(suggestions.doc(ownId).update({ title: "Gaban" }));
  });
});

describe.each(["otherMember", "staff", "admin", "anonymous"] as const)(
  "direct writes by %s",
  (user) => {
    it.each([{ title: "Gaban" }, { status: "accepted" }])("cannot set %j", async (change) => {
      await assertFails(collections[user].doc(id).update(change));
    });

    it("cannot delete a suggestion", async () => {
      await assertFails(collections[user].doc(id).delete());
    });
  }
);
