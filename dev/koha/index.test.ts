import { describe, expect, it, vi } from "vitest";

import { checkOutItem } from "./operations/circulation";
import { connectSip2Client } from "./testing/clients";
import { setUpStandIn } from "./testing/setup-stand-in";

const SIP2_TIME = "20270108    012500";

async function setUpIssue() {
  const standIn = await setUpStandIn();
  const { item_id } = standIn.addCopy("B1");
  const issueToNewStudent = (signal?: AbortSignal) => {
    const body = { item_id, patron_id: standIn.addStudent().patron_id };
    return standIn.sendRequest("/checkouts", { method: "POST", body, signal });
  };
  return { ...standIn, issueToNewStudent };
}

async function setUpReturn() {
  const standIn = await setUpStandIn();
  checkOutItem(standIn.database, standIn.addStudent(), standIn.addCopy("B1"));
  const sip2Client = await connectSip2Client(standIn.environment);
  await sip2Client.logIn();
  return { ...standIn, sip2Client };
}

describe("the Koha stand-in's REST API", () => {
  it("answers 201 to both of two simultaneous issues, and keeps one loan", async () => {
    const { database, issueToNewStudent } = await setUpIssue();
    database.settings.checkoutCommitDelayMs = 1000;
    const responses = await Promise.all([issueToNewStudent(), issueToNewStudent()]);
    expect(responses.map(({ status }) => status)).toEqual([201, 201]);
    expect(database.checkouts.rows).toHaveLength(1);
  });

  it("commits a request whose reply is dropped", async () => {
    const { database, faults, issueToNewStudent } = await setUpIssue();
    faults.add({ match: "POST /checkouts", effect: "drop-reply" });
    await expect(issueToNewStudent()).rejects.toThrow();
    expect(database.checkouts.rows).toHaveLength(1);
  });

  it("fails as many requests as asked, without executing them", async () => {
    const { faults, issueToNewStudent } = await setUpIssue();
    faults.add({ effect: "fail", status: 503, times: 1 });
    const responses = [await issueToNewStudent(), await issueToNewStudent()];
    expect(responses.map(({ status }) => status)).toEqual([503, 201]);
  });

  it("leaves alone a request that a fault does not match", async () => {
    const { faults, issueToNewStudent } = await setUpIssue();
    faults.add({ match: /^GET/, effect: "fail" });
    expect(await issueToNewStudent()).toMatchObject({ status: 201 });
  });

  it("fails the same requests for the same seed", async () => {
    async function listStatuses(): Promise<number[]> {
      const { faults, sendRequest } = await setUpStandIn();
      faults.add({ effect: "fail", probability: 0.5, seed: 7 });
      const statuses = [];
      while (statuses.length < 12) statuses.push((await sendRequest("/items")).status);
      return statuses;
    }
    const statuses = await listStatuses();
    expect(new Set(statuses)).toEqual(new Set([200, 500]));
    expect(await listStatuses()).toEqual(statuses);
  });

  it("counts hanging requests as in flight", async () => {
    const { faults, requests, issueToNewStudent } = await setUpIssue();
    faults.add({ effect: "hang" });
    const controller = new AbortController();
    const results = Promise.allSettled([1, 2, 3].map(() => issueToNewStudent(controller.signal)));
    await vi.waitUntil(() => requests.count("POST /checkouts") === 3, { timeout: 20_000 });
    controller.abort();
    await results;
    expect(requests.peakInFlight).toBe(3);
  });

  it("refuses a token after an hour", async () => {
    const { advanceClock, sendRequest } = await setUpStandIn();
    advanceClock(3_600_000);
    expect(await sendRequest("/items")).toMatchObject({ status: 401 });
  });

  it("refuses a token that a test has expired", async () => {
    const { expireTokens, sendRequest } = await setUpStandIn();
    expireTokens();
    expect(await sendRequest("/items")).toMatchObject({ status: 401 });
  });
});

describe("the Koha stand-in's SIP2 service", () => {
  it("commits a check-in whose reply is dropped", async () => {
    const { database, faults, sip2Client } = await setUpReturn();
    faults.add({ match: "SIP2 checkin", effect: "drop-reply" });
    expect(await sip2Client.checkIn("B1", SIP2_TIME)).toBe("");
    expect(database.checkouts.rows).toHaveLength(0);
  });

  it("ends a barcode at a field delimiter", async () => {
    const { sip2Client } = await setUpReturn();
    expect(await sip2Client.checkIn("B1|junk", SIP2_TIME)).toMatch(/^101.*\|ABB1\|/);
  });

  it("closes idle connections on request", async () => {
    const { closeIdleSip2Connections, sip2Client } = await setUpReturn();
    closeIdleSip2Connections();
    expect(await sip2Client.readReply()).toBe("");
  });

  it("closes a connection that never logs in", async () => {
    const { database, environment } = await setUpStandIn();
    database.settings.sip2.loginTimeoutMs = 10;
    const sip2Client = await connectSip2Client(environment);
    expect(await sip2Client.readReply()).toBe("");
  });
});
