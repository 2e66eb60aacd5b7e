import type { SkillContent } from "../../authoring/types";
import { lesson } from "./lesson";
import { orderTemplates } from "./order";
import { signedNumberTemplates } from "./signed-numbers";

export const numberOperations: SkillContent = {
  id: "number-operations",
  summary: "Add, subtract, multiply and divide with negatives and fractions, in the right order.",
  keywords: [
    "PEMDAS",
    "GEMDAS",
    "BODMAS",
    "order of operations",
    "integers",
    "negative numbers",
    "adding and subtracting integers",
    "multiplying and dividing integers",
    "fractions",
    "common denominator",
    "opposites",
    "arithmetic",
  ],
  extraKeys: [],
  lesson,
  templates: [...signedNumberTemplates, ...orderTemplates],
};
