import { spotTheError } from "../../authoring/choices";
import {
  createStandardLine,
  formatLine,
  formatStandardLine,
  pickFractionalSlope,
  pickSlope,
  splitSlope,
} from "../../authoring/lines";
import { bracketed, inline, math, written } from "../../authoring/math";
import { formatPoint, pickPoint } from "../../authoring/plane";
import { undoAdding } from "../../authoring/steps";
import { task } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";

const pointSlopeForm: Template = {
  name: "point-slope-form",
  difficulty: 2,
  form: "point-slope",
  suits: ["chapterTest"],
  mistakes: ["point-slope-sign"],
  make(random) {
    const [x, y] = pickPoint(random, 8);
    const slope = random.until(
      () => pickSlope(random),
      (value) => !value.abs().equals(1),
    );
    const point = formatPoint([x, y]);
    return {
      stem: `Write the equation of the line through $${point}$ with slope $${written(slope)}$. Use **point-slope form**.`,
      problem: `Write the equation of the line through ${point} with slope ${written(slope)} in point-slope form`,
      answer: math`y - ${y} = ${slope}(x - ${x})`,
      hints: [
        `Point-slope form is $y-y_1=m(x-x_1)$. Here $x_1$ is $${x}$ and $y_1$ is $${y}$.`,
        `The left side is $y-${bracketed(y)}$. Build the right side the same way, with the slope in front.`,
      ],
    };
  },
};

const standardForm: Template = {
  name: "standard-form",
  difficulty: 3,
  form: "standard",
  make(random) {
    const line = { slope: pickFractionalSlope(random), intercept: random.signed(1, 7) };
    const { rise, run } = splitSlope(line.slope);
    const standard = createStandardLine(
      [0, line.intercept],
      Math.abs(rise),
      -Math.sign(rise) * run,
    );
    return {
      ...task(
        "Rewrite this in standard form, $Ax+By=C$, with no fractions or decimals.",
        "Write in standard form",
        formatLine(line),
      ),
      answer: formatStandardLine(standard),
      hints: [
        `What could you multiply by to clear the fraction $${written(line.slope)}$?`,
        `Multiply every term by $${run}$. Then move the $x$ term to the same side as $y$.`,
      ],
    };
  },
};

const spotPointSlopeError: Template = {
  name: "spot-point-slope-error",
  difficulty: 3,
  form: "choice",
  mistakes: ["point-slope-sign"],
  make(random) {
    const [x, y] = pickPoint(random, 6);
    const slope = random.signed(2, 5);
    return {
      ...spotTheError(random, {
        goal: `write an equation from the point $${formatPoint([x, y])}$ and the slope $${slope}$`,
        slips: {
          sign: `Point-slope form subtracts each coordinate. The $x$-coordinate is $${x}$, so the parentheses should hold ${inline`x - ${x}`}.`,
          distribute: `The $${slope}$ has to multiply both terms in the parentheses.`,
          move: `The $${Math.abs(y)}$ crossed the equals sign without changing its sign. ${undoAdding(-y)} instead.`,
        },
        work(slip) {
          const offset = slip === "sign" ? x : -x;
          const constant = slip === "distribute" ? offset : slope * offset;
          return [
            math`y - ${y} = ${slope}(x + ${offset})`,
            math`y - ${y} = ${slope}x + ${constant}`,
            math`y = ${slope}x + ${slip === "move" ? constant - y : constant + y}`,
          ];
        },
      }),
      hints: [
        `Every line of the work should be true when $x=${x}$ and $y=${y}$.`,
        `Put $${formatPoint([x, y])}$ into $y-y_1=m(x-x_1)$ yourself, then solve for $y$. Where do you first differ?`,
      ],
    };
  },
};

export const formTemplates = [pointSlopeForm, standardForm, spotPointSlopeError];
