import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { smsSettingsSchema } from "../../config/sms.settings";
import { buildGatewayRequest } from "./gateway-request";

const ENVIRONMENT = {
  SMS_URL: "https://sms.example/send?route=4",
  SMS_FIELDS: '{"to":"91{mobile}","text":"{message}","key":"{secret}","dlt":"{templateId}"}',
  SMS_SECRET: "s3cret",
};
const SMS = { mobile: "9000000001", message: "Code 123456", templateId: "1107" };
const ENCODED_FIELDS = "to=919000000001&text=Code+123456&key=s3cret&dlt=1107";

function buildRequest(overrides: object, message = SMS.message): Request {
  const settings = smsSettingsSchema.parse({ ...ENVIRONMENT, ...overrides });
  return buildGatewayRequest({ ...SMS, message }, settings);
}

describe("buildGatewayRequest", () => {
  it("posts a form by default", async () => {
    expect(await buildRequest({}).text()).toBe(ENCODED_FIELDS);
  });

  it("adds the fields to the query of a GET", () => {
    expect(buildRequest({ SMS_METHOD: "get" }).url).toBe(
      `${ENVIRONMENT.SMS_URL}&${ENCODED_FIELDS}`
    );
  });

  it("posts JSON when SMS_BODY_FORMAT is json", async () => {
    expect(await buildRequest({ SMS_BODY_FORMAT: "JSON" }).json()).toEqual({
      to: "919000000001",
      text: "Code 123456",
      key: "s3cret",
      dlt: "1107",
    });
  });

  it("puts the secret in a header", () => {
    const request = buildRequest({ SMS_HEADERS: '{"Authorization":"Bearer {secret}"}' });
    expect(request.headers.get("Authorization")).toBe("Bearer s3cret");
  });

  it("keeps any message as the text of its own field", () => {
    const property = fc.property(fc.string({ unit: "grapheme" }), (message) => {
      const { searchParams } = new URL(buildRequest({ SMS_METHOD: "GET" }, message).url);
      expect(searchParams.getAll("text")).toEqual([message]);
    });
    fc.assert(property, { examples: [["{secret}"], ["a&to=1"], ["$&"]] });
  });
});

describe("smsSettingsSchema", () => {
  it.each([
    ["SMS_URL", "http://sms.example/send"],
    ["SMS_METHOD", "PUT"],
    ["SMS_FIELDS", "to={mobile}"],
    ["SMS_FIELDS", '{"to":"{mobile}"}'],
    ["SMS_FIELDS", '{"to":"{mobile}","text":"{message}","route":4}'],
    ["SMS_RESET_TEXT", "Your code is ready."],
    ["SMS_APPROVAL_TEXT", "You are a member."],
  ])("refuses %s=%s", (name, value) => {
    const { error } = smsSettingsSchema.safeParse({ ...ENVIRONMENT, [name]: value });
    expect(error?.issues[0]?.path[0]).toBe(name);
  });
});
