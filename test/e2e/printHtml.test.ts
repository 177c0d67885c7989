import { PDFDocument } from "@cantoo/pdf-lib";
import { expect, test } from "@playwright/test";
import { mapValues } from "es-toolkit/object";

import { createSolidJpeg } from "./support/images";
import { sizeKeys } from "../../src/data/outputSizes";
import { buildPrintHtml } from "../../src/services/print/buildPrintHtml";
import { buildPrintPage } from "../../src/services/print/buildPrintPage";

const IMAGE_URI = `data:image/jpeg;base64,${createSolidJpeg(16, 16).toString("base64")}`;

const allOptions = [
  ...sizeKeys.map((sizeKey) => ({ sizeKey, layoutKey: "cardOnly" })),
  ...["twoPerSheet", "fourPerSheet", "folded"].map((layoutKey) => ({
    sizeKey: "portrait",
    layoutKey,
    paperKey: "a4"
  }))
];

for (const options of allOptions) {
  const printPage = buildPrintPage(options, Array(4).fill(IMAGE_URI));

  test.describe(`${options.sizeKey}, ${options.layoutKey}`, () => {
    test.beforeEach(({ page }) => page.setContent(buildPrintHtml(printPage)));

    test("prints as one page", async ({ page }) => {
      const bytes = await page.pdf({
        width: `${printPage.width / 72}in`,
        height: `${printPage.height / 72}in`
      });
      expect((await PDFDocument.load(bytes)).getPageCount()).toBe(1);
    });

    test("covers each placement's area with its image", async ({ page }) => {
      await page.emulateMedia({ media: "print" });
      await page.setViewportSize({
        width: Math.round(printPage.width),
        height: Math.round(printPage.height)
      });

      const imageRects = await page
        .locator("img")
        .evaluateAll((images) => images.map((image) => image.getBoundingClientRect().toJSON()));

      expect(imageRects).toMatchObject(
        printPage.placements.map(({ rect }) =>
          mapValues(rect, (length) => expect.closeTo(length, 0))
        )
      );
    });
  });
}
