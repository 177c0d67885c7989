import { expect, test } from "@playwright/test";

import { openNewCard } from "./support/steps";
import { getButton, pressButton } from "../../dev/flows/appDriver";
import { getRectCenter } from "../../src/services/geometry/rects";

/** The taps carry timestamps 150 ms apart, however long `firstTapResult` takes to appear. */
async function doubleTap(page, control, firstTapResult) {
  await page.waitForTimeout(500);
  const touchPoints = [getRectCenter(await control.boundingBox())];
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  async function tapAtTime(timestamp) {
    await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints, timestamp });
    await session.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
      timestamp
    });
  }

  await tapAtTime(startSeconds);
  await firstTapResult.waitFor();
  await tapAtTime(startSeconds + 0.15);
  await page.waitForTimeout(500);
}

test("a double tap on Menu leaves the menu open", async ({ page }) => {
  await page.goto("/");
  await doubleTap(page, getButton(page, "Menu"), page.getByRole("dialog"));
  await expect(page.getByRole("dialog")).toBeVisible();
});

test("a double tap on Preview's Back does not also close the Editor", async ({ page }) => {
  await openNewCard(page);
  await pressButton(page, "Preview");
  await getButton(page, "Export").waitFor();
  await doubleTap(page, getButton(page, "Back"), getButton(page, "Undo"));
  await expect(getButton(page, "Undo")).toBeVisible();
});
