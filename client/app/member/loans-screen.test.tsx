import type { Charge, Loan } from "@lamplight/contracts";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { loansCache } from "@/src/services/account";
import { AppError } from "@/src/utils/app-error";
import { renderScreen } from "../../../test/screens/support/render-screen";
import { buildLoan, buildLoansResponse } from "../../../test/screens/support/test-data";
import { LoansScreen } from "./loans-screen";

async function renderLoans(loans: Loan[], charges: Charge[] = []) {
  const view = await renderScreen("Loans", LoansScreen, {
    handlers: { getLoans: () => buildLoansResponse(loans, charges) },
  });
  await screen.findByText("Books out");
  return view;
}

// 23:50 on 15 January in the library's time zone.
beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-15T18:20:00Z") }));

it("shows No loans and No fines for an empty account", async () => {
  await renderLoans([]);

  expect(screen.getByText("No loans")).toBeOnTheScreen();
  expect(screen.getByText("No fines")).toBeOnTheScreen();
});

it("shows the Overdue badge on a loan due yesterday that has no fine yet", async () => {
  await renderLoans([buildLoan({ dueDate: "2027-01-14", fine: 0 })]);

  expect(screen.getByText("Overdue")).toBeOnTheScreen();
});

it("shows no badge on a loan due today", async () => {
  await renderLoans([buildLoan({ dueDate: "2027-01-15" })]);

  expect(screen.getByText("Due today")).toBeOnTheScreen();
  expect(screen.queryByText("Overdue")).not.toBeOnTheScreen();
});

it("adds the Overdue badge at the library's midnight", async () => {
  await renderLoans([buildLoan({ dueDate: "2027-01-15" })]);

  await act(() => jest.advanceTimersByTimeAsync(11 * 60_000));

  expect(screen.getByText("Overdue")).toBeOnTheScreen();
});

it("shows the days left on a current loan", async () => {
  await renderLoans([buildLoan({ dueDate: "2027-01-24" })]);

  expect(screen.getByText("9 days left")).toBeOnTheScreen();
});

it("lists fines, charges and credit, followed by their total", async () => {
  await renderLoans(
    [buildLoan({ dueDate: "2027-01-12", fine: 600 })],
    [
      { chargeId: "1", kind: "otherCharge", description: "New card", date: null, amount: 2050 },
      { chargeId: "2", kind: "credit", description: "Refund", date: null, amount: -500 },
    ]
  );

  const amounts = within(screen.getByLabelText("Fines statement")).getAllByText(/₹/);
  expect(amounts.flatMap((amount) => amount.children)).toEqual(["₹6", "₹20.50", "-₹5", "₹21.50"]);
});

it("shows the cached list with its saved time while offline", async () => {
  await renderScreen("Loans", LoansScreen, {
    isOnline: false,
    beforeRender: (userId) => loansCache.write(userId, buildLoansResponse([buildLoan()])),
  });

  expect(screen.getByText("Computer Networks")).toBeOnTheScreen();
  expect(screen.getByText("Saved at 11:50 pm, 15 Jan 2027")).toBeOnTheScreen();
});

it("loads the list again on pull to refresh", async () => {
  const { handlers } = await renderLoans([]);
  handlers.getLoans = () => buildLoansResponse([buildLoan()]);

  await act(() => screen.getByTestId("loan-list").props.refreshControl.props.onRefresh());

  expect(screen.getByText("Computer Networks")).toBeOnTheScreen();
});

it("recovers from a library system error with Retry", async () => {
  const failure = new AppError({
    code: "LIBRARY_UNAVAILABLE",
    message: "The library system is down.",
  });
  const { handlers } = await renderScreen("Loans", LoansScreen, {
    handlers: { getLoans: () => Promise.reject(failure) },
  });
  await screen.findByText(failure.message);
  handlers.getLoans = () => buildLoansResponse([buildLoan()]);

  await fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByText("Computer Networks")).toBeOnTheScreen();
});
