import type { Markup } from "../../typeset/markup";
import { MathError } from "../errors";
import type { NumberWriter } from "../exact/to-expression";
import { tooLarge } from "../limits";
import { isLineTooLong, printLine } from "../steps/line-text";
import type { Step, Worked } from "../steps/step";
import { decimal, rational } from "../syntax/build";
import type { MathNode } from "../syntax/nodes";
import { someNode } from "../syntax/traverse";

/** A rule name and the reason shown to the student. */
export type Explanation = Pick<Step, "rule" | "reason">;

/** Embeds a line of a sub-solution in the line that is displayed, such as `expr` in `expr = 0`. */
type LineMapper = (line: MathNode) => MathNode;

const MAX_STEP_COUNT = 60;

export function createUnsupportedError(
  message = "I can't work that kind of problem yet.",
): MathError {
  return new MathError("unsupported", message);
}

function getNumberWriter(line: MathNode): NumberWriter {
  return someNode(line, (part) => part.kind === "number" && part.places > 0) ? decimal : rational;
}

function mapStepLines(step: Step, mapLine: LineMapper): Step {
  const { rule, reason, before, after, changed, buildSubsteps } = step;
  return {
    rule,
    reason,
    before: mapLine(before),
    after: mapLine(after),
    changed,
    buildSubsteps:
      buildSubsteps && (() => buildSubsteps().map((substep) => mapStepLines(substep, mapLine))),
  };
}

/** Accumulates the steps of a solution. `line` is the result of the latest step. */
export class StepWriter {
  readonly steps: Step[] = [];
  /** Writes decimals if the problem contains any, and fractions otherwise. */
  readonly writeNumber: NumberWriter;
  /** A scratch writer does not end the solution, so its final arithmetic is not a separate step. */
  readonly isScratch: boolean;
  line: MathNode;
  private reasonPrefix = "";

  constructor(line: MathNode, writeNumber = getNumberWriter(line), isScratch = false) {
    this.line = line;
    this.writeNumber = writeNumber;
    this.isScratch = isScratch;
  }

  /** Appends a step unless `after` prints the same as the current line. Returns `after`. */
  writeStep<Line extends MathNode>(
    { rule, reason }: Explanation,
    after: Line,
    changed: readonly MathNode[] = [],
    buildSubsteps?: Step["buildSubsteps"],
  ): Line {
    if (this.steps.length >= MAX_STEP_COUNT) {
      throw createUnsupportedError("That takes too many steps to show.");
    }
    const text = printLine(after);
    if (text === printLine(this.line)) return after;
    if (isLineTooLong(text, changed.length)) throw tooLarge();
    this.steps.push({
      rule,
      reason: this.reasonPrefix + reason,
      before: this.line,
      after,
      changed,
      buildSubsteps,
    });
    this.reasonPrefix = "";

    this.line = after;
    return after;
  }

  copySteps(steps: readonly Step[], mapLine?: LineMapper): void {
    for (const source of steps) {
      const step = mapLine ? mapStepLines(source, mapLine) : source;
      this.line = step.before;
      this.writeStep(step, step.after, step.changed, step.buildSubsteps);
    }
  }

  prefixNextReason(sentence: Markup): void {
    this.reasonPrefix += `${sentence} `;
  }

  /** Appends `sentence` to the last step's reason and replaces its result with `after`. */
  amendLastStep(sentence: Markup, after: MathNode): void {
    const last = this.steps.pop();
    this.line = after;
    if (!last) return;
    const { rule, reason, before, changed } = last;
    const remaining = changed.filter((node) => someNode(after, (part) => part === node));
    this.steps.push({ rule, reason: `${reason} ${sentence}`, before, after, changed: remaining });
  }

  createScratch(line: MathNode = this.line): StepWriter {
    return new StepWriter(line, this.writeNumber, true);
  }

  /** Runs `work` from `line` and appends its steps. `heading` is omitted if there are none. */
  writeSideWork<Result>(
    heading: Markup,
    line: MathNode,
    work: (scratch: StepWriter) => Result,
  ): Result {
    const scratch = this.createScratch(line);
    if (heading) scratch.prefixNextReason(heading);
    const result = work(scratch);
    this.copySteps(scratch.steps);
    return result;
  }

  getResult(answer: MathNode = this.line): Worked {
    return { steps: this.steps, answer };
  }
}
