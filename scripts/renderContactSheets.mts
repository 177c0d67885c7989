// Saves contact sheets from a running `npm run dev`. See docs/adding-a-design.md.
import { chromium } from "@playwright/test";
import { parseArgs } from "node:util";

import { getChromiumLaunchOptions } from "./support/chromium";
import { openContactSheet } from "./support/openContactSheet";

const STANDARD_SHEETS: Record<string, string> = {
  overview: "sheet=cards&text=names",
  palettes: "sheet=cards&palette=all&text=filled&width=200&columns=12",
  sizes: "sheet=cards&photo=all&size=all&text=filled&width=200&columns=10",
  "type-styles": "sheet=cards&photo=all&type=all&text=filled&width=200&columns=12",
  frames: "sheet=cards&design=blank&frame=all&size=all&text=filled&width=200&columns=10",
  stickers: "sheet=stickers"
};

const { values: options } = parseArgs({
  options: {
    url: { type: "string", default: "http://localhost:8081" },
    query: { type: "string" },
    name: { type: "string", default: "custom" }
  }
});
const sheets = options.query === undefined ? STANDARD_SHEETS : { [options.name]: options.query };

const browser = await chromium.launch(getChromiumLaunchOptions());
const page = await browser.newPage({ baseURL: options.url });
page.on("pageerror", (error) => console.error(error));
for (const [name, query] of Object.entries(sheets)) {
  const outputPath = `contact-sheets/${name}.png`;
  const sheet = await openContactSheet(page, query);
  await sheet.screenshot({ path: outputPath });
  console.log(`Wrote ${outputPath}`);
}
await browser.close();
