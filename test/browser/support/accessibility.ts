import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";
import { getButton } from "./app";

const WCAG_RULES = {
  type: "tag",
  values: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"],
};
const WCAG_COLOR_RULES = { type: "rule", values: ["color-contrast", "link-in-text-block"] };

/**
 * The themes differ only in color, so dark needs only the color rules. `pageColor` shows that a
 * theme has been rendered. Light is last because the tests continue in it.
 */
const THEMES = [
  { colorScheme: "dark", pageColor: "rgb(11, 18, 32)", rules: WCAG_COLOR_RULES },
  { colorScheme: "light", pageColor: "rgb(248, 250, 252)", rules: WCAG_RULES },
] as const;

async function listViolations(page: Page, rules) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens an extra tab for each run, to merge iframes that the app does not have.
    .setLegacyMode()
    .options({ runOnly: rules, resultTypes: ["violations"] })
    .exclude("[aria-label='Dev tools']")
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

/** Waits until `content` is visible, then expects no WCAG 2.2 A or AA violation in either theme. */
export async function auditScreen(content: Locator) {
  const page = content.page();
  await expect(content).toBeVisible();
  for (const { colorScheme, pageColor, rules } of THEMES) {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByRole("main")).toHaveCSS("background-color", pageColor);
    const violations = await listViolations(page, rules);
    expect.soft(violations, `${colorScheme} theme with ${content}`).toEqual([]);
  }
}

/** Audits the screen that shows the button named `buttonName`, then presses that button. */
export async function auditAndPress(page: Page, buttonName: string | RegExp) {
  await auditScreen(getButton(page, buttonName));
  await getButton(page, buttonName).click();
}
