import type { SkillContent } from "./authoring/types";
import { exponentsPolynomials } from "./exponents-polynomials";
import { foundations } from "./foundations";
import { graphingFunctions } from "./graphing-functions";
import { inequalities } from "./inequalities";
import { linearEquations } from "./linear-equations";
import { systems } from "./systems";
import { wordProblems } from "./word-problems";

/** Every skill as it was written, in course order. */
export const SKILL_CONTENTS: readonly SkillContent[] = [
  ...foundations,
  ...linearEquations,
  ...inequalities,
  ...graphingFunctions,
  ...systems,
  ...exponentsPolynomials,
  ...wordProblems,
];
