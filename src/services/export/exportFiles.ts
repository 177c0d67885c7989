import { retry } from "es-toolkit/function";
import { TimeoutError } from "p-timeout";

import { buildExportPage, type ExportRequest, type PlannedFile } from "./planExport";
import { setPngDensity } from "./setPngDensity";
import { getOutputSize } from "../../data/outputSizes";
import type { Adapters } from "../../types/adapters";
import type { CaptureImage, Progress } from "../../types/export";
import type { FilePath, OutputFile } from "../../types/files";
import type { PrintPage } from "../../types/print";
import type { Scene } from "../../types/scene";
import { discardPaths } from "../files/discardPaths";
import { getTemporaryPath } from "../files/storagePaths";
import { verifyEndMarker } from "../files/verifyFile";
import { getPixelSize } from "../layout/cardDimensions";
import { mapPageContent } from "../print/mapPageContent";

export type ExportedFile = OutputFile & PlannedFile;

type ExportContext = {
  adapters: Adapters;
  captureImage: CaptureImage;
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
};

export const PRINT_DPI = 300;
const MIN_PDF_CAPTURE_WIDTH_PX = 2480;

/**
 * Over 300 dpi for a quarter sheet. Four full-size captures could exceed Android's data URL limit.
 */
const QUARTER_SHEET_CAPTURE_WIDTH_PX = 1500;

function getPdfCaptureWidth(scene: Scene, page: PrintPage<Scene>): number {
  return page.placements.length > 2
    ? QUARTER_SHEET_CAPTURE_WIDTH_PX
    : Math.max(MIN_PDF_CAPTURE_WIDTH_PX, getOutputSize(scene.sizeKey).pixels.width);
}

async function writePng(
  page: PrintPage<Scene>,
  outputPath: FilePath,
  { adapters: { fileStore }, captureImage }: ExportContext
): Promise<void> {
  const scene = page.placements[0]?.content;
  if (scene === undefined) {
    throw new RangeError(`The page of ${outputPath} has no placements`);
  }
  const { pixels, isPaper } = getOutputSize(scene.sizeKey);
  await captureImage({ kind: "scene", scene }, { pixelSize: pixels, format: "png", outputPath });
  if (isPaper) {
    await fileStore.writeBytes(
      outputPath,
      setPngDensity(await fileStore.readBytes(outputPath), PRINT_DPI)
    );
  }
}

async function writePdf(
  page: PrintPage<Scene>,
  outputPath: FilePath,
  { adapters, captureImage }: ExportContext
): Promise<void> {
  const captureDirectory = getTemporaryPath(adapters.createId());
  try {
    const capturedPage = await mapPageContent(page, async (scene) => {
      const pixelWidth = getPdfCaptureWidth(scene, page);
      const capturePath: FilePath = `${captureDirectory}/${adapters.createId()}.jpg`;
      await captureImage(
        { kind: "scene", scene },
        { pixelSize: getPixelSize(scene, pixelWidth), format: "jpeg", outputPath: capturePath }
      );
      return capturePath;
    });
    await adapters.pdfRenderer.renderPdf(capturedPage, outputPath);
  } finally {
    await discardPaths(adapters.fileStore, [captureDirectory]);
  }
}

const FORMATS = {
  png: { writeFile: writePng, mimeType: "image/png" },
  pdf: { writeFile: writePdf, mimeType: "application/pdf" }
} as const;

/**
 * Writes `plannedFiles` one at a time to the temporary directory. Resolves to `null` when `signal`
 * aborts. A cancelled or failed export leaves no file.
 */
export async function exportFiles(
  request: ExportRequest,
  plannedFiles: readonly PlannedFile[],
  context: ExportContext
): Promise<ExportedFile[] | null> {
  const { fileStore, createId } = context.adapters;
  const { writeFile, mimeType } = FORMATS[request.options.format];
  const outputDirectory = getTemporaryPath(createId());
  const files: ExportedFile[] = [];
  try {
    for (const plannedFile of plannedFiles) {
      context.onProgress?.({ completedCount: files.length, totalCount: plannedFiles.length });
      const path: FilePath = `${outputDirectory}/${plannedFile.fileName}`;
      const page = buildExportPage(request, plannedFile.recipients);
      // Rendering pauses in the background but timeouts do not, so a timeout gets a second attempt.
      await retry(() => writeFile(page, path, context), {
        retries: 1,
        shouldRetry: (error) => error instanceof TimeoutError
      });
      await verifyEndMarker(fileStore, path, request.options.format);
      if (context.signal?.aborted) {
        return null;
      }
      files.push({ ...plannedFile, path, mimeType });
    }
    return files;
  } finally {
    if (files.length < plannedFiles.length) {
      await discardPaths(fileStore, [outputDirectory]);
    }
  }
}
