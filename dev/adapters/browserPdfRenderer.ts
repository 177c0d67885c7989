import { degrees, PDFDocument } from "@cantoo/pdf-lib";

import { fileStore } from "./browserFileStore";
import { shareSheet } from "./browserShareSheet";
import { getRectCenter } from "../../src/services/geometry/rects";
import { rotateVector } from "../../src/services/geometry/rotation";
import { getContentRect } from "../../src/services/print/getContentRect";
import type { PdfRenderer } from "../../src/types/adapters";
import type { Point } from "../../src/types/geometry";

export const pdfRenderer: PdfRenderer = {
  async renderPdf(page, outputPath) {
    const pdf = await PDFDocument.create();
    const pdfPage = pdf.addPage([page.width, page.height]);
    // PDF coordinates start at the bottom left, and an image rotates about that corner of itself.
    const convertToPdfPoint = ({ x, y }: Point): Point => ({ x, y: page.height - y });

    for (const placement of page.placements) {
      const { width, height } = getContentRect(placement);
      const center = getRectCenter(placement.rect);
      const corner = rotateVector({ x: -width / 2, y: height / 2 }, placement.rotation);
      pdfPage.drawImage(await pdf.embedJpg(await fileStore.readBytes(placement.content)), {
        ...convertToPdfPoint({ x: center.x + corner.x, y: center.y + corner.y }),
        width,
        height,
        rotate: degrees(-placement.rotation)
      });
    }
    for (const { start, end } of page.marks) {
      pdfPage.drawLine({
        start: convertToPdfPoint(start),
        end: convertToPdfPoint(end),
        thickness: 0.5
      });
    }
    await fileStore.writeBytes(outputPath, await pdf.save());
  },

  printPdf: (path) => shareSheet.openFile({ path, mimeType: "application/pdf" })
};
