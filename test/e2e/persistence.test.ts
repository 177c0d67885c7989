import { expect, test } from "@playwright/test";

import { getCard, openNewCard, waitForAutosave } from "./support/steps";
import { fillField, getCardTiles, pressButton } from "../../dev/flows/appDriver";

test("an autosaved draft survives a restart", async ({ page }) => {
  await openNewCard(page);
  await fillField(page, "Recipient", '<b>Tom & "Jo"</b>');
  await waitForAutosave(page);

  await page.reload();
  await getCardTiles(page).tap();

  await expect(getCard(page)).toContainText('<b>Tom & "Jo"</b>');
});

test("the safe-margin choice survives a restart", async ({ page }) => {
  await openNewCard(page);
  await pressButton(page, "Preview");
  await page.getByRole("switch", { name: "Safe margin", checked: true }).tap();

  await page.reload();
  await getCardTiles(page).tap();
  await pressButton(page, "Preview");
  await pressButton(page, "Export");
  await pressButton(page, "Close");

  await expect(page.getByRole("switch", { name: "Safe margin" })).not.toBeChecked();
});
