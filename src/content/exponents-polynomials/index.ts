import type { SkillContent } from "../authoring/types";

export const exponentsPolynomials: readonly SkillContent[] = [];
