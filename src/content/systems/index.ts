import type { SkillContent } from "../authoring/types";

export const systems: readonly SkillContent[] = [];
