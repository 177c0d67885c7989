import { useCallback, useEffect, useState } from "react";

import type { AsyncState, AsyncValue } from "../types/controls";

/**
 * Calls `loadValue` whenever its identity changes. The previous value stays until the next arrives.
 */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [state, setState] = useState<AsyncState<Value>>({ status: "loading" });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setState({ status: "ready", value }),
      () => isCurrent && setState({ status: "failed" })
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, reloadCount]);

  const reload = useCallback(() => {
    setState((current) => (current.status === "failed" ? { status: "loading" } : current));
    setReloadCount((count) => count + 1);
  }, []);

  return { ...state, reload };
}
