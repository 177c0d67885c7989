import {
  chooseOption,
  getCardTiles,
  getInput,
  openCard,
  openTab,
  pressButton,
  setFault,
  tapControl
} from "./appDriver";
import type { Flow } from "./flow";

export const exportFlows: Record<string, Flow> = {
  async "export of one card"(page, visitState) {
    await page.goto("/?samples=1");
    await openCard(page, "For Maya");
    await pressButton(page, "Preview");
    await visitState("preview-png", "1080 × 1350 px");
    await tapControl(page.getByRole("switch", { name: "Safe margin" }));
    await setFault(page, "stall=capture");
    await pressButton(page, "Export");
    await visitState("export-busy", "Making your card");
    await setFault(page, "fail=write");
    await visitState("export-error", "Free some space");
    await setFault(page, null);
    await pressButton(page, "Try again");
    await visitState("export-ready", "Your card is ready");
    await pressButton(page, "Save copy");
    await visitState("export-saved", "Copy saved");
    await setFault(page, "fail=share");
    await pressButton(page, "Share");
    await visitState("export-share-error", "Couldn’t share");
    await pressButton(page, "Open in…");
    await visitState("export-open-error", "Couldn’t open");
    await pressButton(page, "Close");
    await chooseOption(page, /^PDF/);
    await chooseOption(page, "A4");
    await visitState("preview-pdf", "210 × 297 mm");
    await pressButton(page, /^Print layout/);
    await chooseOption(page, "Folded card");
    await visitState("preview-layout-folded", "Leave the inside blank");
    await pressButton(page, "Done");
    await visitState("preview-folded", "Folds to");
    await pressButton(page, "Print");
    await visitState("export-print-error", "Couldn’t print");
  },

  async "export for many people"(page, visitState) {
    await page.goto("/?samples=4");
    await openCard(page, "Wedding thanks");
    await pressButton(page, "Preview");
    await tapControl(page.getByRole("switch", { name: "Safe margin" }));
    await pressButton(page, "Next");
    await visitState("preview-people", "2 of 6");
    await setFault(page, "stall=capture");
    await pressButton(page, "Export 6 files");
    await visitState("export-people-busy", "of 6 files");
    await setFault(page, null);
    await visitState("export-people-ready", "6 files are ready");
    // Chromium's directory dialog cannot be automated.
    await page.evaluate(() => {
      window.showDirectoryPicker = () => navigator.storage.getDirectory();
    });
    await pressButton(page, "Save all");
    await visitState("export-people-saved", "6 files saved");
    await pressButton(page, "Close");
    await chooseOption(page, /^PDF/);
    await pressButton(page, /^Print layout/);
    await chooseOption(page, "4 per sheet");
    await visitState("preview-layout", "Each card is");
    await pressButton(page, "Done");
    await visitState("preview-four-per-sheet", "1 of 2");
  },

  async "export with a missing photo"(page, visitState) {
    await page.goto("/?samples=3&missingPhoto");
    await openCard(page, "Zoë turns thirty");
    await pressButton(page, "Preview");
    await visitState("preview-missing-photo", "The photo is missing");
    await pressButton(page, "Export");
    await visitState("export-missing-photo", "photo couldn’t be opened");
  },

  async "export warnings"(page, visitState) {
    await page.goto("/?samples=6");
    await openCard(page, "Zoë turns thirty");
    await openTab(page, "Photo");
    for (let pressCount = 0; pressCount < 6; pressCount += 1) {
      await pressButton(page, "Zoom in");
    }
    await pressButton(page, "Preview");
    await chooseOption(page, "A4");
    await visitState("preview-low-resolution", "may look blurry");
    await page.reload();
    await getInput(page, "Search").fill("longest");
    await tapControl(getCardTiles(page).filter({ hasText: "Longest text" }));
    await visitState("editor-longest-text", "Text is cut off");
    await pressButton(page, "Preview");
    await visitState("preview-cut-off-warning", "Use fewer words");
  }
};
