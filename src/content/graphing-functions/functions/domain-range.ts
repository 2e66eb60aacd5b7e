import { range, uniq } from "es-toolkit";
import type { Point } from "../../../domain/models/figure";
import { shuffledChoices } from "../../authoring/choices";
import { buildPlane, formatPoint, pickPoint } from "../../authoring/plane";
import { predictBoundaryMistakes, predictComparatorMistakes } from "../../authoring/predictions";
import { step } from "../../authoring/steps";
import type { Template } from "../../authoring/types";
import { money } from "../../authoring/words";
import { pickZigzagPath } from "./paths";

const DOMAIN = { term: "domain", letter: "x", index: 0, role: "inputs", ordinal: "first" } as const;
const RANGE = { term: "range", letter: "y", index: 1, role: "outputs", ordinal: "second" } as const;

/** Goods sold at a unit price, with the range of that price in dollars. */
const PURCHASES = [
  { seller: "A theater", unit: "ticket", goods: "tickets", isDiscrete: true, prices: [8, 15] },
  {
    seller: "A school store",
    unit: "notebook",
    goods: "notebooks",
    isDiscrete: true,
    prices: [2, 5],
  },
  { seller: "A band", unit: "shirt", goods: "shirts", isDiscrete: true, prices: [12, 20] },
  { seller: "A pet shop", unit: "snail", goods: "snails", isDiscrete: true, prices: [2, 5] },
  {
    seller: "A gas station",
    unit: "gallon",
    goods: "gallons of gas",
    isDiscrete: false,
    prices: [3, 5],
  },
  {
    seller: "A farm stand",
    unit: "pound",
    goods: "pounds of loose cherries",
    isDiscrete: false,
    prices: [3, 7],
  },
  {
    seller: "A deli",
    unit: "pound",
    goods: "pounds of potato salad",
    isDiscrete: false,
    prices: [4, 8],
  },
] as const;

const listDomainRange: Template = {
  name: "list-domain-range",
  difficulty: 2,
  form: "roots",
  mistakes: ["domain-range-swapped"],
  make(random) {
    const { term, index, role, ordinal } = random.pick([DOMAIN, RANGE]);
    const inputs = random.shuffle(range(-6, 10)).slice(0, 4);
    const points = inputs.map((x): Point => [x, random.intExcept(-6, 9, ...inputs)]);
    const pairs = points.map((point) => `$${formatPoint(point)}$`);
    const answer = uniq(points.map((point) => point[index]))
      .sort((a, b) => a - b)
      .join(", ");
    return {
      stem: `A function is made of these pairs. List its **${term}**, with commas between the numbers.\n${pairs.join(", ")}`,
      answer,
      predictedAnswers: [
        ["domain-range-swapped", points.map((point) => point[1 - index]).join(", ")],
      ],
      hints: [
        `The ${term} is all the ${role}. Which number in ${pairs[0]} is one of them?`,
        `Take the ${ordinal} number from ${pairs[0]}, then do the same for each other pair.`,
      ],
      steps: [
        step(
          `The ${term} is all the ${role}: the ${ordinal} number of each pair. List each value once.`,
          answer,
        ),
      ],
    };
  },
};

const graphDomain: Template = {
  name: "graph-domain",
  difficulty: 2,
  form: "interval",
  suits: ["placement", "chapterTest"],
  mistakes: ["boundary-misread"],
  make(random) {
    const points = pickZigzagPath(random, random.sign());
    const [first, , , last] = points;
    const openEnd = random.pick([first, last, undefined]);
    const getComparator = (end: Point): string => (end === openEnd ? "<" : "<=");
    const answer = `${first[0]}${getComparator(first)}x${getComparator(last)}${last[0]}`;
    return {
      stem: "What is the **domain** of this function? Write a compound inequality using $x$.",
      figure: buildPlane([
        { kind: "path", points },
        { kind: "point", at: first, open: first === openEnd },
        { kind: "point", at: last, open: last === openEnd },
      ]),
      answer,
      predictedAnswers: predictBoundaryMistakes(answer),
      hints: [
        `The domain is all the $x$-values. The graph starts at $${formatPoint(first)}$. How far right does it go?`,
        `Put $x$ between $${first[0]}$ and the $x$-value of the right end. Use $<=$ for a filled dot and $<$ for an open circle.`,
      ],
      steps: [
        `The graph runs from $x=${first[0]}$ on the left to $x=${last[0]}$ on the right.`,
        step(
          openEnd
            ? `The open circle leaves $${openEnd[0]}$ out. The filled dot is included.`
            : "Both ends are filled dots, so both are included.",
          answer,
        ),
      ],
    };
  },
};

