import { grade, samePhrase } from "../../checking/grade";
import { scientificFault } from "../../checking/shapes/numbers";
import { MathError, tryMath, type Outcome } from "../../errors";
import { equalRatios, type Ratio } from "../../exact/ratio";
import { valueOf } from "../../exact/value";
import { diagnoseLine } from "../../mistakes/diagnose";
import { listBracketlessSubstitutions } from "../../mistakes/rules/systems";
import { isConstant } from "../../mistakes/rules/terms";
import { holds } from "../../sets/truth";
import type { ProblemOf, Values } from "../../solvers/problem";
import { isExpr, type Expr, type MathNode } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { itemsOf, substitute, variablesOf } from "../../syntax/traverse";
import { findFaultyParts } from "../faulty-parts";
import type { LineContext } from "../read-line";
import { generateSources } from "../sources";
import { MESSAGES, type Acceptance, type Fault, type Judge } from "./judge";
import { expandCalls, getEqualSides, isFullySimplified } from "./statements";

type ExpressionProblem = ProblemOf<
  "simplify" | "factor" | "scientific" | "standard-notation" | "evaluate" | "function-value"
>;

/** Variables that students introduce while factoring: "ac = 6", "u = x²". */
const AUXILIARY_VARIABLES = "abcmnpqu";

/** An undefined or non-real value is a result here, because it can be the answer. */
function evaluate(expr: Expr): Outcome<Ratio> {
  const outcome = tryMath(() => valueOf(expr));
  if (outcome.ok || outcome.fault === "undefined" || outcome.fault === "not-real") return outcome;
  throw new MathError(outcome.fault, outcome.message);
}

function isSameResult(first: Outcome<Ratio>, second: Outcome<Ratio>): boolean {
  if (first.ok && second.ok) return equalRatios(first.value, second.value);
  return !first.ok && !second.ok && first.fault === second.fault;
}

function getGivenValues(problem: ExpressionProblem): Values {
  if (problem.task === "function-value") return new Map([[problem.parameter, problem.input]]);
  return problem.task === "evaluate" ? problem.values : new Map();
}

/** Accepts every line that has the value of the problem's expression. */
export class ExpressionJudge implements Judge {
  readonly context: LineContext;
  private readonly problem: ExpressionProblem;
  private readonly answer: MathNode | undefined;
  private readonly template: Expr;
  private readonly start: Expr;
  private readonly target: Outcome<Ratio>;
  private readonly values: Map<string, Expr>;
  private previous: Expr;
  private hasAnswer = false;

  constructor(problem: ExpressionProblem, answer: MathNode | undefined) {
    const given = getGivenValues(problem);
    this.problem = problem;
    this.answer = answer;
    this.template = problem.task === "function-value" ? problem.rule : problem.expr;
    this.start = substitute(this.template, given);
    this.previous = this.start;
    this.target = evaluate(this.start);
    this.values = new Map([...given].filter(([, value]) => isConstant(value)));
    const functionNames = problem.task === "function-value" ? [problem.name] : [];
    const variables = [...[this.template, this.start].flatMap(variablesOf), ...functionNames];
    this.context = { variables, functionNames, isExpression: true };
  }

  acceptLine(line: MathNode): Acceptance | undefined {
    if (line.kind === "phrase") {
      const isAnswer =
        this.answer?.kind === "phrase" && samePhrase(line.phrase, this.answer.phrase);
      this.hasAnswer ||= isAnswer;
      return isAnswer ? "correct" : undefined;
    }
    const items = line.kind === "tuple" ? line.items : itemsOf(line);
    const isNumberPair =
      items.length > 1 && items.every((item) => isExpr(item) && isConstant(item));
    if (isNumberPair && !isConstant(this.start)) return "note";
    const results = items.map((item) => this.acceptItem(item));
    if (results.includes(undefined)) return undefined;
    return results.includes("correct") ? "correct" : "note";
  }

