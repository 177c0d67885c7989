import { useMemo, useState } from "react";

import { useDeviceLocale } from "./useDeviceLocale";
import { findExportWarnings, type ExportWarning } from "../services/export/findExportWarnings";
import {
  buildExportPage,
  planExport,
  type ExportRequest,
  type PlannedFile
} from "../services/export/planExport";
import { getDefaultPaperKey } from "../services/print/pageSize";
import type { CardWithPhoto } from "../types/card";
import type { ExportOptions } from "../types/export";
import type { PrintPage } from "../types/print";
import type { Scene } from "../types/scene";

export type ExportPreview = {
  request: ExportRequest;
  updateOptions: (changes: Partial<ExportOptions>) => void;
  warnings: ExportWarning[];
  plannedFiles: PlannedFile[];
  /** The index of the planned file that `page` shows. */
  fileIndex: number;
  setFileIndex: (fileIndex: number) => void;
  page: PrintPage<Scene>;
};

/** Holds the export options, which apply to this visit only and never change the card. */
export function useExportPreview({ card, photo }: CardWithPhoto): ExportPreview {
  const locale = useDeviceLocale();
  const [chosenOptions, setChosenOptions] = useState<ExportOptions>({
    format: "png",
    sizeKey: card.sizeKey,
    layoutKey: "cardOnly",
    paperKey: getDefaultPaperKey(locale.regionCode),
    isInsideBlank: false
  });
  const [chosenIndex, setFileIndex] = useState(0);

  const { request, plannedFiles, warnings } = useMemo(() => {
    const options: ExportOptions =
      chosenOptions.format === "png" ? { ...chosenOptions, layoutKey: "cardOnly" } : chosenOptions;
    const exportRequest = { card, photo, locale, options };
    return {
      request: exportRequest,
      plannedFiles: planExport(card, options),
      warnings: findExportWarnings(exportRequest)
    };
  }, [card, photo, locale, chosenOptions]);

  const fileIndex = Math.min(chosenIndex, plannedFiles.length - 1);
  const page = useMemo(
    () => buildExportPage(request, plannedFiles[fileIndex]?.recipients ?? []),
    [request, plannedFiles, fileIndex]
  );

  return {
    request,
    updateOptions: (changes) => setChosenOptions((options) => ({ ...options, ...changes })),
    warnings,
    plannedFiles,
    fileIndex,
    setFileIndex,
    page
  };
}
