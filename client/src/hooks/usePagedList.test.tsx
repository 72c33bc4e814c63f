import { act, screen } from "@testing-library/react-native";
import { pressButton } from "../../../test/screens/support/forms";
import { renderScreen } from "../../../test/screens/support/render-screen";
import { buildSession } from "../../../test/screens/support/test-data";
import { createDeferred } from "../../../test/screens/support/test-dependencies";
import { Button } from "../components/ui/button";
import { ErrorNotice } from "../components/ui/error-notice";
import { LoadMoreFooter } from "../components/ui/load-more-footer";
import { Text } from "../components/ui/text";
import { startSession } from "../services/session";
import { createAppError } from "../utils/app-error";
import { usePagedList, type Page } from "./usePagedList";

function createPageFetcher(rows: string[]) {
  return async (offset = 0): Promise<Page<string, number>> => ({
    items: rows.slice(offset, offset + 2),
    nextCursor: offset + 2 < rows.length ? offset + 2 : null,
  });
}

async function renderList() {
  const fetchPage = jest.fn(createPageFetcher(["a", "b", "c", "d", "e"]));
  await renderScreen("Settings", function ListScreen() {
    const list = usePagedList<string, number>(["rows"], fetchPage);
    return (
      <>
        <Text>{list.items.join("")}</Text>
        <ErrorNotice error={list.error} />
        <LoadMoreFooter list={list} />
        <Button label="Refresh" onPress={list.refresh} />
      </>
    );
  });
  await screen.findByText("ab");
  return fetchPage;
}

it("appends each page with one request", async () => {
  const fetchPage = await renderList();

  await pressButton("Show more");
  await pressButton("Show more");

  expect(await screen.findByText("abcde")).toBeOnTheScreen();
  expect(fetchPage.mock.calls).toEqual([[undefined], [2], [4]]);
});

it("appends a page after a refresh that changed nothing", async () => {
  await renderList();
  await pressButton("Refresh");

  await pressButton("Show more");

  expect(await screen.findByText("abcd")).toBeOnTheScreen();
});

it("refreshes every loaded page", async () => {
  const fetchPage = await renderList();
  await pressButton("Show more");
  fetchPage.mockImplementation(createPageFetcher(["b", "c", "d", "e"]));

  await pressButton("Refresh");

  expect(await screen.findByText("bcde")).toBeOnTheScreen();
});

it("keeps the loaded rows when the next page fails", async () => {
  const fetchPage = await renderList();
  fetchPage.mockRejectedValueOnce(createAppError("TIMEOUT"));

  await pressButton("Show more");

  expect(await screen.findByRole("alert")).toBeOnTheScreen();
  expect(screen.getByText("ab")).toBeOnTheScreen();
});

it("does not show one user's rows to the next user", async () => {
  const fetchPage = await renderList();
  fetchPage.mockReturnValue(createDeferred<never>().promise);

  await act(async () => startSession(buildSession("student", "202")));

  expect(screen.queryByText("ab")).not.toBeOnTheScreen();
});
