import type Fraction from "fraction.js";
import { rationalOf } from "../../exact/value";
import { subtractSides } from "../../solvers/equations/sides";
import {
  getDiscriminant,
  getQuadratic,
  type Quadratic,
} from "../../solvers/quadratics/coefficients";
import {
  equation,
  list,
  plusMinus,
  quotient,
  rational,
  root,
  sum,
  variable,
} from "../../syntax/build";
import type { Expr, MathNode, Relation } from "../../syntax/nodes";
import { someNode, variablesOf } from "../../syntax/traverse";
import { flipFactorSigns } from "./factoring";
import type { RelationRule, RuleTable } from "./rule";
import { replaceSide } from "./sides";
import { isConstant, splitFactors } from "./terms";

/** The variable side and the constant side of an equation that has one of each. */
function getVariableAndConstantSides({ sides, comparators }: Relation): [Expr, Expr] | [] {
  const [left, right] = sides;
  if (comparators.join() !== "=" || isConstant(left) === isConstant(right)) return [];
  return isConstant(right) ? [left, right] : [right, left];
}

function equateFactors(factored: Expr, value: Expr): MathNode {
  const factors = splitFactors(factored).top.filter((factor) => !isConstant(factor));
  return list(
    factors.map((factor) => equation(factor, value)),
    "or",
  );
}

/** (x − 1)(x + 2) = 0 → x = −1 or x = 2 */
function copyRootSigns(relation: Relation): MathNode[] {
  const [factored, value] = getVariableAndConstantSides(relation);
  if (!factored || !value || !rationalOf(value)?.equals(0)) return [];
  const magnitude = factored.kind === "negation" ? factored.operand : factored;
  return flipFactorSigns(magnitude).map((flipped) => equateFactors(flipped, value));
}

/** (x − 1)(x + 2) = 4 → x − 1 = 4 or x + 2 = 4 */
function splitNonzeroProduct(relation: Relation): MathNode[] {
  const [factored, value] = getVariableAndConstantSides(relation);
  if (!factored || !value || rationalOf(value)?.equals(0)) return [];
  return [value, rational(0)]
    .map((target) => equateFactors(factored, target))
    .filter(({ kind }) => kind === "list");
}

/** x² + 6x = 7 → x² + 6x + 9 = 7 */
function completeSquareOnOneSide(relation: Relation): Relation[] {
  return relation.sides.flatMap((side, index) => {
    const [name] = variablesOf(side);
    const quadratic = name && side.kind === "sum" ? getQuadratic(side, name) : undefined;
    if (!quadratic || quadratic.b.equals(0)) return [];
    const completion = quadratic.b.mul(quadratic.b).div(quadratic.a.mul(4));
    return [replaceSide(relation, index, sum([side, rational(completion)]))];
  });
}

/** b² + 4ac, and −b² − 4ac when b is negative. */
export function listFaultyDiscriminants({ a, b, c }: Quadratic): Fraction[] {
  const [square, fourAc] = [b.mul(b), a.mul(c).mul(4)];
  return [square.add(fourAc), ...(b.lt(0) ? [square.neg().sub(fourAc)] : [])];
}

function buildFormula(first: Fraction, discriminant: Fraction, denominator: Fraction | 2): Expr {
  const numerator = sum([rational(first), plusMinus(root(rational(discriminant)))]);
  return quotient(numerator, rational(denominator));
}

function createFormulaRule(listRoots: (quadratic: Quadratic) => Expr[]): RelationRule {
  return (relation) => {
    const [name, otherName] = variablesOf(relation);
    if (!name || otherName || relation.comparators.join() !== "=") return [];
    const quadratic = getQuadratic(subtractSides(relation), name);
    if (!quadratic || quadratic.b.equals(0)) return [];
    return listRoots(quadratic).map((roots) => equation(variable(name), roots));
  };
}

const keepSignOfB = createFormulaRule((quadratic) => [
  buildFormula(quadratic.b, getDiscriminant(quadratic), quadratic.a.mul(2)),
]);

/** x² − x − 12 = 0 → x = −4 or x = 3. Rational roots come from factors, not from the formula. */
function negateRationalRoots(relation: Relation, written: MathNode): MathNode[] {
  const listsRationals =
    written.kind === "list" && !someNode(written, ({ kind }) => kind === "root");
  return listsRationals ? keepSignOfB(relation, written) : [];
}

const flipDiscriminantSign = createFormulaRule((quadratic) =>
  listFaultyDiscriminants(quadratic).map((discriminant) =>
    buildFormula(quadratic.b.neg(), discriminant, quadratic.a.mul(2)),
  ),
);

const misplaceDenominator = createFormulaRule((quadratic) => {
  const { a, b } = quadratic;
  const discriminant = getDiscriminant(quadratic);
  return [
    buildFormula(b.neg(), discriminant, a),
    buildFormula(b.neg(), discriminant, 2),
    buildFormula(b.neg().mul(a).mul(2), discriminant, a.mul(2)),
  ];
});

export const QUADRATIC_RULES: RuleTable<RelationRule> = [
  ["root-sign-copied", copyRootSigns],
  ["root-sign-copied", negateRationalRoots],
  ["zero-product-without-zero", splitNonzeroProduct],
  ["complete-square-one-side", completeSquareOnOneSide],
];

export const FORMULA_RULES: RuleTable<RelationRule> = [
  ["formula-b-sign", keepSignOfB],
  ["discriminant-sign", flipDiscriminantSign],
  ["formula-denominator", misplaceDenominator],
];
