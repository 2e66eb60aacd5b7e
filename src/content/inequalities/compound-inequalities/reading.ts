import type { Endpoint } from "../../../domain/models/figure";
import type { Markup } from "../../../domain/typeset/markup";
import { shuffledChoices } from "../../authoring/choices";
import { isStrict } from "../../authoring/inequalities";
import { predictBoundaryMistakes } from "../../authoring/predictions";
import { step } from "../../authoring/steps";
import type { Template } from "../../authoring/types";
import { between, drawBounds, outside } from "./bounds";

function describeEnd({ at, open }: Endpoint): Markup {
  return `The circle at $${at}$ is ${open ? "open, so it is left out" : "closed, so it is included"}.`;
}

const readGraph: Template = {
  name: "read-graph",
  difficulty: 1,
  form: "inequality",
  suits: ["timed", "chapterTest"],
  mistakes: ["and-or-swapped", "boundary-changed", "boundary-misread"],
  make(random) {
    const bounds = drawBounds(random);
    const low = { at: bounds.low, open: isStrict(bounds.lowSymbol) };
    const high = { at: bounds.high, open: isStrict(bounds.highSymbol) };
    const [answer, intervals, shading] = random.pick([
      [between(bounds), [{ from: low, to: high }], "one piece, so put $x$ between the two numbers"],
      [
        outside(bounds),
        [{ to: low }, { from: high }],
        "two pieces, so join two inequalities with “or”",
      ],
    ] as const);
    return {
      stem: "Write the compound inequality that this graph shows. Use $x$.",
      figure: { kind: "number-line", axis: { min: low.at - 2, max: high.at + 2 }, intervals },
      answer,
      predictedAnswers: predictBoundaryMistakes(answer),
      hints: [
        `Is the shading between $${low.at}$ and $${high.at}$, or outside them?`,
        `The graph is ${shading}. Then check which of $${low.at}$ and $${high.at}$ are included.`,
      ],
      steps: [`${describeEnd(low)} ${describeEnd(high)}`, step(`The graph is ${shading}.`, answer)],
    };
  },
};

const testValue: Template = {
  name: "test-value",
  difficulty: 1,
  form: "choice",
  suits: ["timed"],
  mistakes: ["and-or-swapped", "boundary-changed"],
  make(random) {
    const bounds = drawBounds(random);
    const { low, high } = bounds;
    const below = low - random.int(1, 3);
    const above = high + random.int(1, 3);
    const ends = [
      { at: low, symbol: bounds.lowSymbol },
      { at: high, symbol: bounds.highSymbol },
    ];
    const leftOut = ends.filter(({ symbol }) => isStrict(symbol)).map(({ at }) => at);
    const included = [low, high].filter((end) => !leftOut.includes(end));
    const inner = [low + 1, high - 1, low + 0.5, high - 0.5];
    const [inequality, right, wrong, need] = random.pick([
      [between(bounds), [low + 1, high - 1], [below, above, below - 2], "both parts"],
      [outside(bounds), [below, above], inner, "at least one part"],
    ] as const);
    const value = random.pick([...included, ...right]);
    return {
      stem: `Which value of $x$ makes this true?\n$${inequality}$`,
      ...shuffledChoices(
        random,
        `$x=${value}$`,
        [...leftOut, ...wrong].map((at) => `$x=${at}$`),
      ),
      hints: [
        `Picture $${low}$ and $${high}$ on a number line. Are the solutions between them or outside them?`,
        `Put each choice into $${inequality}$. It has to make ${need} true.`,
      ],
      steps: [step(`Only $x=${value}$ makes ${need} true.`, inequality.replace(/x/g, `${value}`))],
    };
  },
};

const intervalNotation: Template = {
  name: "interval-notation",
  difficulty: 2,
  form: "choice",
  suits: ["timed"],
  mistakes: ["boundary-changed", "boundary-misread"],
  make(random) {
    const bounds = drawBounds(random);
    const { low, high, lowSymbol, highSymbol } = bounds;
    const [lowOpen, highOpen] = [isStrict(lowSymbol), isStrict(highSymbol)];
    const interval = (opensRound: boolean, closesRound: boolean): Markup =>
      `$${opensRound ? "(" : "["}${low}, ${high}${closesRound ? ")" : "]"}$`;
    const explain = (end: number, open: boolean): Markup =>
      `$${end}$ is ${open ? "left out, so it gets a parenthesis" : "included, so it gets a square bracket"}.`;
    const distractors = [
      interval(!lowOpen, !highOpen),
      interval(!lowOpen, highOpen),
      interval(lowOpen, !highOpen),
    ];
    return {
      stem: `Which is this inequality in interval notation?\n$${between(bounds)}$`,
      ...shuffledChoices(random, interval(lowOpen, highOpen), distractors),
      predictedAnswers: distractors.map((choice) => ["boundary-misread", choice]),
      hints: [
        `Can $x$ equal $${low}$? Can it equal $${high}$?`,
        `The symbol next to $${low}$ is $${lowSymbol}$. A square bracket goes with $<=$, and a parenthesis goes with $<$.`,
      ],
      steps: [explain(low, lowOpen), explain(high, highOpen)],
    };
  },
};

export const readingTemplates = [readGraph, testValue, intervalNotation];
