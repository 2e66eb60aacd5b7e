import type { Rule } from "../steps/rule";
import * as arithmetic from "./arithmetic";
import * as distribute from "./distribute";
import * as division from "./divide-polynomials";
import * as fractionSums from "./fraction-sums";
import * as fractions from "./fractions";
import * as likeTerms from "./like-terms";
import * as monomials from "./monomial-arithmetic";
import * as powers from "./powers";
import * as radicands from "./radicands";
import * as roots from "./roots";
import { SAME_BASE } from "./same-base";
import * as scientific from "./scientific";

/** In the order of operations. Where two rules fit the same node, the earlier one is used. */
export const SIMPLIFYING: readonly Rule[] = [
  arithmetic.divideByZero,
  powers.zeroToTheZero,
  roots.rootOfNegative,

  fractions.mixedNumber,
  arithmetic.percent,
  arithmetic.absoluteValue,

  scientific.multiplyScientific,
  scientific.divideScientific,
  scientific.raiseScientific,
  ...SAME_BASE,
  scientific.moveDecimalPoint,

  powers.zeroExponent,
  powers.firstPower,
  powers.negativeExponent,
  powers.powerOfProduct,
  powers.powerOfPower,
  powers.evenPowerOfAbsolute,
  powers.evaluatePower,
  powers.evaluateNegatedPower,
  powers.rationalExponent,
  roots.undoRoot,
  roots.powerOfRoot,
  roots.perfectRoot,
  roots.rootOfFraction,
  radicands.simplifyRoot,
  distribute.squareBinomial,
  distribute.expandPower,

  arithmetic.divideZero,
  arithmetic.divideByOne,
  arithmetic.divideNumbers,
  fractions.divideFractions,
  fractions.divisionAsFraction,
  fractions.reduceFraction,
  monomials.divideMonomials,
  roots.divideRoots,
  division.divideEachTerm,
  division.positiveDenominator,
  division.reduceEveryTerm,
  fractions.fractionSign,
  roots.rationalize,
  roots.rationalizeWithConjugate,

  arithmetic.multiplyByZero,
  arithmetic.multiplyNumbers,
  monomials.multiplyCoefficients,
  fractions.cancelDenominator,
  fractions.multiplyFractionByOne,
  fractions.cancelBeforeMultiplying,
  fractions.multiplyFractions,
  radicands.multiplyRoots,
  monomials.multiplyMonomials,
  distribute.multiplyConjugates,
  distribute.multiplyPolynomials,
  distribute.distribute,
  distribute.distributeMinus,

  arithmetic.doubleNegative,
  arithmetic.negativeZero,
  likeTerms.subtractPolynomials,
  likeTerms.removeParentheses,
  likeTerms.cancelOpposites,
  arithmetic.addNumbers,
  likeTerms.dropZero,
  fractionSums.matchNumberForms,
  fractionSums.addLikeFractions,
  fractionSums.addUnlikeFractions,
  likeTerms.combineLikeTerms,
  likeTerms.addNegative,
];
