import { asRational } from "../../exact/polynomial";
import { squareRoot } from "../../exact/surds";
import type { Relation } from "../../syntax/nodes";
import { variablesOf } from "../../syntax/traverse";
import { subtractSides, type Solver } from "../equations/sides";
import type { QuadraticMethod } from "../problem";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import { getDiscriminant, getQuadratic, type Quadratic } from "./coefficients";
import { solveByFormula } from "./formula";
import { completeTheSquare, isLoneSquare, solveBySquareRoots } from "./square-roots";
import * as wording from "./wording";
import { getZeroFactors, solveByFactoring } from "./zero-product";

const METHODS = {
  factoring: solveByFactoring,
  "square-roots": solveBySquareRoots,
  "completing-the-square": completeTheSquare,
  "quadratic-formula": solveByFormula,
} as const;

function isFactorable(quadratic: Quadratic): boolean {
  const discriminant = getDiscriminant(quadratic);
  return discriminant.s >= 0n && asRational(squareRoot(discriminant)) !== undefined;
}

/** The methods that suit an equation, starting with the one that a teacher would choose. */
export function listQuadraticMethods(line: Relation, unknown: string): QuadraticMethod[] {
  const quadratic = getQuadratic(subtractSides(line), unknown);
  const isSquare = isLoneSquare(line, unknown) || quadratic?.b.n === 0n;
  if (!quadratic) {
    if (isSquare) return ["square-roots"];
    return variablesOf(line).length === 1 ? ["factoring"] : [];
  }
  const methods = new Set<QuadraticMethod>();
  if (getZeroFactors(line, unknown)?.[1]) methods.add("factoring");
  if (isSquare) methods.add("square-roots");
  if (isFactorable(quadratic)) methods.add("factoring");
  methods.add("quadratic-formula");
  if (!isSquare) methods.add("completing-the-square");
  return [...methods];
}

/** The `requested` method if it applies to `line`, and otherwise the preferred one. */
function chooseQuadraticMethod(
  line: Relation,
  unknown: string,
  requested?: QuadraticMethod,
): QuadraticMethod | undefined {
  const methods = listQuadraticMethods(line, unknown);
  if (requested && methods.includes(requested)) return requested;
  const needsCompleting = requested === "square-roots" && methods.includes("completing-the-square");
  return needsCompleting ? "completing-the-square" : methods[0];
}

/** Solves an equation of degree two or more. */
export function solvePolynomial(
  writer: StepWriter,
  line: Relation,
  unknown: string,
  solve: Solver,
  named?: QuadraticMethod,
): QuadraticMethod {
  const method = line.comparators[0] === "=" && chooseQuadraticMethod(line, unknown, named);
  if (!method) throw createUnsupportedError();
  if (named === "factoring" && method !== named) writer.prefixNextReason(wording.DOES_NOT_FACTOR);
  METHODS[method](writer, line, unknown, solve);
  return method;
}
