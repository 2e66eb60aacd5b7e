import { isExpr, type Expr, type MathNode } from "./nodes";

const NO_CHILDREN: readonly Expr[] = [];

export function childrenOf(node: Expr): readonly Expr[];
export function childrenOf(node: MathNode): readonly MathNode[];
export function childrenOf(node: MathNode): readonly MathNode[] {
  switch (node.kind) {
    case "number":
    case "variable":
    case "mixed":
    case "phrase":
      return NO_CHILDREN;
    case "sum":
      return node.terms;
    case "product":
      return node.factors;
    case "negation":
    case "plusMinus":
    case "absolute":
    case "percent":
      return [node.operand];
    case "quotient":
      return [node.numerator, node.denominator];
    case "power":
      return [node.base, node.exponent];
    case "root":
      return [node.radicand];
    case "call":
      return [node.argument];
    case "relation":
      return node.sides;
    case "tuple":
    case "list":
      return node.items;
  }
}

/** A copy of `expr` with other children, in the order that `childrenOf` gives them. */
export function withChildren(expr: Expr, children: readonly Expr[]): Expr {
  const [first = expr, second = expr] = children;
  switch (expr.kind) {
    case "sum":
      return { ...expr, terms: children };
    case "product":
      return { ...expr, factors: children };
    case "negation":
    case "plusMinus":
    case "absolute":
    case "percent":
      return { ...expr, operand: first };
    case "quotient":
      return { ...expr, numerator: first, denominator: second };
    case "power":
      return { ...expr, base: first, exponent: second };
    case "root":
      return { ...expr, radicand: first };
    case "call":
      return { ...expr, argument: first };
    default:
      return expr;
  }
}

/** Changes each direct child. Returns `expr` itself when none changed. */
export function mapChildren(expr: Expr, change: (child: Expr) => Expr): Expr {
  const before = childrenOf(expr);
  const after = before.map((child) => change(child));
  return after.every((child, index) => child === before[index]) ? expr : withChildren(expr, after);
}

/** Changes each outermost expression of a line: its sides, its coordinates, or the line itself. */
export function mapExpressions(node: MathNode, change: (expr: Expr) => Expr): MathNode {
  if (isExpr(node)) return change(node);
  switch (node.kind) {
    case "relation": {
      const sides = node.sides.map((side) => change(side)) as [Expr, Expr, ...Expr[]];
      return { kind: "relation", sides, comparators: node.comparators };
    }
    case "tuple":
      return { ...node, items: node.items.map((item) => change(item)) };
    case "list":
      return { ...node, items: node.items.map((item) => mapExpressions(item, change)) };
    case "phrase":
      return node;
  }
}

export function someNode(node: MathNode, test: (part: MathNode) => boolean): boolean {
  const visit = (part: MathNode): boolean => test(part) || childrenOf(part).some(visit);
  return visit(node);
}

/** The letters of a line in order of appearance. π is a constant, so it is left out. */
export function variablesOf(node: MathNode): string[] {
  const names: string[] = [];
  const visit = (part: MathNode): void => {
    if (part.kind !== "variable") childrenOf(part).forEach(visit);
    else if (part.name !== "π" && !names.includes(part.name)) names.push(part.name);
  };
  visit(node);
  return names;
}

export function substitute(expr: Expr, values: ReadonlyMap<string, Expr>): Expr {
  if (expr.kind === "variable") return values.get(expr.name) ?? expr;
  return mapChildren(expr, (child) => {
    const replaced = substitute(child, values);
    // x + y with y = −2 reads x + (−2), not x − 2.
    const isAddedNegative = expr.kind === "sum" && child.kind === "variable";
    return isAddedNegative && replaced.kind === "negation"
      ? { ...replaced, bracketed: true }
      : replaced;
  });
}

export function termsOf(expr: Expr): readonly Expr[] {
  return expr.kind === "sum" ? expr.terms : [expr];
}

export function factorsOf(expr: Expr): readonly Expr[] {
  return expr.kind === "product" ? expr.factors : [expr];
}

/** The one or two expressions that ± stands for, plus first. */
export function signChoices(expr: Expr): Expr[] {
  if (!someNode(expr, (part) => part.kind === "plusMinus")) return [expr];
  const choose = (part: Expr, isPlus: boolean): Expr => {
    if (part.kind !== "plusMinus") return mapChildren(part, (child) => choose(child, isPlus));
    const operand = choose(part.operand, isPlus);
    return isPlus ? operand : { kind: "negation", operand };
  };
  return [choose(expr, true), choose(expr, false)];
}

/** Every expression within a line, each before its own parts. */
export function expressionsIn(node: MathNode): Expr[] {
  const found: Expr[] = [];
  const visit = (part: MathNode): void => {
    if (isExpr(part)) found.push(part);
    childrenOf(part).forEach(visit);
  };
  visit(node);
  return found;
}

/** A copy of `expr` in which that very `target` node has given way to `replacement`. */
export function replaceExpr(expr: Expr, target: Expr, replacement: Expr): Expr {
  if (expr === target) return replacement;
  return mapChildren(expr, (child) => replaceExpr(child, target, replacement));
}

/** The items of a line, however they are joined. A line that is no list is its own one item. */
export function itemsOf(node: MathNode): MathNode[] {
  return node.kind === "list" ? node.items.flatMap(itemsOf) : [node];
}
