import { makeQuestion } from "../../content/catalog";
import { findLikelyMistake } from "./likely-mistake";

const SEED = 901;
const EQUATION = { form: "number", problem: "Solve: 3(x-2)=12", answer: "6" };

const findMistakeId = (question, answer, workLines) =>
  findLikelyMistake(question, { answer, correct: false }, workLines)?.id;

test("a named mistake has its title", () => {
  const mistake = findLikelyMistake(EQUATION, { answer: "14/3", correct: false });
  expect(mistake.title).toBe("Distributing to one term");
});

test("uses the work when the answer alone shows no mistake", () => {
  expect(findMistakeId(EQUATION, "987", ["3x-2=12"])).toBe("distribute-first-term-only");
});

// prettier-ignore
test.each([
  ["expressions.words", "13-5x", "5x-13", "subtraction-order"],
  ["expressions.cost-expression", "15x+9", "15+9x", "start-rate-swapped"],
  ["two-step-equations.bill-story", "4", "5.2 nights", "move-term-keep-sign"],
  ["two-step-equations.next-step", "$6x=42$", "$6x=54$", "move-term-keep-sign"],
  ["two-step-equations.next-step", "$6x=42$", "$x+6=8$", "divide-some-terms"],
  ["linear-inequalities.read-number-line", "x<-8", "-8≥x", "boundary-misread"],
  ["linear-inequalities.translate-limit", "x>=13", "x≤13", "direction-misread"],
  ["linear-inequalities.budget-story", "4", "5", "budget-rounded-up"],
  ["compound-inequalities.read-graph", "4<x<=6", "4≤x≤6", "boundary-misread"],
  ["functions.solve-for-input", "-9", "-209", "output-used-as-input"],
  ["functions.graph-range", "-2<=y<=4", "-4≤x≤4", "domain-range-swapped"],
  ["slope.rise-and-run", "-5/3", "-0.6", "slope-run-over-rise"],
  ["slope.rise-and-run", "-5/3", "10/6", "slope-sign"],
  ["slope.rise-and-run", "-5/3", "7", undefined],
  ["slope.table-rate", "-2", "-4", "slope-rise-only"],
  ["slope.zero-or-undefined", "0", "Undefined", "horizontal-vertical-swapped"],
  ["writing-lines.from-graph", "y=-2x+1", "y=x-2", "slope-intercept-swapped"],
  ["writing-lines.from-table", "y=-2x+7", "y=-2x+5", "point-as-intercept"],
  ["writing-lines.sequence-rule", "-5n+21", "16-5n", "sequence-extra-step"],
  ["systems-substitution.known-value", "(-5, 3)", "3,-5", "coordinates-swapped"],
  ["exponent-rules.same-base", "$4^11$", "$4^24$", "product-multiplies-exponents"],
  ["exponent-rules.same-base", "$4^11$", "$16^24$", undefined],
  ["exponent-rules.write-scientific", "9.4×10^(-5)", "9.4e5", "scientific-exponent-sign"],
  ["exponential-models.write-model", "y=7000(1.06)^x", "y=7000(.06)^x", "percent-as-factor"],
  ["data-problems.list-median", "22", "14", "median-unsorted"],
])("%s with the key %s names %s as %s", (templateId, key, typed, expected) => {
  const question = makeQuestion(templateId, SEED);
  expect([question.answer, findMistakeId(question, typed)]).toEqual([key, expected]);
});
