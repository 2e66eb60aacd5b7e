import { tooLarge } from "../limits";
import { parse } from "../syntax/parse";
import { getSubsteps } from "./step";

const STEP = { rule: "add", reason: "Add.", before: parse("1+1"), after: parse("2"), changed: [] };

test("a single substep is omitted, because it repeats its step", () => {
  expect(getSubsteps({ ...STEP, buildSubsteps: () => [STEP] })).toBeUndefined();
});

test("substeps that exceed a limit are omitted", () => {
  const buildSubsteps = () => {
    throw tooLarge();
  };
  expect(getSubsteps({ ...STEP, buildSubsteps })).toBeUndefined();
});
