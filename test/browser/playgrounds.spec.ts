import type { Page } from "@playwright/test";
import { getButton } from "./support/app";
import { expect, test } from "./support/fixtures";
import { openPlayground } from "./support/lessons";

const getFormula = (page: Page, name: string) => page.getByRole("img", { name, exact: true });

test("doing the same to both sides of the balance solves its equation", async ({ page }) => {
  await openPlayground(page, "two-step-equations");
  await getButton(page, "Take 1 off both sides").click({ clickCount: 3 });
  await getButton(page, "Divide both sides by 2").click();
  await expect(getFormula(page, "x equals 3")).toBeVisible();
});

test("the line's slope can be changed with the keyboard", async ({ page }) => {
  await openPlayground(page, "graphing-lines");
  await getButton(page, "Increase m").press("Enter");
  await expect(getFormula(page, "y equals 3 x minus 1")).toBeVisible();
});

test("dragging the intercept moves the line", async ({ page }) => {
  await openPlayground(page, "graphing-lines");
  const handle = page.getByTestId("drag-handle").first();
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y - 120, { steps: 5 });
  await page.mouse.up();
  await expect(getFormula(page, "y equals 2 x plus 4")).toBeVisible();
});
