import { SUGGESTION_STATUSES, type SuggestionStatus } from "@lamplight/contracts";
import { describe, expect, it } from "vitest";
import type { TestUser } from "../support/backend";
import { createUniqueCode } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";
import { createSuggestionRequest, submitSuggestions } from "../support/suggestions";

const backend = await setUpBackend({ instanceCount: 2 });
const suggestions = backend.firestore.collection("suggestions");
const staff = await backend.createUser({ role: "staff" });

const createStudent = () => backend.createUser({ role: "student" });
const getSuggestion = async (id: string) => (await suggestions.doc(id).get()).data();

async function countSuggestions({ memberId }: TestUser): Promise<number> {
  return (await suggestions.where("memberId", "==", memberId).get()).size;
}

describe("createSuggestion", () => {
  it("stores a pending suggestion with normalised text", async () => {
    const student = await createStudent();
    const request = createSuggestionRequest({
      identifier: "0-201-61622-x",
      reason: " For\nclass ",
    });
    const { id } = await student.call("createSuggestion", request);
    expect(await getSuggestion(id)).toMatchObject({
      memberId: student.memberId,
      cardNumber: student.cardNumber,
      title: "Godan",
      author: "Premchand",
      identifier: "020161622X",
      reason: "For class",
      status: "pending",
    });
  });

  it("ignores a status or an owner in the request", async () => {
    const student = await createStudent();
    const request = { ...createSuggestionRequest(), status: "accepted", memberId: staff.memberId };
    const { id } = await student.call("createSuggestion", request);
    expect(await getSuggestion(id)).toMatchObject({
      status: "pending",
      memberId: student.memberId,
    });
  });

  it.each([
    ["title", " "],
    ["author", ""],
    ["identifier", "9780262033849"],
    ["reason", "x".repeat(301)],
  ])("refuses an invalid %s", async (field, value) => {
    const student = await createStudent();
    const request = createSuggestionRequest({ [field]: value });
    const refusal = await student.getRefusal("createSuggestion", request);
    expect(refusal).toMatchObject({ code: "INVALID_INPUT", field });
  });

  it("refuses a sixth pending suggestion", async () => {
    const student = await createStudent();
    await submitSuggestions(student, 5);
    const refusal = await student.getRefusal("createSuggestion", createSuggestionRequest());
    expect(refusal.code).toBe("SUGGESTION_LIMIT_REACHED");
  });

  it("does not count a reviewed suggestion against the limit", async () => {
    const student = await createStudent();
    const [id] = await submitSuggestions(student, 5);
    await staff.call("setSuggestionStatus", { id, status: "accepted" });
    await submitSuggestions(student, 1);
    expect(await countSuggestions(student)).toBe(6);
  });

  it("accepts one of 10 concurrent suggestions when 4 are pending", async () => {
    const student = await createStudent();
    await submitSuggestions(student, 4);
    const outcomes = await Promise.all(
      Array.from({ length: 10 }, () =>
        student.tryCall("createSuggestion", createSuggestionRequest())
      )
    );
    const refusalCodes = outcomes.flatMap(({ refusal }) => refusal?.code ?? []);
    expect(refusalCodes).toEqual(Array(9).fill("SUGGESTION_LIMIT_REACHED"));
    expect(await countSuggestions(student)).toBe(5);
  });

  it("returns the first result when the request that reached the limit is retried", async () => {
    const student = await createStudent();
    await submitSuggestions(student, 4);
    const request = createSuggestionRequest();
    const firstResponse = await student.call("createSuggestion", request);
    expect(await student.call("createSuggestion", request)).toEqual(firstResponse);
    expect(await countSuggestions(student)).toBe(5);
  });

  it("keeps counting pending suggestions after the card is replaced", async () => {
    const student = await createStudent();
    await submitSuggestions(student, 5);
    const cardNumber = createUniqueCode("S");
    await backend.fixtures.updateMember(student, { cardNumber });
    const newSession = await backend.signIn({ ...student, cardNumber });
    const refusal = await newSession.getRefusal("createSuggestion", createSuggestionRequest());
    expect(refusal.code).toBe("SUGGESTION_LIMIT_REACHED");
  });
});

describe("setSuggestionStatus", () => {
  const ALLOWED_TRANSITIONS = [
    "pending to accepted",
    "pending to rejected",
    "accepted to ordered",
    "ordered to available",
  ];
  const transitions = SUGGESTION_STATUSES.flatMap((from) =>
    SUGGESTION_STATUSES.map((to) => ({
      from,
      to,
      isAllowed: ALLOWED_TRANSITIONS.includes(`${from} to ${to}`),
    }))
  );

  async function insertSuggestion(status: SuggestionStatus, staffNote = ""): Promise<string> {
    return (await suggestions.add({ title: "Godan", status, staffNote })).id;
  }

  it.each(transitions.filter(({ isAllowed }) => isAllowed))(
    "allows $from to $to",
    async ({ from, to }) => {
      const id = await insertSuggestion(from);
      await staff.call("setSuggestionStatus", { id, status: to });
      expect(await getSuggestion(id)).toMatchObject({ status: to });
    }
  );

  it.each(transitions.filter(({ isAllowed }) => !isAllowed))(
    "refuses $from to $to",
    async ({ from, to }) => {
      const id = await insertSuggestion(from);
      const refusal = await staff.getRefusal("setSuggestionStatus", { id, status: to });
      expect(refusal.code).toBe("SUGGESTION_TRANSITION_INVALID");
      expect(await getSuggestion(id)).toMatchObject({ status: from });
    }
  );

  it.each([
    ["Due in March", "Due in March"],
    ["", ""],
    [undefined, "Two copies"],
  ])("given the note %j, stores %j", async (staffNote, expectedNote) => {
    const id = await insertSuggestion("accepted", "Two copies");
    await staff.call("setSuggestionStatus", { id, status: "ordered", staffNote });
    expect(await getSuggestion(id)).toMatchObject({ staffNote: expectedNote });
  });

  it("applies only one of two concurrent decisions", async () => {
    const id = await insertSuggestion("pending");
    const statuses = ["accepted", "rejected"];
    const outcomes = await Promise.all(
      statuses.map((status) => staff.tryCall("setSuggestionStatus", { id, status }))
    );
    const confirmedStatuses = statuses.filter((_, index) => outcomes[index].response);
    expect(confirmedStatuses).toEqual([(await getSuggestion(id))?.status]);
  });

  it("refuses a suggestion whose title changed after the staff user loaded it", async () => {
    const id = await insertSuggestion("pending");
    const request = { id, status: "accepted", expectedTitle: "Gaban" };
    expect((await staff.getRefusal("setSuggestionStatus", request)).code).toBe("SUGGESTION_EDITED");
  });

  it("refuses a deleted suggestion", async () => {
    const request = { id: "deleted", status: "accepted" };
    const refusal = await staff.getRefusal("setSuggestionStatus", request);
    expect(refusal.code).toBe("SUGGESTION_NOT_FOUND");
  });
});
