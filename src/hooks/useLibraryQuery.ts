import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useAsyncValue } from "./useAsyncValue";
import { useRepository } from "./useRepository";
import type { AsyncValue } from "../types/controls";

/** Reloads after every write. A covered screen waits for focus, so autosave does not reload it. */
export function useLibraryQuery<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const repository = useRepository();
  const isFocused = useIsFocused();
  const isStaleRef = useRef(false);
  const query = useAsyncValue(loadValue);
  const { reload } = query;

  useEffect(() => {
    function reloadWhenFocused(): void {
      isStaleRef.current = !isFocused;
      if (isFocused) {
        reload();
      }
    }
    if (isStaleRef.current) {
      reloadWhenFocused();
    }
    return repository.subscribe(reloadWhenFocused);
  }, [repository, isFocused, reload]);

  return query;
}
