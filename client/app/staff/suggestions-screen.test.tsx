import { screen } from "@testing-library/react-native";
import { fetchSuggestionsByStatus } from "@/src/services/suggestions";
import { createAppError } from "@/src/utils/app-error";
import { fillField, pressButton } from "../../../test/screens/support/forms";
import { renderScreen, setOnline } from "../../../test/screens/support/render-screen";
import { buildSuggestion } from "../../../test/screens/support/suggestion-data";
import { SuggestionsScreen } from "./suggestions-screen";

jest.mock("@/src/services/suggestions", () => ({ fetchSuggestionsByStatus: jest.fn() }));

const NOTE_LABEL = "Note to the member (optional)";
const EMPTY_PAGE = { items: [], nextCursor: null };

const fetchPage = jest.mocked(fetchSuggestionsByStatus);

async function openSuggestion(suggestion = buildSuggestion()) {
  fetchPage.mockResolvedValue({ items: [suggestion], nextCursor: null });
  const view = await renderScreen("Suggestions", SuggestionsScreen, { role: "staff" });
  await pressButton(/Godan/);
  return view;
}

it.each([
  ["pending", ["Accept", "Reject"]],
  ["accepted", ["Mark as ordered"]],
  ["ordered", ["Mark as available"]],
  ["available", []],
  ["rejected", []],
] as const)(
  "offers a suggestion that is %s only the actions %j",
  async (status, expectedLabels) => {
    await openSuggestion(buildSuggestion({ status }));

    const buttons = screen.queryAllByLabelText(/^(Accept|Reject|Mark as \w+)$/);

    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(expectedLabels);
  }
);

it("sends the decision with the note and the title that was shown", async () => {
  const { getRequests, handlers } = await openSuggestion();
  handlers.setSuggestionStatus = () => ({});

  await fillField(NOTE_LABEL, "Out of print");
  await pressButton("Reject");

  await screen.findByText("Marked rejected");
  expect(getRequests("setSuggestionStatus")).toEqual([
    { id: "suggestion-1", status: "rejected", staffNote: "Out of print", expectedTitle: "Godan" },
  ]);
});

it("keeps the note when saving fails", async () => {
  const { handlers } = await openSuggestion();
  const error = createAppError("TIMEOUT");
  handlers.setSuggestionStatus = () => Promise.reject(error);

  await fillField(NOTE_LABEL, "Two copies");
  await pressButton("Accept");

  expect(await screen.findByText(error.message)).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Two copies");
});

it("asks before discarding a typed note", async () => {
  await openSuggestion();
  await fillField(NOTE_LABEL, "Two copies");

  await pressButton("Close");

  expect(screen.getByText("Discard what you typed?")).toBeOnTheScreen();
});

it("disables the decision while offline", async () => {
  await openSuggestion();

  await setOnline(false);

  expect(screen.getByRole("button", { name: "Accept" })).toBeDisabled();
});

it("loads the list again on Retry", async () => {
  fetchPage.mockRejectedValueOnce(createAppError("TIMEOUT")).mockResolvedValue(EMPTY_PAGE);
  await renderScreen("Suggestions", SuggestionsScreen, { role: "staff" });

  await pressButton("Retry");

  expect(await screen.findByText("No pending suggestions")).toBeOnTheScreen();
});
