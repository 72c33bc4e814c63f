import type { CallableResponse } from "@lamplight/contracts";
import { act, screen, userEvent } from "@testing-library/react-native";
import {
  countPendingSuggestions,
  fetchMemberSuggestions,
  type Suggestion,
} from "@/src/services/suggestions";
import { AppError, createAppError } from "@/src/utils/app-error";
import { fillField, pressButton } from "../../../test/screens/support/forms";
import { renderScreen, setOnline } from "../../../test/screens/support/render-screen";
import { buildSuggestion } from "../../../test/screens/support/suggestion-data";
import {
  createDeferred,
  type CallableHandlers,
} from "../../../test/screens/support/test-dependencies";
import { SuggestScreen } from "./suggest-screen";

jest.mock("@/src/services/suggestions", () => ({
  countPendingSuggestions: jest.fn(),
  fetchMemberSuggestions: jest.fn(),
}));

const IDENTIFIER_LABEL = "ISBN or DOI (optional)";
const WORK = { identifier: "020161622X", title: "The Pragmatic Programmer", author: "Andrew Hunt" };

async function renderSuggest(handlers: CallableHandlers = {}, items: Suggestion[] = []) {
  jest.mocked(fetchMemberSuggestions).mockResolvedValue({ items, nextCursor: null });
  jest.mocked(countPendingSuggestions).mockResolvedValue(0);
  const view = await renderScreen("Suggest", SuggestScreen, { handlers });
  await screen.findByText(items[0]?.title ?? "No suggestions yet");
  return view;
}

async function lookUpIdentifier(identifier = WORK.identifier) {
  await fillField(IDENTIFIER_LABEL, identifier);
  // pressButton would wait for the response.
  await userEvent.press(screen.getByRole("button", { name: "Look up" }));
}

async function sendSuggestion() {
  await fillField("Title", "Godan");
  await fillField("Author", "Premchand");
  await pressButton("Send suggestion");
}

describe("the lookup", () => {
  it("names a wrong check digit without sending a request", async () => {
    const { getRequests } = await renderSuggest();

    await lookUpIdentifier("978-0-262-03384-9");

    expect(screen.getByText(/check digit does not match/)).toBeOnTheScreen();
    expect(getRequests("lookupIdentifier")).toEqual([]);
  });

  it.each(["WORK_NOT_FOUND", "LOOKUP_UNAVAILABLE", "TIMEOUT"] as const)(
    "keeps the typed text editable after %s",
    async (code) => {
      const error = new AppError({ code, message: "No details are available." });
      await renderSuggest({ lookupIdentifier: () => Promise.reject(error) });
      await fillField("Title", "Godan");

      await lookUpIdentifier();

      expect(await screen.findByText(error.message)).toBeOnTheScreen();
      expect(screen.getByDisplayValue("Godan")).toBeEnabled();
      expect(screen.getByDisplayValue(WORK.identifier)).toBeEnabled();
    }
  );

  it("keeps text that was typed while the request was in flight", async () => {
    const response = createDeferred<CallableResponse<"lookupIdentifier">>();
    await renderSuggest({ lookupIdentifier: () => response.promise });
    await lookUpIdentifier();

    await fillField("Author", "Hunt and Thomas");
    await act(async () => response.resolve(WORK));

    expect(screen.getByLabelText("Title")).toHaveDisplayValue(WORK.title);
    expect(screen.getByLabelText("Author")).toHaveDisplayValue("Hunt and Thomas");
  });

  it("ignores the response for an identifier that has since changed", async () => {
    const response = createDeferred<CallableResponse<"lookupIdentifier">>();
    await renderSuggest({ lookupIdentifier: () => response.promise });
    await lookUpIdentifier();

    await fillField(IDENTIFIER_LABEL, "9780262033848");
    await act(async () => response.resolve(WORK));

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
  });

  it("keeps a typed author when the work has none", async () => {
    await renderSuggest({ lookupIdentifier: () => ({ ...WORK, author: "" }) });
    await fillField("Author", "Hunt");

    await lookUpIdentifier();

    await screen.findByDisplayValue(WORK.title);
    expect(screen.getByLabelText("Author")).toHaveDisplayValue("Hunt");
  });

  it("clears the previous work's author when the next work has none", async () => {
    const { handlers } = await renderSuggest({ lookupIdentifier: () => WORK });
    await lookUpIdentifier();
    await screen.findByDisplayValue(WORK.author);

    handlers.lookupIdentifier = () => ({ identifier: "10.1000/1", title: "Editorial", author: "" });
    await lookUpIdentifier("10.1000/1");

    await screen.findByDisplayValue("Editorial");
    expect(screen.getByLabelText("Author")).toHaveDisplayValue("");
  });
});

describe("the form", () => {
  it("is cleared after a suggestion is sent", async () => {
    await renderSuggest({ createSuggestion: () => ({ id: "suggestion-1" }) });

    await sendSuggestion();

    await screen.findByText("Suggestion sent");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
  });

  it("retries with the same request", async () => {
    const { getRequests } = await renderSuggest({
      createSuggestion: () => Promise.reject(createAppError("TIMEOUT")),
    });
    await sendSuggestion();

    await pressButton("Retry");

    const [firstRequest, secondRequest] = getRequests("createSuggestion");
    expect(secondRequest).toEqual(firstRequest);
  });
});

describe("the member's list", () => {
  it("shows the state and the staff note", async () => {
    await renderSuggest({}, [buildSuggestion({ status: "rejected", staffNote: "Out of print" })]);

    expect(screen.getByText("Rejected")).toBeOnTheScreen();
    expect(screen.getByText("Out of print")).toBeOnTheScreen();
  });

  it("shows the date in the library's time zone", async () => {
    await renderSuggest({}, [buildSuggestion({ createdAt: "2027-01-14T19:00:00.000Z" })]);

    expect(screen.getByText("Sent 15 Jan 2027")).toBeOnTheScreen();
  });

  it("has no Edit or Delete on a reviewed suggestion", async () => {
    await renderSuggest({}, [buildSuggestion({ status: "accepted" })]);

    expect(screen.queryAllByRole("button", { name: /Edit|Delete/ })).toEqual([]);
  });
});

it("disables every action while offline", async () => {
  await renderSuggest({}, [buildSuggestion()]);

  await setOnline(false);

  expect(screen.getByText("Offline")).toBeOnTheScreen();
  for (const name of ["Look up", "Send suggestion", "Edit Godan", "Delete Godan"]) {
    expect(screen.getByRole("button", { name })).toBeDisabled();
  }
});
