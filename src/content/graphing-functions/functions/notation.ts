import { range } from "es-toolkit";
import type { Point } from "../../../domain/models/figure";
import { shuffledChoices } from "../../authoring/choices";
import { inline, math } from "../../authoring/math";
import { buildPlane, buildPointTable, formatPoint } from "../../authoring/plane";
import { step, workedSteps } from "../../authoring/steps";
import type { Draft, Template } from "../../authoring/types";

const IS_FUNCTION = "Yes. Each input has exactly one output.";
const IS_NOT_FUNCTION = "No. One input has two outputs.";
const OUTPUT_DISTRACTORS = ["No. Two inputs share an output.", "Yes. No output is repeated."];

function formatValueProblem(definition: string, call: string): string {
  return `${definition}, find ${call}`;
}

function buildValueTask(
  name: string,
  rule: string,
  input: number,
): Pick<Draft, "stem" | "problem"> {
  const definition = `${name}(x)=${rule}`;
  const call = `${name}(${input})`;
  return {
    stem: `Find $${call}$. Enter a number.\n$${definition}$`,
    problem: formatValueProblem(definition, call),
  };
}

const functionOrNot: Template = {
  name: "function-or-not",
  difficulty: 1,
  form: "choice",
  suits: ["chapterTest"],
  make(random) {
    const isFunction = random.coin();
    const [x1 = 0, x2 = 0, x3 = 0, x4 = 0] = random.shuffle(range(-5, 6));
    const [y1 = 0, y2 = 0, y3 = 0, y4 = 0] = random.shuffle(range(-5, 6));
    const repeat: Point = isFunction ? [x4, y1] : [x1, y4];
    const points = random.shuffle<Point>([[x1, y1], [x2, y2], [x3, y3], repeat]);
    const answer = isFunction ? IS_FUNCTION : IS_NOT_FUNCTION;
    return {
      stem: "The inputs are $x$ and the outputs are $y$. Is this relation a function?",
      figure: random.coin() ? buildPointTable(points) : buildPlane([], points),
      ...shuffledChoices(random, answer, [IS_FUNCTION, IS_NOT_FUNCTION, ...OUTPUT_DISTRACTORS]),
      hints: [
        `If the input is $${x1}$, can you be sure what the output is? Ask that for each input.`,
        `Compare $${formatPoint([x1, y1])}$ with $${formatPoint(repeat)}$. Is it the input or the output that repeats?`,
      ],
      steps: [
        isFunction
          ? `No input appears twice. The inputs $${x1}$ and $${x4}$ share the output $${y1}$, and a function allows that.`
          : `The input $${x1}$ has two outputs, $${y1}$ and $${y4}$. A function allows only one.`,
      ],
    };
  },
};

const evaluate: Template = {
  name: "evaluate",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  make(random) {
    const name = random.pick(["f", "g", "h"]);
    const a = random.signed(2, 6);
    const b = random.signed(1, 10);
    const input = random.int(-5, 8);
    return {
      ...buildValueTask(name, math`${a}x + ${b}`, input),
      answer: a * input + b,
      hints: [
        `$${name}(${input})$ means the output when $x$ is $${input}$.`,
        `Put $${input}$ in place of $x$, then multiply first: ${inline`${a}(${input}) + ${b}`}.`,
      ],
    };
  },
};

const evaluateQuadratic: Template = {
  name: "evaluate-quadratic",
  difficulty: 2,
  form: "number",
  suits: ["placement", "chapterTest"],
  make(random) {
    const name = random.pick(["f", "g", "h"]);
    const a = random.pick([1, 1, 2, -1]);
    const b = random.signed(2, 6);
    const c = random.int(-6, 6);
    const input = random.pick([-5, -4, -3, -2, -1, 3, 4]);
    return {
      ...buildValueTask(name, math`${a}x^2 + ${b}x + ${c}`, input),
      answer: a * input ** 2 + b * input + c,
      hints: [
        `Put $${input}$ in place of both $x$’s, with parentheses around it.`,
        `Square first: work out $(${input})^2$. Then multiply, and add or subtract last.`,
      ],
    };
  },
};

const solveForInput: Template = {
  name: "solve-for-input",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["output-used-as-input"],
  make(random) {
    const a = random.signed(2, 7);
    const b = random.signed(1, 12);
    const input = random.signed(1, 9);
    const rule = math`${a}x + ${b}`;
    const output = a * input + b;
    return {
      stem: `For what value of $x$ is $f(x)=${output}$? Enter a number.\n$f(x)=${rule}$`,
      problem: `f(x)=${rule}, f(x)=${output}, find x`,
      answer: input,
      predictedAnswers: [["output-used-as-input", `${a * output + b}`]],
      hints: [
        `Here $${output}$ is the output. You are looking for the input.`,
        `Set the rule equal to the output, and solve $${rule}=${output}$.`,
      ],
      steps: [
        step(`The output is $${output}$, so set the rule equal to it.`, `${rule}=${output}`),
        ...workedSteps(`Solve: ${rule}=${output}`),
      ],
    };
  },
};

const piecewise: Template = {
  name: "piecewise",
  difficulty: 3,
  form: "number",
  suits: ["placement", "chapterTest"],
  make(random) {
    const boundary = random.int(-3, 4);
    const input = boundary + random.pick([-3, -2, -1, 0, 0, 0, 1, 2, 3]);
    const a = random.signed(2, 5);
    const b = random.signed(1, 9);
    // The excluded constant would give both pieces the same output at `input`.
    const c = random.intExcept(-9, 9, a * input + b - input ** 2);
    const leftHasBoundary = random.coin();
    const left = {
      rule: math`${a}x + ${b}`,
      condition: `x${leftHasBoundary ? "<=" : "<"}${boundary}`,
      output: a * input + b,
    };
    const right = {
      rule: math`x^2 + ${c}`,
      condition: `x${leftHasBoundary ? ">" : ">="}${boundary}`,
      output: input ** 2 + c,
    };
    const piece = input < boundary || (input === boundary && leftHasBoundary) ? left : right;
    const cases = [left, right].map(({ rule, condition }) => `${rule} "if" ${condition}`);
    const definition = `f(x)=${piece.rule}`;
    return {
      stem: `Find $f(${input})$ for this piecewise function. Enter a number.\n$f(x)={${cases.join("; ")}}$`,
      answer: piece.output,
      hints: [
        `When $x$ is $${input}$, which is true: $${left.condition}$ or $${right.condition}$?`,
        `Use only the rule for $${piece.condition}$. Put $${input}$ in place of $x$.`,
      ],
      steps: [
        step(`The input $${input}$ fits $${piece.condition}$, so use that rule.`, definition),
        ...workedSteps(formatValueProblem(definition, `f(${input})`)),
      ],
    };
  },
};

export const notationTemplates = [
  functionOrNot,
  evaluate,
  evaluateQuadratic,
  solveForInput,
  piecewise,
];
