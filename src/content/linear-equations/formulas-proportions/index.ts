import type { SkillContent } from "../../authoring/types";
import { formulaTemplates } from "./formulas";
import { knownFormula } from "./known-formulas";
import { lesson } from "./lesson";
import { proportionTemplates } from "./proportions";
import { convertRate } from "./units";

export const formulasProportions: SkillContent = {
  id: "formulas-proportions",
  summary: "Solve proportions, convert units, and rearrange a formula for any of its letters.",
  keywords: [
    "ratios",
    "proportions",
    "cross multiply",
    "cross products",
    "unit rate",
    "unit conversion",
    "dimensional analysis",
    "literal equations",
    "rearranging formulas",
    "solve for y",
    "scale",
  ],
  extraKeys: ["+", "(", ")", "="],
  lesson,
  templates: [...proportionTemplates, convertRate, ...formulaTemplates, knownFormula],
};
