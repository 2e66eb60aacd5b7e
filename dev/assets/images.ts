// Renders the app's icons from mark.svg.
import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { WELCOME_GRADIENT } from "../../src/constants/theme";
import { launchOptions } from "../chromium";

const GRADIENT = `linear-gradient(150deg, ${WELCOME_GRADIENT[0]} 25%, ${WELCOME_GRADIENT[1]})`;

const IMAGES = [
  { name: "icon", size: 1024, mark: "68%", ground: `background: ${GRADIENT}` },
  // Android may crop everything outside the middle 61%.
  { name: "adaptive-icon", size: 1024, mark: "48%", ground: "" },
  { name: "splash-icon", size: 640, mark: "74%", ground: "" },
  { name: "favicon", size: 96, mark: "86%", ground: `background: ${GRADIENT}; border-radius: 22%` },
];

async function renderImages(): Promise<void> {
  const svg = readFileSync("dev/assets/mark.svg", "utf8");
  const browser = await chromium.launch(launchOptions);
  for (const { name, size, mark, ground } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<div style="position: fixed; inset: 0; display: grid; place-items: center; ${ground}">
         <div style="display: grid; width: ${mark}">${svg}</div>
       </div>`,
    );
    await page.screenshot({ path: `src/assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
