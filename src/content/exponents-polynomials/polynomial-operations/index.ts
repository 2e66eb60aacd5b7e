import type { SkillContent } from "../../authoring/types";
import { lesson } from "./lesson";
import { productTemplates } from "./products";
import { sumTemplates } from "./sums";

export const polynomialOperations: SkillContent = {
  id: "polynomial-operations",
  summary: "Add, subtract and multiply polynomials, and divide them by a single term.",
  keywords: [
    "FOIL",
    "box method",
    "multiplying binomials",
    "adding and subtracting polynomials",
    "multiplying polynomials",
    "dividing by a monomial",
    "degree",
    "leading coefficient",
    "special products",
    "squaring a binomial",
  ],
  extraKeys: ["+", "(", ")"],
  lesson,
  templates: [...sumTemplates, ...productTemplates],
};
