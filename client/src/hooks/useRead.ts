import { useIsFocused } from "@react-navigation/native";
import { useCallback } from "react";
import useSWR from "swr";
import { getSessionUser, useSessionStore } from "@/src/stores/session-store";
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
  const {
    data,
    error,
    isLoading,
    isValidating,
    mutate: mutateCache,
  } = useSWR<Data, AppError>(
    key,
    () => fetchData().catch((cause) => Promise.reject(toAppError(cause))),
    { keepPreviousData, revalidateOnFocus: revalidateOnFocus && isFocused }
  );

  // A write can finish after the user has changed, when swr has already discarded this cache.
  const user = useSessionStore((state) => state.session?.user);
  const mutate = useCallback<typeof mutateCache>(
    async (...args) => (user === getSessionUser() ? mutateCache(...args) : undefined),
    [mutateCache, user]
  );

  const { refresh, isRefreshing } = useRefresh(mutate, revalidateOnFocus);
  return { data, error, isLoading, isValidating, isRefreshing, refresh, mutate };
}
