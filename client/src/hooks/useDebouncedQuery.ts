import { useEffect, useState } from "react";

const DEBOUNCE_MS = 300;

/** Returns the trimmed `searchText` once typing has paused. */
export function useDebouncedQuery(searchText: string): string {
  const [query, setQuery] = useState(searchText.trim());

  useEffect(() => {
    const timer = setTimeout(() => setQuery(searchText.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  return query;
}
