import { describe, expect, it } from "vitest";
import type { CallableClient } from "../support/callable-client";
import { isRealKoha } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { clock, fixtures, standIn } = backend;

async function getSessionState(client: CallableClient) {
  const { refusal } = await client.tryCall("getMember", {});
  return refusal?.code ?? "ACTIVE";
}

describe("signOut", () => {
  it("ends the session although the ID token is still fresh", async () => {
    const student = await backend.createUser({ role: "student" });
    await student.call("signOut", {});
    expect(await getSessionState(student)).toBe("SESSION_ENDED");
  });

  it("leaves the member's other sessions open", async () => {
    const student = await backend.createUser({ role: "student" });
    const secondPhone = await backend.signIn(student);
    await student.call("signOut", {});
    expect(await getSessionState(secondPhone)).toBe("ACTIVE");
  });
});

describe("session lifetime", () => {
  it("ends 90 days after a member's last use", async () => {
    const student = await backend.createUser({ role: "student" });
    clock.advance({ days: 90 });
    expect(await getSessionState(student)).toBe("SESSION_ENDED");
  });

  it("is extended by a member's use", async () => {
    const student = await backend.createUser({ role: "student" });
    clock.advance({ days: 89 });
    await student.call("getMember", {});
    clock.advance({ days: 89 });
    expect(await getSessionState(student)).toBe("ACTIVE");
  });

  it("ends 12 hours after a staff sign-in, despite use", async () => {
    const staff = await backend.createUser({ role: "staff" });
    clock.advance({ hours: 11 });
    await staff.call("getMember", {});
    clock.advance({ hours: 1 });
    expect(await getSessionState(staff)).toBe("SESSION_ENDED");
  });
});

describe("a change to the user's library record", () => {
  it("deletes every session of a deleted member", async () => {
    const student = await backend.createUser({ role: "student" });
    await backend.signIn(student);
    await fixtures.deleteMember(student);

    await student.getRefusal("getMember", {});
    const sessions = await backend.firestore
      .collection("sessions")
      .where("userId", "==", student.memberId)
      .get();
    expect(sessions.size).toBe(0);
  });

  it.each([{ role: "student" }, { isRestricted: true }] as const)(
    "ends a staff session within five minutes of %o",
    async (changes) => {
      const staff = await backend.createUser({ role: "staff" });
      await fixtures.updateMember(staff, changes);
      clock.advance({ minutes: 5 });
      const refusal = await staff.getRefusal("getMemberPhoto", { memberId: "1" });
      expect(refusal.code).toBe("SESSION_ENDED");
    }
  );

  it.skipIf(isRealKoha)("keeps the session through an outage of the library system", async () => {
    const student = await backend.createUser({ role: "student" });
    clock.advance({ hours: 1 });
    standIn?.faults.add({ match: "GET /patrons", effect: "fail" });
    expect(await getSessionState(student)).toBe("LIBRARY_UNAVAILABLE");

    standIn?.faults.clear();
    expect(await getSessionState(student)).toBe("ACTIVE");
  });
});
