import { sendResetCode } from "@lamplight/server/controllers/pin-reset.controller";
import { pinResetTriggers } from "@lamplight/server/routes/pin-reset.routes";
import { afterEach, describe, expect, it, vi } from "vitest";
import { toSignInRequest } from "../support/backend";
import { createUniqueMobile, isRealKoha, type MemberFixture } from "../support/fixtures";
import { dumpFirestore, findResetCode, listSmsTexts } from "../support/joining";
import { setUpBackend } from "../support/setup-backend";

const NEUTRAL_REPLY = { message: "If registered, a code was sent" };
const NEW_PIN = "582047";

const backend = await setUpBackend({ instanceCount: 2 });
const { anonymous, clock, firestore, fixtures, standIn } = backend;
const trigger = vi.spyOn(pinResetTriggers[0], "run");

async function waitForTriggers(): Promise<void> {
  const isQueueEmpty = async () => (await firestore.collection("resetRequests").get()).empty;
  await vi.waitUntil(isQueueEmpty, { timeout: 60_000 });
  await Promise.all(trigger.mock.results.map(({ value }) => value));
}

afterEach(async () => {
  await waitForTriggers();
  trigger.mockClear();
  await firestore.recursiveDelete(firestore.collection("resetCodes"));
});

/** Returns the latest code that `mobile` received, or "" if it received none. */
async function requestCode(mobile: string): Promise<string> {
  await anonymous.call("requestPinReset", { mobile });
  await waitForTriggers();
  return findResetCode(backend, mobile) ?? "";
}

/** Records a request and returns its id, without letting the trigger handle it. */
function recordUnhandledRequest(mobile: string): Promise<string> {
  return new Promise((resolve, reject) => {
    trigger.mockImplementationOnce(async (requestId) => resolve(requestId));
    anonymous.call("requestPinReset", { mobile }).catch(reject);
  });
}

async function startReset() {
  const student = await fixtures.createMember({ role: "student" });
  const { mobile } = student;
  return { student, confirmation: { mobile, code: await requestCode(mobile), newPin: NEW_PIN } };
}

async function canSignIn(member: MemberFixture, pin: string): Promise<boolean> {
  return !(await anonymous.tryCall("signIn", toSignInRequest({ ...member, pin }))).refusal;
}

function createWrongCode(code: string, offset = 1): string {
  return String((Number(code) + offset) % 1_000_000).padStart(6, "0");
}

async function getConfirmationRefusalCode(confirmation: object) {
  return (await anonymous.getRefusal("confirmPinReset", confirmation)).code;
}

const MOBILE_FORMATS = [
  ["+91 90000 00001", (mobile: string) => `+91 ${mobile.slice(0, 5)} ${mobile.slice(5)}`],
  ["09000000001", (mobile: string) => `0${mobile}`],
] as const;

describe.each(MOBILE_FORMATS)("a number written like %s", (_example, formatMobile) => {
  it("gets a code when typed so", async () => {
    const { mobile } = await fixtures.createMember({ role: "student" });
    await requestCode(formatMobile(mobile));
    expect(listSmsTexts(backend, mobile)).toHaveLength(1);
  });

  it.each(["mobile", "phone", "smsNumber"])(
    "gets a code when Koha's %s holds it",
    async (field) => {
      const mobile = createUniqueMobile();
      await fixtures.createMember({ role: "faculty", [field]: formatMobile(mobile) });
      expect(await requestCode(mobile)).toMatch(/^\d{6}$/);
    }
  );
});

