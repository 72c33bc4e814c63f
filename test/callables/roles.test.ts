import { callables, type CallableName } from "@lamplight/contracts";
import { routes } from "@lamplight/server/routes/index";
import { describe, expect, it } from "vitest";
import { createApplicant } from "../support/joining";
import { setUpBackend } from "../support/setup-backend";

const MEMBERS = ["student", "faculty"] as const;
const STAFF = ["staff", "admin"] as const;
const ACCOUNTS = [...MEMBERS, ...STAFF] as const;
const SIGNED_IN = [...ACCOUNTS, "applicant"] as const;
const EVERYONE = [...SIGNED_IN, "signedOut"] as const;

type Caller = (typeof EVERYONE)[number];

const ALLOWED_CALLERS: Record<CallableName, readonly Caller[]> = {
  signIn: EVERYONE,
  signOut: SIGNED_IN,
  requestPinReset: EVERYONE,
  verifyPinResetCode: EVERYONE,
  confirmPinReset: EVERYONE,
  submitApplication: EVERYONE,
  getMyApplication: ["applicant"],
  withdrawApplication: ["applicant"],
  getMember: ACCOUNTS,
  getLoans: ACCOUNTS,
  getMemberPhoto: ACCOUNTS,
  searchCatalogue: ACCOUNTS,
  getBiblio: ACCOUNTS,
  lookupIdentifier: MEMBERS,
  createSuggestion: MEMBERS,
  deleteMyData: MEMBERS,
  setMemberPhoto: STAFF,
  checkScan: STAFF,
  issueItem: STAFF,
  renewItem: STAFF,
  returnItem: STAFF,
  listApplications: STAFF,
  getApplication: STAFF,
  approveApplication: STAFF,
  rejectApplication: STAFF,
  searchMembers: STAFF,
  recordPayment: STAFF,
  addFacultyMember: STAFF,
  resetMemberPin: STAFF,
  recordVisit: STAFF,
  deleteVisit: STAFF,
  listTodayVisits: STAFF,
  listMemberVisits: STAFF,
  setSuggestionStatus: STAFF,
  getDailyCirculation: STAFF,
  getBookHistory: STAFF,
  getBookCirculation: STAFF,
  getVisitsByDay: STAFF,
};

const CALLABLE_NAMES = Object.keys(ALLOWED_CALLERS).sort() as CallableName[];

const backend = await setUpBackend();
const { fixtures } = backend;
const records = {
  student: await fixtures.createMember({ role: "student" }),
  faculty: await fixtures.createMember({ role: "faculty" }),
  staff: await fixtures.createMember({ role: "staff" }),
  admin: await fixtures.createMember({ role: "admin" }),
};

/** Each call gets a new session, because some callables end theirs. */
function createClient(caller: Caller) {
  if (caller === "signedOut") return backend.anonymous;
  return caller === "applicant" ? createApplicant(backend) : backend.signIn(records[caller]);
}

async function listAdmittedCallers(name: CallableName): Promise<Caller[]> {
  const admittedCallers: Caller[] = [];
  for (const caller of EVERYONE) {
    const client = await createClient(caller);
    const { refusal } = await client.tryCall(name, {});
    const denialCode = caller === "signedOut" ? "SESSION_ENDED" : "FORBIDDEN";
    if (refusal?.code !== denialCode) admittedCallers.push(caller);
  }
  return admittedCallers;
}

describe("the table of allowed callers", () => {
  it("lists every route", () => {
    expect(routes.map((route) => route.name).sort()).toEqual(CALLABLE_NAMES);
  });

  it("lists every contract", () => {
    expect(Object.keys(callables).sort()).toEqual(CALLABLE_NAMES);
  });

  it.each(CALLABLE_NAMES)("holds for %s", async (name) => {
    expect(await listAdmittedCallers(name)).toEqual(ALLOWED_CALLERS[name]);
  });
});

describe("a member who names another member", () => {
  it.each([
    ["getMember", { card: records.faculty.cardNumber }],
    ["getLoans", { card: records.faculty.cardNumber }],
    ["getMemberPhoto", { memberId: records.faculty.memberId }],
  ] as const)("is refused by %s", async (name, request) => {
    const student = await backend.signIn(records.student);
    expect((await student.getRefusal(name, request)).code).toBe("FORBIDDEN");
  });
});
