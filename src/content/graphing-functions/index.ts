import type { SkillContent } from "../authoring/types";
import { functions } from "./functions";
import { graphingLines } from "./graphing-lines";
import { slope } from "./slope";
import { writingLines } from "./writing-lines";

export const graphingFunctions: readonly SkillContent[] = [
  functions,
  slope,
  graphingLines,
  writingLines,
];
