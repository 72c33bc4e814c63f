import { describe, expect, it } from "vitest";
import { toSignInRequest } from "../support/backend";
import type { CallableClient } from "../support/callable-client";
import { createUniqueCode, isRealKoha } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const WRONG_PIN = "000000";
const PIN_CHECK = "POST /auth/password/validation";

const backend = await setUpBackend({ instanceCount: 2 });
const { anonymous, clock, fixtures, standIn } = backend;

async function createLogin(role: "student" | "staff" = "student") {
  return toSignInRequest(await fixtures.createMember({ role }));
}

async function failSignIn(login: object, failureCount: number, client: CallableClient = anonymous) {
  const refusals = [];
  for (let index = 0; index < failureCount; index++) {
    refusals.push(await client.getRefusal("signIn", { ...login, pin: WRONG_PIN }));
  }
  return refusals;
}

async function failSignInFiftyTimes(login: object) {
  for (let lockCount = 0; lockCount < 10; lockCount++) {
    await failSignIn(login, 5);
    clock.advance({ minutes: 15 });
  }
}

async function guessInParallel() {
  const suffix = createUniqueCode("X");
  const student = await fixtures.createMember({ role: "student", cardNumber: `S${suffix}` });
  const spellings = ["S", "s", " S", "Ś", "Ｓ"].map((prefix) => `${prefix}${suffix}`);
  const guesses = Array.from({ length: 20 }, (_, index) => ({
    role: "student",
    identifier: spellings[index % 5],
  }));
  await Promise.all(guesses.map((guess) => failSignIn(guess, 1)));
  return toSignInRequest(student);
}

describe("20 wrong PINs at once, with the card spelt five ways", () => {
  it.skipIf(isRealKoha)("asks Koha five times", async () => {
    await guessInParallel();
    expect(standIn?.requests.count(PIN_CHECK)).toBe(5);
  });

  it("locks the right PIN out for exactly 15 minutes", async () => {
    clock.freeze();
    const login = await guessInParallel();

    clock.advance({ minutes: 14, seconds: 59 });
    expect((await anonymous.getRefusal("signIn", login)).code).toBe("SIGN_IN_LOCKED");
    clock.advance({ seconds: 1 });
    expect(await anonymous.call("signIn", login)).toHaveProperty("token");
  });
});

describe("the lock on one login", () => {
  it("tells when it ends", async () => {
    clock.freeze("2027-01-15T10:00:00Z");
    const refusals = await failSignIn(await createLogin(), 5);
    expect(refusals.at(-1)).toEqual({
      code: "SIGN_IN_LOCKED",
      message: "Too many wrong PINs. Try again in 15 minutes.",
      retryAt: "2027-01-15T10:15:00.000Z",
    });
  });

  it("answers alike for an unknown card", async () => {
    clock.freeze();
    const knownRefusals = await failSignIn(await createLogin(), 6);
    const unknownRefusals = await failSignIn({ role: "student", identifier: "UNKNOWN" }, 6);
    expect(unknownRefusals).toEqual(knownRefusals);
  });

  it("counts from zero after a success", async () => {
    const login = await createLogin();
    await failSignIn(login, 4);
    await anonymous.call("signIn", login);
    const refusals = await failSignIn(login, 4);
    expect(refusals.at(-1)?.code).toBe("SIGN_IN_FAILED");
  });

  it.skipIf(isRealKoha)("does not count attempts made while Koha is down", async () => {
    const login = await createLogin();
    standIn?.faults.add({ match: PIN_CHECK, effect: "fail", times: 6 });
    await failSignIn(login, 6);
    expect(await anonymous.call("signIn", login)).toHaveProperty("token");
  });

  it("sends a member to Forgot PIN after 50 failures", async () => {
    const login = await createLogin();
    await failSignInFiftyTimes(login);
    expect((await anonymous.getRefusal("signIn", login)).code).toBe("PIN_RESET_REQUIRED");
  });

  it("still admits a staff user after 50 failures", async () => {
    const login = await createLogin("staff");
    await failSignInFiftyTimes(login);
    expect(await anonymous.call("signIn", login)).toHaveProperty("token");
  });
});

describe("an address that failed on 100 different cards", async () => {
  const address = "203.0.113.7";
  const client = backend.createClient({ address });
  for (let index = 0; index < 100; index++) {
    await failSignIn({ role: "student", identifier: `GUESS${index}` }, 1, client);
  }

  it("is stopped for members", async () => {
    expect((await client.getRefusal("signIn", await createLogin())).code).toBe("ADDRESS_BLOCKED");
  });

  it("is stopped whatever the caller prepends to X-Forwarded-For", async () => {
    const forwardingClient = backend.createClient({ address: `198.51.100.1, ${address}` });
    const refusal = await forwardingClient.getRefusal("signIn", await createLogin());
    expect(refusal.code).toBe("ADDRESS_BLOCKED");
  });

  it("still admits staff", async () => {
    expect(await client.call("signIn", await createLogin("staff"))).toHaveProperty("token");
  });

  it("does not affect another address", async () => {
    expect(await anonymous.call("signIn", await createLogin())).toHaveProperty("token");
  });

  it("is admitted again after 15 minutes", async () => {
    clock.advance({ minutes: 15 });
    expect(await client.call("signIn", await createLogin())).toHaveProperty("token");
  });
});
