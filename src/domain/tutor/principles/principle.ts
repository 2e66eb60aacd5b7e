import type { Markup } from "../../typeset/markup";

/** Why some of the engine's rules are valid. The text uses no problem's numbers. */
export interface Principle {
  readonly rules: readonly string[];
  readonly text: Markup;
}
