import { zip } from "es-toolkit";
import { samePhrase } from "../../checking/grade";
import { MathError, tryMath } from "../../errors";
import { sameValue, valueOf } from "../../exact/value";
import { tooLarge } from "../../limits";
import type { MistakeId } from "../../mistakes/catalog";
import { diagnoseLine } from "../../mistakes/diagnose";
import { isConstant } from "../../mistakes/rules/terms";
import { allLinks } from "../../sets/equivalence";
import type { Link } from "../../sets/links";
import { signCases } from "../../sets/solution-set";
import { holds } from "../../sets/truth";
import type { Step } from "../../steps/step";
import { equation, relation, variable } from "../../syntax/build";
import { isExpr, type Expr, type MathNode } from "../../syntax/nodes";
import { itemsOf, mapExpressions, someNode, variablesOf } from "../../syntax/traverse";
import type { Facts, Goal } from "../facts/facts";
import { findFaultyParts } from "../faulty-parts";
import type { LineContext } from "../read-line";
import { generateSources, listStepLines } from "../sources";
import { isFragmentOf } from "./equation-lines";
import { MESSAGES, type Acceptance, type Fault, type Judge } from "./judge";
import {
  createUnknownVariableError,
  expandCalls,
  getEqualSides,
  isBareComparison,
  isTruthRemark,
  splitChain,
  substituteLine,
} from "./statements";

/** How many of the latest items a wrong line is assumed to continue. */
const SOURCE_COUNT = 2;

function isIdentity({ left, comparator, right }: Link): boolean {
  return holds(relation(left, comparator, right));
}

function isUndefined(expr: Expr): boolean {
  const outcome = tryMath(() => valueOf(expr));
  if (!outcome.ok && outcome.fault === "too-large") throw tooLarge();
  return !outcome.ok && outcome.fault === "undefined";
}

function filterSameVariables(items: readonly MathNode[], model: MathNode): MathNode[] {
  const names = variablesOf(model).sort().join();
  return items.filter((item) => variablesOf(item).sort().join() === names);
}

function isGoalMet(goal: Goal, item: MathNode): boolean {
  const outcome = tryMath(() => goal(item));
  return outcome.ok && outcome.value;
}

/** Judges each item of a line separately against the `Facts` of the problem. */
export class FactJudge implements Judge {
  readonly context: LineContext;
  private readonly facts: Facts;
  private readonly steps: readonly Step[];
  /** The accepted items and the givens, latest first. */
  private readonly accepted: MathNode[];
  private openGoals: readonly Goal[];
  private isAfterCalculation = false;

  constructor(facts: Facts, steps: readonly Step[]) {
    this.facts = facts;
    this.steps = steps;
    this.accepted = [...facts.givens];
    this.openGoals = facts.goals;
    const scoped = [..."abcdhkmr"].filter((name) => facts.scopes?.some((scope) => scope(name)));
    this.context = {
      variables: [...facts.variables, ...scoped, ...(scoped.includes("c") ? ["D"] : [])],
      functionNames: facts.expandCall ? ["a", "h"] : [],
    };
  }

  acceptLine(line: MathNode): Acceptance | undefined {
    const items = itemsOf(line);
    const results = this.judgeItems(line, items);
    if (results.includes(undefined)) return undefined;
    for (const item of items.filter((_, index) => results[index] === "correct")) {
      this.accepted.unshift(...splitChain(item).slice(-1));
      this.openGoals = this.openGoals.filter((goal) => !isGoalMet(goal, item));
    }
    this.isAfterCalculation = isConstant(line);
    return results.includes("correct") ? "correct" : "note";
  }

  explainLine(line: MathNode): Fault {
    const claims = itemsOf(line).flatMap(splitChain);
    const index = this.judgeItems(line, claims).indexOf(undefined);
    const wrongClaim = claims[index] ?? line;
    const accepted = [...claims.slice(0, Math.max(0, index)).reverse(), ...this.accepted];
    let mistakeId: MistakeId | undefined;
    for (const written of this.listInterpretations(wrongClaim)) {
      mistakeId ??= this.diagnoseClaim(written, accepted);
    }
    const parts = findFaultyParts(wrongClaim, filterSameVariables(accepted, wrongClaim)[0]);
    return { mistakeId, parts, message: MESSAGES.doesNotFollow };
  }

  isFinished(): boolean {
    return this.openGoals.length === 0;
  }

  /** Searches the student's own lines first, then the problem's data, then the engine's route. */
  private diagnoseClaim(written: MathNode, accepted: readonly MathNode[]): MistakeId | undefined {
    const { givens, unknown, phrases } = this.facts;
    const requiresSameSides = phrases?.includes("no solution");
    const diagnoseFrom = (lines: readonly MathNode[]): MistakeId | undefined =>
      lines.length > 0
        ? diagnoseLine({
            written,
            sources: generateSources(lines, written, unknown),
            requiresSameSides,
          })
        : undefined;
    const related = filterSameVariables(accepted, written);
    const ownLines = related.filter((line) => !givens.includes(line)).slice(0, SOURCE_COUNT);
    const stepItems = related.length > 0 ? [] : listStepLines(this.steps).flatMap(itemsOf);
    return (
      diagnoseFrom(ownLines) ??
      diagnoseLine({ written, problemCandidates: this.facts.listCandidates?.(accepted) }) ??
      diagnoseFrom(filterSameVariables(givens, written)) ??
      diagnoseFrom(filterSameVariables(stepItems, written).slice(0, 1))
    );
  }

