import type { Locator, Page } from "@playwright/test";

/** Opens the contact sheet that `query` describes, and sizes the viewport to show all of it. */
export async function openContactSheet(page: Page, query: string): Promise<Locator> {
  await page.goto(`/?${query}`, { timeout: 180_000 });
  const sheet = page.getByRole("main");
  await page.setViewportSize(
    await sheet.evaluate((element) => ({
      width: element.clientWidth,
      height: element.clientHeight
    }))
  );
  await page.waitForLoadState("networkidle");
  return sheet;
}
