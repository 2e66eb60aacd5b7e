import { tryMath } from "../algebra/errors";
import { asRational } from "../algebra/exact/polynomial";
import { signOf, type Surd } from "../algebra/exact/surds";
import { surdOf } from "../algebra/exact/value";
import { holds } from "../algebra/sets/truth";
import type { Problem, Solution, Values } from "../algebra/solvers/problem";
import { simplifyLine } from "../algebra/solvers/simplify";
import { solve } from "../algebra/solvers/solve";
import type { Step } from "../algebra/steps/step";
import { equation, list, variable } from "../algebra/syntax/build";
import type { Expr, MathNode, Relation } from "../algebra/syntax/nodes";
import { print } from "../algebra/syntax/print";
import { mapExpressions, signChoices, substitute, variablesOf } from "../algebra/syntax/traverse";
import { formula } from "../typeset/markup";
import { eliminateVariables } from "./eliminate-variables";
import { createUnsupportedError, type ValueDomain, type WordProblem } from "./word-problem";

export interface WordProblemSolution {
  /** The engine's solution of the equation or system that remains after substitution. */
  readonly equationSolution: Solution;
  readonly steps: readonly Step[];
  /** The values of the targets, for each solution inside the problem's domain. */
  readonly answers: readonly (readonly Surd[])[];
}

/** Throws unless there are one or two equations, and as many variables. */
function buildEngineProblem(equations: readonly Relation[]): Problem {
  const [first, second] = equations;
  const variables = variablesOf(list(equations, ","));
  const isDetermined =
    variables.length === equations.length &&
    equations.every((relation) => variablesOf(relation).length > 0);
  if (!isDetermined || !first || !variables[0] || equations.length > 2)
    throw createUnsupportedError();
  return second
    ? { task: "system", equations: [first, second] }
    : { task: "solve", statement: first, unknown: variables[0] };
}

/** "x=1 or x=2" has two assignments, and "x=1, y=2" has one. */
function listAssignments(answer: MathNode): Values[] {
  if (answer.kind === "list") {
    const parts = answer.items.flatMap(listAssignments);
    return answer.joiner === "or" ? parts : [new Map(parts.flatMap((part) => [...part]))];
  }
  if (answer.kind !== "relation" || answer.sides[0].kind !== "variable")
    throw createUnsupportedError();
  const { name } = answer.sides[0];
  return signChoices(answer.sides[1]).map((value) => new Map([[name, value]]));
}

function isInDomain(value: Surd, domain: ValueDomain): boolean {
  if (domain === "any") return true;
  if (domain === "positive") return signOf(value) > 0;
  const number = asRational(value);
  if (number?.d !== 1n) return false;
  return domain === "integer" || domain === (number.n % 2n === 0n ? "even" : "odd");
}

/** A constraint that shares no variable with the rest is unused, which indicates a misparse. */
function usesEveryConstraint({ constraints, targets }: WordProblem): boolean {
  return constraints.every((constraint) => {
    const others = constraints
      .filter((other) => other !== constraint)
      .map((other) => other.equation);
    const otherVariables = variablesOf(
      list(others.length > 0 ? others : targets.map(({ symbol }) => symbol), ","),
    );
    return variablesOf(constraint.equation).some((name) => otherVariables.includes(name));
  });
}

function buildAssignmentLine(assignment: Values): MathNode {
  return list(
    [...assignment].map(([name, value]) => equation(variable(name), value)),
    ",",
  );
}

function buildStepIfChanged(
  rule: string,
  reason: string,
  before: MathNode,
  after: MathNode,
): Step[] {
  return print(before) === print(after) ? [] : [{ rule, reason, before, after, changed: [] }];
}

function buildSubstitutionSteps(
  original: readonly Relation[],
  reduced: readonly Relation[],
): Step[] {
  const originalTexts = original.map((relation) => print(relation));
  if (reduced.every((relation) => originalTexts.includes(print(relation)))) return [];
  const reason = "Replace each letter that you can with what it equals.";
  return buildStepIfChanged("substitute", reason, list(original, ","), list(reduced, ","));
}

function buildBackSubstitutionSteps(
  { targets }: WordProblem,
  definitions: Values,
  assignment: Values,
): Step[] {
  return targets.flatMap(({ symbol, meaning }) => {
    const definition = symbol.kind === "variable" && definitions.get(symbol.name);
    if (!definition || variablesOf(definition).length === 0) return [];
    const substituted = equation(symbol, substitute(definition, assignment));
    const reason = `Use ${formula(buildAssignmentLine(assignment))} to find ${meaning}.`;
    return [
      ...buildStepIfChanged("substitute", reason, equation(symbol, definition), substituted),
      ...simplifyLine(substituted).steps,
    ];
  });
}

function solveOrThrow(problem: WordProblem): WordProblemSolution {
  if (!usesEveryConstraint(problem)) throw createUnsupportedError();
  const original = problem.constraints.map((constraint) => constraint.equation);
  const { equations, definitions } = eliminateVariables(original);
  const outcome = solve(buildEngineProblem(equations));
  if (!outcome.ok) throw createUnsupportedError();
  const equationSolution = outcome.value;

  const evaluateSymbol = (symbol: Expr, assignment: Values): Surd => {
    const value = surdOf(substitute(substitute(symbol, definitions), assignment));
    if (!value) throw createUnsupportedError();
    return value;
  };
  const assignments = listAssignments(equationSolution.answer);
  const validAssignments = assignments.filter(
    (assignment) =>
      problem.quantities.every(({ symbol }) =>
        isInDomain(evaluateSymbol(symbol, assignment), problem.domain),
      ) &&
      (problem.conditions ?? []).every((condition) =>
        holds(
          mapExpressions(condition, (side) => substitute(side, definitions)),
          assignment,
        ),
      ),
  );
  const [first, second] = validAssignments;
  if (!first) throw createUnsupportedError();

  const steps = [...buildSubstitutionSteps(original, equations), ...equationSolution.steps];
  if (!second && assignments.length > 1) {
    const reason = "Only one of those makes sense in the story, so keep that one.";
    steps.push(
      ...buildStepIfChanged(
        "restrict-to-domain",
        reason,
        equationSolution.answer,
        buildAssignmentLine(first),
      ),
    );
  }
  if (!second) steps.push(...buildBackSubstitutionSteps(problem, definitions, first));
  if (steps.length === 0) throw createUnsupportedError();
  const answers = validAssignments.map((assignment) =>
    problem.targets.map(({ symbol }) => evaluateSymbol(symbol, assignment)),
  );
  return { equationSolution, steps, answers };
}

/** Returns undefined if `problem` is underdetermined or has no solution in its domain. */
export function solveWordProblem(problem: WordProblem): WordProblemSolution | undefined {
  const outcome = tryMath(() => solveOrThrow(problem));
  return outcome.ok ? outcome.value : undefined;
}
