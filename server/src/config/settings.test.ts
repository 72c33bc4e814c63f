import { describe, expect, it } from "vitest";
import { parseSettings, type Environment } from "./settings";

const REQUIRED_SETTINGS = {
  SERVER_SECRET: "s".repeat(32),
  COLLEGE_NAME: "Example College",
  KOHA_URL: "https://koha.example.edu",
  KOHA_CLIENT_ID: "id",
  KOHA_CLIENT_SECRET: "secret",
  KOHA_LIBRARY_ID: "MAIN",
  KOHA_CATEGORY_ROLES: "ST=student,FAC=faculty,S=staff",
  KOHA_ENROLMENT_ATTRIBUTE: "ENROL",
  KOHA_FINE_LIMIT: "100",
  KOHA_SIP2_URL: "tls://koha.example.edu:6443",
  KOHA_SIP2_USERNAME: "sip",
  KOHA_SIP2_PASSWORD: "secret",
  SMS_URL: "https://sms.example.com/send",
  SMS_FIELDS: '{"to":"{mobile}","message":"{message}"}',
  SMS_SECRET: "secret",
};

function parseWith(overrides: Environment) {
  return parseSettings({ ...REQUIRED_SETTINGS, ...overrides });
}

describe("parseSettings", () => {
  it("names every missing setting", () => {
    expect(() => parseWith({ COLLEGE_NAME: " ", KOHA_FINE_LIMIT: undefined })).toThrow(
      "Invalid settings: COLLEGE_NAME is missing; KOHA_FINE_LIMIT is missing."
    );
  });

  it("keeps an invalid secret's value out of the error", () => {
    expect(() => parseWith({ SERVER_SECRET: "short-secret" })).toThrow(
      /^Invalid settings: SERVER_SECRET: must have at least 32 characters\.$/
    );
  });

  it.each([
    ["KOHA_URL", "http://koha.example.edu"],
    ["KOHA_URL", "http://10.example.edu"],
    ["KOHA_URL", "koha.example.edu"],
    ["KOHA_SIP2_URL", "tcp://203.0.113.5:6001"],
    ["KOHA_SIP2_URL", "tls://koha.example.edu"],
    ["KOHA_CATEGORY_ROLES", "ST=pupil"],
    ["KOHA_CATEGORY_ROLES", "ST=student,st=admin"],
    ["LIBRARY_TIME_ZONE", "India"],
  ])("refuses %s=%s", (name, value) => {
    expect(() => parseWith({ [name]: value })).toThrow(`${name}: must`);
  });

  it.each(["http://localhost:8080", "http://192.168.1.20", "http://[::1]:8080"])(
    "allows plain HTTP to %s",
    (url) => {
      expect(parseWith({ KOHA_URL: url }).KOHA_URL).toBe(url);
    }
  );

  it("accepts KOHA_URL with the API path", () => {
    const settings = parseWith({ KOHA_URL: "https://koha.example.edu/api/v1/" });
    expect(settings.KOHA_URL).toBe("https://koha.example.edu");
  });

  it("reads a category map with spaces and mixed case", () => {
    const settings = parseWith({ KOHA_CATEGORY_ROLES: "st = Student, Fac=faculty" });
    expect(Object.fromEntries(settings.KOHA_CATEGORY_ROLES)).toEqual({
      ST: "student",
      FAC: "faculty",
    });
  });

  it("reads a symbology as it is usually written", () => {
    expect(parseWith({ CARD_SYMBOLOGY: "Code 39" }).CARD_SYMBOLOGY).toBe("code39");
  });
});
