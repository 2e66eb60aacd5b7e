import { groupBy, partition } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import { needsBrackets } from "../syntax/brackets";
import { isExpr, type Expr, type MathNode } from "../syntax/nodes";
import { childrenOf } from "../syntax/traverse";
import { isBasicForm } from "./basic-forms";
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

function getGrouping(parent: Expr, child: Expr, index: number): Grouping | undefined {
  if (parent.kind === "absolute" || parent.kind === "root") return parent.kind;
  if (parent.kind === "quotient" && parent.style === "bar") return "fraction";
  if (parent.kind === "power" && index === 1) return "exponent";
  // The parentheses of 8(5²) only separate two numbers.
  if (parent.kind === "product" && child.kind === "power") return undefined;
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

type RulesByKind = Partial<Record<Expr["kind"], readonly Rule[]>>;

const indexRules = memoize((rules: readonly Rule[]): { early: RulesByKind; late: RulesByKind } => {
  const [early, late] = partition(rules, ({ isEarly }) => isEarly);
  return { early: groupBy(early, ({ kind }) => kind), late: groupBy(late, ({ kind }) => kind) };
});

function findFirstMatch(
  rules: RulesByKind,
  term: Expr,
  within: readonly Grouping[],
): Match | undefined {
  const node = underSign(term);
  for (const rule of rules[node.kind] ?? []) {
    const result = rule.apply(node, term);
    if (result) return { rule, target: "takesSign" in result ? term : node, result, within };
  }
  return undefined;
}

/** Finds the next rewrites for each successive line of one solution. */
export class Matcher {
  private readonly rules: readonly Rule[];
  private readonly index: ReturnType<typeof indexRules>;
  /** Trees are immutable, so a subtree that no rule matches is never visited again. */
  private readonly finished = new Set<Expr>();

  constructor(rules: readonly Rule[]) {
    this.rules = rules;
    this.index = indexRules(rules);
  }

  /**
   * The innermost grouping goes first and, within it, the earliest rule. Moves of the same name
   * elsewhere in the line are made in the same step.
   */
  findNextMatches(line: MathNode): Match[] {
    const matches: Match[] = [];
    this.collectFromLine(line, matches);
    if (matches.length < 2) return matches;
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

  private collectFromLine(line: MathNode, matches: Match[]): void {
    if (isExpr(line)) this.collectFromTerm(line, [], matches);
    else for (const part of childrenOf(line)) this.collectFromLine(part, matches);
  }

  private collectFromTerm(term: Expr, within: readonly Grouping[], matches: Match[]): void {
    if (isBasicForm(term) || this.finished.has(term)) return;
    const earlyMatch = findFirstMatch(this.index.early, term, within);
    if (earlyMatch) {
      matches.push(earlyMatch);
      return;
    }

    const node = underSign(term);
    const countBefore = matches.length;
    childrenOf(node).forEach((child, index) => {
      if (isSubtractedNumber(node, child)) return;
      const grouping = getGrouping(node, child, index);
      this.collectFromTerm(child, grouping ? [grouping, ...within] : within, matches);
    });
    if (matches.length > countBefore) return;

    const match = findFirstMatch(this.index.late, term, within);
    if (match) matches.push(match);
    else this.finished.add(term);
  }
}
