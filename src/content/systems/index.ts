import type { SkillContent } from "../authoring/types";
import { inequalitySystems } from "./inequality-systems";
import { systemsElimination } from "./systems-elimination";
import { systemsSubstitution } from "./systems-substitution";

export const systems: readonly SkillContent[] = [
  systemsSubstitution,
  systemsElimination,
  inequalitySystems,
];
