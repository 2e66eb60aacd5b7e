import { polynomial } from "../../authoring/math";
import { step, workedSteps } from "../../authoring/steps";
import type { Template } from "../../authoring/types";
import { pickIntegerPair } from "../polynomials";

/** `a` is minus half the acceleration of gravity, in the `unit` per second squared. */
const UNIT_SYSTEMS = [
  { unit: "feet", a: -16 },
  { unit: "meters", a: -5 },
];

const LAUNCHES = [
  "A soccer ball is kicked",
  "A toy rocket is launched",
  "A water balloon is launched",
  "A signal flare is fired",
  "A tennis ball is hit",
];

const projectilePeak: Template = {
  name: "projectile-peak",
  difficulty: 3,
  form: "number",
  suits: ["chapterTest"],
  make(random) {
    const { unit, a } = random.pick(UNIT_SYSTEMS);
    const [time, start] = [random.int(1, 3), random.int(2, 12)];
    const [b, peak] = [-2 * a * time, start - a * time * time];
    return {
      stem: `${random.pick(LAUNCHES)} upward from a platform. It is $y$ ${unit} high after $x$ seconds. What is its **maximum height**, in ${unit}? Enter a number.\n$y=${polynomial([a, b, start])}$`,
      answer: peak,
      hints: [
        `The $${a}$ makes this parabola open down, so its highest point is the vertex.`,
        `Find the time with $x=(-b)/(2a)$, using $a=${a}$ and $b=${b}$. Then work out the height at that time.`,
      ],
      steps: [
        step(
          "The highest point is the vertex. Find its time with $x=(-b)/(2a)$.",
          `x=(${-b})/(2(${a}))=${time}`,
        ),
        step(
          "That is when it peaks. Put it in for $x$ to get the height.",
          `y=${a}(${time})^2+${b}(${time})+${start}`,
        ),
        step(
          `Work it out. The height is in ${unit}.`,
          `y=${a * time * time}+${b * time}+${start}=${peak}`,
        ),
      ],
    };
  },
};

const projectileLanding: Template = {
  name: "projectile-landing",
  difficulty: 3,
  form: "number",
  make(random) {
    const { unit, a } = random.pick(UNIT_SYSTEMS);
    const negativeRoot = -random.int(1, 2);
    const time = random.int(1, 4) - negativeRoot;
    const monic = [1, -time - negativeRoot, time * negativeRoot];
    const height = polynomial(monic.map((coefficient) => a * coefficient));
    return {
      stem: `${random.pick(LAUNCHES)} upward from a ${random.pick(["cliff", "tower"])}. It is $y$ ${unit} above the ground after $x$ seconds. After how many seconds does it **hit the ground**? Enter a number.\n$y=${height}$`,
      answer: time,
      hints: [
        `$${height}$ is the height. What is the height at the ground?`,
        `Set $y$ to $0$. Divide every term by $${a}$, then factor.`,
      ],
      steps: [
        step("At the ground, the height is $0$.", `${height}=0`),
        step(`Divide every term by $${a}$.`, `${polynomial(monic)}=0`),
        ...workedSteps(`Solve by factoring: ${polynomial(monic)}=0`),
        step("It can’t land before it starts, so keep the positive time.", `x=${time}`),
      ],
    };
  },
};

const lineIntersection: Template = {
  name: "line-intersection",
  difficulty: 3,
  form: "roots",
  make(random) {
    const [p, q] = pickIntegerPair(random, 6);
    const [slope, intercept] = [random.signed(1, 4), random.signed(1, 7)];
    const line = polynomial([slope, intercept]);
    const parabola = polynomial([1, slope - p - q, intercept + p * q]);
    return {
      stem: `This parabola and line cross at two points. Enter the $x$-values of both points, with a comma between them.\n$y=${parabola}, y=${line}$`,
      problem: `Solve by factoring: ${parabola}=${line}`,
      answer: `${p}, ${q}`,
      hints: [
        `Where they cross, $${parabola}$ and $${line}$ give the same $y$.`,
        `Solve $${parabola}=${line}$. Start by getting $0$ on one side.`,
      ],
      steps: [
        step("Both rules equal $y$, so set them equal to each other.", `${parabola}=${line}`),
        ...workedSteps(`Solve by factoring: ${parabola}=${line}`),
      ],
    };
  },
};

export const applicationTemplates = [projectilePeak, projectileLanding, lineIntersection];