  /** `claim` and what it may stand for: a value of the unknown, or the coordinates of a point. */
  private listInterpretations(claim: MathNode): MathNode[] {
    const { unknown } = this.facts;
    if (isExpr(claim) && unknown && !isConstant(claim)) return [equation(variable(unknown), claim)];
    if (claim.kind !== "tuple") return [claim, ...(isConstant(claim) ? getEqualSides(claim) : [])];
    const values = new Map(
      zip(this.facts.variables, claim.items).filter((pair) => pair.every(Boolean)),
    );
    // After a single mistake, the other coordinate comes from a correct substitution.
    if (!this.facts.givens.some((given) => holds(given, values))) return [claim];
    const coordinates = [...values].map(([name, value]) => equation(variable(name), value));
    return [claim, ...coordinates.filter((coordinate) => !this.judgeItem(coordinate))];
  }

  /** Each of the `items` of `line` continues the one before it, unless they are alternatives. */
  private judgeItems(line: MathNode, items: readonly MathNode[]): (Acceptance | undefined)[] {
    const areAlternatives = line.kind === "list" && line.joiner === "or";
    return items.map((item, index) => {
      const earlierItems = areAlternatives ? [] : items.slice(0, index).flatMap(splitChain);
      return this.judgeItem(item, [...earlierItems.reverse(), ...this.accepted]);
    });
  }

  private judgeItem(
    item: MathNode,
    accepted: readonly MathNode[] = this.accepted,
  ): Acceptance | undefined {
    const { phrases = [] } = this.facts;
    if (item.kind === "phrase") {
      if (phrases.some((phrase) => samePhrase(phrase, item.phrase))) return "correct";
      return isTruthRemark(item) ? "note" : undefined;
    }
    return this.listReadings(item)
      .map((reading) => this.judgeReading(item, reading, accepted))
      .find(Boolean);
  }

  /** `item` in terms of the free variables, once for each scope. */
  private listReadings(item: MathNode): MathNode[] {
    const { scopes = [], variables, expandCall } = this.facts;
    const names = variablesOf(item);
    const scopedNames = names.filter((name) => scopes.some((scope) => scope(name)));
    const unknownName = names.find((name) => ![...variables, ...scopedNames].includes(name));
    if (unknownName) throw createUnknownVariableError(unknownName);
    const hasCall = someNode(item, ({ kind }) => kind === "call");
    const expanded =
      expandCall && hasCall ? mapExpressions(item, (expr) => expandCalls(expr, expandCall)) : item;
    if (scopedNames.length === 0) return [expanded];
    return scopes.map((scope) =>
      substituteLine(expanded, new Map(names.map((name) => [name, scope(name) ?? variable(name)]))),
    );
  }

  private judgeReading(
    item: MathNode,
    reading: MathNode,
    accepted: readonly MathNode[],
  ): Acceptance | undefined {
    const { values = [], phrases = [] } = this.facts;
    const sides = getEqualSides(reading);
    if (sides.some(isUndefined)) {
      return phrases.includes("undefined") && sides.every(isUndefined) ? "correct" : undefined;
    }
    const isValue = (expr: Expr): boolean => values.some((value) => sameValue(value, expr));
    if (reading.kind === "tuple") {
      const [x, y, extra] = reading.items;
      return x && y && !extra && this.facts.isValidPoint?.([x, y]) ? "correct" : undefined;
    }
    if (isExpr(reading)) {
      if (isValue(reading)) return "correct";
      if (isConstant(reading) && this.facts.values) return undefined;
      if (this.accepted.some((accepted) => isFragmentOf(reading, accepted))) return "note";
      if (values.every(isConstant)) throw new MathError("syntax", MESSAGES.missingSide);
      return undefined;
    }
    const links = signCases(reading).flatMap(allLinks);
    const otherLinks = links.filter((link) => !this.facts.isConsequence(link, accepted));
    if (!otherLinks.every(isIdentity)) return undefined;
    if (otherLinks.length < links.length || reading !== item) return "correct";
    if (isBareComparison(reading) && sides.length > 0) {
      return this.isAfterCalculation || this.isFinished() ? "note" : undefined;
    }
    const [written] = sides;
    if (written && isValue(written)) return "correct";
    // "(4 − 1)/(8 − 2) = 3/6" is true, but as a slope it is a known mistake rather than side work.
    const problemCandidates = written?.kind === "quotient" ? this.facts.listCandidates?.([]) : [];
    return written && diagnoseLine({ written, problemCandidates }) ? undefined : "note";
  }
}
