// Writes assets/icons from the `app-icons` contact sheet of a running `npm run dev`.
import { chromium } from "@playwright/test";
import { writeFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import { PNG } from "pngjs";

import { getChromiumLaunchOptions } from "./support/chromium";
import { openContactSheet } from "./support/openContactSheet";

const OUTPUT_DIRECTORY = "assets/icons";
/** Hides the sheet's background and Expo's Fast Refresh indicator. */
const ICONS_ONLY_CSS = "body { visibility: hidden; } [role=figure] { visibility: visible; }";
const RGB_COLOR_TYPE = 2;
const RGBA_COLOR_TYPE = 6;

/** The App Store rejects an icon that has an alpha channel, even a fully opaque one. */
function removeUnusedAlphaChannel(pngBytes: Buffer): Buffer {
  const image = PNG.sync.read(pngBytes);
  const isOpaque = image.data.every((value, index) => index % 4 !== 3 || value === 255);
  return PNG.sync.write(image, { colorType: isOpaque ? RGB_COLOR_TYPE : RGBA_COLOR_TYPE });
}

const { values: options } = parseArgs({
  options: { url: { type: "string", default: "http://localhost:8081" } }
});

const browser = await chromium.launch(getChromiumLaunchOptions());
const page = await browser.newPage({ baseURL: options.url });
const sheet = await openContactSheet(page, "sheet=app-icons");
for (const icon of await sheet.getByRole("figure").all()) {
  const outputPath = `${OUTPUT_DIRECTORY}/${await icon.getAttribute("aria-label")}`;
  const screenshot = await icon.screenshot({ omitBackground: true, style: ICONS_ONLY_CSS });
  await writeFile(outputPath, removeUnusedAlphaChannel(screenshot));
  console.log(`Wrote ${outputPath}`);
}
await browser.close();
