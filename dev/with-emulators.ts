import { spawn } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { parseArgs } from "node:util";

/* Runs a command while the emulators are up. With --lan, a phone on the network can reach them. */

const LOOPBACK_CONFIG = "firebase.dev.json";
const LAN_CONFIG = ".firebase.lan.json";

/** Nothing is fetched or reported, and no cloud metadata address is looked for. */
const OFFLINE = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
};

const { values, positionals } = parseArgs({
  options: { lan: { type: "boolean" } },
  allowPositionals: true,
});

if (values.lan) {
  writeFileSync(
    LAN_CONFIG,
    readFileSync(LOOPBACK_CONFIG, "utf8").replaceAll("127.0.0.1", "0.0.0.0"),
  );
}

const config = values.lan ? LAN_CONFIG : LOOPBACK_CONFIG;
const options = ["--config", config, "--project", "demo-like-terms"];
const firebase = spawn("firebase", ["emulators:exec", ...options, positionals.join(" ")], {
  stdio: "inherit",
  env: { ...process.env, ...OFFLINE, FUNCTIONS_DISCOVERY_TIMEOUT: "60" },
});

// Ctrl-C reaches the emulators too; wait until they have freed their ports.
process.on("SIGINT", () => undefined);
firebase.on("exit", (code) => process.exit(code ?? 1));
firebase.on("error", () => {
  console.error("The Firebase CLI was not found. The README lists what to install first.");
  process.exit(1);
});
