import type { MistakeId } from "../../mistakes/catalog";
import type { MathNode } from "../../syntax/nodes";
import type { LineContext } from "../read-line";

/** "correct" advances the solution. "note" is true side work. */
export type Acceptance = "correct" | "note";

export interface Fault {
  readonly mistakeId?: MistakeId;
  /** The nodes to highlight. */
  readonly parts: readonly MathNode[];
  /** Shown when no mistake is named. */
  readonly message: string;
}

/** An accepted line that leaves out a case or keeps an extraneous value. */
export interface Omission extends Omit<Fault, "parts"> {
  readonly line: MathNode;
}

/** Judges the lines of one solution in order, remembering those that it has accepted. */
export interface Judge {
  readonly context: LineContext;
  /** Returns undefined for a wrong line. Throws a `MathError` for one that cannot be judged. */
  acceptLine(line: MathNode): Acceptance | undefined;
  /** Explains a line that `acceptLine` has just rejected. */
  explainLine(line: MathNode): Fault;
  isFinished(): boolean;
  findOmission?(): Omission | undefined;
}

export const MESSAGES = {
  notEqual: "This is not equal to the line before it. Check each number and sign.",
  doesNotFollow: "This does not follow from the lines above it. Check each number and sign.",
  missingCase: "This is only part of the answer. Work out the other part too.",
  untestedValue: "Not every value here works. Test each one in the original equation.",
  missingComparator: "This finds only the boundary. The answer is an inequality.",
  missingSide: "Write the whole line, with both sides.",
} as const;
