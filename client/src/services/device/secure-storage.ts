import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
} from "expo-secure-store";

// Some iOS versions refuse a value over 2,048 bytes. 500 code points are at most 2,000 bytes.
const CHUNK_PATTERN = /[^]{1,500}/gu;

/** expo-secure-store keys allow only letters, digits, ".", "-" and "_". */
function getChunkKey(key: string, index: number): string {
  const encodedKey = key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
  return `${encodedKey}.${index}`;
}

function getChunkCountKey(key: string): string {
  return `secure-chunk-count:${key}`;
}

async function deleteChunks(key: string, startIndex: number): Promise<void> {
  for (let index = startIndex; (await getItemAsync(getChunkKey(key, index))) !== null; index++) {
    await deleteItemAsync(getChunkKey(key, index));
  }
}

/**
 * Key-value storage on expo-secure-store. A value's chunk count is kept in AsyncStorage, which an
 * uninstall erases. iOS keeps Keychain items, so chunks without a count are from an earlier install.
 */
export const secureStorage = {
  async getItem(key: string): Promise<string | null> {
    const chunkCount = await AsyncStorage.getItem(getChunkCountKey(key));
    if (chunkCount === null) {
      await deleteChunks(key, 0);
      return null;
    }
    const chunks = await Promise.all(
      Array.from({ length: Number(chunkCount) }, (_, index) =>
        getItemAsync(getChunkKey(key, index))
      )
    );
    return chunks.includes(null) ? null : chunks.join("");
  },

  async setItem(key: string, value: string): Promise<void> {
    const chunks = value.match(CHUNK_PATTERN) ?? [];
    const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
    await Promise.all(
      chunks.map((chunk, index) => setItemAsync(getChunkKey(key, index), chunk, options))
    );
    await AsyncStorage.setItem(getChunkCountKey(key), String(chunks.length));
    await deleteChunks(key, chunks.length);
  },

  async removeItem(key: string): Promise<void> {
    await AsyncStorage.removeItem(getChunkCountKey(key));
    await deleteChunks(key, 0);
  },
};
