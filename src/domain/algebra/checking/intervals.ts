import { MathError } from "../errors";

const INFINITY = /^[+-]?\s*(∞|inf(inity)?|oo)$/i;
const INTERVAL = /^([([])([^,]+),([^,]+)([)\]])$/;
const UNION = /([)\]])\s*(?:∪|u|or)\s*(?=[([])/gi;
const INFINITE_BOUND = /^-\s*∞\s*<(?!=)|<\s*\+?∞$/;
const SET_BUILDER = /^\{\s*[a-z]\s*[|:](.+)\}$/i;

function inequalityFor(
  [, opener, from = "", to = "", closer]: RegExpExecArray,
  letter: string,
): string {
  const [low, high] = [from.trim(), to.trim()];
  const [startsOpen, endsOpen] = [INFINITY.test(low), INFINITY.test(high)];
  if ((startsOpen && !low.startsWith("-")) || (endsOpen && high.startsWith("-"))) {
    throw new MathError("syntax", "An interval lists its smaller end first.");
  }
  if (startsOpen && endsOpen) return "all real numbers";
  const above = startsOpen ? "" : low + (opener === "[" ? "<=" : "<");
  const below = endsOpen ? "" : (closer === "]" ? "<=" : "<") + high;
  return above + letter + below;
}

/** Respells interval and set-builder notation as inequalities, and drops a bound at infinity. */
export function spellIntervals(text: string, letter: string): string {
  const condition = SET_BUILDER.exec(text)?.[1];
  if (condition) return condition;
  const intervals = text
    .replace(/^[a-z]\s*(∈|in|=)\s*(?=[([])/i, "")
    .replace(UNION, "$1\n")
    .split("\n")
    .map((part) => INTERVAL.exec(part));
  if (!intervals.every((interval) => interval !== null)) return text.replace(INFINITE_BOUND, "");
  return intervals.map((interval) => inequalityFor(interval, letter)).join(" or ");
}
