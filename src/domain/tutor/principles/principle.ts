import type { Step } from "../../algebra/steps/step";
import type { Markup } from "../../typeset/markup";

/** Why some of the engine's rules are valid. The text uses no problem's numbers. */
export interface Principle {
  readonly rules: readonly string[];
  /** Narrows a rule that has several uses. The first principle that applies is used. */
  readonly appliesTo?: (step: Step) => boolean;
  readonly text: Markup;
}
