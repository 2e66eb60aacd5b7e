const { defineConfig } = require("@playwright/test");
const { launchOptions } = require("./dev/chromium");

const EXPORT_URL = "http://127.0.0.1:8090";

module.exports = defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    // APP_URL points the tests at a running `npm run dev` in place of an export.
    baseURL: process.env.APP_URL ?? EXPORT_URL,
    viewport: { width: 360, height: 740 },
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions,
  },
  webServer: process.env.APP_URL
    ? undefined
    : { command: "sirv dev/dist --single --quiet --host 127.0.0.1 --port 8090", url: EXPORT_URL },
});
