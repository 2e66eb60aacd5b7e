import type { SkillId } from "../../models/course";
import type { Markup } from "../../typeset/markup";
import type { MistakeId } from "../mistakes/catalog";

/**
 * - "note": an annotation ("-3 -3") or true side work.
 * - "incomplete": true, but a case is missing or a value is untested. A later line can complete it.
 * - "unreadable": refused, not graded.
 * - "unchecked": follows a wrong line or an unreadable problem.
 */
export type LineStatus =
  "problem" | "correct" | "note" | "incomplete" | "wrong" | "unreadable" | "unchecked";

export interface CheckedLine {
  readonly status: LineStatus;
  /** The line as markup. In a wrong line the faulty part is highlighted. */
  readonly display: Markup;
  /** Why the line is not accepted. Never contains the next line or the answer. */
  readonly message?: Markup;
  readonly mistakeId?: MistakeId;
}

export interface WorkReport {
  /** One entry per input line; index 0 is the problem. */
  readonly lines: readonly CheckedLine[];
  /** The index of the "wrong" or "incomplete" line; there is at most one. */
  readonly firstWrongIndex?: number;
  /** True when every line is accepted and the whole answer is stated in the required form. */
  readonly isFinished: boolean;
  /** The skill of the named mistake, or else of the problem. */
  readonly skillId?: SkillId;
}
