import type { Comparator, Expr, Relation } from "../../syntax/nodes";

export function mapSides(
  relation: Relation,
  transform: (side: Expr, index: number) => Expr,
): Relation {
  const [left = relation.sides[0], right = relation.sides[1], ...rest] =
    relation.sides.map(transform);
  return { ...relation, sides: [left, right, ...rest] };
}

export function mapComparators(
  relation: Relation,
  transform: (comparator: Comparator, index: number) => Comparator,
): Relation {
  const [first = relation.comparators[0], ...rest] = relation.comparators.map(transform);
  return { ...relation, comparators: [first, ...rest] };
}

/** Puts `side` at `index` and applies `transform` to every other side. */
export function replaceSide(
  relation: Relation,
  index: number,
  side: Expr,
  transform: (other: Expr, index: number) => Expr = (other) => other,
): Relation {
  return mapSides(relation, (other, position) =>
    position === index ? side : transform(other, position),
  );
}
