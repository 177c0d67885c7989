import { expect, test } from "@playwright/test";

import { getCard, openNewCard, waitForAutosave } from "./support/steps";
import { readStoredCards } from "./support/storage";
import { fillField, getCardTiles, pressButton, tapControl } from "../../dev/flows/appDriver";

test("an autosaved draft survives a restart", async ({ page }) => {
  await openNewCard(page);
  await fillField(page, "Recipient", '<b>Tom & "Jo"</b>');
  await waitForAutosave(page);

  await page.reload();
  await tapControl(getCardTiles(page));

  await expect(getCard(page)).toContainText('<b>Tom & "Jo"</b>');
});

test("the safe-margin choice survives a restart", async ({ page }) => {
  await openNewCard(page);
  await pressButton(page, "Preview");
  await tapControl(page.getByRole("switch", { name: "Safe margin", checked: true }));

  await page.reload();
  await tapControl(getCardTiles(page));
  await pressButton(page, "Preview");
  await pressButton(page, "Export");
  await pressButton(page, "Close");

  await expect(page.getByRole("switch", { name: "Safe margin" })).not.toBeChecked();
});

test("an emoji that crosses the recipient's limit leaves no broken character", async ({ page }) => {
  await openNewCard(page);
  await fillField(page, "Recipient", `${"a".repeat(39)}👍🏽`);
  await waitForAutosave(page);
  expect(await readStoredCards(page)).toMatchObject([{ recipient: "a".repeat(39) }]);
});
