import type { Loan } from "@lamplight/contracts";
import { act, screen } from "@testing-library/react-native";
import { createAppError } from "@/src/utils/app-error";
import { fillField, pressButton } from "../../../test/screens/support/forms";
import { renderScreen, setOnline } from "../../../test/screens/support/render-screen";
import {
  buildLoan,
  buildLoansResponse,
  buildMember,
} from "../../../test/screens/support/test-data";
import { MemberDetailScreen } from "./member-detail-screen";

const CARD = "S100";

async function renderDetail({
  finesTotal = 0,
  loans = [],
}: { finesTotal?: number; loans?: Loan[] } = {}) {
  const account = { ...buildLoansResponse(loans), finesTotal, checkedAt: "2027-01-14T19:00:00Z" };
  const view = await renderScreen("MemberDetail", MemberDetailScreen, {
    role: "staff",
    params: { card: CARD },
    handlers: {
      getMember: ({ card }) => buildMember({ memberId: card, cardNumber: card }),
      getLoans: () => account,
      listMemberVisits: () => ({ visits: [], nextCursor: null }),
    },
  });
  await screen.findByText("Books out");

  async function openMember(card: string) {
    await act(async () => view.navigation.navigate("Members"));
    await act(async () => view.navigation.navigate("MemberDetail", { card }));
    await screen.findByText(`${card} · Student`);
  }
  return { ...view, openMember };
}

async function enterPayment(amount: string) {
  await pressButton("Record payment");
  await fillField("Amount received", amount);
  await pressButton("Continue");
}

describe("No dues", () => {
  it("shows the time of the check in the library's time zone", async () => {
    await renderDetail();

    expect(await screen.findByText("No dues")).toBeOnTheScreen();
    expect(screen.getByText("Checked 12:30 am, 15 Jan 2027")).toBeOnTheScreen();
  });

  it.each([
    ["a loan", { loans: [buildLoan()] }],
    ["a balance", { finesTotal: 1 }],
  ])("is not shown with %s", async (_description, account) => {
    await renderDetail(account);

    expect(screen.queryByText(/dues/)).not.toBeOnTheScreen();
  });

  it("is removed when a later check fails", async () => {
    const { handlers, openMember } = await renderDetail();
    const error = createAppError("TIMEOUT");
    handlers.getLoans = () => Promise.reject(error);

    await openMember(CARD);

    await screen.findByText(error.message);
    expect(screen.queryByText("No dues")).not.toBeOnTheScreen();
  });
});

describe("a payment", () => {
  it("states its amount and effect before anything is sent", async () => {
    const { getRequests } = await renderDetail({ finesTotal: 150000 });

    await enterPayment("₹1,200");

    expect(
      await screen.findByText("This pays ₹1,200 in Koha, and cannot be undone here.")
    ).toBeOnTheScreen();
    expect(getRequests("recordPayment")).toEqual([]);
  });

  it.each([
    [4050, "40.50"],
    [10000, "100"],
  ])("starts from the balance of %i minor units", async (finesTotal, expectedText) => {
    await renderDetail({ finesTotal });

    await pressButton("Record payment");

    expect(screen.getByLabelText("Amount received")).toHaveDisplayValue(expectedText);
  });

  it("shows the server's balance, not a computed one", async () => {
    const { handlers } = await renderDetail({ finesTotal: 10000 });
    handlers.recordPayment = () => ({ finesTotal: 6200 });

    await enterPayment("40");
    await pressButton("Confirm payment");

    expect(await screen.findByLabelText("Balance in Koha: ₹62")).toBeOnTheScreen();
  });

  it("is refused above the balance", async () => {
    await renderDetail({ finesTotal: 4000 });

    await enterPayment("40.50");

    expect(await screen.findByText(/more than the ₹40 that/)).toBeOnTheScreen();
  });

  it("is disabled while offline", async () => {
    await renderDetail({ finesTotal: 4000 });

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Record payment" })).toBeDisabled();
  });
});

describe("an unconfirmed payment", () => {
  async function renderWithUnconfirmedPayment() {
    const view = await renderDetail({ finesTotal: 10000 });
    view.handlers.recordPayment = () => Promise.reject(createAppError("TIMEOUT"));
    await enterPayment("40");
    await pressButton("Confirm payment");
    await screen.findByText("Payment of ₹40 not confirmed");
    await pressButton("Close");
    return view;
  }

  it("is retried with the same request after another member was opened", async () => {
    const { getRequests, openMember } = await renderWithUnconfirmedPayment();
    await openMember("S200");
    await openMember(CARD);

    await pressButton("Record payment");
    await pressButton("Retry");

    const [firstRequest, secondRequest] = getRequests("recordPayment");
    expect(secondRequest).toEqual(firstRequest);
  });

  it("is not shown for another member", async () => {
    const { openMember } = await renderWithUnconfirmedPayment();

    await openMember("S200");

    expect(screen.queryByText(/not confirmed/)).not.toBeOnTheScreen();
  });
});

it("does not send a new PIN whose repetition differs", async () => {
  const { getRequests } = await renderDetail();
  await pressButton("Set a new PIN");

  await fillField("New PIN", "7391");
  await fillField("Repeat the PIN", "7392");
  await pressButton("Save PIN");

  expect(await screen.findByText("The two PINs are not the same.")).toBeOnTheScreen();
  expect(getRequests("resetMemberPin")).toEqual([]);
});
