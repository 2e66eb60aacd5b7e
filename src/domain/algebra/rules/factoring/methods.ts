import type { Rule } from "../../steps/rule";
import { COLLECT_FACTORS } from "./collect-factors";
import { commonFactor, commonFraction } from "./common-factor";
import { factorTheorem } from "./factor-theorem";
import { groupInPairs, groupPerfectSquare } from "./grouping";
import { combineFirst, expandGroups, standardOrder } from "./prepare";
import { differenceOfSquares, perfectSquare, twoCubes } from "./special-products";
import { simpleTrinomial, splitMiddleTerm } from "./trinomials";

/** A textbook's strategy: the common factor first, then a method for the number of terms. */
export const FACTORING: readonly Rule[] = [
  combineFirst,
  standardOrder,
  commonFactor,
  differenceOfSquares,
  twoCubes,
  perfectSquare,
  simpleTrinomial,
  splitMiddleTerm,
  groupInPairs,
  groupPerfectSquare,
  expandGroups,
  commonFraction,
  factorTheorem,
  ...COLLECT_FACTORS,
];
