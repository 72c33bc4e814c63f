import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { addHours } from "date-fns/addHours";
import { setLogLevel } from "firebase/firestore";
import { afterAll, describe, expect, it } from "vitest";
import { createFirestoreProject } from "../support/firestore-project";

const ROLE_BY_CALLER = {
  owner: "student",
  student: "student",
  faculty: "faculty",
  applicant: "applicant",
  staff: "staff",
  admin: "admin",
  signedOut: null,
};

type Caller = keyof typeof ROLE_BY_CALLER;
type Operation = "get" | "listOwned" | "listAll" | "create" | "update" | "delete";
type Access = Record<Operation, Caller[]>;

const STAFF: Caller[] = ["staff", "admin"];
const OWNER_AND_STAFF: Caller[] = ["owner", ...STAFF];
const SERVER_ONLY: Access = {
  get: [],
  listOwned: [],
  listAll: [],
  create: [],
  update: [],
  delete: [],
};
const STAFF_READ: Access = { ...SERVER_ONLY, get: STAFF, listOwned: STAFF, listAll: STAFF };
const OWNER_READ: Access = { ...STAFF_READ, get: OWNER_AND_STAFF, listOwned: OWNER_AND_STAFF };
// These documents are keyed by their owner, who has only one and needs no query.
const OWNER_GET: Access = { ...STAFF_READ, get: OWNER_AND_STAFF };

const EXPECTED_ACCESS: Record<string, Access> = {
  suggestions: { ...OWNER_READ, update: ["owner"], delete: ["owner"] },
  applications: OWNER_READ,
  visits: OWNER_READ,
  members: OWNER_GET,
  photos: OWNER_GET,
  staffUsers: STAFF_READ,
  dailyCirculation: STAFF_READ,
  dailyVisits: STAFF_READ,
  addressFailures: SERVER_ONLY,
  audit: SERVER_ONLY,
  catalogue: SERVER_ONLY,
  catalogueChunks: SERVER_ONLY,
  enrolmentClaims: SERVER_ONLY,
  latestVisits: SERVER_ONLY,
  lockouts: SERVER_ONLY,
  locks: SERVER_ONLY,
  operations: SERVER_ONLY,
  pendingPins: SERVER_ONLY,
  rateLimits: SERVER_ONLY,
  reportCoverage: SERVER_ONLY,
  resetCodes: SERVER_ONLY,
  resetRequests: SERVER_ONLY,
  sessions: SERVER_ONLY,
};

// Each caller's name is also their uid, so this document belongs to "owner" in every collection.
const OWNED_DOCUMENT = {
  memberId: "owner",
  authUserId: "owner",
  status: "pending",
  title: "Optics",
  author: "Hecht",
  identifier: "",
  reason: "",
};

setLogLevel("silent");
const project = await createFirestoreProject();
const environment = await initializeTestEnvironment({ projectId: project.projectId });
afterAll(async () => {
  await environment.cleanup();
  await project.close();
});

async function connect(caller: Caller, sessionOverrides: object = {}) {
  const role = ROLE_BY_CALLER[caller];
  if (!role) return environment.unauthenticatedContext().firestore();

  const session = { userId: caller, role, expiresAt: addHours(new Date(), 1), ...sessionOverrides };
  const { id: sessionId } = await project.firestore.collection("sessions").add(session);
  return environment.authenticatedContext(caller, { role, sessionId }).firestore();
}

async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    expect(error).toHaveProperty("code", "permission-denied");
    return false;
  }
}

const callers = Object.keys(ROLE_BY_CALLER) as Caller[];
const clients = await Promise.all(
  callers.map(async (caller) => ({ caller, firestore: await connect(caller) }))
);

async function measureAccess(path: string): Promise<Access> {
  const access = structuredClone(SERVER_ONLY);
  for (const { caller, firestore } of clients) {
    await project.firestore.doc(`${path}/owner`).set(OWNED_DOCUMENT);
    const collection = firestore.collection(path);
    const ownerField = path === "applications" ? "authUserId" : "memberId";
    const requests: Record<Operation, () => Promise<unknown>> = {
      get: () => collection.doc("owner").get(),
      listOwned: () => collection.where(ownerField, "==", "owner").get(),
      listAll: () => collection.get(),
      update: () => collection.doc("owner").update({ title: "Waves" }),
      delete: () => collection.doc("owner").delete(),
      async create() {
        await project.firestore.doc(`${path}/owner`).delete();
        await collection.doc("owner").set(OWNED_DOCUMENT);
      },
    };
    for (const [operation, sendRequest] of Object.entries(requests)) {
      if (await isAllowed(sendRequest())) access[operation as Operation].push(caller);
    }
  }
  return access;
}

describe("access by role and operation", () => {
  it.each(Object.keys(EXPECTED_ACCESS))("is as documented for %s", async (path) => {
    expect(await measureAccess(path)).toEqual(EXPECTED_ACCESS[path]);
  });
});

describe.each(["owner", "staff"] as const)("a fresh ID token of the %s", (caller) => {
  it.each([
    ["has expired", { expiresAt: addHours(new Date(), -1) }],
    ["belongs to someone else", { userId: "someone-else" }],
    ["has another role", { role: "faculty" }],
  ])("reads nothing when its session %s", async (_description, sessionOverrides) => {
    const firestore = await connect(caller, sessionOverrides);
    expect(await isAllowed(firestore.doc("members/owner").get())).toBe(false);
  });

  it("reads nothing when its session was deleted", async () => {
    const claims = { role: ROLE_BY_CALLER[caller], sessionId: "deleted" };
    const firestore = environment.authenticatedContext(caller, claims).firestore();
    expect(await isAllowed(firestore.doc("members/owner").get())).toBe(false);
  });
});
