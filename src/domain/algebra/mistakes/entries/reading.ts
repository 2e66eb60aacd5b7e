import type { MistakeEntry } from "./entry";

/** Mistakes in reading a figure or a story. They have no rule: templates predict their answers. */
export const READING_MISTAKES = {
  "subtraction-order": {
    skillId: "expressions",
    title: "Subtracting in the wrong order",
    cause: "The two parts of the subtraction changed places.",
    advice: "Write what you start with first, and what is taken away second.",
  },
  "group-not-multiplied": {
    skillId: "expressions",
    title: "Leaving out the parentheses",
    cause: "Only the first part of the sum was multiplied.",
    advice: "To multiply a whole sum, put it in parentheses.",
  },
  "boundary-misread": {
    skillId: "linear-inequalities",
    title: "Is the boundary included?",
    cause: "The boundary is in the right place, but the “or equal” part is wrong.",
    advice: "A filled dot, a solid line, “at least” and “at most” all include the boundary.",
  },
  "direction-misread": {
    skillId: "linear-inequalities",
    title: "The wrong side of the boundary",
    cause: "The boundary is right, but this answer describes its other side.",
    advice: "Pick a value that should work, and test it in your answer.",
  },
  "budget-rounded-up": {
    skillId: "linear-inequalities",
    title: "Rounding up past the limit",
    cause: "The result was rounded up, which goes over the budget.",
    advice: "When you can’t spend more than a limit, round down.",
  },
  "domain-range-swapped": {
    skillId: "functions",
    title: "Domain and range swapped",
    cause: "The inputs and the outputs changed places.",
    advice: "The domain holds the $x$ values, and the range holds the $y$ values.",
  },
  "output-used-as-input": {
    skillId: "functions",
    title: "Using the output as the input",
    cause: "The given number was put in for $x$, but it is the output.",
    advice: "Set the rule equal to the output, then solve for $x$.",
  },
  "slope-sign": {
    skillId: "slope",
    title: "The sign of the slope",
    cause: "The slope has the right size but the wrong sign.",
    advice: "From left to right, going up is positive and going down is negative.",
  },
  "slope-rise-only": {
    skillId: "slope",
    title: "Rise without the run",
    cause: "The change in the output was not divided by the change in the input.",
    advice: "A rate is the change for one unit, so divide the rise by the run.",
  },
  "horizontal-vertical-swapped": {
    skillId: "graphing-lines",
    title: "Horizontal and vertical swapped",
    cause: "A horizontal line and a vertical line were mixed up.",
    advice:
      "A horizontal line keeps $y$ the same and has zero slope. A vertical line keeps $x$ the same, and its slope is undefined.",
  },
  "sequence-extra-step": {
    skillId: "writing-lines",
    title: "One step too many in a sequence",
    cause: "This goes one step too far along the sequence.",
    advice: "The first term takes no steps, so term $n$ takes $n-1$ of them.",
  },
  "scientific-exponent-sign": {
    skillId: "exponent-rules",
    title: "The sign of the power of ten",
    cause: "The exponent has the right size but the wrong sign.",
    advice: "Large numbers have positive exponents, and numbers less than one have negative ones.",
  },
  "start-rate-swapped": {
    skillId: "linear-word-problems",
    title: "Starting amount and rate swapped",
    cause: "The starting amount and the rate changed places.",
    advice: "The amount that repeats multiplies $x$. The amount that counts once stands alone.",
  },
  "percent-as-factor": {
    skillId: "exponential-models",
    title: "The percent used as the factor",
    cause: "The percent of change was used as the factor by itself.",
    advice: "Start from the whole: the factor is $1+r$ for growth and $1-r$ for decay.",
  },
  "median-unsorted": {
    skillId: "data-problems",
    title: "The middle of an unsorted list",
    cause: "The middle was found before the numbers were put in order.",
    advice: "Sort the numbers from least to greatest, then find the middle.",
  },
} satisfies Record<string, MistakeEntry>;
