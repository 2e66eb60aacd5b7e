import { formula, type Markup } from "../../typeset/markup";
import { tryMath } from "../errors";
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
  /** Lazy, because few steps are ever expanded. Read it through `getSubsteps`. */
  readonly buildSubsteps?: () => readonly Step[];
}

export interface Worked<Answer extends MathNode = MathNode> {
  readonly steps: readonly Step[];
  readonly answer: Answer;
}

/** The same move as `step` in two or more smaller steps, if it has any within the engine's limits. */
export function getSubsteps({ buildSubsteps }: Step): readonly Step[] | undefined {
  const outcome = buildSubsteps && tryMath(buildSubsteps);
  return outcome?.ok && outcome.value.length > 1 ? outcome.value : undefined;
}

/** A step as questions and tutor replies store it: the reason, then the new line. */
export function stepMarkup({ reason, after, changed }: Step): Markup {
  return `${reason}\n${formula(after, changed)}`;
}