const graphRange: Template = {
  name: "graph-range",
  difficulty: 2,
  form: "interval",
  suits: ["chapterTest"],
  mistakes: ["boundary-misread", "domain-range-swapped"],
  make(random) {
    const points = pickZigzagPath(random, random.sign());
    const outputs = points.map(([, y]) => y);
    const [min, max] = [Math.min(...outputs), Math.max(...outputs)];
    const answer = `${min}<=y<=${max}`;
    return {
      stem: "What is the **range** of this function? Write a compound inequality using $y$.",
      figure: buildPlane([{ kind: "path", points }], points),
      answer,
      predictedAnswers: [
        ...predictBoundaryMistakes(answer),
        ["domain-range-swapped", `${points[0][0]}<=y<=${points[3][0]}`],
      ],
      hints: [
        `The range runs from the lowest $y$-value to the highest. Check corners like $${formatPoint(points[1])}$ as well as the ends.`,
        `The lowest point has $y=${min}$. Find the highest, then put $y$ between them.`,
      ],
      steps: [
        `The lowest point has $y=${min}$ and the highest has $y=${max}$.`,
        step("The graph reaches both of those heights and every height between.", answer),
      ],
    };
  },
};

const unboundedDomainRange: Template = {
  name: "unbounded-domain-range",
  difficulty: 3,
  form: "interval",
  mistakes: ["boundary-misread", "direction-misread", "domain-range-swapped"],
  make(random) {
    const { term, letter } = random.pick([DOMAIN, RANGE, RANGE]);
    const a = random.sign();
    const vertex = pickPoint(random, 4);
    const corner = `$${formatPoint(vertex)}$`;
    const [comparator, extreme, direction] =
      a > 0 ? [">=", "lowest", "up"] : ["<=", "highest", "down"];
    const [answer, reason] =
      term === "domain"
        ? [
            "all real numbers",
            "The arms spread left and right forever, so every $x$-value is an input.",
          ]
        : [
            `y${comparator}${vertex[1]}`,
            `The corner ${corner} is the ${extreme} point, and the arms go ${direction} forever.`,
          ];
    return {
      stem: `Both arms of this graph go on forever. What is its **${term}**? Write an inequality using $${letter}$, or enter **All** for all real numbers.`,
      figure: buildPlane([{ kind: "absolute", a, vertex }], [vertex]),
      answer,
      predictedAnswers:
        term === "domain"
          ? [["domain-range-swapped", `x${comparator}${vertex[1]}`]]
          : [...predictComparatorMistakes(answer), ["domain-range-swapped", "all real numbers"]],
      hints: [
        `The ${term} is all the $${letter}$-values that the graph reaches, even past the edge of the picture.`,
        `Follow each arm out from the corner ${corner}. Are there any $${letter}$-values that neither arm will ever reach?`,
      ],
      steps: [step(reason, answer)],
    };
  },
};

const storyDomain: Template = {
  name: "story-domain",
  difficulty: 3,
  form: "choice",
  make(random) {
    const { seller, unit, goods, isDiscrete, prices } = random.pick(PURCHASES);
    const price = random.int(prices[0], prices[1]);
    const limit = random.int(5, 12);
    const describeSet = (kind: string, max: number): string =>
      `All ${kind} numbers from $0$ to $${max}$`;
    const [kind, otherKind] = isDiscrete ? ["whole", "real"] : ["real", "whole"];
    return {
      stem: `${seller} lets you buy up to ${limit} ${goods} at ${money(price)} per ${unit}. The cost of $x$ ${unit}s is $f(x)=${price}x$. Which domain makes the most sense?`,
      ...shuffledChoices(random, describeSet(kind, limit), [
        describeSet(otherKind, limit),
        describeSet(kind, price * limit),
        describeSet(otherKind, price * limit),
      ]),
      hints: [
        `The domain is the inputs. In $f(x)=${price}x$, does $x$ stand for ${unit}s or dollars?`,
        `Could you buy $2.5$ ${goods}? Real numbers include fractions and decimals.`,
      ],
      steps: [
        `The input is the number of ${unit}s, which runs from $0$ to $${limit}$. The cost is the output.`,
        isDiscrete
          ? `You can’t buy part of a ${unit}, so only whole numbers make sense.`
          : `You can buy part of a ${unit}, so the numbers in between make sense too.`,
      ],
    };
  },
};

export const domainRangeTemplates = [
  listDomainRange,
  graphDomain,
  graphRange,
  unboundedDomainRange,
  storyDomain,
];
