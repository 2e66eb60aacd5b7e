import { fraction, math } from "../../authoring/math";
import { step, undoAdding, workedSteps } from "../../authoring/steps";
import { equationTask, task } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";
import { counted } from "../../authoring/words";

const undoAddition: Template = {
  name: "undo-addition",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  mistakes: ["move-term-keep-sign", "change-one-side-only"],
  make(random) {
    const x = random.intExcept(-12, 20, 0);
    const b = random.signed(2, 15);
    const side = math`x + ${b}`;
    return {
      ...equationTask(random.int(1, 4) > 1 ? `${side}=${x + b}` : `${x + b}=${side}`),
      answer: x,
      hints: [
        `What undoes ${b > 0 ? "adding" : "subtracting"} $${Math.abs(b)}$?`,
        `${undoAdding(b)}.`,
      ],
    };
  },
};

const undoMultiplication: Template = {
  name: "undo-multiplication",
  difficulty: 1,
  form: "number",
  suits: ["timed"],
  mistakes: ["subtract-coefficient", "multiply-instead-of-divide", "divide-instead-of-multiply"],
  make(random) {
    const a = random.pick([1, 1, -1]) * random.int(2, 10);
    const b = random.signed(2, 12);
    return random.coin()
      ? {
          ...equationTask(math`${a}x = ${a * b}`),
          answer: b,
          hints: [`$x$ is multiplied by $${a}$. What undoes that?`, `Divide both sides by $${a}$.`],
        }
      : {
          ...equationTask(math`x/${a} = ${b}`),
          answer: a * b,
          hints: [`$x$ is divided by $${a}$. What undoes that?`, `Multiply both sides by $${a}$.`],
        };
  },
};

const balance: Template = {
  name: "balance",
  difficulty: 1,
  form: "number",
  mistakes: ["change-one-side-only"],
  make(random) {
    const boxes = random.int(1, 4);
    const units = random.int(1, 7);
    const x = random.int(2, Math.floor(12 / boxes));
    const loaded = { boxes, units };
    const plain = { boxes: 0, units: boxes * x + units };
    const [left, right] = random.coin() ? [loaded, plain] : [plain, loaded];
    const equation = math`${boxes}x + ${units} = ${plain.units}`;
    const problem = `Solve: ${equation}`;
    return {
      stem: "The balance is level. Each box weighs $x$, and each small weight is $1$. What number is $x$?",
      figure: { kind: "balance", left, right },
      problem,
      answer: x,
      hints: [
        `One pan holds ${counted(boxes, "box", "boxes")} and ${counted(units, "weight")}. What can you take off both pans?`,
        `Take ${counted(units, "weight")} off each pan. Then see how many weights balance one box.`,
      ],
      steps: [step("The two pans weigh the same.", equation), ...workedSteps(problem)],
    };
  },
};

const fractionAnswer: Template = {
  name: "fraction-answer",
  difficulty: 2,
  form: "number",
  mistakes: ["divide-upside-down", "drop-negative-coefficient"],
  make(random) {
    const a = random.signed(3, 12);
    const b = random.until(
      () => random.signed(2, 15),
      (value) => value % a !== 0,
    );
    return {
      ...task("Solve for $x$. Enter a fraction.", "Solve", math`${a}x = ${b}`),
      answer: fraction(b, a),
      hints: [
        `Which number is multiplying $x$: the $${a}$ or the $${b}$?`,
        `Divide both sides by $${a}$. The number you divide by goes on the bottom.`,
      ],
    };
  },
};

export const oneStepTemplates = [undoAddition, undoMultiplication, balance, fractionAnswer];
