import { expect, test } from "@playwright/test";

import { addPhoto, getCard, openNewCard, waitForAutosave } from "./support/steps";
import { readStoredCards } from "./support/storage";
import { openTab, pressButton } from "../../dev/flows/appDriver";
import { getRectCenter } from "../../src/services/geometry/rects";

const TOUCH_STEP_COUNT = 20;

/** Moves one finger per path, each `[startX, startY, endX, endY]` relative to `origin`. */
async function moveFingers(page, origin, paths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    const fraction = step / TOUCH_STEP_COUNT;
    const touchPoints = paths.map(([startX, startY, endX, endY], id) => ({
      id,
      x: origin.x + startX + fraction * (endX - startX),
      y: origin.y + startY + fraction * (endY - startY)
    }));
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints
    });
  }
  await Promise.all([
    page.getByText("Saving…").waitFor(),
    session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
  ]);
  await waitForAutosave(page);
}

function getStickerBox(page) {
  return getCard(page).locator("svg").boundingBox();
}

async function getCardCenter(page) {
  return getRectCenter(await getCard(page).boundingBox());
}

async function addSticker(page) {
  await openTab(page, "Decor");
  await pressButton(page, "Add Balloon sticker");
  await waitForAutosave(page);
  return getStickerBox(page);
}

test.beforeEach(({ page }) => openNewCard(page, /^Blank/));

// Activation thresholds absorb the first few points of a movement, so the assertions are ranges.
test("one finger drags a sticker", async ({ page }) => {
  const startBox = await addSticker(page);
  await moveFingers(page, getRectCenter(startBox), [[0, 0, 80, 0]]);
  const distance = (await getStickerBox(page)).x - startBox.x;
  expect(distance).toBeGreaterThan(65);
  expect(distance).toBeLessThan(81);
});

test("two fingers enlarge a sticker", async ({ page }) => {
  const startBox = await addSticker(page);
  await moveFingers(page, await getCardCenter(page), [
    [-50, 0, -160, 0],
    [50, 0, 160, 0]
  ]);
  expect((await getStickerBox(page)).width / startBox.width).toBeGreaterThan(1.5);
});

test("two fingers rotate a sticker", async ({ page }) => {
  const startBox = await addSticker(page);
  await moveFingers(page, await getCardCenter(page), [
    [-100, 0, -71, -71],
    [100, 0, 71, 71]
  ]);
  expect((await getStickerBox(page)).width / startBox.width).toBeCloseTo(Math.SQRT2, 1);
});

test("two fingers zoom the photo", async ({ page }) => {
  await addPhoto(page);
  await waitForAutosave(page);
  const cardBox = await getCard(page).boundingBox();

  await moveFingers(page, { x: getRectCenter(cardBox).x, y: cardBox.y + 0.3 * cardBox.height }, [
    [-40, 0, -100, 0],
    [40, 0, 100, 0]
  ]);

  const [card] = await readStoredCards(page);
  expect(JSON.parse(card.photoTransformJson).scale).toBeGreaterThan(1.5);
});
