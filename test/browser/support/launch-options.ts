import { launchOptions } from "../../../dev/chromium";

const DISABLED_FEATURES = [
  // Chromium preloads these address bar popups for each test, at about the CPU cost of the app.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // The flag replaces Playwright's own, so its entries for network traffic and page loads follow.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

export const TEST_LAUNCH_OPTIONS = {
  ...launchOptions,
  args: [...launchOptions.args, `--disable-features=${DISABLED_FEATURES.join(",")}`],
};
