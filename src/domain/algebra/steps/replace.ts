import { negation, product } from "../syntax/build";
import type { Expr, MathNode, Product } from "../syntax/nodes";
import { childrenOf, mapExpressions, someNode, withChildren } from "../syntax/traverse";
import type { Stage } from "./rule";

function isArithmetic(expr: Expr): boolean {
  return !someNode(expr, ({ kind }) => kind === "variable" || kind === "root");
}

function isImplicitProduct(expr: Expr | undefined): expr is Product & { style: "implicit" } {
  return expr?.kind === "product" && expr.style === "implicit";
}

/** The children that replace `before` in `parent`: `after` itself, or its terms or factors. */
function getReplacements(parent: Expr | undefined, before: Expr, after: Expr): readonly Expr[] {
  if (parent?.kind === "sum") {
    if (after.kind === "sum" && before.kind !== "sum") return after.terms;
    const wasAdded = before !== parent.terms[0] && (before.kind !== "negation" || before.bracketed);
    // 5 + 2(−3) becomes 5 + (−6), so that the plus sign does not seem to vanish.
    if (after.kind === "negation" && wasAdded && isArithmetic(parent)) {
      return [{ ...after, bracketed: true }];
    }
  }
  if (parent?.kind === "product" && before.kind === "sum" && after.kind === "product") {
    if (someNode(after, ({ kind }) => kind === "sum")) return after.factors;
  }
  // 3√(x³) becomes 3x√x: there is no second coefficient left to multiply.
  if (isImplicitProduct(parent) && before.kind === "root" && after.kind === "product") {
    if (after.style === "implicit" && !after.factors.some(isArithmetic)) return after.factors;
  }
  return [after];
}

/** Writes (−27)y³ as −27y³, which saves a step that would only remove parentheses. */
function hoistCoefficientSign(term: Expr): Expr {
  const [coefficient, ...factors] = isImplicitProduct(term) ? term.factors : [];
  if (coefficient?.kind !== "negation" || !isArithmetic(coefficient)) return term;
  const isMonomial = factors.every(
    (factor) => (factor.kind === "power" ? factor.base : factor).kind === "variable",
  );
  return isMonomial ? negation(product([coefficient.operand, ...factors])) : term;
}

/** Returns `line` with each key of `stages` rewritten, and the new nodes to highlight. */
export function replaceNodes(
  line: MathNode,
  stages: ReadonlyMap<Expr, Stage>,
): { after: MathNode; changed: Expr[] } {
  const highlights: Expr[] = [];
  const rewriteNode = (node: Expr, parent?: Expr): readonly Expr[] => {
    const stage = stages.get(node);
    if (stage) {
      // Highlights go by identity, so a node that may also occur elsewhere in the line is copied.
      const replacement = stage.changed ? stage.after : { ...stage.after };
      const replacements = getReplacements(parent, node, replacement);
      const { changed } = stage;
      highlights.push(...(changed && !changed.includes(replacement) ? changed : replacements));
      return replacements;
    }
    const before = childrenOf(node);
    if (before.length === 0) return [node];
    const after: Expr[] = [];
    for (const child of before) after.push(...rewriteNode(child, node));
    if (after.every((child, index) => child === before[index])) return [node];
    const rebuilt = withChildren(node, after);
    const canHoist = before[0]?.kind === "power" && parent?.kind !== "negation";
    const hoisted = canHoist ? hoistCoefficientSign(rebuilt) : rebuilt;
    if (hoisted !== rebuilt) highlights.push(hoisted);
    return [hoisted];
  };
  const after = mapExpressions(line, (expr) => rewriteNode(expr)[0] ?? expr);
  return { after, changed: highlights };
}
