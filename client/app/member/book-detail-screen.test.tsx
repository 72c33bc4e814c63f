import type { Biblio } from "@lamplight/contracts";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppError } from "@/src/utils/app-error";
import { buildBiblio, buildBiblioItem } from "../../../test/screens/support/catalogue-data";
import { renderScreen } from "../../../test/screens/support/render-screen";
import { createDeferred } from "../../../test/screens/support/test-dependencies";
import { BookDetailScreen } from "./book-detail-screen";

async function renderBook(overrides: Partial<Biblio> = {}) {
  const view = await renderScreen("BookDetail", BookDetailScreen, {
    params: { biblioId: 7 },
    handlers: { getBiblio: () => buildBiblio(overrides) },
  });
  await screen.findByText("Computer networks");
  return view;
}

describe("BookDetailScreen", () => {
  it("shows the call number and the publication facts", async () => {
    await renderBook();
    for (const text of ["004.6 TAN", "2011", "5th ed.", "Pearson", "9780132126953"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    [{ status: "onLoan", dueDate: "2099-01-15" }, /^B1General stacksOn loanDue 15 Jan 2099$/],
    [{ status: "notForLoan", statusReason: "onHold" }, /On hold$/],
    [{ callNumber: "REF 004.6" }, /General stacks · REF 004\.6/],
  ] as const)("describes a copy with %j", async (overrides, expectedText) => {
    await renderBook({ items: [buildBiblioItem(1, overrides)] });
    expect(screen.getByTestId("copy-row")).toHaveTextContent(expectedText);
  });

  it("sums up sixty copies, and lists them all on request", async () => {
    const items = Array.from({ length: 60 }, (_, index) =>
      buildBiblioItem(index, { status: index < 25 ? "available" : "onLoan" })
    );
    await renderBook({ items });
    expect(screen.getByText("25 available · 35 on loan")).toBeOnTheScreen();

    await fireEvent.press(screen.getByRole("button", { name: "Show all 60 copies" }));

    expect(screen.getAllByTestId("copy-row")).toHaveLength(60);
  });

  it.each([
    [/Tanenbaum/, { author: "Tanenbaum, Andrew S." }],
    [/Wetherall/, { author: "Wetherall, David" }],
    [/Data transmission/, { subject: "Data transmission" }],
  ])("starts a search from %s", async (name, params) => {
    const { navigation } = await renderBook();
    await fireEvent.press(screen.getByRole("button", { name }));
    expect(navigation.getCurrentRoute()).toMatchObject({ name: "Search", params });
  });

  it("does not show the previous book while another loads", async () => {
    const { handlers, navigation } = await renderBook();
    const slowReply = createDeferred<Biblio>();
    handlers.getBiblio = () => slowReply.promise;
    await act(async () => navigation.navigate("BookDetail", { biblioId: 8 }));
    expect(screen.queryByText("Computer networks")).toBeNull();
    await act(async () => slowReply.resolve(buildBiblio()));
  });

  it.each(["LIBRARY_UNAVAILABLE", "TITLE_NOT_FOUND"] as const)(
    "shows no old availability after a refresh fails with %s",
    async (code) => {
      const { handlers, navigation } = await renderBook();
      handlers.getBiblio = () => Promise.reject(new AppError({ code, message: "Not now." }));

      await act(async () => navigation.navigate("Search"));
      await act(async () => navigation.navigate("BookDetail", { biblioId: 7 }));

      expect(await screen.findByText("Not now.")).toBeOnTheScreen();
      expect(screen.queryAllByText(/available/i)).toEqual([]);
    }
  );
});
