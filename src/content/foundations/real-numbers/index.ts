import type { SkillContent } from "../../authoring/types";
import { lesson } from "./lesson";
import { radicalTemplates } from "./radicals";
import { rootTemplates } from "./roots";

export const realNumbers: SkillContent = {
  id: "real-numbers",
  summary: "Find, estimate and simplify square roots, and tell rational from irrational numbers.",
  keywords: [
    "square roots",
    "sqrt",
    "simplifying radicals",
    "simplest radical form",
    "radicand",
    "perfect squares",
    "estimating roots",
    "rational and irrational numbers",
    "rationalize the denominator",
  ],
  extraKeys: ["+", "√"],
  lesson,
  templates: [...rootTemplates, ...radicalTemplates],
};
