import type { SkillContent } from "../../authoring/types";
import { lesson } from "./lesson";
import { patternTemplates } from "./patterns";
import { percentTemplates } from "./percents";
import { sequenceTemplates } from "./sequences";

export const exponentialModels: SkillContent = {
  id: "exponential-models",
  summary: "Model things that grow or shrink by the same factor again and again.",
  keywords: [
    "exponential functions",
    "exponential growth",
    "exponential decay",
    "growth factor",
    "compound interest",
    "depreciation",
    "half-life",
    "doubling",
    "common ratio",
    "recursive formula",
    "linear vs exponential",
  ],
  extraKeys: ["y", "n", "+", "=", "(", ")", "×"],
  lesson,
  templates: [...patternTemplates, ...percentTemplates, ...sequenceTemplates],
};
