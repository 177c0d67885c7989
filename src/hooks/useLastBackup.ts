import { useDayFormatter } from "./useDayFormatter";
import { useSetting } from "./useSetting";
import type { SaveResult } from "../types/adapters";

type LastBackup = { description: string; recordBackup: (result: SaveResult) => void };

/** A share sheet does not report cancellation, so only the save dialog counts as "saved". */
export function useLastBackup(onWriteError: () => void): LastBackup {
  const formatDay = useDayFormatter();
  const timestamp = useSetting("lastBackupAt", onWriteError);
  const saveResult = useSetting("lastBackupResult", onWriteError);

  function describeLastBackup(): string {
    if (!timestamp.value) {
      return "No backup made yet";
    }
    const day = formatDay(timestamp.value);
    return saveResult.value === "saved"
      ? `Last backup saved ${day}`
      : `Last backup prepared ${day}. Check that it reached a safe place.`;
  }

  function recordBackup(result: SaveResult): void {
    if (result !== "cancelled") {
      saveResult.setValue(result);
      timestamp.setValue(new Date().toISOString());
    }
  }

  return { description: describeLastBackup(), recordBackup };
}
