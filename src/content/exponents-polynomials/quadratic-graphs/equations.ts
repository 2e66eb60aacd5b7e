import { inline } from "../../authoring/math";
import { formatPoint, pickPoint } from "../../authoring/plane";
import { predictComparatorMistakes } from "../../authoring/predictions";
import { step } from "../../authoring/steps";
import { task } from "../../authoring/tasks";
import type { Draft, Template } from "../../authoring/types";
import { formatStandardForm, formatVertexForm } from "./parabolas";

function buildVertexTask(equation: string): Pick<Draft, "stem" | "problem"> {
  return task(
    "Find the vertex of this parabola. Enter a pair $(x, y)$.",
    "Find the vertex",
    equation,
  );
}

const vertexFromForm: Template = {
  name: "vertex-from-form",
  difficulty: 1,
  form: "pair",
  suits: ["timed"],
  mistakes: ["vertex-sign"],
  make(random) {
    const [h, k] = pickPoint(random, 9);
    return {
      ...buildVertexTask(formatVertexForm(random.signed(1, 4), [h, k])),
      answer: formatPoint([h, k]),
      hints: [
        `The vertex is where the squared part is $0$. What value of $x$ makes ${inline`x - ${h}`} zero?`,
        "Match it to $y=a(x-h)^2+k$. The number inside changes sign, and the number at the end does not.",
      ],
    };
  },
};

const axisOfSymmetry: Template = {
  name: "axis-of-symmetry",
  difficulty: 2,
  form: "isolated",
  mistakes: ["vertex-sign"],
  make(random) {
    const [a, vertex] = [random.signed(1, 3), pickPoint(random)];
    const b = -2 * a * vertex[0];
    return {
      ...task(
        "Find the axis of symmetry. Write it as an equation for $x$.",
        "Find the axis of symmetry",
        formatStandardForm(a, vertex),
      ),
      answer: `x=${vertex[0]}`,
      hints: [
        `The axis is the vertical line through the vertex. It depends only on the numbers in ${inline`${a}x^2 + ${b}x`}.`,
        `Put $a=${a}$ and $b=${b}$ into $x=(-b)/(2a)$.`,
      ],
    };
  },
};

const vertexFromStandard: Template = {
  name: "vertex-from-standard",
  difficulty: 2,
  form: "pair",
  suits: ["chapterTest"],
  mistakes: ["vertex-sign"],
  make(random) {
    const [a, vertex] = [random.pick([1, 1, -1, 2, -2, 3]), pickPoint(random, 4)];
    return {
      ...buildVertexTask(formatStandardForm(a, vertex)),
      answer: formatPoint(vertex),
      hints: [
        `The vertex is on the axis of symmetry. Here $a=${a}$ and $b=${-2 * a * vertex[0]}$.`,
        "Work out $x=(-b)/(2a)$. Then put that $x$ into the equation to get $y$.",
      ],
    };
  },
};

const parabolaRange: Template = {
  name: "range",
  difficulty: 2,
  form: "interval",
  suits: ["chapterTest"],
  mistakes: ["boundary-misread", "direction-misread"],
  make(random) {
    const [a, vertex] = [random.signed(1, 4), pickPoint(random, 9)];
    const answer = `y${a > 0 ? ">=" : "<="}${vertex[1]}`;
    return {
      stem: `What is the range of this function? Write an inequality using $y$.\n$${formatVertexForm(a, vertex)}$`,
      answer,
      predictedAnswers: predictComparatorMistakes(answer),
      hints: [
        `The range is every height that the graph reaches. With $a=${a}$, does it open up or down?`,
        `The vertex is $${formatPoint(vertex)}$. Decide whether that is the lowest point or the highest.`,
      ],
      steps: [
        step("Read the vertex from the equation.", formatPoint(vertex)),
        `Here $a=${a}$, so the parabola opens ${a > 0 ? "up and the vertex is its lowest" : "down and the vertex is its highest"} point.`,
        step(`So $y$ can be $${vertex[1]}$ or anything ${a > 0 ? "above" : "below"} it.`, answer),
      ],
    };
  },
};

const toVertexForm: Template = {
  name: "to-vertex-form",
  difficulty: 3,
  form: "vertex",
  suits: ["chapterTest"],
  mistakes: ["complete-square-one-side", "vertex-sign"],
  make(random) {
    const a = random.pick([1, 1, 1, 2, 3]);
    const vertex = pickPoint(random, a === 1 ? 7 : 4);
    const b = -2 * a * vertex[0];
    return {
      ...task(
        "Write this equation in vertex form, $y=a(x-h)^2+k$.",
        "Write in vertex form",
        formatStandardForm(a, vertex),
      ),
      answer: formatVertexForm(a, vertex),
      hints: [
        `Complete the square on ${inline`${a}x^2 + ${b}x`}. Whatever you add, you must also take away.`,
        a === 1
          ? `Half of $${b}$ is $${b / 2}$. Add its square to make a perfect square, and subtract it at the end.`
          : `Factor $${a}$ out of the $x$ terms first: ${inline`${a}(x^2 + ${b / a}x)`}.`,
      ],
    };
  },
};

export const equationTemplates = [
  vertexFromForm,
  axisOfSymmetry,
  vertexFromStandard,
  parabolaRange,
  toVertexForm,
];
