import type { CallableRequest } from "@lamplight/contracts";
import { beforeAll, describe, expect, it } from "vitest";
import { harvestCatalogue } from "../support/catalogue";
import { isRealKoha, type TitleOptions } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const PRAGMATIC_PROGRAMMER = "The pragmatic programmer: from journeyman to master";
const YASODHARA = "Yaśodharā-mahākāvyam";

const TITLES: TitleOptions[] = [
  {
    title: "The pragmatic programmer",
    subtitle: "from journeyman to master",
    author: "Hunt, Andrew,",
    isbn: "020161622X",
    edition: "1st ed.",
    year: 2000,
    copies: 3,
  },
  { title: YASODHARA.normalize("NFC") },
  { title: YASODHARA.normalize("NFD") },
  { title: "Dharmapada", originalScript: { title: "धर्मपद" } },
  { title: "धर्मपीद" },
  { title: "திருப்பாவையில் தேடிய முத்து" },
  { title: "C++ primer", subjects: ["C++ (Computer program language)"] },
  { title: "C# in depth", subjects: ["C# (Computer program language)"] },
  { title: "The C programming language", subjects: ["C (Computer program language)"] },
  { title: "John C. Calhoun" },
  { title: "Chemistry", author: "Rao, C. N. R." },
  { title: "Schaum's outline of calculus" },
  { title: "Schaum’s outline of optics" },
  { title: "Help!" },
  { title: "War and peace" },
  { title: "Computer networks", author: "Tanenbaum, Andrew S.", year: 2011 },
  { title: "Modern operating systems", author: "Tanenbaum, Andrew S.", year: 1992 },
  { title: "Data communications", subjects: ["Computer networks"], year: 2013, itemType: "REF" },
  { title: "Introduction to algorithms", additionalAuthors: ["Rivest, Ronald L."] },
  { title: "Plant life" },
  { title: "Planet earth" },
  { title: "Yearbook beta", year: "c1999." },
  { title: "Yearbook gamma", year: "[2004?]" },
  { title: "Yearbook alpha", year: "[19--]" },
  { title: "Confidential minutes", isSuppressed: true },
  ...Array.from({ length: 60 }, (_, index) => ({
    title: `Geology volume ${index}`,
    copies: [{ isLost: index % 12 >= 5 }],
  })),
];

const backend = await setUpBackend();
const student = await backend.createUser({ role: "student" });

type SearchRequest = CallableRequest<"searchCatalogue">;

function search(query: string, options: SearchRequest = {}) {
  return student.call("searchCatalogue", { query, filters: {}, pageSize: 20, ...options });
}

async function listTitles(query: string, options?: SearchRequest): Promise<string[]> {
  return (await search(query, options)).results.map((result) => result.title);
}

