import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildSession } from "../../../test/screens/support/test-data";
import { defineMemberCacheEntry } from "./member-cache";
import { startSession } from "./session";
import { loadStorage } from "./storage";

const entry = defineMemberCacheEntry<string>("note", 1);

beforeEach(() => {
  startSession(buildSession("student", "1"));
  entry.write("1", "saved");
});

it("keeps a value across launches", async () => {
  await loadStorage();

  expect(entry.read("1")?.value).toBe("saved");
});

it("ignores a value of another format version", () => {
  expect(defineMemberCacheEntry("note", 2).read("1")).toBeUndefined();
});

it("ignores a value that is not valid JSON", async () => {
  await AsyncStorage.setItem("lamplight:member:1:note", '{"version":1,');

  await loadStorage();

  expect(entry.read("1")).toBeUndefined();
});

it("erases a member's values when someone else signs in", async () => {
  startSession(buildSession("student", "2"));

  await loadStorage();

  expect(entry.read("1")).toBeUndefined();
});

it("stores nothing for staff", () => {
  startSession(buildSession("staff", "3"));

  entry.write("3", "desk data");

  expect(entry.read("3")).toBeUndefined();
});
