import type { SkillContent } from "../../authoring/types";
import { lesson } from "./lesson";
import { monomialTemplates } from "./monomials";
import { numberTemplates } from "./numbers";

export const exponentRules: SkillContent = {
  id: "exponent-rules",
  summary: "Multiply, divide and raise powers, and use zero, negative and fraction exponents.",
  keywords: [
    "laws of exponents",
    "properties of exponents",
    "product rule",
    "quotient rule",
    "power of a power",
    "zero exponent",
    "negative exponents",
    "rational exponents",
    "fractional exponents",
    "scientific notation",
  ],
  extraKeys: ["y", "(", ")", "×"],
  lesson,
  templates: [...monomialTemplates, ...numberTemplates],
};
