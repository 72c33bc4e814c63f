import type { CallableResponse, HistoryLoan } from "@lamplight/contracts";
import { fireEvent, screen } from "@testing-library/react-native";
import { AppError, createAppError } from "@/src/utils/app-error";
import { renderScreen } from "../../../test/screens/support/render-screen";
import type { CallableHandlers } from "../../../test/screens/support/test-dependencies";
import { ReportsScreen } from "./reports-screen";

jest.mock("@/src/components/scanner/scan-camera", () => ({ ScanCamera: () => null }));

// 12:30 am on 15 January in the library's time zone.
beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-14T19:00:00Z") }));

async function renderReport(name: string, handlers: CallableHandlers = {}) {
  const rendered = await renderScreen("Reports", ReportsScreen, { role: "staff", handlers });
  await fireEvent.press(screen.getByRole("radio", { name }));
  return rendered;
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

async function chooseDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}:`));
  await fireEvent.changeText(screen.getByLabelText("Choose a date"), date);
}

describe("Daily circulation", () => {
  function buildDay(overrides: Partial<CallableResponse<"getDailyCirculation">> = {}) {
    const hours = [{ hour: 11, issues: 2, returns: 1 }];
    return {
      issues: 2,
      returns: 1,
      hours,
      unitemizedIssues: 0,
      unitemizedReturns: 0,
      ...overrides,
    };
  }

  it("opens on the library's today, with no step into the future", async () => {
    const { getRequests } = await renderReport("Daily circulation");

    expect(getRequests("getDailyCirculation")).toEqual([{ date: "2027-01-15" }]);
    expect(screen.getByRole("button", { name: "Next day" })).toBeDisabled();
  });

  it("shows the totals and each active hour", async () => {
    await renderReport("Daily circulation", { getDailyCirculation: () => buildDay() });

    expect(await screen.findByLabelText("Issues: 2")).toBeVisible();
    expect(screen.getByLabelText("Returns: 1")).toBeVisible();
    expect(screen.getByText("11 am to 12 pm")).toBeVisible();
    expect(screen.getByText("2 issues · 1 return")).toBeVisible();
  });

  it("hides one day's figures while the picked day loads", async () => {
    const { handlers, getRequests } = await renderReport("Daily circulation", {
      getDailyCirculation: () => buildDay(),
    });
    await screen.findByLabelText("Issues: 2");
    handlers.getDailyCirculation = undefined;

    await chooseDate("Date", "2026-12-22");

    expect(getRequests("getDailyCirculation").at(-1)).toEqual({ date: "2026-12-22" });
    expect(screen.queryByLabelText("Issues: 2")).toBeNull();
  });

  it("says when loans could not be itemised", async () => {
    await renderReport("Daily circulation", {
      getDailyCirculation: () => buildDay({ issues: 3, unitemizedIssues: 1 }),
    });

    expect(await screen.findByText("1 issue and 0 returns could not be itemised")).toBeVisible();
  });

  it("says when the day had no circulation", async () => {
    await renderReport("Daily circulation", {
      getDailyCirculation: () => buildDay({ issues: 0, returns: 0, hours: [] }),
    });

    expect(await screen.findByText("No issues or returns")).toBeVisible();
  });

  it("loads on Retry after a failure", async () => {
    const { handlers } = await renderReport("Daily circulation", {
      getDailyCirculation: () => Promise.reject(createAppError("TIMEOUT")),
    });
    await screen.findByText("The library took too long to answer.");
    handlers.getDailyCirculation = () => buildDay();

    await pressButton("Retry");

    expect(await screen.findByLabelText("Issues: 2")).toBeVisible();
  });
});

describe("Book history", () => {
  const LOAN: HistoryLoan = {
    loanId: 1,
    borrower: { memberId: "7", cardNumber: "S1007", name: "Anil Sharma" },
    issueDate: "2026-12-31",
    dueDate: "2027-01-14",
    returnDate: null,
  };

  function buildHistory(overrides: Partial<CallableResponse<"getBookHistory">>) {
    return {
      barcode: "B1",
      title: "Optics",
      issues: 1,
      unitemizedIssues: 0,
      loans: [],
      nextPage: null,
      ...overrides,
    };
  }

  async function scanBook(getBookHistory: CallableHandlers["getBookHistory"]) {
    await renderReport("Book history", { getBookHistory });
    await fireEvent.changeText(screen.getByLabelText("Book barcode"), "B1\n");
  }

  it("asks for a barcode before it reads anything", async () => {
    const { getRequests } = await renderReport("Book history");

    expect(screen.getByText("Scan a book")).toBeVisible();
    expect(getRequests("getBookHistory")).toEqual([]);
  });

  it.each([
    ["On loan", { dueDate: "2027-01-15" }],
    ["Overdue", { dueDate: "2027-01-14" }],
    ["Returned 14 Jan 2027", { returnDate: "2027-01-14" }],
    ["Returned late, 15 Jan 2027", { returnDate: "2027-01-15" }],
  ])("labels a loan: %s", async (expectedLabel, changes) => {
    await scanBook(() => buildHistory({ loans: [{ ...LOAN, ...changes }] }));

    expect(await screen.findByText(expectedLabel)).toBeVisible();
  });

  it("says when the copy has never been issued", async () => {
    await scanBook(() => buildHistory({ issues: 0 }));

    expect(await screen.findByText("No loans")).toBeVisible();
  });

  it("does not say No loans when the only loan could not be itemised", async () => {
    await scanBook(() => buildHistory({ unitemizedIssues: 1 }));

    expect(await screen.findByText("1 loan could not be itemised")).toBeVisible();
    expect(screen.queryByText("No loans")).toBeNull();
  });

  it("shows the refusal of an unknown barcode, with no Retry", async () => {
    const message = "No book has the barcode B1.";
    await scanBook(() =>
      Promise.reject(new AppError({ code: "ITEM_NOT_FOUND", message, field: "barcode" }))
    );

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  });
});

describe("Book circulation", () => {
  const OPTICS = { rank: 1, biblioId: 1, title: "Optics", author: "Ghatak, Ajoy", issues: 9 };

  function buildRanking(overrides: Partial<CallableResponse<"getBookCirculation">>) {
    return {
      issues: 9,
      unitemizedIssues: 0,
      titleCount: 1,
      uncountedDays: 0,
      titles: [OPTICS],
      nextPage: null,
      ...overrides,
    };
  }

  it("opens on the last 30 days", async () => {
    const { getRequests } = await renderReport("Book circulation");

    expect(getRequests("getBookCirculation")).toEqual([
      { startDate: "2026-12-17", endDate: "2027-01-15" },
    ]);
  });

  it("loads the next page of titles", async () => {
    const algebra = { ...OPTICS, rank: 2, biblioId: 2, title: "Algebra" };
    await renderReport("Book circulation", {
      getBookCirculation: ({ page }) =>
        buildRanking(page === 2 ? { titles: [algebra] } : { nextPage: 2 }),
    });

    await pressButton("Show more");

    expect(await screen.findByText("Algebra")).toBeVisible();
    expect(screen.getByText("Optics")).toBeVisible();
  });

  it.each([
    ["3 days not yet counted", { uncountedDays: 3 }],
    ["2 issues could not be itemised", { unitemizedIssues: 2 }],
    ["No issues in this period", { issues: 0, titleCount: 0, titles: [] }],
  ])("says: %s", async (expectedText, overrides) => {
    await renderReport("Book circulation", { getBookCirculation: () => buildRanking(overrides) });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it("explains a reversed range and does not send it", async () => {
    const { getRequests } = await renderReport("Book circulation");

    await chooseDate("To", "2026-12-01");

    expect(screen.getByText("The end date cannot be before the start date.")).toBeVisible();
    expect(getRequests("getBookCirculation")).toHaveLength(1);
  });
});

describe("Visits by day", () => {
  it("splits each day's students from its faculty", async () => {
    const totals = { student: 120, faculty: 14, other: 0, total: 134 };
    await renderReport("Visits by day", {
      getVisitsByDay: () => ({
        totals,
        dayCount: 1,
        nextPage: null,
        days: [{ date: "2027-01-14", ...totals }],
      }),
    });

    expect(await screen.findByText("Thu, 14 Jan 2027")).toBeVisible();
    expect(screen.getByText("120 students · 14 faculty")).toBeVisible();
  });

  it("keeps the range that was picked for Book circulation", async () => {
    const { getRequests } = await renderReport("Book circulation");
    await chooseDate("From", "2026-07-01");

    await fireEvent.press(screen.getByRole("radio", { name: "Visits by day" }));

    expect(getRequests("getVisitsByDay")).toEqual([
      { startDate: "2026-07-01", endDate: "2027-01-15" },
    ]);
  });
});
