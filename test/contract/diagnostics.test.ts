import { parseEnvironment, type Environment } from "@lamplight/server/config/settings";
import {
  diagnoseKoha,
  diagnosticSettingsSchema,
} from "@lamplight/server/connectors/koha/diagnostics";
import { describe, expect, it } from "vitest";
import { isRealKoha } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const { clock, environment, fixtures, standIn } = await setUpBackend();
for (const role of ["student", "faculty", "staff", "admin"] as const)
  await fixtures.createMember({ role });

async function listFailedSubjects(overrides: Environment = {}) {
  const settings = parseEnvironment(diagnosticSettingsSchema, { ...environment, ...overrides });
  const findings = await diagnoseKoha(settings, clock);
  return findings.filter((finding) => !finding.hasPassed).map((finding) => finding.subject);
}

describe("diagnoseKoha", () => {
  it("passes correct settings", async () => {
    expect(await listFailedSubjects()).toEqual([]);
  });

  it.each([
    [{ KOHA_CLIENT_SECRET: "wrong" }, "REST API"],
    [{ KOHA_SIP2_PASSWORD: "wrong" }, "SIP2 login"],
    [{ LIBRARY_TIME_ZONE: "UTC" }, "Time zone"],
    [
      { KOHA_CATEGORY_ROLES: `${environment.KOHA_CATEGORY_ROLES},ZZ=student` },
      "Category ZZ (student)",
    ],
  ])("reports %o under %s", async (overrides, expectedSubject) => {
    expect(await listFailedSubjects(overrides)).toEqual([expectedSubject]);
  });

  it("reports a KOHA_LIBRARY_ID that Koha does not have", async () => {
    expect(await listFailedSubjects({ KOHA_LIBRARY_ID: "ZZ" })).toContain("Library ZZ");
  });

  it.skipIf(isRealKoha)("names a missing permission", async () => {
    standIn?.faults.add({ match: "GET /holds", effect: "fail", status: 403 });
    expect(await listFailedSubjects()).toEqual(["Permission reserveforothers (the whole flag)"]);
  });

  it.skipIf(isRealKoha)("sends no request that changes a record", async () => {
    await listFailedSubjects();
    const otherRequests = standIn?.requests.list(({ name }) => !name.startsWith("GET "));
    expect(new Set(otherRequests?.map(({ name }) => name))).toEqual(
      new Set(["POST /oauth/token", "POST /auth/password/validation", "SIP2 login", "SIP2 status"])
    );
  });
});
