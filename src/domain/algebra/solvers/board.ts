import type { Markup } from "../../typeset/markup";
import { MathError } from "../errors";
import type { NumberWriter } from "../exact/to-expression";
import type { Step } from "../steps/step";
import { decimal, rational } from "../syntax/build";
import type { MathNode } from "../syntax/nodes";
import { print } from "../syntax/print";
import { someNode } from "../syntax/traverse";

/** The name of a move and what the student is told about it. */
export type Note = Pick<Step, "rule" | "reason">;

const MOST_STEPS = 60;

export function cannotSolve(message = "I can't work that kind of problem yet."): MathError {
  return new MathError("unsupported", message);
}

function numberStyleOf(line: MathNode): NumberWriter {
  return someNode(line, (part) => part.kind === "number" && part.places > 0) ? decimal : rational;
}

/** Collects the lines of a solution. The last line written is the answer. */
export class Board {
  readonly steps: Step[] = [];
  /** A problem that is set in decimals is worked in decimals. */
  readonly writeNumber: NumberWriter;
  /** Side work does not end the solution, so it saves no last move for the student. */
  readonly isSideWork: boolean;
  line: MathNode;
  private introduction = "";

  constructor(line: MathNode, writeNumber = numberStyleOf(line), isSideWork = false) {
    this.line = line;
    this.writeNumber = writeNumber;
    this.isSideWork = isSideWork;
  }

  /** A move that changes nothing is not written. */
  write<Line extends MathNode>(
    { rule, reason }: Note,
    after: Line,
    changed: readonly MathNode[] = [],
    substeps: readonly Step[] = [],
  ): Line {
    if (this.steps.length >= MOST_STEPS) throw cannotSolve("That takes too many steps to show.");
    if (print(after) === print(this.line)) return after;
    const step = { rule, reason: this.introduction + reason, before: this.line, after, changed };
    this.steps.push(substeps.length > 1 ? { ...step, substeps } : step);
    this.introduction = "";
    this.line = after;
    return after;
  }

  copy(steps: readonly Step[]): void {
    for (const step of steps) {
      this.line = step.before;
      this.write(step, step.after, step.changed, step.substeps);
    }
  }

  /** Puts a sentence before the next reason. */
  introduce(sentence: Markup): void {
    this.introduction = `${sentence} `;
  }

  /** Puts a sentence after the last reason, and `after` in place of the last line. */
  amend(sentence: Markup, after: MathNode = this.line): void {
    const last = this.steps.pop();
    if (!last) return;
    this.steps.push({ ...last, reason: `${last.reason} ${sentence}`, after });
    this.line = after;
  }

  /** A spare board, for substeps or for work whose lines will be shown another way. */
  spare(line: MathNode = this.line): Board {
    return new Board(line, this.writeNumber, true);
  }

  /** Does side work on another line. The `heading` is said only if there was any work to do. */
  aside<Result>(heading: Markup, line: MathNode, work: (spare: Board) => Result): Result {
    const spare = this.spare(line);
    spare.introduce(heading);
    const result = work(spare);
    this.copy(spare.steps);
    return result;
  }
}
