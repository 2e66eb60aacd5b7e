import { formula, type Markup } from "../../typeset/markup";
import type { MathNode } from "../syntax/nodes";

/** One line that a teacher would write on the board, and why. */
export interface Step {
  /** The name of the rule that made it, such as "distribute". */
  readonly rule: string;
  readonly reason: Markup;
  readonly before: MathNode;
  readonly after: MathNode;
  /** The nodes of `after` that the rule changed. */
  readonly changed: readonly MathNode[];
  /** The same move in smaller steps, where it has any. */
  readonly substeps?: readonly Step[];
}

export interface Worked<Answer extends MathNode = MathNode> {
  readonly steps: readonly Step[];
  readonly answer: Answer;
}

/** A step as questions and tutor replies store it: the reason, then the new line. */
export function stepMarkup({ reason, after, changed }: Step): Markup {
  return `${reason}\n${formula(after, changed)}`;
}
