import { MathError, tryMath } from "../../errors";
import { allLinks } from "../../sets/equivalence";
import {
  edgesOf,
  finiteMembers,
  isSubset,
  NO_NUMBERS,
  sameSet,
  setOf,
  union,
  type RealSet,
} from "../../sets/real-set";
import { excludedValues, holdsAt, signCases, solutionSet } from "../../sets/solution-set";
import { relation } from "../../syntax/build";
import type { MathNode } from "../../syntax/nodes";
import { itemsOf } from "../../syntax/traverse";
import { diagnoseLostSolution, findUncovered, isCaseOf, listCandidateRoots } from "./cases";
import { isSolvedForm, isSquareOf } from "./equation-lines";
import { hasHiddenSlip } from "./hidden-slips";
import { MESSAGES, type Omission } from "./judge";

/**
 * How a statement's solutions relate to the problem's: the same ("exact"), with extraneous values
 * ("superset"), one branch ("case"), or the boundary points of an inequality ("boundary").
 */
type Coverage = "exact" | "superset" | "case" | "boundary";

interface Entry {
  /** The line as written, and as a statement in the unknown alone. */
  readonly line: MathNode;
  readonly statement: MathNode;
  readonly set: RealSet;
  readonly coverage: Coverage;
  readonly isSolved: boolean;
}

/** Follows the solution sets of accepted statements, including cases worked on separate lines. */
export class SolutionTracker {
  private readonly unknown: string;
  private readonly problem: Entry;
  private readonly entries: Entry[] = [];
  /** The latest entry that keeps every solution, and the partial entries after it. */
  private complete: Entry;
  private cases: Entry[] = [];
  private hasAnswer = false;

  constructor(statement: MathNode, unknown: string) {
    const set = solutionSet(statement, unknown);
    this.unknown = unknown;
    this.problem = { line: statement, statement, set, coverage: "exact", isSolved: false };
    this.complete = this.problem;
  }

  /** Records `statement` and returns true when it follows from the problem. */
  acceptStatement(line: MathNode, statement: MathNode): boolean {
    const set = this.findSolutions(statement);
    const coverage = set && this.classify(statement, set);
    if (!set || !coverage) return false;
    // In "2x = 4, x = 2" the last item restates the whole line.
    const isSolved = [statement, ...itemsOf(statement).slice(1).slice(-1)].some(
      (part) =>
        isSolvedForm(part, this.unknown) &&
        (part === statement || sameSet(solutionSet(part, this.unknown), set)),
    );
    const entry = { line, statement, set, coverage, isSolved };
    this.entries.push(entry);
    if (coverage === "case" || coverage === "boundary") this.cases.push(entry);
    else [this.complete, this.cases] = [entry, []];
    if (isSolved) this.hasAnswer = !this.isExtraneous(entry) && this.isAnswerComplete(entry);
    return true;
  }

  isValid(statement: MathNode): boolean {
    const set = this.findSolutions(statement);
    return set !== undefined && this.classify(statement, set) !== undefined;
  }

  hasExactSolutions(statement: MathNode): boolean {
    const set = this.findSolutions(statement);
    return set !== undefined && sameSet(set, this.problem.set);
  }

  /** Whether `statement` only excludes values at which the problem divides by zero. */
  isRestriction(statement: MathNode): boolean {
    if (!allLinks(statement).every(({ comparator }) => comparator === "!=")) return false;
    const excluded = setOf(excludedValues(this.problem.statement, this.unknown));
    const cuts = this.findSolutions(statement)?.cuts ?? [];
    return cuts.length > 0 && isSubset(setOf(cuts), excluded);
  }

  isFinished(): boolean {
    return this.hasAnswer;
  }

  hasFoundValue(): boolean {
    return this.entries.some(({ isSolved }) => isSolved);
  }

  hasExtraneousValue(): boolean {
    return this.entries.some((entry) => entry.isSolved && this.isExtraneous(entry));
  }

  /** The accepted statements and the problem, latest first. */
  listStatements(): MathNode[] {
    return [this.problem, ...this.entries].map(({ statement }) => statement).reverse();
  }

  getLatestStatement(): MathNode {
    return (this.entries[this.entries.length - 1] ?? this.problem).statement;
  }

  /** The statements that the next line can continue: the latest case and the latest complete line. */
  listRecentStatements(): MathNode[] {
    return [...this.cases.slice(-1), this.complete].map(({ statement }) => statement);
  }

