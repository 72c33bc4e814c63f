import { randomUUID } from "node:crypto";
import type { CallableRequest } from "@lamplight/contracts";
import type { TestBackend } from "./backend";
import { createUniqueCode, createUniqueMobile } from "./fixtures";
import { createJpeg } from "./photo";

export type Submission = CallableRequest<"submitApplication">;

export function buildSubmission(overrides: Partial<Submission> = {}): Submission {
  return {
    requestId: randomUUID(),
    photo: createJpeg(),
    name: "Meera Nair",
    enrolmentNo: createUniqueCode("EN"),
    course: "B.Sc. Physics",
    year: 1,
    mobile: createUniqueMobile(),
    email: "meera@example.edu",
    pin: "739158",
    ...overrides,
  };
}

export function buildApproval(id: string): CallableRequest<"approveApplication"> {
  return { id, category: "student", isOnRoll: true };
}

/** Submits an application, and signs in as its applicant. */
export async function createApplicant(backend: TestBackend, overrides?: Partial<Submission>) {
  const submission = buildSubmission(overrides);
  const { token, application } = await backend.anonymous.call("submitApplication", submission);
  return { ...application, submission, ...(await backend.signInWithToken(token)) };
}

/** Signs in with the card number that approval gives, and the PIN that the applicant chose. */
export function signInAsApproved(backend: TestBackend, { submission }: { submission: Submission }) {
  const { enrolmentNo: identifier, pin } = submission;
  return backend.anonymous.call("signIn", { role: "student", identifier, pin });
}

export function listSmsTexts({ sms }: TestBackend, mobile: string): string[] {
  return sms.messages.filter(({ to }) => to === mobile).map(({ message }) => message);
}

/** The code in the latest SMS to `mobile`. */
export function findResetCode(backend: TestBackend, mobile: string): string | undefined {
  return listSmsTexts(backend, mobile)
    .at(-1)
    ?.match(/\b\d{6}\b/)?.[0];
}

/** Every Firestore document as JSON, with binary fields as Latin-1 text. */
export async function dumpFirestore({ firestore }: TestBackend): Promise<string> {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const values = snapshots.flatMap(({ docs }) =>
    docs.flatMap((document) => [document.id, ...Object.values(document.data())])
  );
  return JSON.stringify(
    values.map((value) => (Buffer.isBuffer(value) ? value.toString("latin1") : value))
  );
}
