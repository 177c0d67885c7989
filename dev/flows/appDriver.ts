// Playwright steps that the end-to-end tests, the screenshots and the benchmark share.
import type { FileChooser, Locator, Page } from "@playwright/test";

import type { FaultPoint } from "../adapters/injectFault";

type Name = string | RegExp;

export function getButton(scope: Page | Locator, name: Name): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getInput(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

export function getCardTiles(page: Page): Locator {
  return getButton(page, /, Edited /);
}

/** The app ignores a tap within 400 ms of a tap on another control at the same position. */
const MIN_TAP_INTERVAL_MS = 420;

let previousTapTime = 0;

export async function tapControl(control: Locator): Promise<void> {
  await control
    .page()
    .waitForTimeout(Math.max(0, previousTapTime + MIN_TAP_INTERVAL_MS - Date.now()));
  await control.tap();
  previousTapTime = Date.now();
}

export async function pressButton(scope: Page | Locator, name: Name): Promise<void> {
  await tapControl(getButton(scope, name));
}

export async function chooseOption(page: Page, name: Name): Promise<void> {
  await tapControl(page.getByRole("radio", { name, exact: true }));
}

export async function openTab(page: Page, name: string): Promise<void> {
  await tapControl(page.getByRole("tab", { name, exact: true }));
}

export async function openCard(page: Page, title: string): Promise<void> {
  await tapControl(page.getByRole("button", { name: `${title}, Edited` }));
  await getButton(page, "Preview").waitFor();
}

export async function startCard(
  page: Page,
  tileName: Name = "Balloons, Birthday design"
): Promise<void> {
  await pressButton(page, /^(Create|New card)$/);
  await pressButton(page, tileName);
  await getButton(page, "Preview").waitFor();
}

export async function fillField(page: Page, field: string, text: string): Promise<void> {
  await chooseOption(page, field);
  await getInput(page, field).fill(text);
}

export async function chooseCardAction(page: Page, title: string, action: string): Promise<void> {
  await pressButton(page, `Options for ${title}`);
  await pressButton(page, action);
}

export async function chooseMenuItem(page: Page, item: string): Promise<void> {
  await pressButton(page, "Menu");
  await pressButton(page, item);
}

export async function pickFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser["setFiles"]>[0]
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, buttonName)
  ]);
  await fileChooser.setFiles(file);
}

/** Presses a button that downloads a file, and returns the path of that file. */
export async function downloadFile(page: Page, buttonName: Name = "Save copy"): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, buttonName)
  ]);
  return download.path();
}

/** Starts a fault in the browser stand-ins, or ends the current one for `null`. */
export async function setFault(
  page: Page,
  fault: `${"fail" | "stall"}=${FaultPoint}` | null
): Promise<void> {
  await page.evaluate((query) => window.history.replaceState(null, "", `/?${query}`), fault ?? "");
}
