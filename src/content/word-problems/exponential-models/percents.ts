import type { Random } from "../../../domain/random";
import type { Markup } from "../../../domain/typeset/markup";
import { fraction, written } from "../../authoring/math";
import { step } from "../../authoring/steps";
import { person } from "../../authoring/stories";
import type { Template } from "../../authoring/types";
import { capitalized, grouped, money } from "../../authoring/words";

interface PercentModel {
  /** What y measures. */
  readonly quantity: string;
  readonly period: string;
  readonly start: number;
  /** The change in each period. It is negative for decay. */
  readonly percent: number;
  readonly equation: string;
}

/** The starting value is a small multiple of `scale`. `maxPercent` is negative for decay. */
const SETTINGS = [
  { quantity: "the population of a town", period: "year", scale: 1000, maxPercent: 7 },
  { quantity: "the number of deer in a park", period: "year", scale: 20, maxPercent: 25 },
  { quantity: "the number of people using an app", period: "month", scale: 500, maxPercent: 35 },
  { quantity: "the dollar value of a rare card", period: "year", scale: 20, maxPercent: 15 },
  { quantity: "the dollar value of a phone", period: "year", scale: 100, maxPercent: -35 },
  { quantity: "the dollar value of a car", period: "year", scale: 4000, maxPercent: -20 },
  { quantity: "the number of fish in a lake", period: "year", scale: 500, maxPercent: -12 },
  { quantity: "the number of people playing a game", period: "week", scale: 1000, maxPercent: -25 },
];

function formatFactor(percent: number): string {
  return written(1 + percent / 100);
}

function buildFactorStep(percent: number): Markup {
  const rate = written(Math.abs(percent) / 100);
  const [move, sign] =
    percent > 0
      ? ["grows, so add that rate to", "+"]
      : ["shrinks, so subtract that rate from", "-"];
  return step(
    `As a decimal, ${Math.abs(percent)}% is $${rate}$. The amount ${move} $1$ to get the factor.`,
    `1${sign}${rate}=${formatFactor(percent)}`,
  );
}

function pickPercentModel(random: Random): PercentModel {
  const { quantity, period, scale, maxPercent } = random.pick(SETTINGS);
  const start = scale * random.int(3, 9);
  const magnitude = Math.abs(maxPercent);
  const percent = Math.sign(maxPercent) * random.int(Math.ceil(magnitude / 4), magnitude);
  return { quantity, period, start, percent, equation: `y=${start}(${formatFactor(percent)})^x` };
}

const startingValue: Template = {
  name: "starting-value",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  mistakes: ["zero-power-is-zero"],
  make(random) {
    const { quantity, period, start, percent, equation } = pickPercentModel(random);
    return {
      stem: `This equation gives ${quantity} after $x$ ${period}s. What is the starting value? Enter a number.\n$${equation}$`,
      answer: start,
      hints: [
        `At the start, no ${period}s have gone by. What is $x$ then?`,
        `Put in $x=0$. What is $(${formatFactor(percent)})^0$?`,
      ],
      steps: [
        step("At the start, $x$ is $0$.", `y=${start}(${formatFactor(percent)})^0`),
        step("The zero power is $1$, which leaves the number in front.", `y=${start}`),
      ],
    };
  },
};

const percentRate: Template = {
  name: "percent-rate",
  difficulty: 1,
  form: "percent",
  suits: ["timed", "chapterTest"],
  make(random) {
    const { quantity, period, percent, equation } = pickPercentModel(random);
    const [factor, rate] = [formatFactor(percent), Math.abs(percent)];
    const difference = percent > 0 ? `${factor}-1` : `1-${factor}`;
    return {
      stem: `This equation gives ${quantity} after $x$ ${period}s. By what percent does it ${percent > 0 ? "rise" : "fall"} each ${period}? Enter a positive number, without the % sign.\n$${equation}$`,
      answer: rate,
      hints: [
        `A factor of $1$ would mean no change. How far is $${factor}$ from $1$?`,
        `Work out $${difference}$, then turn that decimal into a percent.`,
      ],
      steps: [
        step("Find how far the factor is from $1$.", `${difference}=${written(rate / 100)}`),
        step("Multiply by $100$ to get a percent.", `${written(rate / 100)}*100=${rate}`),
      ],
    };
  },
};

