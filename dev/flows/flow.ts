import type { Locator, Page } from "@playwright/test";

/** Walks through the app and calls `visitState` in each distinct state. */
export type Flow = (page: Page, visitState: VisitState) => Promise<void>;

/** The state is reached once the `expected` text or element is visible. */
export type VisitState = (name: string, expected: string | Locator) => Promise<void>;

/** Runs `flow`, and calls `onState` whenever it has reached a state. */
export async function runFlow(
  flow: Flow,
  page: Page,
  onState: (name: string) => Promise<void>
): Promise<void> {
  await flow(page, async (name, expected) => {
    const locator = typeof expected === "string" ? page.getByText(expected) : expected;
    await locator.filter({ visible: true }).first().waitFor();
    await onState(name);
  });
}
