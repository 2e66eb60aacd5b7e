import type { LaunchOptions } from "@playwright/test";
import which from "which";

/** The installed Chromium, from CHROMIUM_PATH or the PATH, with its own network traffic off. */
export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-gpu",
    "--disable-quic",
    "--disable-sync",
    "--no-first-run",
  ],
};