// These tests name every expected result, so they need a catalogue that holds nothing else.
describe.skipIf(isRealKoha)("searchCatalogue", () => {
  beforeAll(async () => {
    for (const title of TITLES) await backend.fixtures.createTitle(title);
    await harvestCatalogue(backend);
  });

  it("returns a row without cataloguing punctuation", async () => {
    expect((await search("pragmatic")).results).toEqual([
      {
        biblioId: expect.any(Number),
        title: PRAGMATIC_PROGRAMMER,
        originalTitle: null,
        author: "Hunt, Andrew",
        year: 2000,
        edition: "1st ed.",
        available: 3,
        total: 3,
        nextDueDate: null,
      },
    ]);
  });

  it("answers staff too", async () => {
    const staff = await backend.createUser({ role: "staff" });
    expect((await staff.call("searchCatalogue", { query: "pragmatic" })).total).toBe(1);
  });

  it.each(["978-0-201-61622-4", "0-201-61622-x", "9780201616224", "020161622X"])(
    "finds the ISBN %s",
    async (query) => {
      expect(await listTitles(query)).toEqual([PRAGMATIC_PROGRAMMER]);
    }
  );

  it.each(["yasodhara", "Yaśodharā".normalize("NFC"), "Yaśodharā".normalize("NFD")])(
    "finds the composed and the decomposed title for %s",
    async (query) => {
      expect(await listTitles(query)).toEqual([YASODHARA, YASODHARA]);
    }
  );

  it("finds an original-script title, and not one that differs by a vowel sign", async () => {
    expect(await listTitles("धर्मपद")).toEqual(["Dharmapada"]);
  });

  it("finds a Tamil title", async () => {
    expect(await listTitles("திருப்பாவையில்")).toEqual(["திருப்பாவையில் தேடிய முத்து"]);
  });

  it.each([
    ["C++", "C++ primer"],
    ["C#", "C# in depth"],
    ["C", "The C programming language"],
  ])("puts the book on %s first", async (query, expectedTitle) => {
    expect((await listTitles(query))[0]).toBe(expectedTitle);
  });

  it.each(["Schaum's", "Schaum’s", "schaums"])("finds the same books for %s", async (query) => {
    expect(await listTitles(query)).toEqual([
      "Schaum’s outline of optics",
      "Schaum's outline of calculus",
    ]);
  });

  it.each([
    ["The pragmatic programmer : from journeyman to master /", PRAGMATIC_PROGRAMMER],
    ["Help!", "Help!"],
    ["AND", "War and peace"],
  ])("reads %j as plain words", async (query, expectedTitle) => {
    expect((await listTitles(query))[0]).toBe(expectedTitle);
  });

  it.each(['"', "%", "*", "help OR peace", "title:help"])("finds nothing for %j", async (query) => {
    expect(await search(query)).toMatchObject({ total: 0, results: [] });
  });

  it("matches words across fields", async () => {
    expect(await listTitles("tanenbaum networks")).toEqual(["Computer networks"]);
  });

  it("matches the last word as a prefix, and ranks a title above a subject", async () => {
    expect(await listTitles("netw")).toEqual(["Computer networks", "Data communications"]);
  });

  it("corrects a typo and says so", async () => {
    expect(await search("algoritms")).toMatchObject({
      correctedQuery: "algorithms",
      results: [{ title: "Introduction to algorithms" }],
    });
  });

  it("never loosens a word that has exact hits", async () => {
    expect(await search("plant earth")).toMatchObject({ correctedQuery: null, results: [] });
  });

  it("hides a suppressed record", async () => {
    expect(await listTitles("confidential")).toEqual([]);
  });

  it("reads irregular years, and sorts an unknown one last", async () => {
    const { results } = await search("yearbook", { sort: "newest" });
    expect(results.map((result) => result.year)).toEqual([2004, 1999, null]);
  });

  it("sorts by title", async () => {
    expect(await listTitles("yearbook", { sort: "title" })).toEqual([
      "Yearbook alpha",
      "Yearbook beta",
      "Yearbook gamma",
    ]);
  });

  it("filters 60 matches to the 25 available before it cuts pages of 20", async () => {
    const filters = { availableOnly: true };
    const pages = await Promise.all([1, 2, 3].map((page) => search("geology", { filters, page })));
    const biblioIds = pages.flatMap(({ results }) => results.map((result) => result.biblioId));

    expect(pages.map(({ total, results }) => [total, results.length])).toEqual([
      [25, 20],
      [25, 5],
      [25, 0],
    ]);
    expect(new Set(biblioIds).size).toBe(25);
  });

  it.each([10, 20, 50] as const)("returns a page of %i with the exact total", async (pageSize) => {
    const response = await search("geology", { pageSize });
    expect(response).toMatchObject({ total: 60, isTotalApproximate: false });
    expect(response.results).toHaveLength(pageSize);
  });

  it.each([
    [{ author: "Andrew Tanenbaum" }, ["Computer networks", "Modern operating systems"]],
    [{ author: "rivest" }, ["Introduction to algorithms"]],
    [{ subject: "computer networks" }, ["Data communications"]],
    [{ yearFrom: 2011 }, ["Data communications", "Computer networks"]],
    [{ yearTo: 1992 }, ["Modern operating systems"]],
    [{ yearFrom: 2004, yearTo: 2004 }, ["Yearbook gamma"]],
    [{ itemType: "REF" }, ["Data communications"]],
    [{ itemType: "REF", availableOnly: true }, []],
    [{ author: "tanenbaum", yearFrom: 2000 }, ["Computer networks"]],
  ])("filters by %j with no query", async (filters, expectedTitles) => {
    expect(await listTitles("", { filters })).toEqual(expectedTitles);
  });

  it("offers the library's own item types that are in use", async () => {
    expect((await search("")).itemTypes).toEqual([
      { code: "BK", name: "Books" },
      { code: "REF", name: "Reference" },
    ]);
  });
});

describe("searchCatalogue refusals", () => {
  it.each([
    ["query", { query: "a".repeat(501) }, "The search query can have at most 500 characters."],
    ["pageSize", { pageSize: 7 }, "The page size must be 10, 20 or 50."],
    [
      "filters.yearTo",
      { filters: { yearFrom: 2010, yearTo: 2000 } },
      "The end year cannot be before the start year.",
    ],
    ["page", { page: 0 }, "The page must be a whole number from 1 to 1000000."],
    ["sort", { sort: "oldest" }, "Sort by relevance, newest or title."],
  ])("names the cause for an invalid %s", async (field, request, message) => {
    const refusal = await student.getRefusal("searchCatalogue", request);
    expect(refusal).toEqual({ code: "INVALID_INPUT", field, message });
  });
});
