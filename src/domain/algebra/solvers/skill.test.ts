import { readProblem } from "../reading/read-problem";
import { getProblemSkill } from "./skill";

test.each([
  ["5+2(1-4)^2", "number-operations"],
  ["2(x+1)+3x", "expressions"],
  ["sqrt(72)", "real-numbers"],
  ["x^3*x^4", "exponent-rules"],
  ["(x+1)(x-2)", "polynomial-operations"],
  ["2x+3=7", "two-step-equations"],
  ["3(x-2)=x", "multi-step-equations"],
  ["x/4=3/8", "formulas-proportions"],
  ["2x+3<7", "linear-inequalities"],
  ["|x-1|=3", "compound-inequalities"],
  ["x^2=9", "solving-quadratics"],
  ["x+y=5, x-y=1", "systems-elimination"],
  ["y=2x, x+y=6", "systems-substitution"],
  ["graph y=2x+1", "graphing-lines"],
  ["graph y<2x+1", "inequality-systems"],
  ["graph y=x^2", "quadratic-graphs"],
  ["next term of 2, 4, 8", "exponential-models"],
  ["x/0=1", "number-operations"],
])("%s belongs to %s", (text, skillId) => {
  expect(getProblemSkill(readProblem(text).value)).toBe(skillId);
});
