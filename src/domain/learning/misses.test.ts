import { attempt, attempts, MONDAY } from "../../../test/support/learning";
import { foldAttempts } from "./fold";
import { recurringMistakes } from "./misses";

const slips = (count, mistakeId, day = MONDAY) =>
  attempts(count, { correct: false, mistakeId, day });

test("misses are the wrong graded answers, newest first", () => {
  const { misses } = foldAttempts([
    attempt({ correct: false, answer: "first" }),
    attempt(),
    attempt({ correct: false, mode: "placement" }),
    attempt({ correct: false, answer: "second" }),
  ]);
  expect(misses.map((miss) => miss.answer)).toEqual(["second", "first"]);
});

test("a mistake recurs when it is made twice within four weeks", () => {
  const { misses } = foldAttempts([
    ...slips(3, "outgrown", "2026-02-02"),
    ...slips(3, "often", "2026-02-03"),
    ...slips(2, "twice"),
    ...slips(1, "once"),
    ...slips(4, undefined),
  ]);
  const found = recurringMistakes(misses, MONDAY).map((mistake) => [
    mistake.mistakeId,
    mistake.misses.length,
  ]);
  expect(found).toEqual([
    ["often", 3],
    ["twice", 2],
  ]);
});
