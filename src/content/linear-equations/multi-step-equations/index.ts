import type { SkillContent } from "../../authoring/types";
import { lesson } from "./lesson";
import { reasoningTemplates } from "./reasoning";
import { solvingTemplates } from "./solving";

export const multiStepEquations: SkillContent = {
  id: "multi-step-equations",
  summary: "Solve equations with parentheses, fractions, decimals or a variable on both sides.",
  keywords: [
    "multistep equations",
    "linear equations",
    "variables on both sides",
    "clearing fractions and decimals",
    "LCD",
    "no solution",
    "infinitely many solutions",
    "identity",
    "properties of equality",
    "justify steps",
  ],
  extraKeys: ["=", "None", "All"],
  lesson,
  templates: [...solvingTemplates, ...reasoningTemplates],
};
