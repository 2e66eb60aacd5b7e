import type { PlaneFigure, Point } from "../../../domain/models/figure";
import type { Random } from "../../../domain/random";
import { shuffledChoices } from "../../authoring/choices";
import { inline, math } from "../../authoring/math";
import {
  describeHorizontalMove,
  describeVerticalMove,
  formatPoint,
  isOnPlane,
  pickPoint,
} from "../../authoring/plane";
import { predictSwappedPoint } from "../../authoring/predictions";
import { step } from "../../authoring/steps";
import type { Template } from "../../authoring/types";
import { formatFactors, pickIntegerPair } from "../polynomials";
import { buildParabolaPlane, formatVertexForm } from "./parabolas";

interface FactoredParabola {
  readonly a: number;
  readonly zeros: readonly [left: number, right: number];
  readonly figure: PlaneFigure;
}

/** A parabola with two marked integer zeros, whose vertex is on the plane and clear of the axis. */
function pickFactoredParabola(random: Random, stretches: readonly number[]): FactoredParabola {
  const { a, p, q, vertex } = random.until(
    () => {
      const [p, q] = pickIntegerPair(random, 5);
      const a = random.sign() * random.pick(stretches);
      const vertex: Point = [(p + q) / 2, (-a * (p - q) ** 2) / 4];
      return { a, p, q, vertex };
    },
    (candidate) => isOnPlane(candidate.vertex) && Math.abs(candidate.vertex[1]) >= 1,
  );
  const zeros = [Math.min(p, q), Math.max(p, q)] as const;
  return {
    a,
    zeros,
    figure: buildParabolaPlane(
      a,
      vertex,
      zeros.map((x) => [x, 0]),
    ),
  };
}

const readVertex: Template = {
  name: "read-vertex",
  difficulty: 1,
  form: "pair",
  suits: ["timed"],
  mistakes: ["coordinates-swapped"],
  make(random) {
    const [h, k] = pickPoint(random, 4);
    const a = (Math.abs(k) > 2 ? -Math.sign(k) : random.sign()) * random.int(1, 2);
    const extreme = a > 0 ? "lowest" : "highest";
    return {
      stem: "What is the vertex of this parabola? Enter a pair $(x, y)$.",
      figure: buildParabolaPlane(a, [h, k]),
      answer: formatPoint([h, k]),
      predictedAnswers: predictSwappedPoint([h, k]),
      hints: [
        `This parabola opens ${a > 0 ? "up" : "down"}, so its vertex is its ${extreme} point.`,
        `From the origin, count ${h > 0 ? "right" : "left"} for $x$. Then count ${k > 0 ? "up" : "down"} to that point for $y$.`,
      ],
      steps: [
        `The vertex is the ${extreme} point. From the origin, it is ${describeHorizontalMove(h)} and ${describeVerticalMove(k)}.`,
        step("Write $x$ first, then $y$.", formatPoint([h, k])),
      ],
    };
  },
};

const readZeros: Template = {
  name: "read-zeros",
  difficulty: 1,
  form: "roots",
  suits: ["timed", "chapterTest"],
  make(random) {
    const {
      zeros: [p, q],
      figure,
    } = pickFactoredParabola(random, [0.5, 1, 2]);
    return {
      stem: "What are the zeros of this function? Enter both $x$-values, with a comma between them.",
      figure,
      answer: `${p}, ${q}`,
      hints: [
        "A zero is an $x$-value that makes $y$ equal $0$. Which axis are those points on?",
        `Find where the curve crosses the $x$-axis. The first crossing is ${p > 0 ? "right" : "left"} of the origin.`,
      ],
      steps: [
        `The curve crosses the $x$-axis at $${formatPoint([p, 0])}$ and $${formatPoint([q, 0])}$.`,
        step("The zeros are the $x$-values of those points.", `x=${p} or x=${q}`),
      ],
    };
  },
};

const matchFactoredForm: Template = {
  name: "match-factored-form",
  difficulty: 2,
  form: "choice",
  mistakes: ["root-sign-copied"],
  make(random) {
    const {
      a,
      zeros: [p, q],
      figure,
    } = pickFactoredParabola(random, [1]);
    const formatChoice = (leading: number, sign: number): string =>
      inline`y = ${leading}(x - ${sign * p})(x - ${sign * q})`;
    return {
      stem: "Which equation has this graph?",
      figure,
      ...shuffledChoices(random, formatChoice(a, 1), [
        formatChoice(a, -1),
        formatChoice(-a, 1),
        formatChoice(-a, -1),
      ]),
      predictedAnswers: [["root-sign-copied", formatChoice(a, -1)]],
      hints: [
        `The curve crosses the $x$-axis at $${p}$ and $${q}$. Each of those makes one factor $0$.`,
        `Which factor is $0$ when $x=${p}$? Then check whether the parabola opens up or down.`,
      ],
      steps: [
        step(
          `The zeros are $${p}$ and $${q}$. Subtract each from $x$ to get a factor.`,
          formatFactors([1, -p], [1, -q]),
        ),
        a > 0
          ? "The parabola opens up, so there is no minus in front."
          : "The parabola opens down, so there is a minus in front.",
      ],
    };
  },
};

const equationFromGraph: Template = {
  name: "equation-from-graph",
  difficulty: 2,
  form: "vertex",
  suits: ["chapterTest"],
  mistakes: ["vertex-sign"],
  make(random) {
    const [h, k] = pickPoint(random, 4);
    const a = (Math.abs(k) > 1 ? -Math.sign(k) : random.sign()) * random.int(1, 3);
    const neighbor: Point = [h + 1, k + a];
    const partialForm = math`y = a(x - ${h})^2 + ${k}`;
    return {
      stem: "Write the equation of this parabola in vertex form, $y=a(x-h)^2+k$.",
      figure: buildParabolaPlane(a, [h, k], [[h, k], neighbor]),
      answer: formatVertexForm(a, [h, k]),
      predictedAnswers: [["vertex-sign", formatVertexForm(a, [-h, k])]],
      hints: [
        `The ${a > 0 ? "lowest" : "highest"} point gives $h$ and $k$. The other dot helps you find $a$.`,
        `The vertex gives $${partialForm}$. For $a$, see how far $y$ changes one step to the right of it.`,
      ],
      steps: [
        step(`The vertex is $${formatPoint([h, k])}$. Put it in for $h$ and $k$.`, partialForm),
        step(
          `One step right of the vertex, the squared part is $1$, so $y$ changes by $a$. The curve goes ${describeVerticalMove(a)}, to $${formatPoint(neighbor)}$.`,
          `a=${a}`,
        ),
        step("Put that in for $a$.", formatVertexForm(a, [h, k])),
      ],
    };
  },
};

export const graphTemplates = [readVertex, readZeros, matchFactoredForm, equationFromGraph];
