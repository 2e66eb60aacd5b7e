import type { SkillContent } from "../authoring/types";

export const wordProblems: readonly SkillContent[] = [];
