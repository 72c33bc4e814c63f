import { useIsFocused } from "@react-navigation/native";
import useSWR from "swr";
import { toAppError, type AppError } from "@/src/utils/app-error";
import { useRefresh } from "./useRefresh";

/** Identifies a read by a name and its parameters. Null skips the read. */
export type ReadKey = readonly [name: string, ...parameters: unknown[]] | null;

export interface ReadOptions {
  /** Keeps returning the previous key's data while the new key loads. Default false. */
  keepPreviousData?: boolean;
  /** Reads again when the screen or the app regains focus. Default true. */
  revalidateOnFocus?: boolean;
}

/** Reads server data into the session's in-memory cache, and again after a reconnection. */
export function useRead<Data>(
  key: ReadKey,
  fetchData: () => Promise<Data>,
  { keepPreviousData = false, revalidateOnFocus = true }: ReadOptions = {}
) {
  const isFocused = useIsFocused();
  const { data, error, isLoading, isValidating, mutate } = useSWR<Data, AppError>(
    key,
    () => fetchData().catch((cause) => Promise.reject(toAppError(cause))),
    { keepPreviousData, revalidateOnFocus: revalidateOnFocus && isFocused }
  );
  const { refresh, isRefreshing } = useRefresh(mutate, revalidateOnFocus);
  return { data, error, isLoading, isValidating, isRefreshing, refresh, mutate };
}
