import { MathError } from "../../errors";
import { polynomialOf } from "../../exact/value";
import { factorize } from "../../factoring/factorize";
import { unsigned } from "../../rules/read";
import type { Problem } from "../../solvers/problem";
import { negation, product, quotient, sum } from "../../syntax/build";
import { isExpr, type Expr } from "../../syntax/nodes";
import { someNode, termsOf, variablesOf } from "../../syntax/traverse";
import { getOnlyNode, isNumeric, takeValues } from "../items";
import type { Reading, Request } from "../request";
import type { Cue } from "../vocabulary";

const OPERATIONS: readonly (readonly [Cue, link: string, (a: Expr, b: Expr) => Expr])[] = [
  ["add", "and", (a, b) => sum([a, toAddend(b)])],
  ["add", "to", (a, b) => sum([b, toAddend(a)])],
  ["subtract", "from", (a, b) => sum([b, negation(a)])],
  ["difference", "and", (a, b) => sum([a, negation(b)])],
  ["multiply", "and", (a, b) => product([a, b], "dot")],
  ["multiply", "by", (a, b) => product([a, b], "dot")],
  ["divide", "and", (a, b) => quotient(a, b, "obelus")],
  ["divide", "by", (a, b) => quotient(a, b, "obelus")],
];
const OPERATION_CUES: readonly Cue[] = ["add", "subtract", "difference", "multiply", "divide"];

function toAddend(expr: Expr): Expr {
  return expr.kind === "negation" ? { ...expr, bracketed: true } : expr;
}

/** "80 + 20%" is 80.2 in algebra and 96 on a calculator or a receipt. */
function refuseAddedPercent(expr: Expr): void {
  const [startsWithPercent, ...others] = termsOf(expr).map(
    (term) => unsigned(term).kind === "percent",
  );
  if (!startsWithPercent && others.includes(true)) {
    throw new MathError(
      "ambiguous",
      "That is a percent of what? Ask it like “What is 80 increased by 20%?”, or use a decimal.",
    );
  }
}

function readSingleExpression(
  task: Exclude<Extract<Problem, { expr: unknown }>["task"], "evaluate">,
  { items }: Request,
): Problem | undefined {
  const expr = getOnlyNode(items);
  if (!expr || !isExpr(expr)) return undefined;
  refuseAddedPercent(expr);
  return { task, expr };
}

/** "Subtract 2x from 5x + 1", or "Subtract: (5x + 1) − 2x". */
function readOperation(request: Request): Problem | undefined {
  const { cues, items } = request;
  const [first, second, extra] = items;
  if (!first || !second) return readSingleExpression("simplify", request);
  if (extra || !isExpr(first.node) || !isExpr(second.node)) return undefined;
  if (OPERATION_CUES.filter((cue) => cues.has(cue)).length > 1) return undefined;
  const linkWords = second.words.join(" ").replace(/^(is )?subtracted /, "");
  const [, , combine] = OPERATIONS.find(([cue, link]) => cues.has(cue) && linkWords === link) ?? [];
  return combine && { task: "simplify", expr: combine(first.node, second.node) };
}

function readEvaluation({ items }: Request): Problem | undefined {
  const { values, rest } = takeValues(items);
  const expr = getOnlyNode(rest);
  if (!expr || !isExpr(expr) || expr.kind === "variable") return undefined;
  const letters = variablesOf(expr);
  const usedCount = letters.filter((letter) => values.has(letter)).length;
  const isGiven = usedCount > 0 && (usedCount === letters.length || usedCount === values.size);
  return isGiven ? { task: "evaluate", expr, values } : undefined;
}

/** "Standard form" means plain digits for a power of ten, and descending order for a polynomial. */
function readStandardForm(request: Request): Problem | undefined {
  const operation = readOperation(request);
  if (operation?.task !== "simplify") return undefined;
  const { expr } = operation;
  if (variablesOf(expr).length > 0) {
    return request.cues.has("decimal")
      ? undefined
      : { task: "simplify", expr, isStandardForm: true };
  }
  const hasPower = someNode(expr, (part) => part.kind === "power");
  return hasPower ? { task: "standard-notation", expr } : undefined;
}

/** "The GCF of 12x and 18", or of the terms of one polynomial. */
function readTermList(task: "gcf" | "lcm", { items }: Request): Problem | undefined {
  const listed = items.map(({ node }) => node);
  const isOneList = items.slice(1).every(({ words }) => words.every((word) => word === "and"));
  if (!listed.every(isExpr) || !isOneList) return undefined;
  const terms = task === "gcf" && listed.length === 1 ? listed.flatMap(termsOf) : listed;
  return terms.length > 1 ? { task, terms } : undefined;
}

/** Whether factoring out the greatest common factor factors `expr` completely. */
function isFactoredByGcf(expr: Expr): boolean {
  const polynomial = polynomialOf(expr);
  if (!polynomial || polynomial.size < 2) return false;
  const [first, second] = factorize(polynomial).factors.filter(
    (factor) => factor.polynomial.size > 1,
  );
  return first?.multiplicity === 1 && !second;
}

/** Declines "the factors of 12" (a list) and "factor out the GCF" where more factors. */
function readFactoring({ cues, items }: Request): Problem | undefined {
  const expr = getOnlyNode(items);
  if (!expr || !isExpr(expr)) return undefined;
  if (isNumeric(expr) && cues.has("factors")) return undefined;
  return cues.has("gcf") && !isFactoredByGcf(expr) ? undefined : { task: "factor", expr };
}

/** A lone number or letter among words is not a problem: "what is x", "help with 5". */
function readBareExpression(request: Request): Problem | undefined {
  const kind = getOnlyNode(request.items)?.kind;
  return kind === "number" || kind === "variable" || kind === "call"
    ? undefined
    : readSingleExpression("simplify", request);
}

export const EXPRESSION_READINGS: readonly Reading[] = [
  { needs: [], allows: ["evaluate", "simplify", "solve", "substitution"], read: readEvaluation },
  {
    needs: ["factor", "factors"],
    allows: ["gcf", "grouping", "solve", "simplify", "equation"],
    read: readFactoring,
  },
  { needs: ["gcf"], allows: ["term", "evaluate"], read: (request) => readTermList("gcf", request) },
  { needs: ["lcm"], allows: ["term", "evaluate"], read: (request) => readTermList("lcm", request) },
  { needs: ["degree"], allows: [], read: (request) => readSingleExpression("degree", request) },
  {
    needs: ["scientific"],
    allows: ["simplify", "evaluate", "multiply", "divide"],
    read: (request) => readSingleExpression("scientific", request),
  },
  {
    needs: ["standard", "decimal"],
    allows: ["simplify", "evaluate", ...OPERATION_CUES],
    read: readStandardForm,
  },
  { needs: OPERATION_CUES, allows: ["simplify", "evaluate", "part"], read: readOperation },
  {
    needs: ["simplify"],
    allows: ["evaluate", "solve", "term", "part", "equation", ...OPERATION_CUES],
    read: (request) => readSingleExpression("simplify", request),
  },
  { needs: [], allows: ["evaluate", "solve"], read: readBareExpression },
];
