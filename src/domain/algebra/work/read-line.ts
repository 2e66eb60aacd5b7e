import { spellIntervals } from "../checking/intervals";
import { refuseWords } from "../checking/tidy";
import { convertCallsToProducts } from "../checking/variables";
import { MathError } from "../errors";
import { convertLatex } from "../reading/latex";
import { removeNumbering } from "../reading/numbering";
import { phrase } from "../syntax/build";
import type { MathNode } from "../syntax/nodes";
import { normalizeMath } from "../syntax/normalize";
import { parse, refuseLongText } from "../syntax/parse";
import { readPhrase } from "../syntax/phrases";
import { print } from "../syntax/print";

export interface LineContext {
  /** The problem's variables, which decide the case of typed letters. */
  readonly variables: readonly string[];
  /** The members of `variables` that can also name a function. */
  readonly functionNames?: readonly string[];
  /** In work on an expression "-3 -3" is a value and a leading "=" continues no equation. */
  readonly isExpression?: boolean;
  /** When set, "(2, 5)" is an interval of this variable instead of a point. */
  readonly intervalVariable?: string;
  /** Rewrites notation that only this kind of problem has, such as "GCF = 6". */
  readonly respellNotation?: (text: string) => string;
}

/** An operation written under each side ("-3 -3") or once ("÷2"), or a ruled line. */
const OPERATION_NOTE =
  /^(?:([-+*/×÷x] ?\S+?)(?: ?[=<>,]? ?\1){1,2}|[*/×÷][^=<>]*|[-_=]{3,}|[-+].*\b(?:both|each) sides?)$/;
const SEPARATOR =
  /->|<--|[→⇒⟹⟶⇔←∴:]|<=>|==>|^=>|\/\/(?= ?[a-z]{3})|\b(?:so|then|therefore|thus|hence|to get|gives)\b/i;
const COMMENT =
  /\b(?:add|subtract|minus|plus|take|multipl|times|divi[ds]|distribut|combin|collect|simplif|factor|expand|foil|mov[ei]|flip|swap|plug|sub\b|substitut|isolat|cross|cancel|complet|square|solv[ei]|us[ei]|because|since|gcf|lc[dm]|both|check|extraneous|reject).*$/i;
const LEAD_IN =
  /^(?:(?:and|or|now|next|let|we|get|the|my|final|answers?|ans|solutions?|set|roots?|zeros?|is|are|check|case \d|eq(?:uation)? ?\d)\b[ ,.]*)+/i;
const UNIT =
  /(\d) ?(?:cm|mm|km|kg|ft|mph|lbs?|(?:unit|inche|meter|mile|hour|minute|second|day|year|dollar|degree)s?|feet)$/i;

