import { createSmsGateway } from "@lamplight/server/connectors/sms/index";
import { expect, it } from "vitest";
import { listSmsTexts } from "../support/joining";
import { setUpBackend } from "../support/setup-backend";

const MOBILE = "9000000001";

const backend = await setUpBackend();
const services = backend.getServices();

function sendResetCode(overrides: Partial<typeof services.settings> = {}): Promise<boolean> {
  const settings = { ...services.settings, ...overrides };
  return createSmsGateway({ ...services, settings }).sendResetCode(MOBILE, "048213");
}

it("sends the configured text", async () => {
  await sendResetCode({ SMS_RESET_TEXT: "{college}: OTP {code}", COLLEGE_NAME: "A & M" });
  expect(listSmsTexts(backend, MOBILE).at(-1)).toBe("A & M: OTP 048213");
});

it.each(["fail", "disconnect", "hang"] as const)("returns false on a %s fault", async (effect) => {
  const removeFault = backend.sms.faults.add({ effect });
  expect(await sendResetCode({ SMS_TIMEOUT_MS: 200 }).finally(removeFault)).toBe(false);
});

it("returns false when a reply with status 200 lacks SMS_SUCCESS_TEXT", async () => {
  expect(await sendResetCode({ SMS_SUCCESS_TEXT: "queued" })).toBe(false);
});

it("logs a failure without the number, the code or the secret", async () => {
  backend.sms.faults.add({ effect: "fail", status: 401, times: 1 });
  await sendResetCode();
  expect(backend.logs.at(-1)).toBe(
    '{"message":"SMS gateway request failed.","reason":"The reply has status 401."}'
  );
});
