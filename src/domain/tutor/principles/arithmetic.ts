import type { Principle } from "./principle";

export const ARITHMETIC_PRINCIPLES: readonly Principle[] = [
  {
    rules: ["add"],
    text: "Picture a number line. Adding a positive number moves you right, and subtracting one moves you left.",
  },
  {
    rules: ["add-negative", "double-negative", "simplify-signs"],
    text: "Think of a negative as a debt. Adding a debt leaves you with less, and taking a debt away leaves you with more.",
  },
  {
    rules: ["cancel-opposites", "drop-zero", "negative-zero"],
    text: "A number and its opposite add up to zero, and adding zero changes nothing.",
  },
  {
    rules: ["multiply", "divide"],
    text: "Multiplying and dividing come before adding and subtracting. Two matching signs give a positive result, and two different signs give a negative one.",
  },
  {
    rules: ["absolute-value", "remove-bars"],
    text: "Absolute value only measures distance from zero. A number and its opposite are the same distance away.",
  },
  {
    rules: ["divide-by-zero"],
    text: "Dividing asks “what times the bottom gives the top?” When the bottom is zero, that question has no single answer.",
  },
  {
    rules: ["add-fractions", "common-denominator"],
    text: "The denominator is the size of the pieces, and the numerator counts them. You can only count pieces together when they are the same size.",
  },
  {
    rules: [
      "reduce",
      "reduce-every-term",
      "reduce-roots",
      "cancel-across",
      "cancel-factors",
      "factor-fraction",
    ],
    text: "A factor on both the top and the bottom is really a multiplication by one, so removing it keeps the value. Only factors cancel, never terms that are added.",
  },
  {
    rules: ["opposite-factors"],
    text: "Reversing a subtraction gives its opposite: $b-a=-(a-b)$. Taking out that minus sign makes the two factors match.",
  },
  {
    rules: ["division-as-fraction"],
    text: "A fraction bar is a division sign: it means the top divided by the bottom.",
  },
  {
    rules: ["multiply-fractions"],
    text: "Each fraction multiplies by its top and divides by its bottom. So the tops multiply together, and so do the bottoms.",
  },
  {
    rules: ["multiply-by-reciprocal"],
    text: "A number times its reciprocal is always one. That is why multiplying by the reciprocal does the same job as dividing.",
  },
  {
    rules: ["fraction-sign", "positive-denominator"],
    text: "A fraction is a division, so one minus sign makes it negative whether the sign is on top, on the bottom or in front.",
  },
  {
    rules: ["mixed-number", "match-number-forms", "percent"],
    text: "Fractions, decimals and percents are different ways to write the same amounts. They are easier to work with in one form.",
  },
  {
    rules: ["work-out", "simplify", "simplify-sides"],
    text: "Replacing a part with something equal to it changes how the line looks, but never what it means.",
  },
  {
    rules: ["compare-sides"],
    text: "A solution is a value that makes the statement true when you put it in.",
  },
  {
    rules: ["substitute"],
    text: "Things that are equal can take each other's place. Wherever a letter stands, you may put what it equals.",
  },
];
