import { MathError } from "../errors";
import { ratioAsPolynomial } from "../exact/ratio";
import { isSurd, signOf, type Sign } from "../exact/surds";
import type { Comparator, Expr, MathNode } from "../syntax/nodes";
import { mapExpressions, substitute } from "../syntax/traverse";
import { differenceOf, linksOf, type Link } from "./links";

const SIGNS_ALLOWED: Readonly<Record<Comparator, readonly Sign[]>> = {
  "=": [0],
  "!=": [-1, 1],
  "<": [-1],
  "<=": [-1, 0],
  ">": [1],
  ">=": [0, 1],
};

/** Whether a comparison holds when its left side minus its right has this sign. */
export function allowsSign(comparator: Comparator, sign: Sign): boolean {
  return SIGNS_ALLOWED[comparator].includes(sign);
}

function linkHolds(link: Link): boolean {
  const difference = differenceOf(link);
  if (difference.top.size === 0) return allowsSign(link.comparator, 0);
  const gap = ratioAsPolynomial(difference);
  return gap !== undefined && isSurd(gap) && allowsSign(link.comparator, signOf(gap));
}

/**
 * Whether a statement is true once `values` are put in, whatever any other letters stand for.
 * One that divides by zero or takes the root of a negative is not.
 */
export function holds(statement: MathNode, values?: ReadonlyMap<string, Expr>): boolean {
  const node = values ? mapExpressions(statement, (expr) => substitute(expr, values)) : statement;
  if (node.kind === "list") {
    const isTrue = (item: MathNode): boolean => holds(item);
    return node.joiner === "or" ? node.items.some(isTrue) : node.items.every(isTrue);
  }
  try {
    return node.kind === "relation" && linksOf(node).every(linkHolds);
  } catch (error) {
    if (error instanceof MathError && ["undefined", "not-real"].includes(error.fault)) return false;
    throw error;
  }
}
