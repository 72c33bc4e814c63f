import { afterEach, beforeEach, describe, expect, it } from "vitest";

import { type SmsOutbox, startSmsOutbox } from ".";

const MESSAGE = { to: "9000000001", message: "कोड 482913 & more" };
const FORM = new URLSearchParams(MESSAGE);
const JSON_HEADERS = { "Content-Type": "application/json" };

describe("the SMS outbox", () => {
  let outbox: SmsOutbox;

  beforeEach(async () => {
    outbox = await startSmsOutbox();
  });
  afterEach(() => outbox.close());

  it.each<[string, string, RequestInit]>([
    ["a query string", `?${FORM}`, {}],
    ["a form", "", { method: "POST", body: FORM }],
    ["JSON", "", { method: "POST", headers: JSON_HEADERS, body: JSON.stringify(MESSAGE) }],
  ])("keeps a message sent as %s", async (_format, queryString, request) => {
    await fetch(outbox.environment.SMS_URL + queryString, request);
    expect(outbox.messages).toEqual([MESSAGE]);
  });

  it("refuses a message without a recipient", async () => {
    const response = await fetch(`${outbox.environment.SMS_URL}?message=Hello`);
    expect(response.status).toBe(400);
  });

  it("keeps nothing when it is made to fail", async () => {
    outbox.faults.add({ effect: "fail", status: 502 });
    const response = await fetch(`${outbox.environment.SMS_URL}?${FORM}`);
    expect(response.status).toBe(502);
    expect(outbox.messages).toEqual([]);
  });
});
