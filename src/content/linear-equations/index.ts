import type { SkillContent } from "../authoring/types";
import { formulasProportions } from "./formulas-proportions";
import { multiStepEquations } from "./multi-step-equations";
import { twoStepEquations } from "./two-step-equations";

export const linearEquations: readonly SkillContent[] = [
  twoStepEquations,
  multiStepEquations,
  formulasProportions,
];
