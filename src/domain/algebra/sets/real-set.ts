import Fraction from "fraction.js";
import { add, equals, ONE, scale, subtract, ZERO } from "../exact/polynomial";
import { compare, type Surd } from "../exact/surds";

/**
 * A set of real numbers. Its `cuts`, in rising order, split the number line into cells: the ray
 * below the first cut, that cut, the gap up to the next one, and so on. No cut is needless, so
 * equal sets have equal cuts and cells.
 */
export interface RealSet {
  readonly cuts: readonly Surd[];
  /** Whether each cell belongs to the set. The odd ones are the cuts. */
  readonly cells: readonly boolean[];
}

export const NO_NUMBERS: RealSet = { cuts: [], cells: [false] };
export const ALL_NUMBERS: RealSet = { cuts: [], cells: [true] };

function between(low: Surd, high: Surd | undefined): Surd {
  return high ? scale(add(low, high), new Fraction(1, 2)) : add(low, ONE);
}

/** The numbers that pass `test`, whose result may change only at the given `boundaries`. */
export function setWhere(boundaries: readonly Surd[], test: (value: Surd) => boolean): RealSet {
  const points = [...boundaries]
    .sort(compare)
    .filter((point, at, sorted) => at === 0 || !equals(point, sorted[at - 1] ?? ZERO));
  const cuts: Surd[] = [];
  const cells = [test(subtract(points[0] ?? ZERO, ONE))];
  points.forEach((point, at) => {
    const [below, on] = [cells[cells.length - 1], test(point)];
    const above = test(between(point, points[at + 1]));
    if (below === on && on === above) return;
    cuts.push(point);
    cells.push(on, above);
  });
  return { cuts, cells };
}

export function setOf(members: readonly Surd[]): RealSet {
  return setWhere(members, (value) => members.some((member) => equals(member, value)));
}

export function contains({ cuts, cells }: RealSet, value: Surd): boolean {
  const cell = cuts.reduce((passed, cut) => passed + compare(value, cut) + 1, 0);
  return cells[cell] === true;
}

export function union(sets: readonly RealSet[]): RealSet {
  const cuts = sets.flatMap((set) => set.cuts);
  return setWhere(cuts, (value) => sets.some((set) => contains(set, value)));
}

export function intersection(sets: readonly RealSet[]): RealSet {
  const cuts = sets.flatMap((set) => set.cuts);
  return setWhere(cuts, (value) => sets.every((set) => contains(set, value)));
}

/** `sameCut` can be loosened to let a rounded boundary stand for an exact one. */
export function sameSet(
  left: RealSet,
  right: RealSet,
  sameCut: (left: Surd, right: Surd) => boolean = equals,
): boolean {
  return (
    left.cuts.length === right.cuts.length &&
    left.cells.every((cell, at) => cell === right.cells[at]) &&
    left.cuts.every((cut, at) => sameCut(cut, right.cuts[at] ?? ZERO))
  );
}

export function isSubset(subset: RealSet, superset: RealSet): boolean {
  return sameSet(intersection([subset, superset]), subset);
}

/** The members of a set that holds no stretch of the number line. */
export function finiteMembers({ cuts, cells }: RealSet): readonly Surd[] | undefined {
  return cells.some((cell, at) => cell && at % 2 === 0) ? undefined : cuts;
}

/** The set as it looks around each cut: 1 < x ≤ 3 has the edges x > 1 and x ≤ 3. */
export function edgesOf({ cuts, cells }: RealSet): RealSet[] {
  return cuts.map((cut, at) => ({ cuts: [cut], cells: cells.slice(2 * at, 2 * at + 3) }));
}
