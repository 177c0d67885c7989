import { useState } from "react";

import { useAdapters } from "./useAdapters";
import { useExclusiveTask } from "./useExclusiveTask";
import { useRepository } from "./useRepository";
import type { ToastController } from "./useToast";
import { InvalidBackupError } from "../services/backup/backupFormat";
import { importBackup } from "../services/backup/importBackup";
import { stageBackup, type StagedBackup } from "../services/backup/stageBackup";
import { discardPaths } from "../services/files/discardPaths";
import { getTemporaryPath } from "../services/files/storagePaths";
import { formatCount } from "../services/text/phrases";
import type { Progress } from "../types/export";

type RestoreState =
  | { status: "checking" | "importing"; progress: Progress | null }
  | { status: "reviewing"; backup: StagedBackup }
  | { status: "invalid"; reason: string };

export type BackupRestore = {
  state: RestoreState | null;
  pickBackup: () => void;
  confirmRestore: (backup: StagedBackup) => void;
  closeRestore: () => void;
  isBusy: boolean;
};

export function useBackupRestore(toast: ToastController): BackupRestore {
  const adapters = useAdapters();
  const repository = useRepository();
  const [state, setState] = useState<RestoreState | null>(null);

  const { runTask, isRunning } = useExclusiveTask((error) => {
    if (error instanceof InvalidBackupError) {
      setState({ status: "invalid", reason: error.reason });
    } else {
      setState(null);
      toast.showStorageError();
    }
  });

  async function pickBackup(): Promise<void> {
    setState(null);
    const archivePath = getTemporaryPath(`${adapters.createId()}.zip`);
    if ((await adapters.documentPicker.pickDocument(archivePath)) === "picked") {
      const onProgress = (progress: Progress | null): void =>
        setState({ status: "checking", progress });
      onProgress(null);
      setState({
        status: "reviewing",
        backup: await stageBackup(archivePath, adapters, onProgress)
      });
    }
  }

  async function confirmRestore(backup: StagedBackup): Promise<void> {
    const onProgress = (progress: Progress | null): void =>
      setState({ status: "importing", progress });
    onProgress(null);
    await importBackup(backup, { repository, adapters, now: new Date(), onProgress });
    setState(null);
    toast.showMessage({ text: `${formatCount(backup.cards.length, "card")} restored` });
  }

  function closeRestore(): void {
    if (state?.status === "reviewing") {
      void discardPaths(adapters.fileStore, [state.backup.directory]);
    }
    setState(null);
  }

  return {
    state,
    pickBackup: () => runTask(pickBackup),
    confirmRestore: (backup) => runTask(() => confirmRestore(backup)),
    closeRestore,
    isBusy: isRunning
  };
}
