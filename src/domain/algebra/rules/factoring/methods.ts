import type { Rule } from "../../steps/rule";
import { COLLECT_FACTORS } from "./collect-factors";
import { commonFactor, commonFraction } from "./common-factor";
import { factorTheorem } from "./factor-theorem";
import { groupInPairs, groupPerfectSquare } from "./grouping";
import { combineFirst, expandGroups, matchOppositeFactors, standardOrder } from "./prepare";
import { groupBySharedFactor } from "./shared-factor";
import { differenceOfSquares, perfectSquare, twoCubes } from "./special-products";
import { monicTrinomial, splitMiddleTerm } from "./trinomials";

/** A textbook's strategy: the common factor first, then a method for the number of terms. */
export const FACTORING: readonly Rule[] = [
  combineFirst,
  standardOrder,
  matchOppositeFactors,
  commonFactor,
  differenceOfSquares,
  twoCubes,
  perfectSquare,
  monicTrinomial,
  splitMiddleTerm,
  groupInPairs,
  groupPerfectSquare,
  expandGroups,
  commonFraction,
  groupBySharedFactor,
  factorTheorem,
  ...COLLECT_FACTORS,
];
