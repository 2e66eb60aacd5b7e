import type { SkillContent } from "../authoring/types";
import { compoundInequalities } from "./compound-inequalities";
import { linearInequalities } from "./linear-inequalities";

export const inequalities: readonly SkillContent[] = [linearInequalities, compoundInequalities];
