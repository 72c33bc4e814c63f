import { randomUUID } from "node:crypto";
import { callables, type CallableName, type Role } from "@lamplight/contracts";
import { parseRequest } from "@lamplight/server/middleware/request.middleware";
import { Refusal } from "@lamplight/server/refusal";
import { routes } from "@lamplight/server/routes/index";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createUniqueCode, createUniqueMobile } from "../support/fixtures";
import { buildSubmission, createApplicant } from "../support/joining";
import { setUpBackend } from "../support/setup-backend";

const UNCLEAR_REFUSAL_CODES = ["INTERNAL", "LIBRARY_UNAVAILABLE", "NOT_CONFIRMED"];

const EDGE_VALUES = [
  ...["", " ", "%", "_", "\\", '"', "'", "|", "/", ".", "..", "*", "AND", "a\rb", "\0", "\ud800"],
  ...["__proto__", "__name__", "-1", "1e400", "9".repeat(30), "2027-02-30", "x".repeat(5000), "📚"],
  ...[0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, true, null, [], {}, { "!=": null }],
];

const valueArbitrary = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string(),
  fc.jsonValue({ maxDepth: 2 })
);

const backend = await setUpBackend();
const member = await backend.fixtures.createMember({ role: "student" });
const item = await backend.fixtures.createItem();
const submission = buildSubmission();
const application = await createApplicant(backend);
await backend.runJob("syncCatalogue");

/** A valid value for each request field, so that one altered field gets past the others' checks. */
function createValidFields() {
  return {
    ...submission,
    enrolmentNo: createUniqueCode("EN"),
    mobile: createUniqueMobile(),
    requestId: randomUUID(),
    role: "student",
    identifier: "9780201616224",
    isbnOrDoi: "9780201616224",
    card: member.cardNumber,
    cardNumber: member.cardNumber,
    memberId: member.memberId,
    barcode: item.barcode,
    biblioId: Number(item.biblioId),
    mode: "issue",
    code: "123456",
    newPin: "2580",
    query: "optics",
    id: application.id,
    visitId: "unknown",
    category: "student",
    isOnRoll: true,
    reason: "Course reading",
    title: "Optics",
    author: "Hecht",
    status: "accepted",
    amount: 100,
    date: "2027-01-15",
    startDate: "2027-01-01",
    endDate: "2027-01-15",
  };
}

function findParsingRefusal(name: CallableName, request: unknown) {
  try {
    parseRequest(name, request);
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error.details;
    throw error;
  }
}

function createClient(roles: readonly Role[] | "public") {
  if (roles === "public") return backend.anonymous;
  const [role] = roles;
  return role === "applicant"
    ? createApplicant(backend)
    : backend.createUser({ role: roles.includes("staff") ? "staff" : role });
}

describe.each(routes)("$name", ({ name, roles }) => {
  const fieldNames = Object.keys(callables[name].request.shape);

  async function expectClearOutcomes(buildRequest: (value: unknown) => unknown) {
    const client = await createClient(roles);
    const property = fc.asyncProperty(valueArbitrary, async (value) => {
      const request = buildRequest(value);
      // Most altered requests stop at parsing, which needs no round trip to check.
      const refusal =
        findParsingRefusal(name, request) ?? (await client.tryCall(name, request)).refusal;
      expect(UNCLEAR_REFUSAL_CODES).not.toContain(refusal?.code);
    });
    const examples = EDGE_VALUES.map((value): [fc.JsonValue] => [value]);
    await fc.assert(property, { examples, numRuns: examples.length + 10 });
  }

  it("accepts the valid fields that the other cases start from", async () => {
    const client = await createClient(roles);
    const { refusal } = await client.tryCall(name, createValidFields());
    expect(refusal?.code).not.toBe("INVALID_INPUT");
  });

  it("answers or refuses clearly whatever the data is", async () => {
    await expectClearOutcomes((value) => value);
  });

  it.each(fieldNames)("answers or refuses clearly whatever %s is", async (fieldName) => {
    await expectClearOutcomes((value) => ({ ...createValidFields(), [fieldName]: value }));
  });
});
