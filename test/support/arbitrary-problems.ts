import fc from "fast-check";
import { generateText } from "./arbitrary-exercises";

const sign = fc.constantFrom("+", "-");
const lead = fc.constantFrom("", "", "-");
const positive = fc.integer({ min: 1, max: 9 });
const integer = fc.integer({ min: -6, max: 6 });
const fraction = generateText`${positive}/${fc.integer({ min: 2, max: 6 })}`;
const decimal = generateText`${fc.nat(2)}.${positive}`;
const constant = fc.oneof(fc.nat(12), positive, positive, fraction, decimal);
const factor = fc.constantFrom("", "", 2, 3, 4, 6);
const coefficient = fc.oneof(factor, factor, positive, generateText`(${fraction})`, decimal);
const comparator = fc.constantFrom("<", "<=", ">", ">=");
const anyComparator = fc.oneof(fc.constant("="), comparator);

const number = generateText`${lead}${constant}`;
const binomial = generateText`${lead}${factor}x${sign}${positive}`;
const linear = fc.oneof(
  generateText`${lead}${coefficient}x`,
  generateText`${lead}${coefficient}x${sign}${constant}`,
  generateText`${number}${sign}${coefficient}x`,
  generateText`${lead}${coefficient}(${binomial})${sign}${fc.oneof(constant, binomial)}`,
  generateText`(${binomial})/${positive}${sign}x/(${lead}${positive})`,
  generateText`${lead}(${binomial})/(${lead}${positive})`,
);
const side = fc.oneof(linear, number);
const absolute = generateText`${lead}${coefficient}|${binomial}|${sign}${constant}`;
const quadratic = fc.oneof(
  generateText`${lead}${coefficient}x^2${sign}${coefficient}x${sign}${constant}`,
  generateText`${lead}${factor}x^2${sign}${positive}${fc.constantFrom("", "x")}`,
  generateText`${lead}${factor}(x${sign}${positive})^2${sign}${positive}`,
  generateText`${lead}${factor}(${binomial})(${binomial})`,
);
const quadraticMethod = fc.constantFrom(
  "",
  "by factoring",
  "by square roots",
  "by completing the square",
  "by the quadratic formula",
);
const point = generateText`(${integer}, ${fc.oneof(integer, integer, number)})`;
const slantedLine = fc.oneof(
  generateText`${lead}${coefficient}x${sign}${coefficient}y=${number}`,
  generateText`${lead}${factor}x${sign}${factor}y=${integer}`,
  generateText`y=${lead}${coefficient}x${sign}${constant}`,
  generateText`${binomial}=${factor}(y${sign}${positive})`,
);
const line = fc.oneof(
  { arbitrary: slantedLine, weight: 5 },
  generateText`${factor}${fc.constantFrom("x", "y")}=${lead}${positive}`,
);
const lineForm = fc.constantFrom("slope-intercept", "point-slope", "standard");
const curve = generateText`y=${fc.oneof(quadratic, absolute)}`;
const sequence = fc
  .tuple(positive, fc.constantFrom(-3, -2, 0.5, 2, 3, 5), fc.boolean())
  .map(([first, change, isArithmetic]) =>
    [0, 1, 2]
      .map((index) => (isArithmetic ? first + change * index : first * change ** index))
      .join(", "),
  );

/** Equations and inequalities in x whose every step is an equivalence. */
export const EQUIVALENCE_PROBLEMS = {
  linear: generateText`Solve ${linear}${anyComparator}${side}`,
  "linear, reversed": generateText`Solve ${number}${anyComparator}${linear}`,
  chain: generateText`Solve ${number}${comparator}${linear}${comparator}${side}`,
  compound: generateText`Solve ${linear}${comparator}${side} ${fc.constantFrom("and", "or")} ${linear}${comparator}${number}`,
  "absolute value": generateText`Solve ${absolute}${anyComparator}${number}`,
  quadratic: generateText`Solve ${quadratic}=${fc.oneof(fc.constant(0), side)} ${quadraticMethod}`,
};

/** Equations in x whose steps can introduce extraneous solutions. */
export const EXTRANEOUS_PROBLEMS = {
  "absolute value with a variable bound": generateText`Solve |${binomial}|${anyComparator}${binomial}`,
  radical: generateText`Solve sqrt(${binomial})${sign}${positive}=${fc.oneof(integer, binomial)}`,
  fractional: generateText`Solve (${fc.oneof(binomial, positive)})/(${binomial})=${positive}/(${factor}x)`,
};

export const TWO_VARIABLE_PROBLEMS = {
  system: generateText`Solve ${slantedLine} and ${line} ${fc.constantFrom("", "by substitution", "by elimination")}`,
  "linear-quadratic system": generateText`Solve y=${quadratic} and y=${binomial}`,
  literal: generateText`Solve for x: ${fc.oneof(
    slantedLine,
    generateText`y=${lead}${coefficient}z(${binomial})`,
    generateText`${coefficient}xz${sign}${factor}y=${binomial}`,
    generateText`y=(${binomial})/(${factor}z)`,
  )}`,
  "line through points": generateText`Write the line through ${point} and (7, ${integer}) in ${lineForm} form`,
  "line with a slope": generateText`Write the line with slope ${number} through ${point} in ${lineForm} form`,
  "related line": generateText`Write the line ${fc.constantFrom("parallel", "perpendicular")} to ${line} through ${point} in ${lineForm} form`,
  slope: generateText`Find the slope ${fc.constantFrom("", "and y-intercept")} of ${slantedLine}`,
  intercepts: generateText`Find the intercepts of ${fc.oneof(line, curve)}`,
  graph: generateText`Graph ${fc.oneof(line, curve, generateText`${binomial}${comparator}${lead}${factor}y`)}`,
  vertex: generateText`Find the vertex of ${curve}`,
  "vertex form": generateText`Write y=${quadratic} in vertex form`,
  "parabola features": generateText`Find the ${fc.constantFrom("zeros", "discriminant", "axis of symmetry")} of y=${quadratic}`,
};

export const ALL_PROBLEMS = {
  ...EQUIVALENCE_PROBLEMS,
  ...EXTRANEOUS_PROBLEMS,
  ...TWO_VARIABLE_PROBLEMS,
  expression: generateText`${fc.constantFrom("Simplify", "Factor")} ${quadratic}+2x^2+x^2`,
  evaluation: generateText`Evaluate ${quadratic} when x=${number}`,
  "function value": generateText`f(x)=${fc.oneof(linear, quadratic)}, find f(${number})`,
  "slope between points": generateText`Find the slope through ${point} and (7, ${integer})`,
  "solution count": generateText`How many solutions does ${fc.oneof(linear, quadratic)}=${side} have?`,
  "related slope": generateText`Find the slope of a line ${fc.constantFrom("parallel", "perpendicular")} to ${line}`,
  "common factor": generateText`Find the ${fc.constantFrom("GCF", "LCM")} of ${positive}x^2y and ${positive}x`,
  degree: generateText`Find the degree of ${quadratic}+x^3`,
  "standard form": generateText`Write ${quadratic}+x^3 in standard form`,
  verification: generateText`Is ${point} a solution of ${slantedLine}?`,
  sequence: generateText`Find the ${fc.constantFrom("next term", "next 3 terms", "12th term", "nth term")} of ${sequence}`,
};
