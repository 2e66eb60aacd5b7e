import { needsBrackets } from "../syntax/brackets";
import { isExpr, type Expr, type MathNode } from "../syntax/nodes";
import { childrenOf } from "../syntax/traverse";
import type { DeadEnd, Rewrite, Rule } from "./rule";

/** What sets a part of a line apart, so that it is worked out first. */
export type Grouping = "parentheses" | "absolute" | "root" | "fraction" | "exponent";

export interface Match {
  readonly rule: Rule;
  /** The node that the result replaces. */
  readonly target: Expr;
  readonly result: Rewrite | DeadEnd;
  /** The groupings around the target, innermost first. */
  readonly within: readonly Grouping[];
}

function groupingOf(parent: Expr, child: Expr, index: number): Grouping | undefined {
  if (parent.kind === "absolute" || parent.kind === "root") return parent.kind;
  if (parent.kind === "quotient" && parent.style === "bar") return "fraction";
  if (parent.kind === "power" && index === 1) return "exponent";
  return needsBrackets(parent, child, index) ? "parentheses" : undefined;
}

/** A product or quotient is worked together with the minus sign in front of it. */
function underSign(term: Expr): Expr {
  if (term.kind !== "negation") return term;
  return term.operand.kind === "product" || term.operand.kind === "quotient" ? term.operand : term;
}

/** The 0 of x − 0 is subtracted, which is not the "negative zero" that a rule would tidy. */
function isSubtractedNumber(parent: Expr, child: Expr): boolean {
  return parent.kind === "sum" && child.kind === "negation" && child.operand.kind === "number";
}

/** Finds the next move on each line of one piece of work. */
export class Matcher {
  private readonly rules: readonly Rule[];
  /** Trees are immutable, so a part that no rule fits is never looked at again. */
  private readonly finished = new Set<Expr>();

  constructor(rules: readonly Rule[]) {
    this.rules = rules;
  }

  /**
   * The innermost grouping goes first and, within it, the earliest rule. Moves of the same name
   * elsewhere in the line are made in the same step.
   */
  nextMatches(line: MathNode): Match[] {
    const matches = this.inLine(line);
    const [first] = [...matches].sort(
      (a, b) =>
        b.within.length - a.within.length ||
        this.rules.indexOf(a.rule) - this.rules.indexOf(b.rule),
    );
    return matches.filter(
      ({ rule, within }) =>
        rule.name === first?.rule.name && within.length > 0 === first.within.length > 0,
    );
  }

  private inLine(line: MathNode): Match[] {
    if (isExpr(line)) return this.inTerm(line, []);
    return childrenOf(line).flatMap((part) => this.inLine(part));
  }

  private inTerm(term: Expr, within: readonly Grouping[]): Match[] {
    if (term.kind === "number" || term.kind === "variable" || this.finished.has(term)) return [];
    const early = this.firstMatch(term, within, true);
    if (early) return [early];

    const node = underSign(term);
    const inside = childrenOf(node).flatMap((child, index) => {
      if (isSubtractedNumber(node, child)) return [];
      const grouping = groupingOf(node, child, index);
      return this.inTerm(child, grouping ? [grouping, ...within] : within);
    });
    if (inside.length > 0) return inside;

    const own = this.firstMatch(term, within, false);
    if (!own) this.finished.add(term);
    return own ? [own] : [];
  }

  private firstMatch(term: Expr, within: readonly Grouping[], isEarly: boolean): Match | undefined {
    const node = underSign(term);
    for (const rule of this.rules) {
      const result = rule.kind === node.kind && rule.isEarly === isEarly && rule.apply(node, term);
      if (result) return { rule, target: "takesSign" in result ? term : node, result, within };
    }
    return undefined;
  }
}
