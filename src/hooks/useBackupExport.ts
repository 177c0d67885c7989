import { useState } from "react";

import { useAdapters } from "./useAdapters";
import { useExclusiveTask } from "./useExclusiveTask";
import { useRepository } from "./useRepository";
import type { ToastController } from "./useToast";
import {
  createBackup,
  LibraryTooLargeError,
  type CreatedBackup
} from "../services/backup/createBackup";
import type { Progress } from "../types/export";

type BackupExportState =
  { status: "creating"; progress: Progress | null } | { status: "ready"; backup: CreatedBackup };

type BackupExport = {
  state: BackupExportState | null;
  startBackup: () => void;
  closeBackup: () => void;
};

export function useBackupExport(toast: ToastController): BackupExport {
  const adapters = useAdapters();
  const repository = useRepository();
  const [state, setState] = useState<BackupExportState | null>(null);

  const { runTask } = useExclusiveTask((error) => {
    setState(null);
    if (error instanceof LibraryTooLargeError) {
      toast.showMessage({
        text: "That’s too many cards for one backup. Delete some, empty Trash and try again."
      });
    } else {
      toast.showStorageError();
    }
  });

  async function runBackup(): Promise<void> {
    const onProgress = (progress: Progress | null): void =>
      setState({ status: "creating", progress });
    onProgress(null);
    setState({
      status: "ready",
      backup: await createBackup({ repository, adapters, now: new Date(), onProgress })
    });
  }

  return { state, startBackup: () => runTask(runBackup), closeBackup: () => setState(null) };
}
