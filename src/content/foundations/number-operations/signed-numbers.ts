import { lcm } from "../../../domain/algebra/exact/integers";
import { bracketed, inline, math } from "../../authoring/math";
import { properFraction } from "../../authoring/numbers";
import { step, workedSteps } from "../../authoring/steps";
import { person } from "../../authoring/stories";
import { task, valueTask } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";

const AS_FRACTION = "Find the value. Enter a fraction or an integer.";

const addIntegers: Template = {
  name: "add-integers",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  mistakes: ["subtract-negative-as-subtract", "negative-sum-made-positive"],
  make(random) {
    const a = random.signed(1, 15);
    const b = a > 0 ? -random.int(2, 15) : random.signed(2, 15);
    const subtracts = random.coin();
    const move = subtracts ? -b : b;
    return {
      ...valueTask(math`${a} ${subtracts ? "-" : "+"} ${bracketed(b)}`),
      answer: a + move,
      hints: [
        `Picture $${a}$ on a number line. Which way does ${subtracts ? "subtracting" : "adding"} $${b}$ move you?`,
        `Start at $${a}$ and move ${Math.abs(b)} steps to the ${move > 0 ? "right" : "left"}.`,
      ],
    };
  },
};

const multiplyIntegers: Template = {
  name: "multiply-integers",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  mistakes: ["negative-product-kept-negative"],
  make(random) {
    const a = random.signed(2, 12);
    const b = a > 0 ? -random.int(2, 12) : random.signed(2, 12);
    const [first, operation, answer] = random.coin() ? [a, "*", a * b] : [a * b, "÷", a];
    return {
      ...valueTask(math`${first} ${operation} ${b}`),
      answer,
      hints: [
        `Do $${first}$ and $${b}$ have the same sign or different signs?`,
        `Work out ${inline`${Math.abs(first)} ${operation} ${Math.abs(b)}`} first. Same signs make it positive, and different signs make it negative.`,
      ],
    };
  },
};

const distance: Template = {
  name: "distance",
  difficulty: 1,
  form: "number",
  make(random) {
    const tick = random.pick([1, 1, 2, 5]);
    const first = random.int(-7, -3);
    const a = tick * random.int(first, -1);
    const b = tick * random.int(1, first + 10);
    return {
      stem: "How many units apart are points $A$ and $B$? Enter a number.",
      figure: {
        kind: "number-line",
        axis: { min: tick * first, max: tick * (first + 10), step: tick },
        points: [
          { at: a, label: "A" },
          { at: b, label: "B" },
        ],
      },
      answer: b - a,
      hints: [
        `Point $A$ is at $${a}$. How far is that from $0$?`,
        `Go from $${a}$ to $0$, then from $0$ to $${b}$. Add the two trips.`,
      ],
      steps: [
        `Read the points: $A$ is at $${a}$ and $B$ is at $${b}$.`,
        step("Distance is the greater number minus the lesser.", math`${b} - ${bracketed(a)}`),
        step("Subtracting a negative is adding.", math`${b} + ${-a} = ${b - a}`),
      ],
    };
  },
};

const upsAndDowns: Template = {
  name: "ups-and-downs",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["negative-sum-made-positive"],
  make(random) {
    const start = -random.int(3, 15);
    const down = random.int(3, 12);
    // A diver has to stay under water.
    const up = random.intExcept(2, down - start - 1, down);
    const name = person(random);
    const story = random.pick([
      `At midnight it is $${start}$ °F. The temperature falls ${down} degrees by dawn, then rises ${up} degrees by noon. What is the temperature at noon, in °F?`,
      `A diver is at an elevation of $${start}$ meters. The diver sinks ${down} meters, then rises ${up} meters. What is the diver’s elevation now, in meters?`,
      `${name} has $${start}$ points in a quiz game, loses ${down} points, then wins ${up} points. What is ${name}’s score now?`,
    ]);
    const total = math`${start} - ${down} + ${up}`;
    const problem = `Simplify: ${total}`;
    return {
      stem: `${story} Enter an integer.`,
      problem,
      answer: start - down + up,
      hints: [
        `Start at $${start}$. Which change moves the number down, and which moves it up?`,
        `Going down ${down} gives ${inline`${start} - ${down}`}. Work that out, then add $${up}$.`,
      ],
      steps: [step("Subtract to go down, and add to go up.", total), ...workedSteps(problem)],
    };
  },
};

const addFractions: Template = {
  name: "add-fractions",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["add-fractions-across", "subtract-negative-as-subtract"],
  make(random) {
    const a = properFraction(random, 6).mul(random.sign());
    const b = random.until(
      () => properFraction(random, 10).mul(a.s > 0 ? -1 : random.sign()),
      ({ d }) => d !== a.d && lcm(d, a.d) <= 24,
    );
    const subtracts = random.coin();
    return {
      ...task(AS_FRACTION, "Simplify", math`${a} ${subtracts ? "-" : "+"} ${bracketed(b)}`),
      answer: subtracts ? a.sub(b) : a.add(b),
      hints: [
        `The denominators $${a.d}$ and $${b.d}$ differ. What number do both go into?`,
        `Write both fractions over $${lcm(a.d, b.d)}$. Then work with the numerators only.`,
      ],
    };
  },
};

const multiplyFractions: Template = {
  name: "multiply-fractions",
  difficulty: 2,
  form: "number",
  suits: ["chapterTest"],
  mistakes: ["negative-product-kept-negative", "divide-fractions-no-flip"],
  make(random) {
    const a = properFraction(random, 9).mul(random.sign());
    const b = properFraction(random, 9).mul(a.s > 0 ? -1 : random.sign());
    const divides = random.coin();
    return {
      ...task(AS_FRACTION, "Simplify", math`${a} ${divides ? "÷" : "*"} ${b}`),
      answer: divides ? a.div(b) : a.mul(b),
      hints: [
        `Settle the sign first. Do ${inline`${a}`} and ${inline`${b}`} have the same sign?`,
        divides
          ? `Dividing by ${inline`${b}`} is the same as multiplying by ${inline`${b.inverse()}`}.`
          : `Multiply the numerators, $${a.n}*${b.n}$, and the denominators, $${a.d}*${b.d}$.`,
      ],
    };
  },
};

export const signedNumberTemplates = [
  addIntegers,
  multiplyIntegers,
  distance,
  upsAndDowns,
  addFractions,
  multiplyFractions,
];
