import { afterEach, describe, expect, it } from "vitest";
import type { Fault } from "../../dev/network/faults";
import { setUpBackend } from "../support/setup-backend";

const DOI = "10.3892/ijo_00000353";

const backend = await setUpBackend({
  environment: { SCHOLARLY_CONTACT_EMAIL: "library@college.example", SCHOLARLY_TIMEOUT_MS: "3000" },
});
const { scholarly } = backend;
const student = await backend.createUser({ role: "student" });

afterEach(() => {
  scholarly.faults.clear();
  scholarly.requests.length = 0;
});

describe("lookupIdentifier", () => {
  it.each([`https://doi.org/${DOI}`, `doi:${DOI}`])("finds %s in Crossref", async (isbnOrDoi) => {
    expect(await student.call("lookupIdentifier", { isbnOrDoi })).toEqual({
      identifier: DOI,
      title: expect.stringContaining("Human bladder cancer cells"),
      author: "Stravopodis",
    });
  });

  it("finds an ISBN with hyphens in Open Library", async () => {
    expect(await student.call("lookupIdentifier", { isbnOrDoi: "978-0-262-03384-8" })).toEqual({
      identifier: "9780262033848",
      title: "Introduction to Algorithms",
      author: "Thomas H. Cormen, Charles E. Leiserson, Ronald L. Rivest et al.",
    });
  });

  it.each([
    ["9780201616224", "The Pragmatic Programmer"],
    ["0262033844", "Introduction to Algorithms"],
  ])("finds %s, which is stored under its other ISBN form", async (isbnOrDoi, title) => {
    expect(await student.call("lookupIdentifier", { isbnOrDoi })).toMatchObject({ title });
  });

  it("sends a DOI with URL syntax in it as one path segment", async () => {
    const isbnOrDoi = "10.1000/a/../b?c=<d>#e";
    scholarly.articles.set(isbnOrDoi, { title: ["Reserved characters"] });
    const { title } = await student.call("lookupIdentifier", { isbnOrDoi });
    expect(title).toBe("Reserved characters");
  });

  it("refuses a wrong check digit without a request to the provider", async () => {
    const refusal = await student.getRefusal("lookupIdentifier", { isbnOrDoi: "9780262033849" });
    expect(refusal.message).toContain("check digit");
    expect(scholarly.requests).toEqual([]);
  });

  it.each(["9780000000002", "10.1371/notarealdoi"])("reports a miss for %s", async (isbnOrDoi) => {
    const refusal = await student.getRefusal("lookupIdentifier", { isbnOrDoi });
    expect(refusal.code).toBe("WORK_NOT_FOUND");
  });

  it.each<Fault>([
    { effect: "fail", status: 429 },
    { effect: "fail", status: 503 },
    // A success status with a body that is not JSON.
    { effect: "fail", status: 200 },
    { effect: "disconnect" },
    { effect: "hang" },
  ])("reports the provider as unavailable on %o", async (fault) => {
    scholarly.faults.add(fault);
    const refusal = await student.getRefusal("lookupIdentifier", { isbnOrDoi: DOI });
    expect(refusal.code).toBe("LOOKUP_UNAVAILABLE");
  });

  it("sends the contact e-mail address to the provider", async () => {
    await student.call("lookupIdentifier", { isbnOrDoi: DOI });
    expect(scholarly.requests[0].userAgent).toBe("Lamplight/1.0 (mailto:library@college.example)");
  });

  it("limits a member to 30 lookups an hour", async () => {
    const faculty = await backend.createUser({ role: "faculty" });
    for (let count = 0; count < 30; count++) {
      await faculty.call("lookupIdentifier", { isbnOrDoi: DOI });
    }
    const refusal = await faculty.getRefusal("lookupIdentifier", { isbnOrDoi: DOI });
    expect(refusal.code).toBe("RATE_LIMITED");
  });
});
