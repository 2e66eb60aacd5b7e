import type { SkillContent } from "../authoring/types";
import { numberOperations } from "./number-operations";

export const foundations: readonly SkillContent[] = [numberOperations];
