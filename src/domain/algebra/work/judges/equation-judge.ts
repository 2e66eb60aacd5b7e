import { MathError, tryMath } from "../../errors";
import type { MistakeId } from "../../mistakes/catalog";
import { diagnoseLine } from "../../mistakes/diagnose";
import { FORMULA_RULES } from "../../mistakes/rules/quadratics";
import { isConstant } from "../../mistakes/rules/terms";
import { allLinks } from "../../sets/equivalence";
import { holds } from "../../sets/truth";
import type { Values } from "../../solvers/problem";
import { variable } from "../../syntax/build";
import { isExpr, type Expr, type MathNode } from "../../syntax/nodes";
import { parse } from "../../syntax/parse";
import { itemsOf, variablesOf } from "../../syntax/traverse";
import { findFaultyParts } from "../faulty-parts";
import type { LineContext } from "../read-line";
import { generateSources } from "../sources";
import {
  isFragmentOf,
  isRewriteOfPart,
  labelBareValues,
  listCoefficientValues,
} from "./equation-lines";
import { MESSAGES, type Acceptance, type Fault, type Judge, type Omission } from "./judge";
import { SolutionTracker } from "./solution-tracker";
import {
  createUnknownVariableError,
  getEqualSides,
  isBareComparison,
  isEqualityChain,
  isTruthRemark,
  splitChain,
  substituteLine,
} from "./statements";

/** Judges work on an equation or inequality in one unknown by comparing exact solution sets. */
export class EquationJudge implements Judge {
  readonly context: LineContext;
  private readonly unknown: string;
  private readonly values: Map<string, Expr>;
  private readonly tracker: SolutionTracker;

  constructor(statement: MathNode, unknown: string, given: Values = new Map()) {
    this.unknown = unknown;
    this.tracker = new SolutionTracker(substituteLine(statement, given), unknown);
    this.values = new Map(given);
    for (const subscript of [1, 2]) this.values.set(`${unknown}_${subscript}`, variable(unknown));
    const isInequality = allLinks(statement).some(({ comparator }) => comparator !== "=");
    this.context = {
      variables: variablesOf(statement),
      intervalVariable: isInequality ? unknown : undefined,
    };
  }

  acceptLine(line: MathNode): Acceptance | undefined {
    if (isTruthRemark(line) || this.acceptDefinition(line)) return "note";
    const isFragment = isExpr(line) && isFragmentOf(line, this.tracker.getLatestStatement());
    if (itemsOf(line).some((item) => isExpr(item) && !isConstant(item))) {
      if (isFragment) return "note";
      throw new MathError("syntax", MESSAGES.missingSide);
    }
    for (const statement of this.listReadings(line)) {
      const acceptance = this.acceptReading(line, statement);
      if (acceptance) return acceptance;
    }
    return isFragment && line.kind === "negation" ? "note" : undefined;
  }

  explainLine(line: MathNode): Fault {
    const [statement = line] = this.listReadings(line);
    const isWrong = (part: MathNode): boolean => !this.tracker.isValid(part);
    const links = splitChain(statement);
    const index = Math.max(0, links.findIndex(isWrong));
    const written = links[index] ?? statement;
    const previousLines =
      index > 0 ? links.slice(index - 1, index) : this.tracker.listRecentStatements();
    const mistakeId = diagnoseLine({
      written,
      sources: generateSources(previousLines, written),
      requiresSameSides: this.tracker.hasExactSolutions(written),
    });
    const parts =
      written.kind === "list"
        ? written.items.filter(isWrong)
        : findFaultyParts(written, this.findCorrectFormula(mistakeId) ?? previousLines[0]);
    return { mistakeId, parts, message: MESSAGES.doesNotFollow };
  }

  isFinished(): boolean {
    return this.tracker.isFinished();
  }

  findOmission(): Omission | undefined {
    return this.tracker.findOmission();
  }

  /** After a mistake in the quadratic formula, the line to compare with is the correct formula. */
  private findCorrectFormula(mistakeId: MistakeId | undefined): MathNode | undefined {
    if (!FORMULA_RULES.some(([id]) => id === mistakeId)) return undefined;
    const readings = tryMath(() => this.listReadings(parse(`${this.unknown}=(-b±sqrt(D))/(2a)`)));
    return readings.ok ? readings.value[0] : undefined;
  }

  private acceptReading(line: MathNode, statement: MathNode): Acceptance | undefined {
    const isAuxiliary = !isConstant(line) && isConstant(statement);
    if (!isAuxiliary && this.tracker.acceptStatement(line, statement)) return "correct";
    const truth = tryMath(() => holds(statement));
    const isTrue = truth.ok && truth.value;
    if (!isConstant(statement)) {
      const isSideWork = isTrue && isRewriteOfPart(statement, this.tracker.getLatestStatement());
      return isSideWork || this.tracker.isRestriction(statement) ? "note" : undefined;
    }
    // Before any value is found, "0 = 0" is a claim about the equation, not the end of a check.
    const isClaim =
      isBareComparison(statement) && (isEqualityChain(statement) || !this.tracker.isEquation());
    if (!isAuxiliary && isClaim && !this.tracker.hasFoundValue()) return undefined;
    const isFailedCheck = statement.kind === "relation" && this.tracker.hasExtraneousValue();
    return isTrue || isFailedCheck ? "note" : undefined;
  }

  /** Accepts a substitution such as "u = x²". */
  private acceptDefinition(line: MathNode): boolean {
    const [label, value, extra] = getEqualSides(line);
    if (label?.kind !== "variable" || !value || extra) return false;
    const isNewVariable = label.name !== this.unknown && !this.values.has(label.name);
    if (!isNewVariable || variablesOf(value).join() !== this.unknown) return false;
    this.values.set(label.name, value);
    return true;
  }

  /** `line` in terms of the unknown alone, once for each possible meaning of a, b, c and D. */
  private listReadings(line: MathNode): MathNode[] {
    const statement = labelBareValues(substituteLine(line, this.values), this.unknown);
    const names = variablesOf(statement).filter((name) => name !== this.unknown);
    if (!names[0]) return [statement];
    const scopes = this.tracker
      .listStatements()
      .flatMap((accepted) => listCoefficientValues(accepted, this.unknown));
    const unknownName = names.find((name) => !scopes[0]?.has(name));
    if (unknownName) throw createUnknownVariableError(unknownName);
    return scopes.map((values) => substituteLine(statement, values));
  }
}
