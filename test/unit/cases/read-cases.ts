import { readFileSync } from "node:fs";
import { join } from "node:path";

/** The rows in this folder are model-written and model-labelled. */
export function readCases(name) {
  const text = readFileSync(join(__dirname, `${name}.jsonl`), "utf8");
  return text
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}
