import type { SkillContent } from "../../authoring/types";
import { distributingTemplates } from "./distributing";
import { lesson } from "./lesson";
import { readingTemplates } from "./reading";

export const expressions: SkillContent = {
  id: "expressions",
  summary: "Turn words into algebra, plug in values, combine like terms and clear parentheses.",
  keywords: [
    "combining like terms",
    "distributive property",
    "distribute",
    "simplify",
    "evaluate expressions",
    "plug in",
    "translating phrases",
    "algebraic expressions",
    "variable",
    "coefficient",
    "constant",
  ],
  extraKeys: ["+", "(", ")", "y"],
  lesson,
  templates: [...readingTemplates, ...distributingTemplates],
};
