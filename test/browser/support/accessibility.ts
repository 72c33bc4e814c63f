import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const MIN_TARGET_PIXELS = 48;
// A switch is left out because its whole row is its touch target.
const CONTROL_SELECTOR =
  "[role=button], [role=tab], [role=radio], [role=checkbox], [role=link], textarea, input:not([role=switch])";

async function findSmallTargets(page: Page): Promise<string[]> {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return controls.evaluateAll(
    (elements: HTMLElement[], minimum) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minimum)
        .map(
          (element) =>
            `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth}x${element.offsetHeight}`
        ),
    MIN_TARGET_PIXELS
  );
}

/** Fails on a serious or critical axe violation, or on a control smaller than 48 px. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // This rule is about scrolling with a desktop browser's keyboard.
    .disableRules("scrollable-region-focusable")
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));

  expect(seriousViolations).toEqual([]);
  expect(await findSmallTargets(page)).toEqual([]);
}
