import { randomUUID } from "node:crypto";
import type { z } from "zod";
import type { Clock } from "../../clock";
import { kohaSettingsSchema } from "../../config/koha.settings";
import { librarySettingsSchema } from "../../config/library.settings";
import { createRestClient, type RestClient } from "./rest-client";
import { assertStatus, getTotalCount, type RestReply } from "./rest-reply";
import { readSip2ServerTime } from "./sip2/client";

const MAX_CLOCK_DIFFERENCE_SECONDS = 60;
const REQUIRED_ROLES = ["student", "faculty", "staff"] as const;
const ONE_ROW = { query: { _per_page: 1 } };

export const diagnosticSettingsSchema = kohaSettingsSchema.extend({
  LIBRARY_TIME_ZONE: librarySettingsSchema.shape.LIBRARY_TIME_ZONE,
});

type DiagnosticSettings = z.output<typeof diagnosticSettingsSchema>;

export interface Finding {
  subject: string;
  hasPassed: boolean;
  detail: string;
}

/** Koha 24.05 does not expose these settings to the API user. */
export const MANUAL_CHECKS = [
  'finesMode is "production". With the default, a late return is charged nothing.',
  "FailedLoginAttempts is empty or above 5. Koha's own lock has no timer.",
  "Each mapped category has a minimum password length of 4, and strong passwords off.",
  "The patron attribute type named by KOHA_ENROLMENT_ATTRIBUTE exists and is unique.",
  "No patron attribute type is mandatory, or Koha refuses the members that the app adds.",
  "AutoReturnCheckedOutItems is off, or two desks that issue one copy at once can move its loan.",
  "KOHA_FINE_LIMIT equals noissuescharge.",
];

/** For each permission, a request that needs it and changes nothing. */
const PERMISSION_PROBES: Record<string, (rest: RestClient) => Promise<RestReply>> = {
  catalogue: (rest) => rest.send("GET", "/items", ONE_ROW),
  // No patron has this userid, so no failed attempt is counted.
  "borrowers (the whole flag)": (rest) =>
    rest.send("POST", "/auth/password/validation", {
      body: { userid: randomUUID(), password: randomUUID() },
    }),
  "circulate > circulate_remaining_permissions": (rest) => rest.send("GET", "/checkouts", ONE_ROW),
  // Koha checks the permission before it looks for the patron.
  "updatecharges > remaining_permissions": (rest) => rest.send("GET", "/patrons/0/account"),
  "reserveforothers (the whole flag)": (rest) => rest.send("GET", "/holds", ONE_ROW),
};

/** `check` returns what it found, or throws an error that says what is wrong. */
async function runCheck(subject: string, check: () => Promise<string>): Promise<Finding> {
  try {
    return { subject, hasPassed: true, detail: await check() };
  } catch (error) {
    return {
      subject,
      hasPassed: false,
      detail: error instanceof Error ? error.message : String(error),
    };
  }
}

async function checkRestApi(rest: RestClient): Promise<string> {
  await rest.send("GET", "/items", ONE_ROW).catch((error: Error) => {
    throw new Error(
      `${error.message} Check KOHA_URL, KOHA_CLIENT_ID and KOHA_CLIENT_SECRET, and that ` +
        "RESTOAuth2ClientCredentials is on."
    );
  });
  return "Koha answers and accepts the API key.";
}

async function checkPermission(probe: Promise<RestReply>): Promise<string> {
  const reply = await probe;
  if (reply.status === 403) throw new Error("Give this permission to the API user.");
  if (![400, 404].includes(reply.status)) assertStatus(reply, 200);
  return "Granted.";
}

async function countPatrons(rest: RestClient, filter?: object): Promise<number> {
  const reply = await rest.send("GET", "/patrons", { ...ONE_ROW, filter });
  assertStatus(reply, 200);
  return getTotalCount(reply);
}

async function checkLibrary(rest: RestClient, libraryId: string): Promise<string> {
  const patronCount = await countPatrons(rest, { library_id: libraryId });
  if (patronCount === 0) throw new Error("No patron has this library. Check KOHA_LIBRARY_ID.");
  return `Patrons: ${patronCount}.`;
}

async function checkCategory(rest: RestClient, category: string): Promise<string> {
  const patronCount = await countPatrons(rest, { category_id: category });
  if (patronCount === 0) {
    throw new Error("No patron has this category. Check its code in KOHA_CATEGORY_ROLES.");
  }
  return `Patrons: ${patronCount}.`;
}

async function checkCategoryMap(rest: RestClient, settings: DiagnosticSettings): Promise<string> {
  const mappedRoles = [...settings.KOHA_CATEGORY_ROLES.values()];
  const missingRole = REQUIRED_ROLES.find((role) => !mappedRoles.includes(role));
  if (missingRole) throw new Error(`KOHA_CATEGORY_ROLES maps no category to "${missingRole}".`);

  const totalCount = await countPatrons(rest);
  const mappedCategories = [...settings.KOHA_CATEGORY_ROLES.keys()];
  const mappedCount = await countPatrons(rest, { category_id: mappedCategories });
  return `Patrons in other categories, who cannot sign in: ${totalCount - mappedCount}.`;
}

async function checkSip2Login(settings: DiagnosticSettings): Promise<string> {
  await readSip2ServerTime(settings);
  return "Accepted.";
}

async function checkTimeZone(settings: DiagnosticSettings, clock: Clock): Promise<string> {
  const kohaTime = await readSip2ServerTime(settings);
  const differenceSeconds = Math.abs(kohaTime.getTime() - clock.now().getTime()) / 1000;
  if (differenceSeconds > MAX_CLOCK_DIFFERENCE_SECONDS) {
    throw new Error(
      `Koha's clock is ${Math.round(differenceSeconds / 60)} minutes away from the time in ` +
        `${settings.LIBRARY_TIME_ZONE}, so fines would be wrong. Check LIBRARY_TIME_ZONE.`
    );
  }
  return `Koha's clock agrees with ${settings.LIBRARY_TIME_ZONE}.`;
}

/** Checks the connection settings against the library's Koha. It only reads. */
export async function diagnoseKoha(settings: DiagnosticSettings, clock: Clock): Promise<Finding[]> {
  const rest = createRestClient(settings, clock);
  const restFinding = await runCheck("REST API", () => checkRestApi(rest));
  const findings = [restFinding];
  if (restFinding.hasPassed) {
    for (const [permission, sendProbe] of Object.entries(PERMISSION_PROBES)) {
      findings.push(
        await runCheck(`Permission ${permission}`, () => checkPermission(sendProbe(rest)))
      );
    }
    const libraryId = settings.KOHA_LIBRARY_ID;
    findings.push(await runCheck(`Library ${libraryId}`, () => checkLibrary(rest, libraryId)));
    for (const [category, role] of settings.KOHA_CATEGORY_ROLES) {
      findings.push(
        await runCheck(`Category ${category} (${role})`, () => checkCategory(rest, category))
      );
    }
    findings.push(await runCheck("Category map", () => checkCategoryMap(rest, settings)));
  }

  const sip2Finding = await runCheck("SIP2 login", () => checkSip2Login(settings));
  findings.push(sip2Finding);
  if (sip2Finding.hasPassed)
    findings.push(await runCheck("Time zone", () => checkTimeZone(settings, clock)));
  return findings;
}
