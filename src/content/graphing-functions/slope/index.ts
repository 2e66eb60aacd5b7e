import type { SkillContent } from "../../authoring/types";
import { graphTemplates } from "./graphs";
import { lesson } from "./lesson";
import { pointTemplates } from "./points";
import { rateTemplates } from "./rates";

export const slope: SkillContent = {
  id: "slope",
  summary: "Measure how fast a line rises or falls, from a graph, two points or a table.",
  keywords: [
    "rise over run",
    "slope formula",
    "steepness",
    "gradient",
    "rate of change",
    "average rate of change",
    "zero slope",
    "undefined slope",
  ],
  extraKeys: ["Undefined"],
  lesson,
  templates: [...graphTemplates, ...pointTemplates, ...rateTemplates],
};
