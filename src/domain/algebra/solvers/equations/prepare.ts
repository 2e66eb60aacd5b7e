import { isZero, unsigned } from "../../rules/read";
import { sum } from "../../syntax/build";
import { isExpr, type Expr, type MathNode } from "../../syntax/nodes";
import { factorsOf, someNode, termsOf } from "../../syntax/traverse";
import type { Statement } from "../problem";
import { simplifyLine } from "../simplify";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import { hasFraction } from "./clearing";
import { getSides, mapSides } from "./sides";
import { getCore, getTermParts, getTermsWith } from "./terms";

function isSimplified(expr: Expr): boolean {
  return unsigned(expr).kind === "number" || simplifyLine(expr).steps.length === 0;
}

function isNumberLiteral(expr: Expr): boolean {
  if (expr.kind !== "quotient") return expr.kind === "number" && !expr.value.equals(1);
  return expr.numerator.kind === "number" && expr.denominator.kind === "number";
}

/** At most one numeric multiplier and one divisor around `core`: 3x, (2/3)x, x/(−4), πr²h. */
function isPlainTerm(term: Expr, core: Expr): boolean {
  const magnitude = unsigned(term);
  if (magnitude.kind === "quotient") {
    const { numerator, denominator } = magnitude;
    const isPlainDivisor = ["number", "variable"].includes(unsigned(denominator).kind);
    return isPlainDivisor && !hasFraction(numerator) && isPlainTerm(numerator, core);
  }
  return factorsOf(magnitude).every((factor, index) => {
    if (factor === core || factor.kind === "variable") return true;
    if (factor.kind !== "power" && factor.kind !== "sum")
      return index === 0 && isNumberLiteral(factor);
    return someNode(factor, ({ kind }) => kind === "variable") && isSimplified(factor);
  });
}

/** Whether inverse operations apply to `side` as written. Simplifying 3(x − 2)² would not help. */
function isReadyToIsolate(side: Expr, unknown: string): boolean {
  const terms = termsOf(side);
  const [term, otherTerm] = getTermsWith(side, unknown);
  if (otherTerm || terms.some((item) => item.kind === "sum" || "bracketed" in item)) return false;
  if (term) {
    const core = getCore(term, unknown);
    if (!core || core.kind === "sum" || !isPlainTerm(term, core)) return false;
    if (getTermParts(term).coefficient.n === 0n || terms.some(isZero)) return false;
  }
  return isSimplified(sum(terms.filter((item) => item !== term)));
}

/** Simplifies all sides of `line` together, or only `side` if that is given. */
export function simplifySides<Line extends Statement>(
  writer: StepWriter,
  line: Line,
  side?: Expr,
): Line {
  const embed = (part: MathNode): Line => {
    if (part.kind === "phrase") throw createUnsupportedError();
    return isExpr(part) ? mapSides(line, (item) => (item === side ? part : item)) : (part as Line);
  };
  const { steps, answer } = simplifyLine(side ?? line);
  writer.copySteps(steps, embed);
  return embed(answer);
}

/** Removes parentheses and combines like terms where that must precede isolating `unknown`. */
export function prepareSides<Line extends Statement>(
  writer: StepWriter,
  line: Line,
  unknown: string,
): Line {
  const [side, otherSide] = getSides(line).filter((item) => !isReadyToIsolate(item, unknown));
  return side ? simplifySides(writer, line, otherSide ? undefined : side) : line;
}
