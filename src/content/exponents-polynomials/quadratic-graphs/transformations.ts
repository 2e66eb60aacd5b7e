import { shuffledChoices } from "../../authoring/choices";
import { fraction, inline, written } from "../../authoring/math";
import { properFraction } from "../../authoring/numbers";
import {
  describeHorizontalMove,
  describeVerticalMove,
  formatPoint,
  pickPoint,
} from "../../authoring/plane";
import { step, workedSteps } from "../../authoring/steps";
import type { Template } from "../../authoring/types";
import { capitalized } from "../../authoring/words";
import { formatVertexForm } from "./parabolas";

const describeShift: Template = {
  name: "describe-shift",
  difficulty: 1,
  form: "choice",
  suits: ["timed"],
  mistakes: ["vertex-sign"],
  make(random) {
    const [h, k] = pickPoint(random, 9);
    const formatChoice = (dx: number, dy: number): string =>
      capitalized(`${describeHorizontalMove(dx)} and ${describeVerticalMove(dy)}`);
    return {
      stem: `How do you move the graph of $y=x^2$ to get the graph of this equation?\n$${formatVertexForm(1, [h, k])}$`,
      ...shuffledChoices(random, formatChoice(h, k), [
        formatChoice(-h, k),
        formatChoice(h, -k),
        formatChoice(-h, -k),
      ]),
      predictedAnswers: [["vertex-sign", formatChoice(-h, k)]],
      hints: [
        `Follow the vertex. It starts at $(0, 0)$ and moves to where ${inline`x - ${h}`} is $0$.`,
        `Solve ${inline`x - ${h} = 0`} for the sideways move. The $${k}$ outside is the move up or down.`,
      ],
      steps: [
        step("The vertex is where the squared part is $0$.", `x=${h}`),
        step(
          `There, $y$ is $${k}$. So the vertex has moved from $(0, 0)$ to this point.`,
          formatPoint([h, k]),
        ),
      ],
    };
  },
};

const describeStretch: Template = {
  name: "describe-stretch",
  difficulty: 1,
  form: "choice",
  make(random) {
    const [opensUp, isNarrower] = [random.coin(), random.coin()];
    const magnitude = isNarrower ? fraction(random.int(2, 9), 1) : properFraction(random, 6);
    const a = opensUp ? magnitude : magnitude.neg();
    const formatChoice = (up: boolean, narrower: boolean): string =>
      `It opens ${up ? "up" : "down"} and is ${narrower ? "narrower" : "wider"}.`;
    return {
      stem: `How does the graph of this equation compare with the graph of $y=x^2$?\n${inline`y = ${a}x^2`}`,
      ...shuffledChoices(random, formatChoice(opensUp, isNarrower), [
        formatChoice(opensUp, !isNarrower),
        formatChoice(!opensUp, isNarrower),
        formatChoice(!opensUp, !isNarrower),
      ]),
      hints: [
        `Every height on $y=x^2$ gets multiplied by $${written(a)}$.`,
        `The sign tells which way it opens. For the width, compare $${written(magnitude)}$ with $1$.`,
      ],
      steps: [
        `$${written(a)}$ is ${opensUp ? "positive, so the parabola still opens up" : "negative, so the parabola flips over"}.`,
        `$${written(magnitude)}$ is ${isNarrower ? "more than $1$, so the curve is steeper and looks narrower" : "less than $1$, so the curve is flatter and looks wider"}.`,
      ],
    };
  },
};

const shiftedZeros: Template = {
  name: "shifted-zeros",
  difficulty: 3,
  form: "roots",
  suits: ["placement"],
  mistakes: ["vertex-sign", "negative-root-lost"],
  make(random) {
    const [h, distance] = [random.signed(1, 8), random.int(2, 6)];
    const vertex = [h, -distance * distance] as const;
    const equation = formatVertexForm(1, vertex);
    const zeroEquation = `${equation.replace("y=", "")}=0`;
    return {
      stem: `The graph of $y=x^2$ slides so that its vertex is at $${formatPoint(vertex)}$. What are its zeros now? Enter both $x$-values, with a comma between them.`,
      answer: `${h + distance}, ${h - distance}`,
      hints: [
        `Use the vertex $${formatPoint(vertex)}$ to write the new equation in vertex form.`,
        `The new equation is $${equation}$. Set $y$ to $0$ and solve.`,
      ],
      steps: [
        step("Write the new parabola in vertex form.", equation),
        step("The zeros are where $y$ is $0$.", zeroEquation),
        ...workedSteps(`Solve by square roots: ${zeroEquation}`),
      ],
    };
  },
};

export const transformationTemplates = [describeShift, describeStretch, shiftedZeros];
