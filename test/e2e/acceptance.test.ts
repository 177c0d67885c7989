import { PDFDocument } from "@cantoo/pdf-lib";
import { expect, test } from "@playwright/test";
import { readFile, writeFile } from "node:fs/promises";
import { PNG } from "pngjs";

import { createSolidJpeg } from "./support/images";
import {
  addPhoto,
  chooseOutput,
  exportBytes,
  getCard,
  openNewCard,
  waitForAutosave
} from "./support/steps";
import { readStoredCards, readStoredFiles } from "./support/storage";
import {
  chooseCardAction,
  chooseMenuItem,
  chooseOption,
  downloadFile,
  fillField,
  getButton,
  getCardTiles,
  getInput,
  openCard,
  openTab,
  pickFile,
  pressButton,
  startCard,
  tapControl
} from "../../dev/flows/appDriver";
import { LONGEST_MESSAGE } from "../../dev/samples/sampleText";

async function trashCards(page, titles) {
  for (const title of titles) {
    await chooseCardAction(page, title, "Move to Trash");
    await pressButton(page, "Dismiss");
  }
  await pressButton(page, "Trash");
}

async function deleteCards(page, titles) {
  await trashCards(page, titles);
  await pressButton(page, "Empty Trash");
  await pressButton(page, new RegExp(`^Delete ${titles.length} card`));
  await page.getByRole("heading", { name: "Trash is empty" }).waitFor();
  await pressButton(page, "Back");
}

test("1. a fresh install has no cards", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("No cards yet")).toBeVisible();
  await expect(getCardTiles(page)).toHaveCount(0);
});

test("2. a new card's thumbnail includes its recipient", async ({ page }) => {
  // Until its capture finishes, a thumbnail is a live canvas whose text can be read.
  await page.goto("/?stall=capture");
  await startCard(page);
  await fillField(page, "Recipient", "Maya");
  await pressButton(page, "Back");
  await expect(getCardTiles(page)).toContainText(["Maya"]);
  await expect(getCardTiles(page)).toHaveCount(1);
});

test("3. a duplicate is independent and shares the photo file", async ({ page }) => {
  await page.goto("/?samples=3");
  await chooseCardAction(page, "Zoë turns thirty", "Duplicate");
  await openCard(page, "Zoë turns thirty copy");
  await fillField(page, "Recipient", "Noor");
  await waitForAutosave(page);

  expect((await readStoredCards(page)).slice(2)).toMatchObject([
    { recipient: "Zoë", photoId: "sample-photo" },
    { recipient: "Noor", photoId: "sample-photo" }
  ]);
  expect(await readStoredFiles(page, "documents/photos")).toHaveLength(1);
});

test("4. undo and redo cover a palette change until the Editor closes", async ({ page }) => {
  await openNewCard(page);
  await openTab(page, "Style");
  await chooseOption(page, "Midnight");

  await pressButton(page, "Undo");
  await expect(getCard(page)).toHaveCSS("background-color", "rgb(251, 241, 234)");
  await pressButton(page, "Redo");
  await expect(getCard(page)).toHaveCSS("background-color", "rgb(23, 34, 63)");

  await pressButton(page, "Back");
  await tapControl(getCardTiles(page));
  await expect(getButton(page, "Undo")).toBeDisabled();
});

test("5. adding and zooming a photo leaves its source file unchanged", async ({
  page
}, testInfo) => {
  const sourcePath = testInfo.outputPath("source.jpg");
  const sourceBytes = createSolidJpeg(800, 600);
  await writeFile(sourcePath, sourceBytes);

  await openNewCard(page);
  await addPhoto(page, sourcePath);
  await pressButton(page, "Zoom in");
  await waitForAutosave(page);

  expect(await readFile(sourcePath)).toEqual(sourceBytes);
});

// permissions.test.ts shows that no calendar or contacts permission can be requested.
test("6. a location alone adds no date or time line", async ({ page }) => {
  await openNewCard(page, /^Blank/);
  await openTab(page, "Event");
  await getInput(page, "Location").fill("14 Orchard Lane");
  await expect(getCard(page)).toHaveText("14 Orchard Lane");
});

test("7. an A4 PDF is one page of 595 × 842 points", async ({ page }) => {
  await openNewCard(page);
  await chooseOutput(page, "PDF", "A4");
  await expect(page.getByText("210 × 297 mm")).toBeVisible();

  const pdf = await PDFDocument.load(await exportBytes(page));

  expect(pdf.getPages().map((pdfPage) => pdfPage.getSize())).toEqual([
    { width: expect.closeTo(595, 0), height: expect.closeTo(842, 0) }
  ]);
});

test("8. a Letter PNG is 2550 × 3300 px", async ({ page }) => {
  await openNewCard(page);
  await chooseOutput(page, "PNG", "Letter");
  const { width, height } = PNG.sync.read(await exportBytes(page));
  expect([width, height]).toEqual([2550, 3300]);
});

test("9. a 600-character message at Square warns and can still be exported", async ({ page }) => {
  await openNewCard(page);
  await fillField(page, "Message", LONGEST_MESSAGE);
  await openTab(page, "Size");
  await chooseOption(page, /^Square/);
  await pressButton(page, "Preview");

  await expect(getButton(page, "Export")).toBeEnabled();
  await expect(page.getByRole("alert")).toContainText("Text is cut off");
});

test("10. a trashed card can be restored", async ({ page }) => {
  await page.goto("/?samples=1");
  await trashCards(page, ["For Maya"]);
  await pressButton(page, "Restore For Maya");
  await pressButton(page, "Back");
  await expect(getCardTiles(page)).toContainText("For Maya");
});

test("11. emptying Trash deletes the card and its photo file", async ({ page }) => {
  await page.goto("/?samples=3");
  await deleteCards(page, ["Zoë turns thirty"]);
  expect((await readStoredCards(page)).map((card) => card.title)).toEqual([
    "For Maya",
    "Garden supper"
  ]);
  expect(await readStoredFiles(page, "documents/photos")).toEqual([]);
});

test("12. a backup of 3 cards restores as new copies each time", async ({ page }) => {
  await page.goto("/?samples=3");
  await chooseMenuItem(page, "Backup");
  const originalCards = await readStoredCards(page);
  const titles = originalCards.map((card) => card.title);
  await pressButton(page, "Export backup");
  const backupPath = await downloadFile(page);
  await page.goto("/");
  await deleteCards(page, titles);
  await chooseMenuItem(page, "Backup");

  for (const expectedCount of [3, 6]) {
    await pickFile(page, "Restore", backupPath);
    await expect(page.getByRole("dialog")).toContainText(
      new RegExp(["3 cards and 1 photo", ...titles].join(".*"))
    );
    await pressButton(page, "Restore 3 cards");
    await expect.poll(() => readStoredCards(page)).toHaveLength(expectedCount);
  }

  const allIds = [...originalCards, ...(await readStoredCards(page))].map((card) => card.id);
  expect(new Set(allIds).size).toBe(9);
});

test("13. creating, exporting and sharing sends no request beyond the app's origin", async ({
  page,
  context,
  baseURL
}) => {
  const externalUrls = [];
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    }
  );

  await openNewCard(page);
  await chooseOutput(page, "PNG", "Square");
  await pressButton(page, "Export");
  const sharedBytes = await readFile(await downloadFile(page, "Share"));

  expect(PNG.sync.read(sharedBytes).width).toBe(1080);
  expect(externalUrls).toEqual([]);
});