describe("requestPinReset", () => {
  it.each([
    ["an unknown number", null],
    ["a staff number", { role: "staff" }],
    ["a member with Koha permissions", { role: "faculty", hasPermissions: true }],
    ["a category with no role", { role: "unmapped" }],
  ] as const)("gives %s the neutral reply and no SMS", async (_description, owner) => {
    const mobile = createUniqueMobile();
    if (owner) await fixtures.createMember({ ...owner, mobile });
    expect(await anonymous.call("requestPinReset", { mobile })).toEqual(NEUTRAL_REPLY);
    await waitForTriggers();
    expect(listSmsTexts(backend, mobile)).toEqual([]);
  });

  it("gives the neutral reply while the gateway still hangs", async () => {
    const { mobile } = await fixtures.createMember({ role: "student" });
    backend.sms.faults.add({ effect: "hang", times: 1 });
    expect(await anonymous.call("requestPinReset", { mobile })).toEqual(NEUTRAL_REPLY);
    expect(trigger).not.toHaveResolved();
  });

  it("sends one SMS for 50 requests at once", async () => {
    const { mobile } = await fixtures.createMember({ role: "student" });
    const replies = await Promise.all(
      Array.from({ length: 50 }, () => anonymous.call("requestPinReset", { mobile }))
    );
    await waitForTriggers();
    expect(replies).toEqual(Array(50).fill(NEUTRAL_REPLY));
    expect(listSmsTexts(backend, mobile)).toHaveLength(1);
  });

  it("sends one SMS when the trigger fires twice", async () => {
    const { mobile } = await fixtures.createMember({ role: "student" });
    const requestId = await recordUnhandledRequest(mobile);
    const services = backend.getServices();
    await Promise.all([sendResetCode(requestId, services), sendResetCode(requestId, services)]);
    expect(listSmsTexts(backend, mobile)).toHaveLength(1);
  });

  it("sends a number at most 5 codes a day", async () => {
    const { mobile } = await fixtures.createMember({ role: "student" });
    for (let requestCount = 0; requestCount < 6; requestCount++) {
      await requestCode(mobile);
      clock.advance({ minutes: 1 });
    }
    expect(listSmsTexts(backend, mobile)).toHaveLength(5);
  });

  it("sends nothing once SMS_DAILY_LIMIT is reached", async () => {
    await startReset();
    const { mobile } = await fixtures.createMember({ role: "student" });
    const services = backend.getServices();
    const settings = { ...services.settings, SMS_DAILY_LIMIT: 1 };
    await sendResetCode(await recordUnhandledRequest(mobile), { ...services, settings });
    expect(listSmsTexts(backend, mobile)).toEqual([]);
  });

  it("leaves the code and the number in no document or log", async () => {
    const { mobile, code } = (await startReset()).confirmation;
    const storedText = (await dumpFirestore(backend)) + backend.logs.join();
    expect(storedText).not.toMatch(new RegExp(`\\b(${code}|${mobile})\\b`));
  });
});

describe("after confirmPinReset", () => {
  it("the new PIN works and the old one fails", async () => {
    const { student, confirmation } = await startReset();
    await anonymous.call("confirmPinReset", confirmation);
    expect(await canSignIn(student, student.pin)).toBe(false);
    expect(await canSignIn(student, NEW_PIN)).toBe(true);
  });

  it("every old session fails", async () => {
    const { student, confirmation } = await startReset();
    const sessions = [await backend.signIn(student), await backend.signIn(student)];
    await anonymous.call("confirmPinReset", confirmation);
    const refusals = await Promise.all(sessions.map((user) => user.getRefusal("getLoans", {})));
    expect(refusals.map(({ code }) => code)).toEqual(["SESSION_ENDED", "SESSION_ENDED"]);
  });

  it.skipIf(isRealKoha)("old sessions fail even if Koha's reply is lost", async () => {
    const { student, confirmation } = await startReset();
    const session = await backend.signIn(student);
    standIn?.faults.add({ match: /\d\/password$/, effect: "drop-reply" });
    await getConfirmationRefusalCode(confirmation);
    expect((await session.getRefusal("getLoans", {})).code).toBe("SESSION_ENDED");
  });

  it("the lock is cleared", async () => {
    const { student, confirmation } = await startReset();
    for (let count = 0; count < 5; count++) await canSignIn(student, "000000");
    await anonymous.call("confirmPinReset", confirmation);
    expect(await canSignIn(student, NEW_PIN)).toBe(true);
  });
});

