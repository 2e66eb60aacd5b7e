import { asRational, coefficientOf, degree } from "../../exact/polynomial";
import { polynomialOf, sameValue } from "../../exact/value";
import { linksOf, REVERSED } from "../../sets/links";
import { list, negation, relation as buildRelation, sum } from "../../syntax/build";
import type { Comparator, MathNode, Relation } from "../../syntax/nodes";
import { itemsOf, variablesOf } from "../../syntax/traverse";
import type { MistakeId } from "../catalog";
import type { RelationRule, RuleTable } from "./rule";
import { mapComparators } from "./sides";

const TOGGLED_BOUNDARY: Readonly<Record<Comparator, Comparator>> = {
  "=": "=",
  "!=": "!=",
  "<": "<=",
  "<=": "<",
  ">": ">=",
  ">=": ">",
};

function getSideIndexes({ sides }: Relation, name: string): number[] {
  return sides.flatMap((side, index) => (variablesOf(side).includes(name) ? [index] : []));
}

/** The sign of the coefficient of `name` once it is collected on the side at `index`. */
function getCoefficientSign({ sides }: Relation, name: string, index: number): bigint | undefined {
  const collected = sum(sides.map((side, own) => (own === index ? side : negation(side))));
  const polynomial = polynomialOf(collected);
  if (!polynomial || degree(polynomial, name) !== 1) return undefined;
  return asRational(coefficientOf(polynomial, name, 1))?.s;
}

/** Three mistakes give a reversed inequality. The move from `before` to `written` tells them apart. */
function classifyReversal(before: Relation, written: MathNode): MistakeId | undefined {
  const after = itemsOf(written).find((item) => item.kind === "relation");
  const names = variablesOf(written);
  const name = names.includes("y") ? "y" : names[0];
  if (!after || !name) return undefined;
  if (sameValue(before.sides[0], after.sides[1]) && sameValue(before.sides[1], after.sides[0])) {
    return "swap-sides-keep-symbol";
  }
  const [afterIndex = 0] = getSideIndexes(after, name);
  const indexes = getSideIndexes(before, name);
  const beforeIndex = indexes.includes(afterIndex) ? afterIndex : (indexes[0] ?? 0);
  const beforeSign = getCoefficientSign(before, name, beforeIndex);
  const afterSign = getCoefficientSign(after, name, afterIndex);
  if (!beforeSign || !afterSign) return undefined;
  if (beforeSign !== afterSign) return "no-flip-on-negative";
  const hasChangedSide = beforeIndex !== afterIndex && before.sides.length === after.sides.length;
  return hasChangedSide ? "swap-sides-keep-symbol" : "needless-flip";
}

function createReversalRule(id: MistakeId): readonly [MistakeId, RelationRule] {
  const reverse: RelationRule = (relation, written) =>
    relation.comparators[0] !== "=" && classifyReversal(relation, written) === id
      ? [mapComparators(relation, (comparator) => REVERSED[comparator])]
      : [];
  return [id, reverse];
}

/** x + 1 ≤ 5 → x < 4 */
function toggleBoundary(relation: Relation): Relation[] {
  if (relation.comparators[0] === "=") return [];
  const separately = relation.comparators.map((_, toggledIndex) =>
    mapComparators(relation, (comparator, index) =>
      index === toggledIndex ? TOGGLED_BOUNDARY[comparator] : comparator,
    ),
  );
  return [...separately, mapComparators(relation, (comparator) => TOGGLED_BOUNDARY[comparator])];
}

/** x > 1 and x < 5 → x > 1 or x < 5. A chain counts as joined by "and". */
export function swapJoiner(statement: MathNode): MathNode[] {
  const parts = itemsOf(statement)
    .flatMap((item) => (item.kind === "relation" ? linksOf(item) : []))
    .filter(({ comparator }) => comparator !== "=")
    .map(({ left, comparator, right }) => buildRelation(left, comparator, right));
  const isUnion = statement.kind === "list" && statement.joiner === "or";
  return parts.length > 1 ? [list(parts, isUnion ? "and" : "or")] : [];
}

export const INEQUALITY_RULES: RuleTable<RelationRule> = [
  createReversalRule("no-flip-on-negative"),
  createReversalRule("swap-sides-keep-symbol"),
  createReversalRule("needless-flip"),
  ["boundary-changed", toggleBoundary],
];
