import type { SkillContent } from "../authoring/types";
import { exponentRules } from "./exponent-rules";
import { factoring } from "./factoring";
import { polynomialOperations } from "./polynomial-operations";
import { quadraticGraphs } from "./quadratic-graphs";
import { solvingQuadratics } from "./solving-quadratics";

export const exponentsPolynomials: readonly SkillContent[] = [
  exponentRules,
  polynomialOperations,
  factoring,
  solvingQuadratics,
  quadraticGraphs,
];
