import { useDeferredValue, useMemo, useState } from "react";

import { useDeviceLocale } from "./useDeviceLocale";
import { useIsPhotoMissing } from "./useIsPhotoMissing";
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

const MISSING_PHOTO_WARNING: ExportWarning = {
  title: "The photo is missing from this phone",
  detail: "Go back to replace or remove it."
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
  const [fileIndex, setFileIndex] = useState(0);

  const { request, plannedFiles } = useMemo(() => {
    const options: ExportOptions =
      chosenOptions.format === "png" ? { ...chosenOptions, layoutKey: "cardOnly" } : chosenOptions;
    return { request: { card, photo, locale, options }, plannedFiles: planExport(card, options) };
  }, [card, photo, locale, chosenOptions]);

  // Warnings lay out every recipient's card, so the visible page updates before they do.
  const deferredRequest = useDeferredValue(request);
  const warnings = useMemo(() => findExportWarnings(deferredRequest), [deferredRequest]);

  const isPhotoMissing = useIsPhotoMissing(photo);

  const page = useMemo(
    () => buildExportPage(request, plannedFiles[fileIndex]?.recipients ?? []),
    [request, plannedFiles, fileIndex]
  );

  function updateOptions(changes: Partial<ExportOptions>): void {
    setChosenOptions((options) => ({ ...options, ...changes }));
    // The format and the layout decide how many files there are.
    if ("format" in changes || "layoutKey" in changes) {
      setFileIndex(0);
    }
  }

  return {
    request,
    updateOptions,
    warnings: isPhotoMissing ? [MISSING_PHOTO_WARNING, ...warnings] : warnings,
    plannedFiles,
    fileIndex,
    setFileIndex,
    page
  };
}
