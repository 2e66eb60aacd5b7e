import fc from "fast-check";
import Fraction from "fraction.js";
import { floatValue } from "../../../../test/support/float-value";
import { tryMath } from "../errors";
import { constant } from "../exact/polynomial";
import { parse } from "../syntax/parse";
import { equivalent } from "./equivalence";
import { contains } from "./real-set";
import { solutionSet } from "./solution-set";

test.each([
  ["2x+3=7", "x=2"],
  ["-2x<6", "x>-3"],
  ["1<2x+3<=9", "x>-1 and 3>=x"],
  ["x<1 or x<=4", "x<=4"],
  ["x<1 or x>=1", "all real numbers"],
  ["x<1 and x>5", "no solution"],
  ["x<2 or x>2", "x!=2"],
  ["x^2-2x-1=0", "x=1±sqrt(2)"],
  ["x^2<2", "-sqrt(2)<x<sqrt(2)"],
  ["6x^3-5x^2-2x+1=0", "x=1 or x=1/3 or x=-1/2"],
  ["(3x-1)^3=0", "x=1/3"],
  ["x^4-5x^2+6=0", "x=±sqrt(2) or x=±sqrt(3)"],
  ["x^5=16x", "x=0 or x=±2"],
  ["x^2+1=0", "0=1"],
  ["|2x-1|>=5", "x<=-2 or x>=3"],
  ["|x-1|=2x", "x=1/3"],
  ["|x|+|x-2|=2", "0<=x<=2"],
  ["x/(x-2)=2/(x-2)", "no solution"],
  ["1/x>1", "0<x<1"],
  ["sqrt((x+1)^2)=sqrt(5)", "x=-1±sqrt(5)"],
  ["sqrt(x+2)=x", "x=2"],
  ["2x-3y<6", "y>(2/3)x-2"],
  ["x+y=3, x-y=1", "x=2, y=1"],
  ["x+y=3, x+y=4", "y=2x, y=2x+1"],
])("%s has the solutions of %s", (left, right) => {
  expect(equivalent(parse(left), parse(right))).toBe(true);
});

test.each([
  ["x^2=4", "x=2"],
  ["x<1/3", "x<0.333333333333333333"],
  ["x<=2", "x<2"],
  ["x/x=1", "all real numbers"],
  ["2x-3y<6", "y<(2/3)x-2"],
  ["x+y=3, x-y=1", "x=1, y=2"],
  ["x+y=3, 2x+2y=6", "x=2, y=1"],
])("%s does not have the solutions of %s", (left, right) => {
  expect(equivalent(parse(left), parse(right))).toBe(false);
});

test("declines what it cannot solve exactly", () => {
  expect(tryMath(() => solutionSet(parse("x^3=2"), "x")).fault).toBe("unsupported");
});

test("a set holds just the numbers that make its statement true", () => {
  const small = fc.integer({ min: -6, max: 6 });
  const COMPARE = { "<": (a, b) => a < b, ">=": (a, b) => a >= b, "=": (a, b) => a === b };
  fc.assert(
    fc.property(small, small, small, small, fc.constantFrom("<", ">=", "="), (a, b, c, d, sign) => {
      const statement = parse(`(${a})x^2+|x+(${b})|${sign}(${c})x+(${d})`);
      const set = solutionSet(statement, "x");
      for (let x = -8; x <= 8; x += 0.5) {
        const isTrue = COMPARE[sign](...statement.sides.map((side) => floatValue(side, { x })));
        expect(contains(set, constant(new Fraction(x)))).toBe(isTrue);
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});
