import type { SkillContent } from "../authoring/types";
import { expressions } from "./expressions";
import { numberOperations } from "./number-operations";
import { realNumbers } from "./real-numbers";

export const foundations: readonly SkillContent[] = [numberOperations, expressions, realNumbers];
