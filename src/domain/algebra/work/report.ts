import type { SkillId } from "../../models/course";
import type { Markup } from "../../typeset/markup";
import type { MistakeId } from "../mistakes/catalog";

/**
 * A "note" makes no claim ("-3 -3"). An "unreadable" line is refused, not graded. Lines after the
 * first wrong line, or after an unreadable problem, are "unchecked".
 */
export type LineStatus = "problem" | "correct" | "note" | "wrong" | "unreadable" | "unchecked";

export interface CheckedLine {
  readonly status: LineStatus;
  /** The line as markup. In a wrong line the faulty part is highlighted. */
  readonly display: Markup;
  /** Why the line is wrong or unreadable. Never contains the next line or the answer. */
  readonly message?: Markup;
  readonly mistakeId?: MistakeId;
}

export interface WorkReport {
  /** One entry per input line; index 0 is the problem. */
  readonly lines: readonly CheckedLine[];
  readonly firstWrongIndex?: number;
  /** True when no line is wrong and the lines state the complete answer in the required form. */
  readonly isFinished: boolean;
  /** The skill of the named mistake, or else of the problem. */
  readonly skillId?: SkillId;
}
