import { normalizeMath } from "../syntax/normalize";
import { removeBoilerplate } from "./boilerplate";
import { CHAT_IDIOM } from "./fillers";
import { convertLatex } from "./latex";
import { refuseAmbiguousNumber, removeNumbering } from "./numbering";

type Respellings = readonly (readonly [RegExp, string])[];

export const EMOJI = /[\ud83c-\ud83e][\udc00-\udfff]|[\u2639\u263a\u2764\ufe0f]|[:;]-?[()]+\s*$/g;

/** Runs before dashes are taken for minus signs. */
const DECORATION: Respellings = [
  [/\r\n?/g, "\n"],
  [/([a-z]{3}) ?— /gi, "$1: "],
  [/([a-z])['’](?=[a-z])/gi, "$1"],
  [/(^|[\s:])['‘]([^'’]+)['’]/g, "$1 $2 "],
  [/(^|[a-z:]{2}\s)\*\*(\S(?:.*\S)?)\*\*(?=[\s.?!:]|$)/gi, "$1$2"],
  [/["“”`«»]/g, " "],
  [EMOJI, " "],
  [/…/g, "..."],
];

/** The "I" of "3 + 4 = I am stuck" is English, but that of "Prt = I for r" is a variable. */
const DANGLING_EQUALS_BEFORE_CHAT =
  /([^<>!=])=\s+(?=(?:im|ty)\b(?! ?[-+*/^(])|(?:i|my) (?!(?:for|when|where|if|and|or|with|given|solve|find|what|make|isolate|in|to|please|pl[sz]|thanks?|thx|step)\b)[a-z]{2})/gi;

/** Punctuation that occurs only beside words. */
const PROSE_PUNCTUATION: Respellings = [
  [/\btried(?: it| this)? \d+ times\b/gi, "tried:"],
  [/\(\d+ ?(?:points?|pts?|marks?)\)/gi, " "],
  [/(?:<-+|←) ?(?=[a-z]{5}|(?:how|can|help|what|find|this)\b)/gi, ", "],
  [/([a-z]{4})\(s\)/gi, "$1s"],
  [/\bw\/ ?(?=[a-z]{5})/gi, "with "],
  [/\b(help(?: me)?) w (?=\d|[a-z]{4})/gi, "$1 with "],
  [DANGLING_EQUALS_BEFORE_CHAT, "$1, "],
];

const PUNCTUATION: Respellings = [
  [/\* ?\*/g, "^"],
  [/&/g, " and "],
  [
    /(^|[a-z:] )([\d.]+|[a-z]) ?: ?([\d.]+|[a-z]) ?= ?([\d.]+|[a-z]) ?: ?([\d.]+|[a-z])$/i,
    "$1$2/$3=$4/$5",
  ],
  [/(\b[fgh]\([a-z]\) ?=.*(?:[\d)]|[^a-z][a-z])) (?=[fgh]\()/, "$1, "],
  [/, ?(?:\.\.\.+|\. \. \.|(?:_+,? ?)+|\?)/g, " sequence "],
  [/(\b[a-z]{3,}) ?(?:-+>|=>|→)/gi, "$1:"],
  [/ \(([a-z] *=[^()]+)\)/gi, ", $1,"],
  [/^([a-z]) ?= ?\?/i, "$1,"],
  [/\(((?:i|[a-z]{2,})(?: [a-z]+)+|[a-z]{5,})\)/gi, ", $1,"],
  [/\{(?![^{]*\})(?=[^=]*=[^=]*=)/, " "],
  [/\b[A-Z] ?=? ?(?=\([^(),]+,[^(),]+\))/g, ""],
  [/(=.*[\w)|])[\s,;]+([a-z]) ?= ?[?_]*$/i, "$1, $2"],
  [/([^<>!=])= ?(?:[?_]+|what\b|(?=[.!\s]*$|please|pls|when|if\b))/gi, "$1 "],
];

/** Unambiguous spelled-out operators. "5 less than x" is left to the word-problem grammar. */
const SPOKEN_MATH: Respellings = [
  [/ ?\bsquared\b/gi, "^2"],
  [/ ?\bcubed\b/gi, "^3"],
  [
    / (?:raised )?to the (?:power(?: of)? (-?\d+)|(\d+)(?:st|nd|rd|th)(?: power)?(?! term))/gi,
    "^($1$2)",
  ],
  [/\b(?:the )?(?:square root|sqrt) of (?=\(|[\d.]+(?![\d.]| ?[-+*/^×÷(]| ?[a-z]\b))/gi, "√"],
  [/\b(?:square root|root|radical|rad) (?=\d+[.?!\s]*$)/gi, "√"],
  [/\b(?:the )?absolute value of (-?[\d.]*\d)(?=[.?!\s]*$)/gi, "|$1|"],
  [/\bplus\b/gi, "+"],
  [/\bminus\b|\bnegative (?=\d)(?![\d.]+\^)/gi, "-"],
  [/\b(?:times|multiplied by)\b/gi, "*"],
  [/\bdivided by\b/gi, "÷"],
  [/ is less than or equal to (?=-?\d)/gi, "<="],
  [/ is greater than or equal to (?=-?\d)/gi, ">="],
  [/ is less than (?=-?\d)/gi, "<"],
  [/ is greater than (?=-?\d)/gi, ">"],
  [/(?:=|\bequals|\bis equal to) ?zero\b/gi, "=0"],
  [/\b(?:equals|is equal to)\b(?= (?:[-\d.(|√]|[a-z]\b))/gi, "="],
  [/\b((?:when|if|where|and) [a-z]) is (?=-?[\d.])/gi, "$1="],
  [
    /\b(?:substitute|plug)(?: in)? (-?[\d./]*\d)(?: in)? for ([a-z])(?= in(?:to)? |[:,])/gi,
    "plug $2=$1",
  ],
  [/\breplace ([a-z]) (?:with|by) (-?[\d./]*\d)(?= in |[:,] )/gi, "plug $1=$2"],
];

/** Terms of several words, joined so that each is looked up whole. */
const TERMS: Respellings = [
  [/\bx[- ]*(?:and|,|\/) *(?:the )?y[- ]*(?=int)/gi, ""],
  [/\b([xy]) ?-? ?int(?:e\w+|s)?\b/gi, "$1intercept"],
  [/\bslope ?-? ?int\w*|\by ?= ?mx ?\+ ?b(?= form| for the line)/gi, "slopeintercept"],
  [/\bpoint ?-? ?slope/gi, "pointslope"],
  [/\b(vertex|standard|general) (form)\b/gi, "$1$2"],
  [/\bsquare ?-?roots?\b/gi, "squareroots"],
  [/\bcomplet\w+ (?:the )?squ\w+/gi, "completingthesquare"],
  [/\bqua\w+ form[ua]\w+/gi, "quadraticformula"],
  [/\b(?:axis|line) of sym\w+/gi, "axis"],
  [/\ba_\(?(\d+|n)\)?(?= (?:for|of|in)\b)/gi, "$1th term"],
  [/\bfirst term\b/gi, "firstterm"],
  [/\bzero[- ]product\b|\b(?:prime|complete) factori[sz]ation/gi, "factoring"],
  [/\b(distributive|factoring) property/gi, "$1"],
  [/\bsquareroots (?:property|method)/gi, "by squareroots"],
  [
    /\b(simplify|add|subtract|multiply) (?:the|these|each) (?:squareroots|surds?)(?=.*(?:√|sqrt))(?! of)/gi,
    "$1",
  ],
  [/([-+].*) as a product(?: of (?:its )?factors|(?! of))/gi, "$1 factored"],
  [/\b(?:do|perform) the (?:addition|subtraction|multiplication|division)s?/gi, "simplify"],
  [/\b(?:break|split) (.+) into factors/gi, "factor $1"],
  [/\b(factor.*) over the (?:integers|rationals)/gi, "$1"],
  [
    /\b(?:find|what is|whats) m (?=(?:for|of|given|between) \([^()]+,)|\bhow steep is|\bslope,? m,?(?= of)/gi,
    "slope ",
  ],
  [/\b(?:crosses|crossing|cuts|hits|meets) the ([xy])[- ]?axis at/gi, "$1intercept"],
  [/\b(?:addition|linear combinations?) method/gi, "elimination"],
  [/\b(solve.*) with respect to\b/gi, "$1 for"],
  [/\b(what|which) numbers?(?= [a-z] (?:satisf|make))/gi, "$1"],
  [/\blowest terms\b/gi, "lowest"],
  [/\bsolution set\b/gi, "solution"],
  [/\bcoordinates of the (?=vertex|[xy]intercept)/gi, ""],
  [/\b(?:\w+ and )?\w+ propert(?:y|ies) of (?:in)?equality/gi, ""],
  [/\brate of change\b/gi, "slope"],
  [/\bon (?:a|the) number line/gi, "graph"],
  [
    /\b(?:for|values? of|find|isolate) (?:the|each|both) (?:\w+ )?variables?(?=[^=<>]*[=<>]|\W*$)|\b(?:missing|unknown) (?:number|value)(?=[^=,]*=)|\b(?:by itself|alone)\b/gi,
    "solve",
  ],
  [/\b(?:and|then) (?:check|verify)\b(?! (?:if|whether|that))|\b(?:check|verify) your\b/gi, ","],
  [/\b(?:one|two|multi)[- ]?step\b|\babsolute[- ]value(?= (?:eq|ineq))/gi, ""],
  [new RegExp(`\\b(?:${CHAT_IDIOM.source})\\b`, "gi"), "this"],
  [/\b(?:greatest|highest) common (?:factor|divisor)/gi, "gcf"],
  [/\b(factor (?:out )?the) common factor/gi, "$1 gcf"],
  [/\b(?:least|lowest) common multiple/gi, "lcm"],
  [/\bsci\.? not\w*/gi, "scientific"],
  [/\b(?:the )?number of (?=(?:real )?(?:solutions|roots|zeros))/gi, "many "],
  [/\bx[- ]*(?:axis )?and (?:the )?y[- ]?ax[ie]s/gi, "axes"],
  [
    /\bwhere (?!.*never)(.+) (?:cross|hit|intersect|meet)e?s? the ([xy])[- ]?axis/gi,
    "$2intercept of $1",
  ],
  [
    /\bwhere (?!.*never)(.+) (?:cross|hit|intersect|meet)e?s? (?:the|both) axes/gi,
    "intercepts of $1",
  ],
  [/\b(?:which|what) expression is equivalent to/gi, "simplify"],
  [/\b(?:by )?cross[- ]?multipl\w+/gi, "equation"],
  [
    /\b(?:using|by|as|the) (?:an? |the )?(?:difference of (?:two )?squares|ac method)/gi,
    "grouping",
  ],
  [/\b(?:determine|decide|see|tell me|know) if\b/gi, "whether"],
  [
    /\b(?:(?:with|using|use) (?:only )?positive exponents(?: only)?|so (?:that )?all (?:the )?exponents are positive)|\b(?:without(?: using| any)?|(?:leaving |with )?no) (?:zero or )?negative exponents/gi,
    "simplify",
  ],
  [
    /\bsimplify (?:the|each) powers?(?!.* of )|\border of operations|\b(?:remove|clear|get rid of) (?:the )?(?:parentheses|brackets)|\bmore simply|\b(?:clean|tidy) up|\bequivalent simplified/gi,
    "simplify",
  ],
  [/\bin terms of [a-z](?:(?:,| and|, and) [a-z](?= ?(?:[:,.]|and|$)))*\b/gi, ":"],
  [/\bin terms of the (?:other|remaining) (?:variable|letter)s?/gi, "solve"],
  [/\bstep-by-step\b|\b(?:first|next) step\b/gi, "steps"],
  [/\b(?:the|these|given) (?:two|2) (?=points|equations)/gi, ""],
];

function applyRespellings(text: string, respellings: Respellings): string {
  return respellings.reduce((soFar, [pattern, plain]) => soFar.replace(pattern, plain), text);
}

/** Whether `text` has a word besides a plain instruction, so that a phrase could match. */
function hasProse(text: string): boolean {
  return /[a-z]{2}/i.test(text.replace(/^(?:simplify|solve|factor|evaluate)|sqrt/gi, " "));
}

/** Strips formatting and numbering from `text`, and normalizes its spelling. */
export function cleanText(text: string): string {
  const plain = convertLatex(normalizeMath(applyRespellings(text, DECORATION)));
  const spaced = plain.replace(/[^\S\n]+/g, " ").trim();
  refuseAmbiguousNumber(spaced);
  const unnumbered = removeNumbering(spaced);
  if (!hasProse(unnumbered)) return applyRespellings(unnumbered, PUNCTUATION);
  return [PROSE_PUNCTUATION, PUNCTUATION, SPOKEN_MATH, TERMS].reduce(
    applyRespellings,
    removeBoilerplate(unnumbered),
  );
}
