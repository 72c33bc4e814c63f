import { callables, SEARCH_SORTS, type CallableRequest } from "@lamplight/contracts";
import fc from "fast-check";
import { afterAll, describe, expect, it } from "vitest";
import type { TitleRecord } from "../connectors/library-system/catalogue";
import { createDatabase } from "./database";
import { createIndexReader } from "./index-reader";
import { saveTitles } from "./index-writer";

const BOOKS: (Partial<TitleRecord> & { title: string })[] = [
  { title: "Computer networks", authors: ["Tanenbaum, Andrew S."], year: 2011 },
  { title: "Network analysis", authors: ["Van Valkenburg, M. E."], year: 1974 },
  { title: "Introduction to algorithms", authors: ["Cormen, Thomas H."], year: 2009 },
  { title: "Algorithms", authors: ["Sedgewick, Robert"], year: 1983 },
  { title: "Programming pearls", subjects: ["Algorithms"], year: 2000 },
  { title: "Concepts of physics", authors: ["Verma, H. C."], isbns: ["9788177091878"] },
  { title: "Calculus", otherTitles: ["Schaum's outline series"] },
  { title: "The Martian" },
  { title: "Martin Eden" },
  { title: "Martin Chuzzlewit" },
  { title: "1984" },
  { title: "Let us C" },
  { title: "Chinese country chairs, c. 1780" },
  { title: "Shang hai li lun", originalTitle: "上海理论" },
];

const database = await createDatabase();
saveTitles(
  database,
  BOOKS.map((book, index) => ({
    biblioId: index + 1,
    mainTitle: book.title,
    filingTitle: book.title,
    originalTitle: null,
    otherTitles: [],
    originalScriptTexts: [],
    author: book.authors?.[0] ?? "",
    authors: [],
    authorVariants: [],
    year: null,
    edition: null,
    publisher: null,
    subjects: [],
    isbns: [],
    otherIsbns: [],
    itemType: "BK",
    isSuppressed: false,
    ...book,
  }))
);
const reader = createIndexReader(database);
afterAll(() => database.close());

function search(request: CallableRequest<"searchCatalogue">) {
  return reader.findTitles(callables.searchCatalogue.request.parse(request));
}

function listTitles(query: string): string[] {
  return search({ query }).titles.map(({ title }) => title);
}

describe("query reading", () => {
  it.each([
    ["a stop word that the record lacks", "networks by tanenbaum", "Computer networks"],
    ["joined initials", "hc verma", "Concepts of physics"],
    ["a series title", "schaum outline calculus", "Calculus"],
    ["an abbreviated word", "intro algorithms", "Introduction to algorithms"],
    ["swapped letters", "comptuer networks", "Computer networks"],
    ["two misspelt words", "computr netwrks", "Computer networks"],
    ["a typo before an unfinished word", "computr netw", "Computer networks"],
    ["a labelled ISBN", "ISBN-13: 978 81 7709 187 8", "Concepts of physics"],
    ["an unfinished ISBN", "978-81-77", "Concepts of physics"],
    ["a part of an unspaced title", "理论", "Shang hai li lun"],
  ])("handles %s", (_kind, query, expectedTitle) => {
    expect(listTitles(query)).toEqual([expectedTitle]);
  });

  it("prefers the correction that gives a whole title over a more frequent word", () => {
    expect(search({ query: "the martan" }).correctedQuery).toBe("the martian");
  });

  it("never corrects a number", () => {
    expect(listTitles("1985")).toEqual([]);
  });

  it("only suggests a change to a word that has exact hits", () => {
    expect(search({ query: "network tanenbaum" })).toMatchObject({
      total: 0,
      correctedQuery: null,
      suggestedQuery: "networks tanenbaum",
    });
  });

  it("finds nothing for a filter that has no word", () => {
    expect(search({ query: "networks", filters: { author: "%" } }).total).toBe(0);
  });
});

describe("ranking", () => {
  it("puts a one-letter name above an abbreviation, even with no subject", () => {
    expect(listTitles("C")[0]).toBe("Let us C");
  });

  it("orders a whole title, then a title word, then a subject", () => {
    expect(listTitles("algorithms")).toEqual([
      "Algorithms",
      "Introduction to algorithms",
      "Programming pearls",
    ]);
  });
});

describe("properties", () => {
  const fragment = fc.oneof(
    fc.constantFrom(...BOOKS.flatMap(({ title }) => title.split(" "))),
    fc.constantFrom('"', "'", "*", "^", ":", "(", ")", "{", "-", "+", "#", "%", "\\", "?"),
    fc.constantFrom("AND", "OR", "NOT", "NEAR(", "title:"),
    fc.string({ unit: "grapheme", maxLength: 4 })
  );
  const text = fc
    .tuple(fc.array(fragment, { maxLength: 5 }), fc.constantFrom(" ", ""))
    .map(([fragments, separator]) => fragments.join(separator));

  it("answers any query and filter text with as many rows as its total", () => {
    fc.assert(
      fc.property(text, text, fc.constantFrom(...SEARCH_SORTS), (query, author, sort) => {
        const { total, titles } = search({ query, filters: { author }, sort });
        expect(titles).toHaveLength(total);
      }),
      { numRuns: 1000 }
    );
  });

  it("only narrows the results when a filter is added", () => {
    fc.assert(
      fc.property(text, fc.integer({ min: 1970, max: 2015 }), (query, yearFrom) => {
        const expectedTitles = search({ query }).titles.filter(
          ({ year }) => year !== null && year >= yearFrom
        );
        expect(search({ query, filters: { yearFrom } }).titles).toEqual(expectedTitles);
      }),
      { numRuns: 500 }
    );
  });

  it.each([
    ["one letter repeated", "a ".repeat(250)],
    [
      "500 different terms",
      Array.from({ length: 500 }, (_, index) => String.fromCodePoint(0x4e00 + index)).join(""),
    ],
    ["a ligature of four words", "ﷺ".repeat(500)],
  ])("answers the longest query of %s", (_kind, query) => {
    expect(search({ query }).total).toBe(0);
  });
});
