import { test as base, expect } from "@playwright/test";
import { NOON_TIMEZONE } from "./dates";
import { TEST_LAUNCH_OPTIONS } from "./launch-options";

// The browser logs each refused request, which offline tests cause on purpose. A development
// build of Reanimated logs that reduced motion is on, which the test configuration sets.
const IGNORED_MESSAGES = /Failed to load resource|Reduced motion setting is enabled/;

async function watch(context, faults) {
  // Against a dev server, a saved file would reload the page in the middle of a test.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
  context.on("weberror", (failure) => faults.push(failure.error().message));
  context.on("console", (message) => {
    const isFault = ["error", "warning"].includes(message.type());
    if (isFault && !IGNORED_MESSAGES.test(message.text())) faults.push(message.text());
  });
}

export const test = base.extend({
  launchOptions: [TEST_LAUNCH_OPTIONS, { scope: "worker" }],
  timezoneId: NOON_TIMEZONE,

  /** Every test fails if the console does not stay clean. One that expects a fault empties this. */
  consoleFaults: [
    async ({ context }, provide) => {
      const faults = [];
      await watch(context, faults);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  /** A page on a second device, with storage of its own. */
  secondDevice: async ({ browser, consoleFaults }, provide) => {
    const context = await browser.newContext();
    await watch(context, consoleFaults);
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
