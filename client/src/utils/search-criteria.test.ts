import { listActiveFilters } from "./search-criteria";

describe("listActiveFilters", () => {
  it.each([
    [{ yearFrom: 1990 }, ["From 1990"]],
    [{ yearTo: 1990 }, ["Up to 1990"]],
    [{ yearFrom: 1990, yearTo: 1990 }, ["Year 1990"]],
    [{ yearFrom: 1990, yearTo: 2000 }, ["1990–2000"]],
    [{ author: "", itemType: "", availableOnly: false }, []],
  ])("labels %j as %j", (filters, expectedLabels) => {
    expect(listActiveFilters(filters).map(({ label }) => label)).toEqual(expectedLabels);
  });
});
