import { normalizeMath } from "../syntax/normalize";
import { removeBoilerplate } from "./boilerplate";
import { convertLatex } from "./latex";
import { refuseAmbiguousNumber, removeNumbering } from "./numbering";

type Respellings = readonly (readonly [RegExp, string])[];

/** Runs before dashes are taken for minus signs. */
const DECORATION: Respellings = [
  [/\r\n?/g, "\n"],
  [/([a-z]{3}) ?— /gi, "$1: "],
  [/([a-z])['’](?=[a-z])/gi, "$1"],
  [/(^|[\s:])['‘]([^'’]+)['’]/g, "$1 $2 "],
  [/(^|[a-z:]{2}\s)\*\*(\S(?:.*\S)?)\*\*(?=[\s.?!:]|$)/gi, "$1$2"],
  [/["“”`«»]|[\ud83c-\ud83e][\udc00-\udfff]|[\u2639\u263a\u2764\ufe0f]|[:;]-?[()]+\s*$/g, " "],
  [/…/g, "..."],
];

const PUNCTUATION: Respellings = [
  [/\* ?\*/g, "^"],
  [/&/g, " and "],
  [/\btried(?: it| this)? \d+ times\b/gi, "tried:"],
  [
    /(^|[a-z:] )([\d.]+|[a-z]) ?: ?([\d.]+|[a-z]) ?= ?([\d.]+|[a-z]) ?: ?([\d.]+|[a-z])$/i,
    "$1$2/$3=$4/$5",
  ],
  [/(\b[fgh]\([a-z]\) ?=.*(?:[\d)]|[^a-z][a-z])) (?=[fgh]\()/, "$1, "],
  [/, ?(?:\.\.\.+|\. \. \.|(?:_+,? ?)+|\?)/g, " sequence "],
  [/\(\d+ ?(?:points?|pts?|marks?)\)/gi, " "],
  [/(\b[a-z]{3,}) ?(?:-+>|=>|→)/gi, "$1:"],
  [/\bw\/ ?(?=[a-z]{5})/gi, "with "],
  [/\b(help(?: me)?) w (?=\d|[a-z]{4})/gi, "$1 with "],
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
];

/** Terms of several words, joined so that each is looked up whole. */
const TERMS: Respellings = [
  [/\bx[- ]*(?:and|,|\/) ?(?:the )?y[- ]*(?=int)/gi, ""],
  [/\b([xy]) ?-? ?int(?:e\w+|s)?\b/gi, "$1intercept"],
  [/\bslope ?-? ?int\w*|\by ?= ?mx ?\+ ?b(?= form)/gi, "slopeintercept"],
  [/\bpoint ?-? ?slope/gi, "pointslope"],
  [/\b(vertex|standard|general) (form)\b/gi, "$1$2"],
  [/\bsquare ?-?roots?\b/gi, "squareroots"],
  [/\bcomplet\w+ (?:the )?squ\w+/gi, "completingthesquare"],
  [/\bqua\w+ form[ua]\w+/gi, "quadraticformula"],
  [/\b(?:axis|line) of sym\w+/gi, "axis"],
  [/\ba_\(?(\d+|n)\)?(?= (?:for|of|in)\b)/gi, "$1th term"],
  [/\bfirst term\b/gi, "firstterm"],
  [/\bzero[- ]product\b|\bprime factori[sz]ation/gi, "factoring"],
  [/\b(distributive|factoring) property/gi, "$1"],
  [/\bsquareroots (?:property|method)/gi, "by squareroots"],
  [/\bsolution set\b/gi, "solution"],
  [/\bcoordinates of the (?=vertex|[xy]intercept)/gi, ""],
  [/\b(?:\w+ and )?\w+ propert(?:y|ies) of (?:in)?equality/gi, ""],
  [/\brate of change\b/gi, "slope"],
  [/\bon (?:a|the) number line/gi, "graph"],
  [/\bfor (?:the|each) (?:\w+ )?variable|\b(?:by itself|alone)\b/gi, "solve"],
  [/\b(?:and|then) check\b(?! (?:if|whether))|\bcheck your\b/gi, ","],
  [/\b(?:one|two|multi)[- ]?step\b|\babsolute[- ]value(?= (?:eq|ineq))/gi, ""],
  [
    /\b(?:not sure|no (?:idea|clue)|(?:this|another|last|next) one|one more(?= ?[:,.!]))\b/gi,
    "this",
  ],
  [/\b(?:greatest|highest) common (?:factor|divisor)/gi, "gcf"],
  [/\b(factor (?:out )?the) common factor/gi, "$1 gcf"],
  [/\b(?:least|lowest) common multiple/gi, "lcm"],
  [/\bsci\.? not\w*/gi, "scientific"],
  [/\b(?:the )?number of (?=(?:real )?(?:solutions|roots|zeros))/gi, "many "],
  [/\bwhere does (.+) (?:cross|hit|intersect) the ([xy])[- ]?axis/gi, "$2intercept of $1"],
  [/\b(?:which|what) expression is equivalent to/gi, "simplify"],
  [/\b(?:by )?cross[- ]?multipl\w+/gi, "equation"],
  [
    /\b(?:using|by|as|the) (?:an? |the )?(?:difference of (?:two )?squares|ac method)/gi,
    "grouping",
  ],
  [/\b(?:determine|decide|see|tell me|know) if\b/gi, "whether"],
  [
    /\b(?:with|using) (?:only )?positive exponents(?: only)?|\bwithout (?:zero or )?negative exponents|\border of operations/gi,
    "simplify",
  ],
  [/\bin terms of [a-z](?:(?:,| and|, and) [a-z](?= ?(?:[:,.]|and|$)))*\b/gi, ":"],
  [/\bstep-by-step\b|\b(?:first|next) step\b/gi, "steps"],
  [/\b(?:the|these) (?:two|2) (?=points|equations)/gi, ""],
];

function applyRespellings(text: string, respellings: Respellings): string {
  return respellings.reduce((soFar, [pattern, plain]) => soFar.replace(pattern, plain), text);
}

/** Strips formatting and numbering from `text`, and normalizes its spelling. */
export function cleanText(text: string): string {
  const plain = convertLatex(normalizeMath(applyRespellings(text, DECORATION)));
  const spaced = plain.replace(/[^\S\n]+/g, " ").trim();
  refuseAmbiguousNumber(spaced);
  return [PUNCTUATION, SPOKEN_MATH, TERMS].reduce(
    applyRespellings,
    removeBoilerplate(removeNumbering(spaced)),
  );
}
