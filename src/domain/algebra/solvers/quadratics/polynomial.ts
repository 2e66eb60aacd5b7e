import { asRational } from "../../exact/polynomial";
import { squareRoot } from "../../exact/surds";
import type { Relation } from "../../syntax/nodes";
import { variablesOf } from "../../syntax/traverse";
import { cannotSolve, type Board } from "../board";
import type { Solver } from "../equations/sides";
import type { QuadraticMethod } from "../problem";
import { discriminantOf, quadraticOf, type Quadratic } from "./coefficients";
import { solveByFormula } from "./formula";
import { completeTheSquare, isLoneSquare, solveBySquareRoots } from "./square-roots";
import { leftMinusRight } from "./standard-form";
import * as say from "./wording";
import { factorsOfZero, solveByFactoring } from "./zero-product";

const METHODS = {
  factoring: solveByFactoring,
  "square-roots": solveBySquareRoots,
  "completing-the-square": completeTheSquare,
  "quadratic-formula": solveByFormula,
} as const;

function isFactorable(quadratic: Quadratic): boolean {
  const discriminant = discriminantOf(quadratic);
  return discriminant.s >= 0n && asRational(squareRoot(discriminant)) !== undefined;
}

/** The methods that suit an equation, starting with the one that a teacher would choose. */
export function methodsFor(line: Relation, unknown: string): QuadraticMethod[] {
  const quadratic = quadraticOf(leftMinusRight(line), unknown);
  const isSquare = isLoneSquare(line, unknown) || quadratic?.b.n === 0n;
  if (!quadratic) {
    if (isSquare) return ["square-roots"];
    return variablesOf(line).length === 1 ? ["factoring"] : [];
  }
  const methods = new Set<QuadraticMethod>();
  if (factorsOfZero(line, unknown)?.[1]) methods.add("factoring");
  if (isSquare) methods.add("square-roots");
  if (isFactorable(quadratic)) methods.add("factoring");
  methods.add("quadratic-formula");
  if (!isSquare) methods.add("completing-the-square");
  return [...methods];
}

/** Solves an equation of degree two or more. */
export function solvePolynomial(
  board: Board,
  line: Relation,
  unknown: string,
  solve: Solver,
  named?: QuadraticMethod,
): void {
  const methods = line.comparators[0] === "=" ? methodsFor(line, unknown) : [];
  const wanted =
    named === "square-roots" && !methods.includes(named) ? "completing-the-square" : named;
  const method = methods.find((own) => own === wanted) ?? methods[0];
  if (!method) throw cannotSolve();
  if (named === "factoring" && method !== named) board.introduce(say.DOES_NOT_FACTOR);
  METHODS[method](board, line, unknown, solve);
}