describe("a reset code", () => {
  it("is compared with at most 5 of 20 guesses made at once", async () => {
    const { confirmation } = await startReset();
    await Promise.all(
      Array.from({ length: 20 }, (_, index) => {
        const code = createWrongCode(confirmation.code, index + 1);
        return getConfirmationRefusalCode({ ...confirmation, code });
      })
    );
    const { docs } = await firestore.collection("resetCodes").get();
    expect(docs.map((document) => document.get("attemptCount"))).toEqual([5]);
    expect(await getConfirmationRefusalCode(confirmation)).toBe("RESET_CODE_INVALID");
  });

  it("is accepted on the fifth attempt, through both steps", async () => {
    const { student, confirmation } = await startReset();
    const wrongProof = { ...confirmation, code: createWrongCode(confirmation.code) };
    for (let count = 0; count < 4; count++) {
      await anonymous.getRefusal("verifyPinResetCode", wrongProof);
    }
    await anonymous.call("verifyPinResetCode", confirmation);
    await anonymous.call("confirmPinReset", confirmation);
    expect(await canSignIn(student, NEW_PIN)).toBe(true);
  });

  it("is refused once used", async () => {
    const { confirmation } = await startReset();
    await anonymous.call("confirmPinReset", confirmation);
    expect(await getConfirmationRefusalCode(confirmation)).toBe("RESET_CODE_INVALID");
  });

  it("sets one PIN when it is used twice at once", async () => {
    const { confirmation } = await startReset();
    const outcomes = await Promise.all(
      [NEW_PIN, "9037"].map((newPin) =>
        anonymous.tryCall("confirmPinReset", { ...confirmation, newPin })
      )
    );
    expect(outcomes.filter(({ response }) => response)).toHaveLength(1);
  });

  it("is refused from exactly 10 minutes", async () => {
    clock.freeze();
    const { confirmation } = await startReset();
    clock.advance({ minutes: 9, seconds: 59 });
    await anonymous.call("verifyPinResetCode", confirmation);
    clock.advance({ seconds: 1 });
    expect(await getConfirmationRefusalCode(confirmation)).toBe("RESET_CODE_INVALID");
  });

  it("is refused in the same words for a registered and an unknown number", async () => {
    const { confirmation } = await startReset();
    const guess = { ...confirmation, code: createWrongCode(confirmation.code) };
    expect(await anonymous.getRefusal("confirmPinReset", guess)).toEqual(
      await anonymous.getRefusal("confirmPinReset", { ...guess, mobile: createUniqueMobile() })
    );
  });

  it("is refused if the record became a staff record after it was sent", async () => {
    const { student, confirmation } = await startReset();
    await fixtures.updateMember(student, { role: "staff" });
    expect(await getConfirmationRefusalCode(confirmation)).toBe("RESET_CODE_INVALID");
  });

  it.skipIf(isRealKoha).each([/GET \/patrons/, /\d\/password$/])(
    "still works after Koha fails six times at %s",
    async (match) => {
      const { student, confirmation } = await startReset();
      standIn?.faults.add({ match, effect: "disconnect", times: 6 });
      for (let count = 0; count < 6; count++) {
        expect(await getConfirmationRefusalCode(confirmation)).toBe("LIBRARY_UNAVAILABLE");
      }
      await anonymous.call("confirmPinReset", confirmation);
      expect(await canSignIn(student, NEW_PIN)).toBe(true);
    }
  );
});

describe("a mobile number that several records share", () => {
  async function startSharedReset(role: "student" | "staff" = "student") {
    const { student, confirmation } = await startReset();
    const relative = await fixtures.createMember({ role, mobile: student.mobile });
    return { student, relative, confirmation };
  }

  it("asks for the card number once the code is proved", async () => {
    const { confirmation } = await startSharedReset();
    expect(await getConfirmationRefusalCode(confirmation)).toBe("RESET_CARD_REQUIRED");
  });

  it("does not ask for the card number after a wrong code", async () => {
    const { confirmation } = await startSharedReset();
    const code = createWrongCode(confirmation.code);
    expect(await getConfirmationRefusalCode({ ...confirmation, code })).toBe("RESET_CODE_INVALID");
  });

  it("sets the PIN of the named card only", async () => {
    const { student, relative, confirmation } = await startSharedReset();
    const card = relative.cardNumber.toLowerCase();
    await anonymous.call("confirmPinReset", { ...confirmation, card });
    expect(await canSignIn(relative, NEW_PIN)).toBe(true);
    expect(await canSignIn(student, student.pin)).toBe(true);
  });

  it("refuses the card of a staff record with that number", async () => {
    const { relative, confirmation } = await startSharedReset("staff");
    const card = relative.cardNumber;
    expect(await getConfirmationRefusalCode({ ...confirmation, card })).toBe("RESET_CARD_REQUIRED");
  });

  it("refuses the card of a member with another number", async () => {
    const { confirmation } = await startSharedReset();
    const { cardNumber: card } = await fixtures.createMember({ role: "student" });
    expect(await getConfirmationRefusalCode({ ...confirmation, card })).toBe("RESET_CARD_REQUIRED");
  });
});
