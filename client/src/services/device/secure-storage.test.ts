import AsyncStorage from "@react-native-async-storage/async-storage";
import { secureStorage } from "./secure-storage";

const FIREBASE_KEY = "firebase:authUser:key:[DEFAULT]";
const mockKeychain = new Map<string, string>();

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
}));

beforeEach(() => mockKeychain.clear());

it("uses only the key characters that expo-secure-store allows", async () => {
  await secureStorage.setItem(FIREBASE_KEY, "token");

  expect([...mockKeychain.keys()]).toEqual([expect.stringMatching(/^[\w.-]+$/)]);
});

it("stores a long value in chunks of at most 2,048 bytes", async () => {
  const value = "😀அ\na".repeat(900);

  await secureStorage.setItem(FIREBASE_KEY, value);

  const chunkSizes = [...mockKeychain.values()].map(
    (chunk) => new TextEncoder().encode(chunk).length
  );
  expect(Math.max(...chunkSizes)).toBeLessThanOrEqual(2048);
  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(value);
});

it("deletes the extra chunks when a shorter value replaces a longer one", async () => {
  await secureStorage.setItem(FIREBASE_KEY, "x".repeat(3000));

  await secureStorage.setItem(FIREBASE_KEY, "token");

  expect([...mockKeychain.values()]).toEqual(["token"]);
});

it("deletes every chunk on removal", async () => {
  await secureStorage.setItem(FIREBASE_KEY, "x".repeat(3000));

  await secureStorage.removeItem(FIREBASE_KEY);

  expect(mockKeychain.size).toBe(0);
});

it("discards a token that the Keychain kept from an earlier install", async () => {
  await secureStorage.setItem(FIREBASE_KEY, "token");
  await AsyncStorage.clear();

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
