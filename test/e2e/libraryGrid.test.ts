import { expect, test } from "@playwright/test";

import { getCardTiles } from "../../dev/flows/appDriver";

for (const cardCount of [100, 1000]) {
  test(`a library of ${cardCount} cards mounts at most 30 thumbnails while it scrolls`, async ({
    page
  }) => {
    await page.goto(`/?samples=${cardCount}&stall=capture`);
    // Chromium binds a wheel gesture to the element that can scroll when the gesture starts.
    await getCardTiles(page).nth(7).hover();
    const tileCounts = [];

    await expect(async () => {
      await page.mouse.wheel(0, 600);
      tileCounts.push(await getCardTiles(page).count());
      expect(await page.getByText(/^Sample [6-9]\d$/).count()).toBeGreaterThan(0);
    }).toPass({ intervals: [150], timeout: 90_000 });

    expect(Math.max(...tileCounts)).toBeLessThanOrEqual(30);
  });
}
