import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";

import { flowsByName } from "../../dev/flows";
import { runFlow } from "../../dev/flows/flow";

const CONTROL_SELECTOR =
  "[role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], textarea, input";

async function listWcagViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include("#root")
    .withTags(["wcag2a", "wcag2aa"])
    // These rules concern a browser's Tab key.
    .disableRules(["aria-hidden-focus", "scrollable-region-focusable", "nested-interactive"])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(
          (control) =>
            !control.closest("[aria-hidden=true]") &&
            Math.min(control.offsetWidth, control.offsetHeight) < 44
        )
        .map((control) => `target under 44 points: ${control.ariaLabel}`)
    );
}

for (const [flowName, flow] of Object.entries(flowsByName)) {
  test(`every state of "${flowName}" has named, large and readable controls`, async ({ page }) => {
    test.slow();
    await runFlow(flow, page, async (stateName) => {
      expect
        .soft([...(await listWcagViolations(page)), ...(await listSmallTargets(page))], stateName)
        .toEqual([]);
    });
  });
}
