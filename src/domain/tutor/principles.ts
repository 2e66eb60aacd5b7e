import type { Step } from "../algebra/steps/step";
import type { Markup } from "../typeset/markup";

export function findPrinciple(step: Step | undefined): Markup | undefined {
  return step && undefined;
}
