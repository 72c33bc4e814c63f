/** Replays recordings of a real Koha 24.05. Skipped unless KOHA_EXCHANGES names their directory. */
import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { describe, expect, it } from "vitest";

import { SIP2_ACCOUNT } from "./database/settings";
import { connectSip2Client, type RestRequest, type RestResponse } from "./testing/clients";
import { arrangeScenario, RECORDED_SCENARIOS } from "./testing/recorded-scenarios";
import { setUpStandIn } from "./testing/setup-stand-in";

const RECORDINGS_DIRECTORY = process.env.KOHA_EXCHANGES ?? "";
const PREFERENCE_NOTE_PREFIX = "Koha setting changed: ";
const SIP2_CHECKOUT_CODE = "11";

/** The fields that carry an outcome. Names, titles, generated ids and times are not compared. */
const OUTCOME_FIELDS = `error error_code errors message path conflict status type interface
  cardnumber restricted login_attempts account_balance item_id external_id lost_status
  checked_out_date first_hold priority expiration_date due_date allows_renewal current_renewals
  balance outstanding_debits outstanding_credits lines total amount amount_outstanding`.split(
  /\s+/
);
const AVAILABILITY_FIELDS = ["blockers", "confirms", "warnings"];

interface Step {
  note?: string;
  request?: RestRequest & { path: string };
  response?: { status: number; headers: Record<string, string>; body: unknown };
  sip2_sent?: string;
  sip2_received?: string;
}

function pickOutcome(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(pickOutcome);
  if (typeof value !== "object" || value === null) return value;
  const entries = Object.entries(value).flatMap(([name, field]) => {
    if (AVAILABILITY_FIELDS.includes(name)) return [[name, Object.keys(field).sort()]];
    // Koha lists the blockers inside an error in random order.
    if (name === "error") return [[name, String(field).split(/[ ()]/).sort()]];
    return OUTCOME_FIELDS.includes(name) ? [[name, pickOutcome(field)]] : [];
  });
  return Object.fromEntries(entries);
}

function summarizeResponse({ status, headers, body }: RestResponse) {
  const isHtml = headers.get("Content-Type")?.startsWith("text/html");
  return {
    status,
    totalCount: headers.get("X-Total-Count"),
    body: isHtml ? "HTML" : pickOutcome(body),
  };
}

/** Blanks the time, title, call number, holder's name and checksum. */
function summarizeSip2Reply(reply = ""): string {
  return reply.replace(/ {4}\d{6}/, "").replace(/(\|(?:AJ|CS|DA)|AY\dAZ)[^|\r]*/g, "$1");
}

async function readSteps(name: string, stopAtNote?: string): Promise<Step[]> {
  const content = await readFile(join(RECORDINGS_DIRECTORY, `${name}.json`), "utf8");
  const { steps } = JSON.parse(content) as { steps: Step[] };
  if (!stopAtNote) return steps;
  const stopIndex = steps.findIndex(({ note }) => note?.startsWith(stopAtNote));
  return steps.slice(0, stopIndex);
}

/** Koha stores an unset preference as "". */
function parsePreferenceNote(note: string): unknown {
  const json = note.slice(PREFERENCE_NOTE_PREFIX.length);
  return JSON.parse(json, (_name, value: unknown) => (value === "" ? null : value));
}

describe.skipIf(!RECORDINGS_DIRECTORY)("the Koha stand-in", () => {
  it.each(Object.entries(RECORDED_SCENARIOS))("replays %s", async (name, scenario) => {
    expect.hasAssertions();
    const { database, environment, sendRequest } = await setUpStandIn();
    arrangeScenario(database, scenario);
    let sip2Client = await connectSip2Client(environment);
    let confirmation = "";

    for (const step of await readSteps(name, scenario.stopAtNote)) {
      if (step.note === "new SIP2 connection") {
        sip2Client = await connectSip2Client(environment);
      } else if (step.note?.startsWith(PREFERENCE_NOTE_PREFIX)) {
        Object.assign(database.settings.preferences, parsePreferenceNote(step.note));
      } else if (step.sip2_sent && !step.sip2_sent.startsWith(SIP2_CHECKOUT_CODE)) {
        const message = step.sip2_sent.replace("PASSWORD", SIP2_ACCOUNT.password);
        const reply = await sip2Client.sendMessage(message);
        expect(summarizeSip2Reply(reply)).toBe(summarizeSip2Reply(step.sip2_received));
      } else if (step.request && step.response) {
        const { path, ...request } = step.request;
        const query = request.query?.confirmation ? { confirmation } : request.query;
        const response = await sendRequest(path.replace("/api/v1", ""), { ...request, query });
        const expected = { ...step.response, headers: new Headers(step.response.headers) };
        expect(summarizeResponse(response), path).toEqual(summarizeResponse(expected));
        const { confirmation_token } = response.body as { confirmation_token?: string };
        confirmation = confirmation_token ?? confirmation;
      }
    }
  });
});
