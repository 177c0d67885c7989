// Captures every state of the app. DEVICE=small or DEVICE=tablet selects another screen size.
import { test } from "@playwright/test";

import { flowsByName } from "../dev/flows";
import { runFlow } from "../dev/flows/flow";

const DEVICES = {
  phone: {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    outputDirectory: "screenshots"
  },
  small: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    outputDirectory: "screenshots/small"
  },
  tablet: {
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
    outputDirectory: "screenshots/tablet"
  }
};

/** Lets images decode and deferred content mount. */
const SETTLE_DELAY_MS = 500;

const { viewport, insets, outputDirectory } =
  DEVICES[(process.env.DEVICE ?? "phone") as keyof typeof DEVICES];

test.use({ viewport, deviceScaleFactor: 2 });

for (const [flowName, flow] of Object.entries(flowsByName)) {
  test(flowName, async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await runFlow(flow, page, async (stateName) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `${outputDirectory}/${stateName}.png` });
    });
  });
}
