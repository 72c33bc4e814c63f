import { randomUUID } from "node:crypto";
import { afterEach, expect } from "vitest";
import type { ItemFixture, MemberFixture } from "./fixtures";
import { setUpBackend } from "./setup-backend";

export interface Parties {
  member: MemberFixture;
  item: ItemFixture;
}

export function createIssueRequest({ member, item }: Parties) {
  return { card: member.cardNumber, barcode: item.barcode, requestId: randomUUID() };
}

export function createReturnRequest({ item }: Pick<Parties, "item">) {
  return { barcode: item.barcode, requestId: randomUUID() };
}

/** Starts two server instances and signs in a staff user, for a Vitest file of desk tests. */
export async function setUpDesk(environment?: Record<string, string>) {
  const backend = await setUpBackend({ instanceCount: 2, environment });
  const staff = await backend.createUser({ role: "staff" });
  const { fixtures } = backend;
  afterEach(() => backend.standIn?.reset());

  async function createParties(): Promise<Parties> {
    const member = await fixtures.createMember({ role: "student" });
    return { member, item: await fixtures.createItem() };
  }

  async function readLibraryState({ member, item }: Parties) {
    return {
      item: await fixtures.getItem(item),
      loans: await fixtures.listLoans(item),
      balance: await fixtures.getBalance(member),
    };
  }

  async function findAuditEntry(requestId: string) {
    return (await backend.firestore.doc(`audit/${requestId}`).get()).data();
  }

  return {
    backend,
    staff,
    fixtures,
    createParties,
    findAuditEntry,

    async createPartiesWithLoan(options: { daysLate?: number } = {}) {
      const parties = await createParties();
      return { ...parties, loan: await fixtures.createLoan({ ...parties, ...options }) };
    },

    /** Returns the callable's refusal, and asserts that the call changed nothing. */
    async getRefusalWithoutChange(
      name: "issueItem" | "renewItem" | "returnItem",
      parties: Parties,
      overrides: object = {}
    ) {
      const request = { ...createIssueRequest(parties), ...overrides };
      const stateBefore = await readLibraryState(parties);
      const refusal = await staff.getRefusal(name, request);
      expect(await readLibraryState(parties)).toEqual(stateBefore);
      expect(await findAuditEntry(request.requestId)).toBeUndefined();
      return refusal;
    },

    /** For a test that is skipped on a real Koha. */
    getStandIn() {
      if (!backend.standIn) throw new Error("This test requires the Koha stand-in.");
      return backend.standIn;
    },
  };
}