  /** Reports a gap once the latest line looks like an answer; until then the work is in progress. */
  findOmission(): Omission | undefined {
    const latest = this.entries[this.entries.length - 1];
    if (this.hasAnswer || !latest?.isSolved) return undefined;
    const [firstCase = latest] = this.cases;
    if (latest.coverage === "boundary") {
      return { line: firstCase.line, message: MESSAGES.missingComparator };
    }
    if (this.isExtraneous(latest)) return { line: latest.line, message: MESSAGES.untestedValue };
    const sets = this.cases.map(({ set }) => set);
    const [lost] = sets.length > 0 ? findUncovered(this.problem.set, sets) : [];
    if (!lost) return undefined;
    const mistakeId = diagnoseLostSolution(this.complete.statement, this.unknown, lost);
    return {
      line: (mistakeId ? firstCase : latest).line,
      mistakeId,
      message: MESSAGES.missingCase,
    };
  }

  isEquation(): boolean {
    return allLinks(this.problem.statement).every(({ comparator }) => comparator === "=");
  }

  private isExtraneous({ set, coverage }: Entry): boolean {
    return coverage !== "exact" && this.isEquation() && !isSubset(set, this.problem.set);
  }

  private isAnswerComplete({ statement, set, coverage }: Entry): boolean {
    if (this.hasAnswer) return true;
    if (!this.isEquation()) {
      return coverage === "exact" && allLinks(statement).length <= set.cuts.length;
    }
    const solvedSets = this.cases.filter(({ isSolved }) => isSolved).map((entry) => entry.set);
    return coverage === "exact" || findUncovered(this.problem.set, solvedSets).length === 0;
  }

  /** Returns undefined for a statement that is certainly wrong but has no computable set. */
  private findSolutions(statement: MathNode): RealSet | undefined {
    if (itemsOf(statement).some(({ kind }) => kind === "tuple")) return undefined;
    const outcome = tryMath(() => solutionSet(statement, this.unknown));
    if (outcome.ok) return outcome.value;
    if (outcome.fault === "undefined") return NO_NUMBERS;
    if (statement.kind === "phrase") return undefined;
    const members = finiteMembers(this.problem.set) ?? [];
    const keepsSolution = members.some((member) =>
      signCases(statement).some((signCase) => holdsAt(signCase, this.unknown, member)),
    );
    if (outcome.fault === "unsupported" && members.length > 0 && !keepsSolution) return undefined;
    throw new MathError(outcome.fault, outcome.message);
  }

  private classify(statement: MathNode, set: RealSet): Coverage | undefined {
    const solutions = this.problem.set;
    if (sameSet(set, solutions)) {
      const hasOnlyZeroCuts = set.cuts.every((cut) => cut.size === 0);
      const hasSlip =
        hasOnlyZeroCuts &&
        !isSolvedForm(statement, this.unknown) &&
        hasHiddenSlip(statement, this.listStatements());
      return hasSlip || this.hasAlteredPart(statement) ? undefined : "exact";
    }
    if (!this.isEquation()) {
      if (this.isBranch(set)) return "case";
      return set.cuts.length > 0 && isSubset(set, setOf(solutions.cuts)) ? "boundary" : undefined;
    }
    if (statement.kind === "phrase") return undefined;
    if (isSquareOf(statement, this.complete.statement)) return "superset";
    const candidates = setOf(listCandidateRoots(this.problem.statement, this.unknown));
    if (!isSubset(set, union([this.complete.set, candidates]))) return undefined;
    if (isSubset(solutions, set)) return "superset";
    return isCaseOf(statement, set, this.problem.statement, this.unknown) ? "case" : undefined;
  }

  /** Whether `set` solves one part of a compound inequality, or one side of an absolute value. */
  private isBranch(set: RealSet): boolean {
    const parts = [this.problem, this.complete].flatMap(({ statement }) =>
      this.solveParts(statement),
    );
    return [...edgesOf(this.problem.set), ...parts].some((part) => sameSet(part, set));
  }

  /** Finds a slip in a part that does not decide the answer, such as x ≤ 1 in "x ≤ 1 and x < −1". */
  private hasAlteredPart(statement: MathNode): boolean {
    const partCount = allLinks(this.problem.statement).length;
    if (this.isEquation() || partCount < 2 || allLinks(statement).length !== partCount)
      return false;
    return !this.solveParts(statement).every((part) => this.isBranch(part));
  }

  private solveParts(statement: MathNode): RealSet[] {
    return allLinks(statement).map(({ left, comparator, right }) =>
      solutionSet(relation(left, comparator, right), this.unknown),
    );
  }
}
