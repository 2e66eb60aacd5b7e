import type { SkillContent } from "../../authoring/types";
import { lesson } from "./lesson";
import { oneStepTemplates } from "./one-step";
import { twoStepTemplates } from "./two-steps";

export const twoStepEquations: SkillContent = {
  id: "two-step-equations",
  summary: "Solve an equation by undoing one operation at a time, on both sides.",
  keywords: [
    "one-step equations",
    "two-step equations",
    "1-step",
    "2-step",
    "solve for x",
    "inverse operations",
    "isolate the variable",
    "balance",
    "check a solution",
  ],
  extraKeys: ["="],
  lesson,
  templates: [...oneStepTemplates, ...twoStepTemplates],
};
