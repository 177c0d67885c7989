import { useState } from "react";

import { useAdapters } from "./useAdapters";
import { useExclusiveTask } from "./useExclusiveTask";
import { STORAGE_ERROR_MESSAGE } from "../data/userMessages";
import { saveFilesToDirectory } from "../services/export/saveFilesToDirectory";
import { formatCount } from "../services/text/phrases";
import type { SaveResult } from "../types/adapters";
import type { NoticeTone } from "../types/controls";
import type { OutputFile } from "../types/files";

type Feedback = { tone: NoticeTone; title: string };

type FileActions = {
  saveCopy: (file: OutputFile) => void;
  saveAll: (files: OutputFile[]) => void;
  openFile: (file: OutputFile) => void;
  shareFile: (file: OutputFile) => void;
  printFile: (file: OutputFile) => void;
  /** The outcome of the last action, when the system reports one. */
  feedback: Feedback | null;
  isBusy: boolean;
};

/** Passes finished files to the system. `onResult` follows each save or share. */
export function useFileActions(onResult?: (result: SaveResult) => void): FileActions {
  const { shareSheet, directoryPicker, pdfRenderer } = useAdapters();
  const [feedback, setFeedback] = useState<Feedback | null>(null);
  const showError = (title: string): void => setFeedback({ tone: "error", title });
  const { runTask, isRunning } = useExclusiveTask(() => showError(STORAGE_ERROR_MESSAGE));

  function runAction(action: () => Promise<void>): void {
    setFeedback(null);
    runTask(action);
  }

  async function saveCopy(file: OutputFile): Promise<void> {
    const result = await shareSheet.saveCopy(file);
    onResult?.(result);
    if (result === "saved") {
      setFeedback({ tone: "success", title: "Copy saved" });
    }
  }

  async function saveAll(files: OutputFile[]): Promise<void> {
    const directory = await directoryPicker.pickDirectory();
    if (directory !== null) {
      await saveFilesToDirectory(files, directory);
      setFeedback({ tone: "success", title: `${formatCount(files.length, "file")} saved` });
    }
  }

  return {
    saveCopy: (file) => runAction(() => saveCopy(file)),
    saveAll: (files) => runAction(() => saveAll(files)),
    openFile: (file) =>
      runAction(() =>
        shareSheet.openFile(file).catch(() => showError("Couldn’t open the file. Try Save copy."))
      ),
    shareFile: (file) =>
      runAction(() =>
        shareSheet.shareFile(file).then(
          () => onResult?.("unknown"),
          () => showError("Couldn’t share the file. Try saving it instead.")
        )
      ),
    printFile: (file) =>
      runAction(() =>
        pdfRenderer
          .printPdf(file.path)
          .catch(() => showError("Couldn’t print. Save the PDF and print it from another app."))
      ),
    feedback,
    isBusy: isRunning
  };
}
