import type { Step } from "../../algebra/steps/step";
import type { Markup } from "../../typeset/markup";
import { ARITHMETIC_PRINCIPLES } from "./arithmetic";
import { EQUATION_PRINCIPLES } from "./equations";
import { EXPRESSION_PRINCIPLES } from "./expressions";
import { GRAPH_PRINCIPLES } from "./graphs";

const PRINCIPLES = [
  ...EQUATION_PRINCIPLES,
  ...EXPRESSION_PRINCIPLES,
  ...ARITHMETIC_PRINCIPLES,
  ...GRAPH_PRINCIPLES,
];

export function findPrinciple(step: Step | undefined): Markup | undefined {
  return (
    step &&
    PRINCIPLES.find(
      ({ rules, appliesTo }) => rules.includes(step.rule) && (appliesTo?.(step) ?? true),
    )?.text
  );
}
