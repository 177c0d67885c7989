import { printAsync, printToFileAsync } from "expo-print";
import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { Platform } from "react-native";

import { moveUriToPath, resolveFile, resolveUri } from "./deviceFiles";
import { hasErrorCode } from "./hasErrorCode";
import { buildPrintHtml } from "../services/print/buildPrintHtml";
import { mapPageContent } from "../services/print/mapPageContent";
import type { PdfRenderer } from "../types/adapters";

const RENDER_TIMEOUT_MS = 60_000;
const MILS_PER_POINT = 1000 / 72;

// Concurrent calls to printToFileAsync never resolve.
const enqueueRender = pLimit(1);

/**
 * Android takes whole points, rounds them to mils and truncates the mils back to points, which can
 * lose a point: 842 becomes 841. Returns the smallest input whose page is not shorter than `points`
 * rounded.
 */
function getAndroidPageLength(points: number): number {
  const wholePoints = Math.round(points);
  const mils = wholePoints * MILS_PER_POINT;
  return Math.round(mils) < mils - 1e-6 ? wholePoints + 1 : wholePoints;
}

function getPageLength(points: number): number {
  return Platform.OS === "android" ? getAndroidPageLength(points) : points;
}

export const pdfRenderer: PdfRenderer = {
  async renderPdf(page, outputPath) {
    // The web view cannot load the app's private files, so the images are embedded.
    const embeddedPage = await mapPageContent(
      page,
      async (path) => `data:image/jpeg;base64,${await resolveFile(path).base64()}`
    );
    const options = {
      html: buildPrintHtml(embeddedPage),
      width: getPageLength(page.width),
      height: getPageLength(page.height)
    };
    const { uri } = await enqueueRender(() =>
      pTimeout(printToFileAsync(options), { milliseconds: RENDER_TIMEOUT_MS })
    );
    await moveUriToPath(uri, outputPath);
  },

  async printPdf(path) {
    try {
      await printAsync({ uri: resolveUri(path) });
    } catch (error) {
      // iOS rejects when the dialog is closed without printing.
      if (!hasErrorCode(error, "ERR_PRINT_INCOMPLETE")) {
        throw error;
      }
    }
  }
};
