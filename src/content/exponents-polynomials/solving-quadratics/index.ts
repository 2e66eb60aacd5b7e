import type { SkillContent } from "../../authoring/types";
import { factoringTemplates } from "./factoring";
import { formulaTemplates } from "./formula";
import { lesson } from "./lesson";
import { squareTemplates } from "./squares";

export const solvingQuadratics: SkillContent = {
  id: "solving-quadratics",
  summary: "Solve quadratics by factoring, square roots, completing the square or the formula.",
  keywords: [
    "quadratic formula",
    "zero product property",
    "solve by factoring",
    "square root method",
    "completing the square",
    "discriminant",
    "number of real solutions",
    "roots of a quadratic",
    "plus or minus",
  ],
  extraKeys: ["+", "±", "√", "(", ")", ",", "None"],
  lesson,
  templates: [...factoringTemplates, ...squareTemplates, ...formulaTemplates],
};
