import type { Step } from "../../algebra/steps/step";
import type { Markup } from "../../typeset/markup";
import { ARITHMETIC_PRINCIPLES } from "./arithmetic";
import { EQUATION_PRINCIPLES } from "./equations";
import { EXPRESSION_PRINCIPLES } from "./expressions";
import { GRAPH_PRINCIPLES } from "./graphs";

const PRINCIPLES = [
  ...ARITHMETIC_PRINCIPLES,
  ...EXPRESSION_PRINCIPLES,
  ...EQUATION_PRINCIPLES,
  ...GRAPH_PRINCIPLES,
];

export function findPrinciple(step: Step | undefined): Markup | undefined {
  return step && PRINCIPLES.find(({ rules }) => rules.includes(step.rule))?.text;
}