const writeModel: Template = {
  name: "write-model",
  difficulty: 2,
  form: "equation",
  suits: ["placement", "chapterTest"],
  mistakes: ["percent-as-factor"],
  make(random) {
    const { quantity, period, start, percent, equation } = pickPercentModel(random);
    const rate = Math.abs(percent);
    return {
      stem: `${capitalized(quantity)} starts at ${grouped(start)} and ${percent > 0 ? "rises" : "falls"} by ${rate}% each ${period}. Write an equation for the amount $y$ after $x$ ${period}s.`,
      answer: equation,
      predictedAnswers: [["percent-as-factor", `y=${start}(${written(rate / 100)})^x`]],
      hints: [
        `Use $y=a(b)^x$. After a ${percent > 0 ? "rise" : "fall"} of ${rate}%, what percent of the old amount do you have?`,
        `The start $a$ is $${start}$. The factor $b$ is $1${percent > 0 ? "+" : "-"}${written(rate / 100)}$.`,
      ],
      steps: [
        buildFactorStep(percent),
        step(
          `Start at ${grouped(start)}, and multiply by the factor once for each ${period}.`,
          equation,
        ),
      ],
    };
  },
};

const COMPOUNDING_SCHEDULES = [
  { frequency: "once a year", periodsPerYear: 1, ratesPerPeriod: [2, 3, 4, 5, 6, 7] },
  { frequency: "twice a year", periodsPerYear: 2, ratesPerPeriod: [1, 2, 3, 4] },
  { frequency: "four times a year", periodsPerYear: 4, ratesPerPeriod: [1, 2] },
];

const compoundInterest: Template = {
  name: "compound-interest",
  difficulty: 3,
  form: "rounded",
  suits: ["placement", "chapterTest"],
  make(random) {
    const { frequency, periodsPerYear, percent } = random.pick(
      COMPOUNDING_SCHEDULES.flatMap((schedule) =>
        schedule.ratesPerPeriod.map((rate) => ({ ...schedule, percent: rate })),
      ),
    );
    const [deposit, years] = [100 * random.int(2, 30), random.int(3, 8)];
    const [annualPercent, periods] = [percent * periodsPerYear, years * periodsPerYear];
    const answer = `${deposit}(${formatFactor(percent)})^${periods}`;
    const roundedBalance = fraction(100 + percent, 100)
      .pow(periods)
      .mul(deposit)
      .round(2);
    const splitSteps = [
      step(
        `Interest is added ${frequency}, so split the yearly percent.`,
        `${annualPercent}÷${periodsPerYear}=${percent}`,
      ),
      step("Count how many times interest is added.", `${years}*${periodsPerYear}=${periods}`),
    ];
    return {
      stem: `${person(random)} puts ${money(deposit)} into an account that pays ${annualPercent}% yearly interest, compounded ${frequency}. How many dollars are in it after ${years} years? Enter an expression with an exponent, or the amount to the nearest cent.`,
      answer,
      acceptForms: [roundedBalance.valueOf().toFixed(2)],
      hints: [
        `Each time interest is added, the money grows by ${percent}%. How many times does that happen in ${years} years?`,
        `Start with $${deposit}$ and multiply by $${formatFactor(percent)}$ that many times. Use an exponent.`,
      ],
      steps: [
        ...(periodsPerYear > 1 ? splitSteps : []),
        buildFactorStep(percent),
        step(
          `Multiply the deposit by the factor ${periods} times. It comes to about ${money(roundedBalance.valueOf())}.`,
          answer,
        ),
      ],
    };
  },
};

export const percentTemplates = [startingValue, percentRate, writeModel, compoundInterest];
