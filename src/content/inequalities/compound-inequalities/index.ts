import type { SkillContent } from "../../authoring/types";
import { absoluteValueTemplates } from "./absolute-value";
import { lesson } from "./lesson";
import { readingTemplates } from "./reading";
import { solvingTemplates } from "./solving";

export const compoundInequalities: SkillContent = {
  id: "compound-inequalities",
  summary: "Solve “and” and “or” inequalities, and treat absolute value as a distance.",
  keywords: [
    "compound inequality",
    "three-part",
    "double inequality",
    "between",
    "union",
    "interval notation",
    "absolute value equations",
    "absolute value inequalities",
  ],
  extraKeys: ["<", ">", "≤", "≥", ",", "or", "None", "All"],
  lesson,
  templates: [...readingTemplates, ...solvingTemplates, ...absoluteValueTemplates],
};
