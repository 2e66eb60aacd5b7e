import fc from "fast-check";

/** Template tag: an arbitrary string with a sample of each interpolated arbitrary filled in. */
export function generateText(strings, ...arbitraries) {
  return fc.tuple(...arbitraries).map((values) => String.raw(strings, ...values));
}

const sign = fc.constantFrom("+", "-");
const small = fc.integer({ min: 1, max: 5 });
const coefficient = fc.constantFrom(2, 3, 4, 6, 8, 9, 12, 18, 50);
const exponent = fc.integer({ min: -3, max: 3 });

const monomial = fc.oneof(
  generateText`${coefficient}`,
  generateText`${coefficient}x^${small}`,
  generateText`${coefficient}x^${small}y^${small}`,
);
const powers = generateText`${sign}${small}x^(${exponent})y^(${exponent})`;
const radical = generateText`${small}sqrt(${monomial})`;
const surd = generateText`${small}${sign}sqrt(${coefficient})`;
const scientific = generateText`(${small}.${small}×10^(${exponent}))`;
const polynomial = fc.oneof(
  generateText`x${sign}${small}`,
  generateText`${small}-x`,
  generateText`${coefficient}x${sign}${coefficient}`,
  generateText`x^2-${fc.constantFrom(1, 4, 9)}`,
  generateText`x^2${sign}${small}x${sign}${coefficient}`,
);
const fraction = generateText`((${polynomial})/(${polynomial}))`;

/** Texts to simplify, by topic. */
export const SIMPLIFY_EXERCISES = {
  exponents: fc.oneof(
    generateText`(${powers})^(${exponent})(${powers})`,
    generateText`(${powers})^(${exponent})/(${powers})^(${exponent})`,
    generateText`((${powers})/(${powers}))^(${exponent})`,
  ),
  polynomials: fc.oneof(
    generateText`(${polynomial})${sign}(${polynomial})`,
    generateText`${monomial}(${polynomial})${sign}(${polynomial})(${polynomial})`,
    generateText`(${polynomial})^2`,
    generateText`(${monomial}${sign}${monomial})/(${monomial})`,
  ),
  roots: fc.oneof(
    generateText`${radical}${sign}${radical}`,
    generateText`(${radical})${fc.constantFrom("", "/")}(${sign}${radical})`,
    generateText`sqrt((${monomial})/(${monomial}))`,
    generateText`(${surd})${fc.constantFrom("", "/")}(${surd})`,
  ),
  "rational expressions": fc.oneof(
    generateText`(x^3${sign}${coefficient}x${sign}${small})÷(${polynomial})`,
    generateText`${fraction}${fc.constantFrom("+", "-", "*", "÷")}${fraction}`,
  ),
  "scientific notation": fc.oneof(
    generateText`${scientific}${fc.constantFrom("", "/", "+")}${scientific}`,
    generateText`${scientific}^${small}`,
  ),
};

const binomial = generateText`(${small}x${sign}${small})`;
const twoVariableBinomial = generateText`(${small}x${sign}${small}y)`;

/** Products whose factors in parentheses are irreducible apart from a constant. */
export const anyFactoredProduct = generateText`${sign}${monomial}${fc.oneof(
  generateText`${binomial}${binomial}`,
  generateText`${binomial}${binomial}${binomial}`,
  generateText`${twoVariableBinomial}${twoVariableBinomial}`,
  generateText`${binomial}(y${sign}${small})`,
  generateText`${binomial}(x^2+${small})`,
  generateText`(x^2+${small})(${small}x^2+${small})`,
)}`;
