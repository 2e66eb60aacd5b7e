import { tryMath } from "../algebra/errors";
import { parse } from "../algebra/syntax/parse";
import { escapeMarkup, formula, type Markup } from "../typeset/markup";

/** Typesets `text` if it parses as math, and otherwise escapes it. */
export function formatStudentMath(text: string): Markup {
  const parsed = tryMath(() => parse(text));
  return parsed.ok ? formula(parsed.value) : escapeMarkup(text);
}
