import type { SkillContent } from "../authoring/types";

export const linearEquations: readonly SkillContent[] = [];
