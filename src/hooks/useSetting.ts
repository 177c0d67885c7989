import { useCallback, useState } from "react";

import { useAdapters } from "./useAdapters";
import { useAsyncValue } from "./useAsyncValue";
import type { SettingKey } from "../types/adapters";

/** `value` is `undefined` while it loads and `null` when the setting has never been stored. */
type Setting = { value: string | null | undefined; setValue: (value: string) => void };

export function useSetting(key: SettingKey, onWriteError: () => void): Setting {
  const { settingsStore } = useAdapters();
  const stored = useAsyncValue(
    useCallback(() => settingsStore.getItem(key).catch(() => null), [settingsStore, key])
  );
  const [changedValue, setChangedValue] = useState<string>();

  function setValue(value: string): void {
    setChangedValue(value);
    settingsStore.setItem(key, value).catch(onWriteError);
  }

  return {
    value: changedValue ?? (stored.status === "ready" ? stored.value : undefined),
    setValue
  };
}
