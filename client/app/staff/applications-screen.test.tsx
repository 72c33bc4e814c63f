import { screen } from "@testing-library/react-native";
import { subHours } from "date-fns/subHours";
import { buildApplication } from "../../../test/screens/support/applications";
import { fillField, pressButton } from "../../../test/screens/support/forms";
import { renderScreen } from "../../../test/screens/support/render-screen";
import type { CallableHandlers } from "../../../test/screens/support/test-dependencies";
import { ApplicationsScreen } from "./applications-screen";

function renderList(listApplications: CallableHandlers["listApplications"]) {
  const options = { role: "staff", handlers: { listApplications } } as const;
  return renderScreen("Applications", ApplicationsScreen, options);
}

function buildPage(names: string[], nextCursor: string | null = null) {
  return { applications: names.map((name) => buildApplication({ id: name, name })), nextCursor };
}

it("says when nothing is pending", async () => {
  await renderList(() => buildPage([]));
  expect(await screen.findByText("No pending applications")).toBeOnTheScreen();
});

it("shows how long an application has waited", async () => {
  const createdAt = subHours(new Date(), 72).toISOString();
  await renderList(() => ({ applications: [buildApplication({ createdAt })], nextCursor: null }));
  expect(await screen.findByText("Waiting 3 days")).toBeOnTheScreen();
});

it("appends the next page", async () => {
  await renderList(({ cursor }) => (cursor ? buildPage(["Ravi"]) : buildPage(["Meera"], "1:a")));
  await pressButton("Show more");
  expect(await screen.findByText("Ravi")).toBeOnTheScreen();
  expect(screen.getByText("Meera")).toBeOnTheScreen();
});

it("skips an empty page that is not the last", async () => {
  await renderList(({ cursor }) => (cursor ? buildPage(["Ravi"]) : buildPage([], "1:a")));
  expect(await screen.findByText("Ravi")).toBeOnTheScreen();
});

it("says when a search matches nothing", async () => {
  await renderList(({ query }) => buildPage(query === "ravi" ? [] : ["Meera"]));
  await fillField("Name or enrolment number", "ravi ");
  expect(await screen.findByText("No application matches")).toBeOnTheScreen();
});
