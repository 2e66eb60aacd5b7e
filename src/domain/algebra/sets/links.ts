import { addRatios, negateRatio, type Ratio } from "../exact/ratio";
import { valueOf } from "../exact/value";
import type { Comparator, Expr, Relation } from "../syntax/nodes";

/** Two neighbouring sides of a relation. The chain 1 < x ≤ 3 has two links. */
export interface Link {
  readonly left: Expr;
  readonly comparator: Comparator;
  readonly right: Expr;
}

/** The comparator that says the same once the sides have changed places. */
export const REVERSED: Readonly<Record<Comparator, Comparator>> = {
  "=": "=",
  "!=": "!=",
  "<": ">",
  "<=": ">=",
  ">": "<",
  ">=": "<=",
};

export function linksOf({ sides, comparators }: Relation): Link[] {
  return comparators.map((comparator, at) => ({
    left: sides[at] ?? sides[0],
    comparator,
    right: sides[at + 1] ?? sides[1],
  }));
}

/** The left side minus the right. */
export function differenceOf({ left, right }: Link): Ratio {
  return addRatios(valueOf(left), negateRatio(valueOf(right)));
}
