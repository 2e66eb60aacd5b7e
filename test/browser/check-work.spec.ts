import { getButton, getText, goBack, startCourse } from "./support/app";
import { expect, test } from "./support/fixtures";

/** `mistake` is entered first, and then replaced by the first of `lines`. */
const WORKSHEET = [
  { problem: "1. 8-3*2+4^2", lines: ["8-6+16", "18"] },
  {
    problem: "2. Simplify 7x-3(2x+5)",
    mistake: { line: "7x-6x+15", title: "Distributing a negative" },
    lines: ["=7x-6x-15", "=x-15"],
  },
  { problem: "3. Evaluate x^2-2x when x=-3", lines: ["9+6=15"] },
  { problem: "4. 2x+3=11", lines: ["-3 -3", "2x=8", "x=4"] },
  { problem: "5. x/2+x/3=5", lines: ["5x=30", "x=6"] },
  {
    problem: "6. -2x<6",
    mistake: { line: "x<-3", title: "Forgetting to flip the symbol" },
    lines: ["x>-3"],
  },
  { problem: "7. Solve A=bh for h", lines: ["h=A/b"] },
  {
    problem: "8. Find the slope through (1,2) and (4,8)",
    mistake: { line: "m=3/6", title: "Run over rise" },
    lines: ["m=6/3", "m=2"],
  },
  { problem: "9. x+y=7, x-y=3", lines: ["2x=10", "(5,2)"] },
  { problem: "10. Factor x^2+x-6", lines: ["(x+3)(x-2)"] },
  { problem: "11. x^2-5x+6=0", lines: ["(x-2)(x-3)=0", "x=2 or x=3"] },
  { problem: "12. sqrt(72)", lines: ["6sqrt(2)"] },
];

const getLineField = (page) => page.getByRole("textbox", { name: "Your line" });
const getProblemField = (page) => page.getByRole("textbox", { name: "The problem" });

async function enterProblem(page, text) {
  await getProblemField(page).fill(text);
  await getButton(page, "Start checking").click();
}

async function enterLine(page, text) {
  await getLineField(page).fill(text);
  await getButton(page, "Check line").click();
}

test.beforeEach(async ({ page }) => {
  await startCourse(page);
  await getButton(page, /Check my work/).click();
  await expect(getProblemField(page)).toBeVisible();
});

test("a free student, offline, checks 12 problems with three mistakes", async ({
  page,
  context,
}) => {
  test.slow();
  await context.setOffline(true);
  for (const { problem, mistake, lines } of WORKSHEET) {
    await enterProblem(page, problem);
    if (mistake) {
      await enterLine(page, mistake.line);
      await expect(getText(page, mistake.title)).toBeVisible();
    }
    for (const line of lines) await enterLine(page, line);
    await expect(getText(page, "Finished")).toBeVisible();
    await getButton(page, "Next problem").click();
  }
});

test("checked and half-typed lines survive leaving the screen and a reload", async ({ page }) => {
  await enterProblem(page, "2x+3=11");
  await enterLine(page, "2x=8");
  await getLineField(page).fill("x=");
  await goBack(page);
  await expect(getButton(page, /Check my work/)).toBeVisible();
  await page.goto("/check-work");
  await expect(getButton(page, /^Line 1: .*Right$/)).toBeVisible();
  await expect(getLineField(page)).toHaveValue("x=");
});

test("an unreadable line is refused with its cause and stays in the field", async ({ page }) => {
  await enterProblem(page, "2x+3=11");
  await enterLine(page, "2x+=8");
  await expect(getText(page, "A number or letter is missing after “+”.").first()).toBeVisible();
  await expect(getLineField(page)).toHaveValue("2x+=8");
});

test("editing an earlier line checks the pasted work again", async ({ page }) => {
  await enterProblem(page, "2x+3=11\n2x=8\nx=4");
  await getButton(page, /^Line 1:/).click();
  await enterLine(page, "2x=14");
  await expect(getButton(page, /^Line 2: .*Not checked yet$/)).toBeVisible();
});

test("Practice this opens the skill of the mistake", async ({ page }) => {
  await enterProblem(page, "3(x-2)=12\n3x-2=12");
  await getButton(page, "Practice this").click();
  await expect(page).toHaveURL(/skill\/expressions$/);
});

test("Ask tutor carries the problem and the lines", async ({ page }) => {
  await enterProblem(page, "3(x-2)=12\n3x-2=12");
  await getButton(page, "Ask tutor").click();
  await expect(page).toHaveURL((url) => url.searchParams.get("work") === "3(x-2)=12\n3x-2=12");
});
