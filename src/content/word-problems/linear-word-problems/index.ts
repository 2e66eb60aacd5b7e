import type { SkillContent } from "../../authoring/types";
import { lesson } from "./lesson";
import { modelTemplates } from "./models";
import { moneyTemplates } from "./money";
import { twoQuantityTemplates } from "./two-quantities";
import { unknownTemplates } from "./unknowns";

export const linearWordProblems: SkillContent = {
  id: "linear-word-problems",
  summary: "Turn a story into an equation, solve it, and answer the question that was asked.",
  keywords: [
    "story problems",
    "age problems",
    "consecutive integers",
    "perimeter problems",
    "percent change",
    "discount",
    "tip",
    "ticket problems",
    "mixture problems",
    "distance rate time",
    "break even",
  ],
  extraKeys: ["y", "+", "=", "(", ")"],
  lesson,
  templates: [...modelTemplates, ...unknownTemplates, ...moneyTemplates, ...twoQuantityTemplates],
};
