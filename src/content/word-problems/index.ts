import type { SkillContent } from "../authoring/types";
import { dataProblems } from "./data-problems";
import { exponentialModels } from "./exponential-models";
import { linearWordProblems } from "./linear-word-problems";

export const wordProblems: readonly SkillContent[] = [
  linearWordProblems,
  exponentialModels,
  dataProblems,
];