const DECORATIONS: readonly (readonly [RegExp, string])[] = [
  [/[✓✔✅☑"“”`$\ufe0f]|[\ud83c-\ud83e][\udc00-\udfff]/g, " "],
  [/(=[^=]*[\w)])(?: {2,}|\t+)(?=[\w(][^=]*=)(?!or\b|and\b)/gi, "$1, "],
  [/\s+/g, " "],
  [/(\d) ?x ?(?=10 ?\^)/gi, "$1×"],
  [/^ ?(?:step|line) ?\d+ ?[.:)]? /i, ""],
  [/\((?=[^()]*\b(?!sqrt|cbrt)[a-z]{5})[^()]*\)|\((?:add|sub|foil|true)\b[^()]*\)/gi, ""],
  [/\?=|=\?|≟|[≈~]=?/g, "="],
  [/([=<>][^=<>]+)=>(?=[^=<>]+[=<>])/g, "$1→"],
];

/** Names of quantities, respelled as the variables that stand for them. */
const QUANTITIES: readonly (readonly [RegExp, string])[] = [
  [/\b(?:(?:[xy][- ]?)?int(?:ercept)?s?|vertex|point) ?(?:[=:]|is|are)? ?(?=\(|[a-z] ?=)/gi, ""],
  [/\b(?:axis(?: of symmetry)?|aos|slope|discriminant) ?(?:[=:]|is)? ?(?=[a-z] ?=)/gi, ""],
  [/\( ?[a-z] ?, ?[a-z] ?\) ?= ?/gi, ""],
  [/\bx[- ]?int(?:ercept)? ?(?:[=:]|is)? ?(-?[\d./]*\d)(?=$|, ?[a-z])/gi, "($1, 0)"],
  [/\by[- ]?int(?:ercept)? ?(?:[=:]|is)? ?(-?[\d./]*\d)(?=$|, ?[a-z])/gi, "(0, $1)"],
  [/\bx[- ]?int(?:ercept)? ?(?:[=:]|is)? ?(?=[-\d])/gi, "x="],
  [/\by[- ]?int(?:ercept)? ?(?:[=:]|is)? ?(?=[-\d])/gi, "y="],
  [/\bslope ?(?:[=:]|is|(?=[-\d]))/gi, "m="],
  [/\bdiscriminant ?(?:[=:]|is|(?=[-\d]))|[Δ∆] ?=/gi, "D="],
  [/^(?:one|1) (?:real )?(?:solution|root)$/i, "1"],
  [/^(?:two|2) (?:real )?(?:solution|root)s$/i, "2"],
  [/\brise\b|[Δ∆]y/gi, "(y_2-y_1)"],
  [/\brun\b|[Δ∆]x/gi, "(x_2-x_1)"],
  [/\b([xy])([12]) ?- ?\1([12])\b/gi, "$1_$2-$1_$3"],
  [/\b([xy]) ?- ?\1([12])\b/gi, "$1-$1_$2"],
];

function respell(text: string, respellings: typeof QUANTITIES): string {
  return respellings
    .reduce((result, [pattern, plain]) => result.replace(pattern, plain), text)
    .trim();
}

/** "m1 = 2" has a subscript. "x2 = 9" could be a power, so it has one only beside an "x1 =". */
function insertSubscripts(text: string): string {
  const label = /\bx1 ?=/.test(text) ? /\b([amxy])(\d+)(?= ?=)/g : /\b([am])(\d+)(?= ?=)/g;
  return text.replace(label, "$1_$2").replace(/^an(?= ?=)/, "a_n");
}

function matchVariableCase(text: string, variables: readonly string[]): string {
  return text.replace(/[a-z]/gi, (letter) =>
    variables.includes(letter)
      ? letter
      : (variables.find((name) => name.toLowerCase() === letter.toLowerCase()) ?? letter),
  );
}

/** Replaces a leading "=" with the left side of the equation that it continues. */
function completeContinuation(text: string, previous: MathNode | undefined): string {
  if (!/^=(?![<>])/.test(text)) return text;
  const isEquation = previous?.kind === "relation" && previous.comparators[0] === "=";
  return isEquation ? print(previous.sides[0]) + text : text.slice(1);
}

function readSegment(segment: string, context: LineContext, previous?: MathNode): MathNode[] {
  const text = segment.replace(context.isExpression ? /^[ ,]+|[ ,.!=]+$/g : /^[ ,]+|[ ,.!]+$/g, "");
  const claim = text.replace(LEAD_IN, "");
  const words = readPhrase(text) ?? readPhrase(claim.replace(/^[a-z]? ?(?:=|is |∈) ?/i, ""));
  if (words) return [phrase(words)];
  const [, statement, conclusion] = /^(.*[\d)]),? ([a-z][a-z ]+)$/i.exec(claim) ?? [];
  const concluded = conclusion && readPhrase(conclusion);
  if (statement && concluded) return [...readSegment(statement, context), phrase(concluded)];

  let math = claim.replace(COMMENT, "").replace(UNIT, "$1");
  if (math !== claim) math = math.replace(/[-,;( ]+$/, "");
  if (!math) return [];
  if (context.intervalVariable) math = spellIntervals(math, context.intervalVariable);
  if (readPhrase(math)) return [parse(math)];
  math = insertSubscripts(matchVariableCase(math, context.variables));
  refuseWords(math, `${context.variables.join("")}abc`);
  math = completeContinuation(math, context.isExpression ? undefined : previous);
  const commasSeparate = /^\([^()]*\)$/.test(math);
  const node = parse(math.replace(/(=[^=]*\d) (?=[a-z] ?=)/gi, "$1, "), { commasSeparate });
  const factors = context.variables.filter((name) => !context.functionNames?.includes(name));
  return [convertCallsToProducts(node, factors)];
}

/**
 * Parses one line of work into the statements that it makes: none for an annotation, several for
 * "2x=4 so x=2". Throws a `MathError` that names the cause when the line is unreadable.
 */
export function readLine(text: string, context: LineContext, previous?: MathNode): MathNode[] {
  refuseLongText(text);
  const plain = convertLatex(normalizeMath(text));
  if (!plain.trim()) throw new MathError("empty", "Nothing has been entered yet.");
  const undecorated = respell(plain, DECORATIONS);
  const isNote = (line: string): boolean => !context.isExpression && OPERATION_NOTE.test(line);
  if (isNote(undecorated)) return [];
  const unnumbered = removeNumbering(undecorated);
  if (isNote(unnumbered)) return [];
  return respell(context.respellNotation?.(unnumbered) ?? unnumbered, QUANTITIES)
    .split(SEPARATOR)
    .flatMap((segment) => readSegment(segment, context, previous));
}
