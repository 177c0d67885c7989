import { useEffect, useRef, useState } from "react";

import { useAdapters } from "./useAdapters";
import { useCaptureImage } from "./useCaptureImage";
import { STORAGE_ERROR_MESSAGE } from "../data/userMessages";
import { exportFiles, type ExportedFile } from "../services/export/exportFiles";
import type { ExportRequest, PlannedFile } from "../services/export/planExport";
import { UnreadableImageError } from "../services/photos/importPhoto";
import type { Progress } from "../types/export";

export type ExportJob = { plannedFiles: PlannedFile[]; opensPrintDialog: boolean };

type ExportState =
  | { status: "exporting"; progress: Progress }
  | { status: "finished"; job: ExportJob; files: ExportedFile[] }
  | { status: "failed"; job: ExportJob; message: string };

export type CardExport = {
  state: ExportState | null;
  startExport: (job: ExportJob) => void;
  /** Cancels a running export, or dismisses its result. */
  closeExport: () => void;
};

function describeExportError(error: unknown): string {
  return error instanceof UnreadableImageError
    ? "This card’s photo couldn’t be opened. Go back to replace or remove it."
    : STORAGE_ERROR_MESSAGE;
}

export function useCardExport(request: ExportRequest): CardExport {
  const adapters = useAdapters();
  const captureImage = useCaptureImage();
  const [state, setState] = useState<ExportState | null>(null);
  const runningControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => runningControllerRef.current?.abort(), []);

  function startExport(job: ExportJob): void {
    if (runningControllerRef.current !== null) {
      return;
    }
    const controller = new AbortController();
    runningControllerRef.current = controller;

    function finishExport(finalState: ExportState | null): void {
      if (!controller.signal.aborted) {
        runningControllerRef.current = null;
        setState(finalState);
      }
    }

    exportFiles(request, job.plannedFiles, {
      adapters,
      captureImage,
      signal: controller.signal,
      onProgress: (progress) => setState({ status: "exporting", progress })
    }).then(
      (files) => finishExport(files && { status: "finished", job, files }),
      (error: unknown) =>
        finishExport({ status: "failed", job, message: describeExportError(error) })
    );
  }

  function closeExport(): void {
    runningControllerRef.current?.abort();
    runningControllerRef.current = null;
    setState(null);
  }

  return { state, startExport, closeExport };
}
