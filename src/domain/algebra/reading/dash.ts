import { MathError } from "../errors";

/** A word, a spaced dash, and then math. */
const SPACED_DASH = /\b(for [a-z]|hi|[a-z]{3,}) - (?![a-z]{2})(.+)/i;
const CLAUSE_END = /^(?:hi|hey|hello|help|please|pls|this|problem|question|homework)$/i;
const INSTRUCTION = /^(?:for .|solve|simplify|factor|evaluate|equation|expression)$/i;
const UNSPACED_OPERATOR = /[\w)][-+=<>][\w(]/;

/** Refuses "help - 3x=6", where the dash may be punctuation or a minus sign. */
export function refuseAmbiguousDash(text: string): void {
  const [, word = "", math = ""] = SPACED_DASH.exec(text) ?? [];
  // After an instruction, the dash is taken as a minus sign if every other operator is spaced too.
  if (CLAUSE_END.test(word) || (INSTRUCTION.test(word) && UNSPACED_OPERATOR.test(math))) {
    throw new MathError(
      "ambiguous",
      "Is that first dash a minus sign? If so, remove the space after it. If not, leave it out.",
    );
  }
}
