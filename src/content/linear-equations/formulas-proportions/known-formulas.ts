import type { Markup } from "../../../domain/typeset/markup";
import { formulaTask } from "../../authoring/tasks";
import type { Template } from "../../authoring/types";

interface KnownFormula {
  readonly gives: string;
  readonly formula: string;
  readonly targets: readonly (readonly [letter: string, solved: string, firstMove: Markup])[];
}

const FORMULAS: readonly KnownFormula[] = [
  {
    gives: "the perimeter of a rectangle",
    formula: "P=2b+2h",
    targets: [
      ["h", "(P-2b)/2", "Subtract $2b$ from both sides."],
      ["b", "(P-2h)/2", "Subtract $2h$ from both sides."],
    ],
  },
  {
    gives: "the area of a triangle",
    formula: "A=(1/2)bh",
    targets: [
      ["h", "(2A)/b", "Multiply both sides by $2$."],
      ["b", "(2A)/h", "Multiply both sides by $2$."],
    ],
  },
  {
    gives: "the volume of a pyramid",
    formula: "V=(1/3)Bh",
    targets: [
      ["h", "(3V)/B", "Multiply both sides by $3$."],
      ["B", "(3V)/h", "Multiply both sides by $3$."],
    ],
  },
  {
    gives: "degrees Fahrenheit from degrees Celsius",
    formula: "F=(9/5)C+32",
    targets: [["C", "(5F-160)/9", "Multiply every term by $5$."]],
  },
  {
    gives: "the acceleration of a car",
    formula: "a=(v-u)/t",
    targets: [
      ["v", "at+u", "Multiply both sides by $t$."],
      ["u", "v-at", "Multiply both sides by $t$."],
    ],
  },
  {
    gives: "the mean of three test scores",
    formula: "M=(a+b+c)/3",
    targets: [["c", "3M-a-b", "Multiply both sides by $3$."]],
  },
];

export const knownFormula: Template = {
  name: "known-formula",
  difficulty: 3,
  form: "isolated",
  suits: ["chapterTest"],
  make(random) {
    const { gives, formula, targets } = random.pick(FORMULAS);
    const [letter, solved, firstMove] = random.pick(targets);
    const asked = formulaTask(letter, formula);
    return {
      ...asked,
      stem: `This formula gives ${gives}. ${asked.stem}`,
      answer: `${letter}=${solved}`,
      hints: [
        `List what is done to $${letter}$ in $${formula}$, and undo each in turn.`,
        firstMove,
      ],
    };
  },
};
