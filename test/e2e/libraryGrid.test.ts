import { expect, test } from "@playwright/test";

import { getCardTiles } from "../../dev/flows/appDriver";

for (const cardCount of [100, 1000]) {
  test(`a library of ${cardCount} cards mounts at most 30 thumbnails while it scrolls`, async ({
    page
  }) => {
    await page.goto(`/?samples=${cardCount}&stall=capture`);
    const tileCounts = [];

    await expect(async () => {
      await getCardTiles(page)
        .last()
        .evaluate((tile) => tile.scrollIntoView({ block: "center" }));
      tileCounts.push(await getCardTiles(page).count());
      expect(await page.getByText(/^Sample [6-9]\d$/).count()).toBeGreaterThan(0);
    }).toPass({ intervals: [150], timeout: 90_000 });

    expect(Math.max(...tileCounts)).toBeLessThanOrEqual(30);
  });
}
