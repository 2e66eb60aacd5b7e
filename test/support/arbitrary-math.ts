import fc from "fast-check";
import Fraction from "fraction.js";
import * as build from "../../src/domain/algebra/syntax/build";

const several = (item) => fc.array(item, { minLength: 2, maxLength: 3 });

/** Any small expression tree, however oddly nested. */
export const { anyExpression } = fc.letrec((tie) => {
  const part = tie("anyExpression");
  return {
    anyExpression: fc.oneof(
      { maxDepth: 4, depthSize: "small" },
      fc.oneof(
        fc.nat(12).map((whole) => build.rational(whole)),
        fc.nat(300).map((hundredths) => build.decimal(new Fraction(hundredths, 100))),
        fc.constantFrom("x", "y", "f", "h", "P").map(build.variable),
      ),
      several(part).map(build.sum),
      fc
        .tuple(several(part), fc.constantFrom("implicit", "dot", "cross"))
        .map(([factors, style]) => build.product(factors, style)),
      fc
        .tuple(part, part, fc.constantFrom("bar", "obelus"))
        .map(([top, bottom, style]) => build.quotient(top, bottom, style)),
      fc
        .tuple(part, fc.integer({ min: -2, max: 3 }))
        .map(([base, exponent]) => build.power(base, build.rational(exponent))),
      part.map(build.negation),
      fc.nat(50).map((whole) => build.root(build.rational(whole))),
    ),
  };
});