  explainLine(line: MathNode): Fault {
    const sides = itemsOf(line).flatMap((item) => this.getClaimedSides(item));
    const resolved = sides.map((side) => this.resolve(side));
    const index = resolved.findIndex((side) => !this.isTarget(side));
    const written = resolved[index];
    if (!written) return { parts: [line], message: MESSAGES.doesNotFollow };
    const previous = resolved[index - 1] ?? this.previous;
    const mistakeId = diagnoseLine({
      written,
      sources: generateSources([previous], written),
      problemCandidates:
        this.previous === this.start && index === 0
          ? listBracketlessSubstitutions(this.template, getGivenValues(this.problem))
          : [],
    });
    return { mistakeId, parts: findFaultyParts(written, previous), message: MESSAGES.notEqual };
  }

  isFinished(): boolean {
    return this.hasAnswer;
  }

  private acceptItem(item: MathNode): Acceptance | undefined {
    if (this.acceptDefinition(item)) return "note";
    const sides = this.getClaimedSides(item);
    const resolved = sides.map((side) => this.resolve(side));
    const [first, last] = [resolved[0], sides[sides.length - 1]];
    if (!first || !last) return holds(item) ? "note" : undefined;
    const value = evaluate(first);
    if (!resolved.slice(1).every((side) => isSameResult(evaluate(side), value))) return undefined;
    if (!isSameResult(value, this.target)) {
      // "3·5 = 15" is true, but after 1 + 2·5 it is a known mistake rather than side work.
      const isSideWork =
        sides.length > 1 && !diagnoseLine({ written: first, sources: [this.previous] });
      return isSideWork ? "note" : undefined;
    }
    this.previous = this.resolve(last);
    this.hasAnswer ||= this.previous === last && this.isFinalForm(last);
    return "correct";
  }

  /** Accepts "u = x²", "ac = 6", and a restatement of a given value. */
  private acceptDefinition(item: MathNode): boolean {
    const [label, value, extra] = getEqualSides(item);
    if (!label || !value || extra) return false;
    if (label.kind === "variable" && getGivenValues(this.problem).has(label.name)) {
      return holds(item, this.values);
    }
    const isAuxiliary = variablesOf(label).every((name) => AUXILIARY_VARIABLES.includes(name));
    if (!this.isLabel(label) || !isAuxiliary || this.problem.task !== "factor") return false;
    if (label.kind === "variable") this.values.set(label.name, value);
    return true;
  }

  private isLabel(expr: Expr): boolean {
    const names = variablesOf(expr);
    const isKnown = (name: string): boolean =>
      this.context.variables.includes(name) || this.values.has(name);
    return names.length > 0 && !names.some(isKnown);
  }

  /** The sides of `item` without a leading label such as "y =". */
  private getClaimedSides(item: MathNode): readonly Expr[] {
    const [first, ...rest] = getEqualSides(item);
    if (!first) return [];
    return rest.length > 0 && this.isLabel(first) ? rest : [first, ...rest];
  }

  /** Substitutes the given values and expands calls of the problem's function. */
  private resolve(expr: Expr): Expr {
    const { problem } = this;
    if (problem.task !== "function-value") return substitute(expr, this.values);
    const applyRule = (argument: Expr): Expr =>
      substitute(problem.rule, new Map([[problem.parameter, argument]]));
    return substitute(expandCalls(expr, applyRule), this.values);
  }

  private isTarget(expr: Expr): boolean {
    return isSameResult(evaluate(expr), this.target);
  }

  private isFinalForm(expr: Expr): boolean {
    const { answer, problem } = this;
    if (!this.target.ok) return false;
    if (problem.task === "scientific") return !scientificFault(expr);
    if (!answer) return problem.task !== "factor" && isFullySimplified(expr);
    const key = {
      form: problem.task === "factor" ? "factored" : "simplified",
      answer: print(answer),
    } as const;
    return print(expr) === key.answer || grade(expr, answer, key).verdict === "correct";
  }
}
