import fc from "fast-check";
import { trySolveText } from "../../../../test/support/solution-steps";

const SAMPLING = { seed: 13, numRuns: 1500 };
const MAX_TEXT_LENGTH = 1000;

const token = fc.constantFrom(
  ..."solve factor graph slope line vertex next term for when and or is a I the 10th".split(" "),
  ..."x y 0 2 1/2 0.5 2x y=x x=2 f(x) (1,2) 1,2,3 x^2 + - * / ^ = < >= ( ) { } | √ ² % ±".split(
    " ",
  ),
  ..."\\frac \\sqrt $ ** , . : ? ... \n _ # ' 😀".split(" "),
  " ",
);

function expectOutcome(text) {
  const outcome = trySolveText(text);
  expect(outcome.ok ? outcome.value.answer : outcome.message).toBeTruthy();
}

test("any Unicode text gives a solution or a message", () => {
  fc.assert(fc.property(fc.string({ unit: "binary" }), expectOutcome), SAMPLING);
});

test("any mix of instructions and math gives a solution or a message", () => {
  const text = fc
    .tuple(fc.array(token, { maxLength: 8 }), fc.constantFrom("", " "))
    .map(([tokens, separator]) => tokens.join(separator));
  fc.assert(fc.property(text, expectOutcome), SAMPLING);
});

test("a pattern repeated up to the length limit gives a solution or a message", () => {
  const text = fc
    .array(token, { minLength: 1, maxLength: 3 })
    .map((tokens) => "".padEnd(MAX_TEXT_LENGTH, tokens.join("")));
  fc.assert(fc.property(text, expectOutcome), { ...SAMPLING, numRuns: 100 });
});
