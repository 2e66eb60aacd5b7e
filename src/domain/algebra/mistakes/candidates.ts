import { tryMath } from "../errors";
import type { Expr, MathNode } from "../syntax/nodes";
import {
  childrenOf,
  expressionsIn,
  mapChildren,
  mapExpressions,
  replaceExpr,
  termsOf,
} from "../syntax/traverse";
import { DISTRIBUTION_RULES } from "./rules/distribution";
import { EQUATION_RULES } from "./rules/equations";
import { EXPONENT_RULES } from "./rules/exponents";
import { FACTORING_REPAIRS } from "./rules/factoring";
import { INEQUALITY_RULES, swapJoiner } from "./rules/inequalities";
import { LIKE_TERM_RULES } from "./rules/like-terms";
import { NUMBER_RULES } from "./rules/numbers";
import { FORMULA_RULES, QUADRATIC_RULES } from "./rules/quadratics";
import { RADICAL_RULES } from "./rules/radicals";
import type { Candidate, ExpressionRule, RelationRule, RuleTable } from "./rules/rule";
import { SCALING_RULES } from "./rules/scaling";
import { replaceAt } from "./rules/terms";

const EXPRESSION_RULES = [
  ...DISTRIBUTION_RULES,
  ...NUMBER_RULES,
  ...EXPONENT_RULES,
  ...RADICAL_RULES,
  ...LIKE_TERM_RULES,
];
const RELATION_RULES = [
  ...INEQUALITY_RULES,
  ...QUADRATIC_RULES,
  ...EQUATION_RULES,
  ...SCALING_RULES,
];

/** A rule that meets an undefined or oversized value has no results. */
function runRule<Result>(rule: () => Result[]): Result[] {
  const outcome = tryMath(rule);
  return outcome.ok ? outcome.value : [];
}

/** Applies `rule` again to its own result `expr`, for as long as it shortens that sum. */
function repeatRule(rule: ExpressionRule, expr: Expr): Expr {
  const [rewrite] = expr.kind === "sum" ? runRule(() => rule(expr)) : [];
  return rewrite && termsOf(rewrite).length < termsOf(expr).length
    ? repeatRule(rule, rewrite)
    : expr;
}

/** Applies `rule` at each of `sites` separately, then at all of them, as a habitual mistake is. */
function applyExpressionRule(rule: ExpressionRule, line: MathNode, sites: Expr[]): MathNode[] {
  const firstRewrites = new Map<Expr, Expr>();
  const results: MathNode[] = [];
  for (const site of sites) {
    for (const rewrite of runRule(() => rule(site))) {
      if (!firstRewrites.has(site)) firstRewrites.set(site, rewrite);
      results.push(mapExpressions(line, (expr) => replaceExpr(expr, site, rewrite)));
    }
  }
  if (results.length < 2) return results;
  const rewriteAll = (expr: Expr): Expr => {
    const rewrite = firstRewrites.get(expr);
    return rewrite ? repeatRule(rule, rewrite) : mapChildren(expr, rewriteAll);
  };
  return [...results, mapExpressions(line, rewriteAll)];
}

/** Applies `rule` to each relation of `line` separately, then to all of them. */
function applyRelationRule(rule: RelationRule, line: MathNode, written: MathNode): MathNode[] {
  if (line.kind === "relation") return runRule(() => rule(line, written));
  if (line.kind !== "list") return [];
  const rewrites = line.items.map((item) => applyRelationRule(rule, item, written));
  const separately = rewrites.flatMap((results, index) =>
    results.map((result) => ({ ...line, items: replaceAt(line.items, index, result) })),
  );
  const items = line.items.map((item, index) => rewrites[index]?.[0] ?? item);
  return separately.length > 1 ? [...separately, { ...line, items }] : separately;
}

function applyExpressionRules(
  rules: RuleTable<ExpressionRule>,
  line: MathNode,
  visited = new Set<Expr>(),
): Candidate[] {
  const sites = expressionsIn(line).filter(
    (site) => childrenOf(site).length > 0 && !visited.has(site),
  );
  for (const site of sites) visited.add(site);
  return rules.flatMap(([id, rule]) =>
    applyExpressionRule(rule, line, sites).map((result) => ({ id, result })),
  );
}

function applyRelationRules(
  rules: RuleTable<RelationRule>,
  line: MathNode,
  written: MathNode,
): Candidate[] {
  return rules.flatMap(([id, rule]) =>
    applyRelationRule(rule, line, written).map((result) => ({ id, result })),
  );
}

/**
 * Every line that one faulty rule makes of `line`, in order of priority. Subexpressions in `visited`
 * were tried in an equivalent line and are skipped; the others are added to it.
 */
export function listCandidates(line: MathNode, written: MathNode, visited: Set<Expr>): Candidate[] {
  return [
    ...applyExpressionRules(EXPRESSION_RULES, line, visited),
    ...swapJoiner(line).map((result): Candidate => ({ id: "and-or-swapped", result })),
    ...applyRelationRules(RELATION_RULES, line, written),
  ];
}

/** The results of applying a faulty quadratic formula to `line`. */
export function listFormulaCandidates(line: MathNode, written: MathNode): Candidate[] {
  return applyRelationRules(FORMULA_RULES, line, written);
}

/** The results of undoing one factoring mistake in `written`. */
export function listRepairs(written: MathNode): Candidate[] {
  return applyExpressionRules(FACTORING_REPAIRS, written);
}
