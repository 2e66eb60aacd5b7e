import { tryMath } from "../errors";
import { polynomialToExpr } from "../exact/to-expression";
import { polynomialOf } from "../exact/value";
import { isSearchable } from "../mistakes/diagnose";
import { listMovableTerms } from "../mistakes/rules/equations";
import { mapSides, replaceSide } from "../mistakes/rules/sides";
import { isConstant } from "../mistakes/rules/terms";
import type { Problem } from "../solvers/problem";
import { solve } from "../solvers/solve";
import { getSubsteps, type Step } from "../steps/step";
import { negation, sum } from "../syntax/build";
import { isExpr, type Expr, type MathNode } from "../syntax/nodes";
import { print } from "../syntax/print";
import { expressionsIn, termsOf, variablesOf } from "../syntax/traverse";

function collectTerms(side: Expr): Expr {
  const outcome = tryMath(() => polynomialOf(side));
  return outcome.ok && outcome.value ? polynomialToExpr(outcome.value) : side;
}

/** Whether `step` only writes an operation on both sides, as in 2x + 3 − 3 = 7 − 3. */
function isBalancingStep({ before, after }: Step): boolean {
  if (before.kind !== "relation" || after.kind !== "relation") return false;
  return after.sides.every(
    (side, index) => expressionsIn(side).length > expressionsIn(before.sides[index] ?? side).length,
  );
}

/** The lines of `steps` as a student holds them in mind: 2x = 7 − 3, not 2x + 3 − 3 = 7 − 3. */
export function listStepLines(steps: readonly Step[]): MathNode[] {
  return steps.flatMap((step) => {
    const substeps = getSubsteps(step);
    if (substeps) return listStepLines(substeps);
    if (step.after.kind !== "relation" || !isBalancingStep(step)) return [step.after];
    return [mapSides(step.after, (side) => (isConstant(side) ? side : collectTerms(side)))];
  });
}

function toProblem(line: MathNode, unknown: string | undefined): Problem | undefined {
  if (isExpr(line)) return { task: "simplify", expr: line };
  const names = variablesOf(line);
  const name = names.find((own) => own === unknown) ?? names[0];
  const isStatement = line.kind === "relation" || line.kind === "list";
  return isStatement && name ? { task: "solve", statement: line, unknown: name } : undefined;
}

/** `line` with one term moved correctly, which covers routes that the engine does not take. */
function listTransposedLines(line: MathNode, written: MathNode): MathNode[] {
  if (line.kind !== "relation") return [];
  return listMovableTerms(line, written)
    .filter(({ sideIndex }) => line.sides[sideIndex]?.kind === "sum")
    .map(({ sideIndex, term, remainder }) =>
      replaceSide(line, sideIndex, remainder, (other) =>
        collectTerms(sum([...termsOf(other), negation(term)])),
      ),
    );
}

function* generateWithDuplicates(
  lines: readonly MathNode[],
  written: MathNode,
  unknown?: string,
): Generator<MathNode> {
  yield* lines;
  for (const line of lines) {
    if (!isSearchable(line)) continue;
    const problem = toProblem(line, unknown);
    const solution = problem && solve(problem);
    if (solution?.ok) yield* listStepLines(solution.value.steps);
    yield* listTransposedLines(line, written);
  }
}

/**
 * Yields `lines`, then the lines that correct moves make of them, since a student may make a
 * correct move and a mistake on the same line.
 */
export function* generateSources(
  lines: readonly MathNode[],
  written: MathNode,
  unknown?: string,
): Generator<MathNode> {
  const seen = new Set<string>();
  for (const source of generateWithDuplicates(lines, written, unknown)) {
    const key = print(source);
    if (!seen.has(key)) yield source;
    seen.add(key);
  }
}
