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
  /(?:using|by|with|use) (?:any|either) method/,
  /(?:using|use) the (?:(?:laws|rules|properties) of exponents|exponent (?:laws|rules))/,
  /(?:using|use) the (?:product|quotient|power) (?:property|rule)(?: (?:for|of) exponents)?/,
  /(?:your )?answers? should (?:contain|have) only positive exponents/,
  /assume (?:that )?(?:all )?(?:variables|denominators) are non-?zero/,
  /assume (?:that )?no denominator (?:is|equals) (?:zero|0)/,
  /(?:remember to |and )?check for extraneous (?:solutions|roots)/,
  /if not, write prime/,
];
const BOILERPLATE = new RegExp(`\\b(?:${PHRASES.map(({ source }) => source).join("|")})\\b`, "gi");

/** A simplified expression stays true under this assumption, but an equation may lose a solution. */
const POSITIVE_VARIABLES =
  /\bassume (?:that )?(?:all )?variables (?:are|represent) (?:positive|non-?negative)(?: real)?(?: numbers)?/gi;

export function removeBoilerplate(text: string): string {
  const plain = text.replace(BOILERPLATE, "");
  return /[=<>]/.test(plain) ? plain : plain.replace(POSITIVE_VARIABLES, "");
}
