import type { SkillContent } from "../authoring/types";

export const inequalities: readonly SkillContent[] = [];
