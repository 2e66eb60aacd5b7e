import type { Expr, MathNode } from "../syntax/nodes";
import { childrenOf, mapExpressions, someNode, withChildren } from "../syntax/traverse";
import type { Stage } from "./rule";

function isArithmetic(expr: Expr): boolean {
  return !someNode(expr, ({ kind }) => kind === "variable" || kind === "root");
}

/** What stands in a parent where its child `before` stood: one node, or several spliced in. */
function fit(parent: Expr | undefined, before: Expr, after: Expr): readonly Expr[] {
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
  return [after];
}

/** The line with each of the given nodes rewritten, and the new nodes to highlight. */
export function replaceIn(
  line: MathNode,
  stages: ReadonlyMap<Expr, Stage>,
): { after: MathNode; changed: Expr[] } {
  const changed: Expr[] = [];
  const rewrite = (node: Expr, parent?: Expr): readonly Expr[] => {
    const stage = stages.get(node);
    if (stage) {
      const placed = fit(parent, node, stage.after);
      changed.push(...(stage.changed ?? placed));
      return placed;
    }
    const before = childrenOf(node);
    const after = before.flatMap((child) => rewrite(child, node));
    const isSame = after.every((child, index) => child === before[index]);
    return [isSame ? node : withChildren(node, after)];
  };
  return { after: mapExpressions(line, (expr) => rewrite(expr)[0] ?? expr), changed };
}
