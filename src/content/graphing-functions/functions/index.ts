import type { SkillContent } from "../../authoring/types";
import { domainRangeTemplates } from "./domain-range";
import { graphTemplates } from "./graphs";
import { lesson } from "./lesson";
import { notationTemplates } from "./notation";

export const functions: SkillContent = {
  id: "functions",
  summary: "Spot a function, use f(x) notation, and read a graph’s domain and range.",
  keywords: [
    "function notation",
    "f(x)",
    "relation",
    "input and output",
    "vertical line test",
    "domain",
    "range",
    "discrete and continuous",
    "increasing and decreasing",
    "piecewise",
    "V-shaped graph",
  ],
  extraKeys: ["y", "<", ">", "≤", "≥", ",", "All"],
  lesson,
  templates: [...notationTemplates, ...graphTemplates, ...domainRangeTemplates],
};
