import { useEffect, useState } from "react";

const DEBOUNCE_MS = 250;

/** Returns the trimmed `searchText` once typing has paused. */
export function useDebouncedSearch(searchText: string): string {
  const [search, setSearch] = useState("");

  useEffect(() => {
    const timer = setTimeout(() => setSearch(searchText.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  return search;
}
