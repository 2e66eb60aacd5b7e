import type { SkillContent } from "../authoring/types";

export const graphingFunctions: readonly SkillContent[] = [];
