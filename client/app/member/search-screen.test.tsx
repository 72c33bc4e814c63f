import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { SearchResponse } from "@/src/hooks/useCatalogueSearch";
import { AppError } from "@/src/utils/app-error";
import {
  buildSearchResponse,
  buildSearchResult,
} from "../../../test/screens/support/catalogue-data";
import { renderScreen, setOnline } from "../../../test/screens/support/render-screen";
import { createDeferred } from "../../../test/screens/support/test-dependencies";
import { SearchScreen } from "./search-screen";

async function renderSearch(overrides: Partial<SearchResponse> = {}) {
  const view = await renderScreen("Search", SearchScreen, {
    handlers: { searchCatalogue: () => buildSearchResponse(overrides) },
  });
  return { ...view, getLastRequest: () => view.getRequests("searchCatalogue").at(-1) };
}

const getSearchField = () => screen.getByLabelText("Search the catalogue");
const typeQuery = (query: string) => fireEvent.changeText(getSearchField(), query);
const fillField = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function pressControl(name: string | RegExp, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

describe("results", () => {
  it("shows a title's author, year, edition and count", async () => {
    await renderSearch();
    await typeQuery("networks");
    expect(await screen.findByTestId("search-result")).toHaveTextContent(
      /Computer networks.*Tanenbaum, Andrew S\..*2 of 5 available.*2011 · 5th ed\./
    );
  });

  it("shows the earliest due date when no copy is available", async () => {
    await renderSearch({
      results: [buildSearchResult({ available: 0, nextDueDate: "2099-01-15" })],
    });
    await typeQuery("networks");
    expect(await screen.findByText("0 of 5 available · Due 15 Jan 2099")).toBeOnTheScreen();
  });

  it("says when a typo was corrected", async () => {
    await renderSearch({ correctedQuery: "algorithms" });
    await typeQuery("algoritms");
    expect(await screen.findByText("Showing results for “algorithms”")).toBeOnTheScreen();
  });

  it("marks an approximate total", async () => {
    await renderSearch({ total: 40, isTotalApproximate: true });
    await typeQuery("networks");
    expect(await screen.findByText("About 40 results")).toBeOnTheScreen();
  });

  it("keeps one request in flight, and then sends only the latest text", async () => {
    const { handlers, getRequests } = await renderSearch();
    const listQueries = () => getRequests("searchCatalogue").map(({ query }) => query);
    const slowReply = createDeferred<SearchResponse>();
    handlers.searchCatalogue = ({ query }) =>
      query === "n" ? slowReply.promise : buildSearchResponse();

    for (const query of ["n", "ne", "net"]) await typeQuery(query);
    expect(listQueries()).toEqual(["", "n"]);

    const results = [buildSearchResult({ title: "Nanomedicine" })];
    await act(async () => slowReply.resolve(buildSearchResponse({ results })));
    expect(await screen.findByText("Computer networks")).toBeOnTheScreen();
    expect(listQueries()).toEqual(["", "n", "net"]);
  });

  it("keeps the old results while new ones load", async () => {
    const { handlers } = await renderSearch();
    await typeQuery("net");
    await screen.findByText("Computer networks");
    const slowReply = createDeferred<SearchResponse>();
    handlers.searchCatalogue = () => slowReply.promise;

    await typeQuery("netw");

    expect(screen.getByLabelText("Searching")).toBeOnTheScreen();
    expect(screen.getByText("Computer networks")).toBeOnTheScreen();
    await act(async () => slowReply.resolve(buildSearchResponse()));
  });

  it("returns to the first page when the query changes", async () => {
    await renderSearch({ total: 45 });
    await typeQuery("net");
    await pressControl("Next page");
    await screen.findByText("Page 2 of 3");

    await typeQuery("netw");

    expect(await screen.findByText("Page 1 of 3")).toBeOnTheScreen();
  });

  it("searches for a suggested query when asked to", async () => {
    const { getLastRequest } = await renderSearch({ results: [], suggestedQuery: "black ice" });
    await typeQuery("back ice");
    await pressControl("Search for “black ice”");
    expect(getLastRequest()?.query).toBe("black ice");
  });
});

describe("filters", () => {
  it("sends everything that the sheet sets", async () => {
    const { getLastRequest } = await renderSearch();
    await pressControl("Filters");
    await fireEvent(screen.getByLabelText("Available only"), "valueChange", true);
    await fillField("Author", " Knuth ");
    await fillField("Subject", "Algorithms");
    await fillField("From year", "1990");
    await fillField("To year", "2000 ");
    for (const name of ["Reference", "Newest", "50"]) await pressControl(name, "radio");

    await pressControl("Show results");

    await screen.findByRole("button", { name: "Filters, 5 active" });
    expect(getLastRequest()).toEqual({
      query: "",
      filters: {
        author: "Knuth",
        subject: "Algorithms",
        yearFrom: 1990,
        yearTo: 2000,
        itemType: "REF",
        availableOnly: true,
      },
      sort: "newest",
      pageSize: 50,
      page: 1,
    });
  });

  it.each([
    ["2010", "2000", "The end year cannot be before the start year."],
    ["99", "", "Enter a year such as 1999."],
  ])("names the fault in the years %j to %j", async (yearFrom, yearTo, message) => {
    await renderSearch();
    await pressControl("Filters");
    await fillField("From year", yearFrom);
    await fillField("To year", yearTo);
    await pressControl("Show results");
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it("asks before it discards a typed filter", async () => {
    await renderSearch();
    await pressControl("Filters");
    await fillField("Author", "Knuth");
    await pressControl("Close");
    expect(await screen.findByText("Discard what you typed?")).toBeOnTheScreen();
  });

  it("replaces the search with the filter that a link passes", async () => {
    const { navigation, getLastRequest } = await renderSearch();
    await typeQuery("net");
    await act(async () => navigation.navigate("Search", { author: "Knuth" }));
    await waitFor(() =>
      expect(getLastRequest()).toMatchObject({ query: "", filters: { author: "Knuth" } })
    );
  });

  it("removes one filter with its chip", async () => {
    const { navigation, getLastRequest } = await renderSearch();
    await act(async () => navigation.navigate("Search", { author: "Knuth", subject: "Art" }));
    await pressControl("Remove Author: Knuth");
    expect(getLastRequest()?.filters).toEqual({ subject: "Art" });
  });

  it("clears the filters from the empty state, and keeps the query", async () => {
    const { navigation, getLastRequest } = await renderSearch({ results: [] });
    await act(async () => navigation.navigate("Search", { author: "Knuth" }));
    await typeQuery("net");
    await screen.findByText("No results — try fewer filters");

    await pressControl("Clear filters");

    expect(getLastRequest()).toEqual(expect.objectContaining({ query: "net", filters: {} }));
  });
});

describe("recent searches", () => {
  async function submitQueries(...queries: string[]) {
    for (const query of queries) {
      await typeQuery(query);
      await fireEvent(getSearchField(), "submitEditing");
    }
    await pressControl("Clear search");
  }

  it("lists each submitted query once, the latest first", async () => {
    await renderSearch();
    await submitQueries("optics", "algebra", " Optics ");
    expect(screen.getAllByText(/optics|algebra/i).map((text) => text.props.children)).toEqual([
      "Optics",
      "algebra",
    ]);
  });

  it("repeats one when it is pressed", async () => {
    const { getLastRequest } = await renderSearch();
    await submitQueries("optics");
    await pressControl(/optics/);
    expect(getLastRequest()?.query).toBe("optics");
  });

  it("can be cleared", async () => {
    await renderSearch();
    await submitQueries("optics");
    await pressControl("Clear recent searches");
    expect(screen.getByText("Find a book")).toBeOnTheScreen();
  });
});

describe("failures", () => {
  it.each(["LIBRARY_UNAVAILABLE", "CATALOGUE_PREPARING"] as const)(
    "replaces the results with the message of %s until Retry",
    async (code) => {
      const { handlers } = await renderSearch();
      await typeQuery("net");
      handlers.searchCatalogue = () => Promise.reject(new AppError({ code, message: "Not now." }));
      await typeQuery("netw");
      await screen.findByText("Not now.");
      expect(screen.queryByText("Computer networks")).toBeNull();

      handlers.searchCatalogue = () => buildSearchResponse();
      await pressControl("Retry");
      expect(await screen.findByText("Computer networks")).toBeOnTheScreen();
    }
  );

  it("refuses an overlong query without sending it", async () => {
    const { getLastRequest } = await renderSearch();
    await typeQuery("a".repeat(501));
    expect(screen.getByText("The search query can have at most 500 characters.")).toBeOnTheScreen();
    expect(getLastRequest()?.query).toBe("");
  });

  it("hides the counts while offline", async () => {
    await renderSearch();
    await typeQuery("net");
    await screen.findByText("2 of 5 available");
    await setOnline(false);
    expect(screen.queryByText("2 of 5 available")).toBeNull();
  });
});
