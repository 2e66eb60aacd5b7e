/**
 * Worksheet wording that names the kind of exercise, or asks for what the solvers always do.
 * Wording that could change the answer must not be listed.
 */
const PHRASES = [
  /solve (?:each|the) equation with (?:fraction|decimal) coefficients/,
  /with (?:variables?|constants?)(?: and constants?)? on both sides/,
  /of the form a?x\^\(?2\)? ?\+ ?bx ?\+ ?c(?=[.:])/,
  /(?:each|the|this) number(?= (?:in|to) (?:scientific|standard|decimal))/,
  /(?:each|the) pair of conjugates/,
  /square (?:each|the) binomial(?=[^(]*\([^()]+\) ?\^)/,
  /(?:using|by|with|use) (?:the )?(?:binomial squares|product of conjugates) pattern/,
  /(?:using|by|with|use) (?:the )?(?:box method|area model|trial and error|plotting points)/,
  /(?:using|by|with|use) (?:any|either|whichever|(?:the|an) (?:most )?(?:appropriate|best|easiest)) method/,
  /(?:using|by|with|use) (?:inverse|opposite) operations/,
  /(?:exponential|numerical|numeric|algebraic|variable|mathematical)(?= expressions?)/,
  /as far as (?:possible|you can|it goes)/,
  /(?:over|in) the (?:set of )?real(?: number)?s/,
  /(?:do not|dont) round/,
  /(?:using|use|with|apply) (?:the )?(?:(?:laws|rules|properties) of exponents|exponent (?:laws|rules|properties))/,
  /(?:using|use) the (?:product|quotient|power) (?:property|rule)(?: (?:for|of) exponents)?/,
  /(?:your )?answers? should (?:contain|have) only positive exponents/,
  /assume (?:that )?(?:all )?(?:variables|denominators) are non-?zero/,
  /assume (?:that )?no denominator (?:is|equals) (?:zero|0)/,
  /(?:remember to |and )?check for extraneous (?:solutions|roots)/,
  /(?:if (?:not|(?:it|the \w+) (?:cannot|cant|does not|doesnt|is not|isnt))(?: be)?(?: factor\w*| possible)?,?|or|otherwise,?) (?:write|say|state)(?: that)?(?: it is| its)? prime/,
  /(?:without(?: using)?|(?:do not|dont) use|no) (?:an? |your )?calculators?(?: allowed)?|by hand/,
];
/** Includes a trailing "?", because a leftover ", ?" would read as the gap in a sequence. */
const BOILERPLATE = new RegExp(
  `\\b(?:${PHRASES.map(({ source }) => source).join("|")})\\b\\??`,
  "gi",
);

/** A simplified expression stays true under this assumption, but an equation may lose a solution. */
const POSITIVE_VARIABLES =
  /\bassume (?:that )?(?:all )?variables (?:are|represent) (?:positive|non-?negative)(?: real)?(?: numbers)?/gi;

/** The answer has a decimal only if the problem does. */
const NO_DECIMALS = /\b(?:no|not as a|without|(?:do not|dont) use) decimals?\b\??/gi;

export function removeBoilerplate(text: string): string {
  let plain = text.replace(BOILERPLATE, "");
  if (!/\.\d/.test(plain)) plain = plain.replace(NO_DECIMALS, "");
  if (!/[=<>]/.test(plain)) plain = plain.replace(POSITIVE_VARIABLES, "");
  return plain === text ? text : plain.replace(/ \(\)/g, ": ").replace(/ {2,}/g, " ");
}
