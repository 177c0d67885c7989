import { expect, test } from "@playwright/test";
import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import { PNG } from "pngjs";

import { buildSheetCells } from "../../dev/contactSheet/buildSheetCells";
import { openContactSheet } from "../../scripts/support/openContactSheet";
import { designs } from "../../src/data/designs";
import { resolveDesignLayout } from "../../src/services/layout/resolveLayout";

extend([a11yPlugin]);

function collectColors(image, rect, cellBox) {
  const scale = cellBox.width / 1000;
  const left = Math.ceil(cellBox.x + rect.x * scale);
  const top = Math.ceil(cellBox.y + rect.y * scale);
  const colors = new Set();
  for (let y = top; y < top + rect.height * scale - 2; y += 1) {
    for (let x = left; x < left + rect.width * scale - 2; x += 1) {
      const offset = 4 * (y * image.width + x);
      colors.add(`#${image.data.toString("hex", offset, offset + 3)}`);
    }
  }
  return [...colors];
}

function hasLowContrastUnderText(scene, image, cellBox) {
  const { primary, text } = scene.palette;
  return resolveDesignLayout(scene.designId, scene.sizeKey, scene.photo !== null)
    .textSlots.flatMap((slot) => collectColors(image, slot.rect, cellBox))
    .some((color) => Math.min(colord(color).contrast(primary), colord(color).contrast(text)) < 4.5);
}

for (const { id } of designs) {
  const query = `sheet=cards&design=${id}&photo=all&size=all&text=none&width=250&columns=5`;

  test(`${id} draws no artwork under its text slots`, async ({ page }) => {
    const sheet = await openContactSheet(page, query);
    const image = PNG.sync.read(await sheet.screenshot());
    const cellBoxes = await page
      .getByRole("figure")
      .evaluateAll((cells) => cells.map((cell) => cell.getBoundingClientRect().toJSON()));

    const failingCells = buildSheetCells(new URLSearchParams(query)).filter(({ scene }, index) =>
      hasLowContrastUnderText(scene, image, cellBoxes[index])
    );

    expect(failingCells.map((cell) => cell.label)).toEqual([]);
  });

  test(`${id} mounts between 1 and 300 SVG elements`, async ({ page }) => {
    await openContactSheet(page, query);

    const elementCounts = await page
      .getByRole("figure")
      .evaluateAll((cells) => cells.map((cell) => cell.querySelectorAll("svg, svg *").length));

    expect(Math.min(...elementCounts)).toBeGreaterThan(0);
    expect(Math.max(...elementCounts)).toBeLessThanOrEqual(300);
  });
}
