import { getButton, getText, openTab, startCourse } from "./support/app";
import { signInSeeded } from "./support/dev-tools";
import { expect, test } from "./support/fixtures";

const searchCourse = (page, query) =>
  page.getByRole("textbox", { name: "Search the course" }).fill(query);

test.beforeEach(async ({ page }) => {
  await startCourse(page);
  await openTab(page, "Course");
});

test("acceptance 1: a new learner has 7 chapters and 23 skills at mastery 0", async ({ page }) => {
  const chapters = getButton(page, /^Chapter \d .* skills done/);
  await expect(chapters).toHaveCount(7);
  for (let index = 1; index < 7; index++) await chapters.nth(index).click();

  const skills = getButton(page, /Mastery \d+/);
  await expect(skills).toHaveCount(23);
  await expect(getText(page, "Mastery 0")).toHaveCount(23);
  await expect(skills.first()).toHaveAccessibleName(/^Signed numbers .* New /);
});

test("the open chapter follows the progress that a sign-in brings", async ({ page }) => {
  const firstChapter = getButton(page, /^Chapter 1 Foundations/);
  await expect(firstChapter).toHaveAttribute("aria-expanded", "true");
  await signInSeeded(page);
  await expect(firstChapter).toHaveAttribute("aria-expanded", "false");
});

test("search finds a skill by a worksheet's word", async ({ page }) => {
  await searchCourse(page, "FOIL");
  await expect(getButton(page, /Mastery/).first()).toHaveAccessibleName(/^Polynomial operations/);
});

test("a search with no match suggests what to try", async ({ page }) => {
  await searchCourse(page, "zzzzqq");
  await expect(getText(page, /^Try a word from the top of your worksheet/)).toBeVisible();
});

test("a locked skill names its prerequisite and can be started anyway", async ({ page }) => {
  await getButton(page, /^Square roots/).click();
  await expect(getText(page, "Best learned first")).toBeVisible();
  await expect(getButton(page, /^Signed numbers/)).toBeVisible();
  await getButton(page, "Start anyway").click();
  await expect(getText(page, /^Lesson · 1 of/)).toBeVisible();
});
