import fc from "fast-check";
import { expect, it } from "vitest";
import { buildSearchKeys, splitSearchWords } from "./application-search";

function matchesQuery(name: string, query: string): boolean {
  const searchKeys = buildSearchKeys({ name, enrolmentNo: "CS2024017" });
  return splitSearchWords(query).every((word) => searchKeys.includes(word));
}

it.each([
  ["R.Kavitha", "kavi"],
  ["D'Souza", "dsouza"],
  ["D'Souza", "D’Sou"],
  ["D'Souza", "souza"],
  ["José Thomas", "jose"],
  ["अनिल शर्मा", "शर्"],
  ["Kavitha", "cs 2024"],
  ["Kavitha", "017"],
])("finds %s by %j", (name, query) => {
  expect(matchesQuery(name, query)).toBe(true);
});

it.each([
  ["Kavitha", "vitha"],
  ["अनिल शर्मा", "अनल"],
  ["Kavitha", "018"],
])("does not find %s by %j", (name, query) => {
  expect(matchesQuery(name, query)).toBe(false);
});

it("finds a name at every point while it is typed", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), fc.nat(12), (name, typedLength) => {
      expect(matchesQuery(name, [...name].slice(0, typedLength).join(""))).toBe(true);
    })
  );
});
