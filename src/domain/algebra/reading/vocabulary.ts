import SearchableMap from "minisearch/SearchableMap";
import { FILLERS } from "./fillers";

/** The words that bear on what is asked, by what they signal. */
const CUE_WORDS = {
  solve: "solve solving solved isolate isolating rearrange subject",
  solution: "solution solutions satisfy satisfies true",
  simplify: `simplify simplifying simplified simplest simpler simplification simp reduce reduced lowest expand distribute
    distributive combine combining collect foil pemdas rationalize rationalise`,
  evaluate: "evaluate eval evaluating calculate calculating calculation calc compute",
  factor: "factor factoring factored factorise factorize factorising factorization factorisation",
  factors: "factors",
  gcf: "gcf gcd hcf",
  lcm: "lcm",
  degree: "degree",
  grouping: "grouping",
  part: "denominator parentheses brackets fraction fractions radical radicals exponents integers decimals",
  add: "add adding sum",
  subtract: "subtract subtracted subtracting",
  multiply: "multiply multiplying product",
  divide: "divide dividing quotient",
  difference: "difference",
  scientific: "scientific",
  standard: "standard standardform generalform",
  decimal: "decimal",
  whether: "whether check verify",
  system: "system systems simultaneous simultaneously intersect intersection meet",
  substitution: "substitution substitute substituting plug plugging",
  elimination: "elimination eliminate eliminating",
  "square-roots": "squareroots",
  "completing-the-square": "completingthesquare",
  "quadratic-formula": "quadraticformula",
  equation: "equation equations eq eqn inequality inequalities proportion compound",
  line: "line lines",
  slope: "slope gradient",
  undefined: "undefined",
  intercepts: "intercept intercepts",
  "x-intercept": "xintercept",
  "y-intercept": "yintercept",
  parallel: "parallel",
  perpendicular: "perpendicular perp",
  horizontal: "horizontal",
  vertical: "vertical",
  "slope-intercept": "slopeintercept",
  "point-slope": "pointslope",
  graph: "graph graphing graphically plot sketch draw",
  zeros: "zeros zeroes roots",
  discriminant: "discriminant",
  many: "many",
  vertex: "vertex",
  axis: "axis",
  maximum: "maximum max",
  minimum: "minimum",
  "vertex-form": "vertexform",
  sequence: "sequence pattern",
  arithmetic: "arithmetic",
  geometric: "geometric",
  next: "next",
  term: "term terms",
  "first-term": "firstterm",
  rule: "rule nth explicit formula",
  common: "common",
  ratio: "ratio",
} as const;

export type Cue = keyof typeof CUE_WORDS;

/** Real words within the edit distance of a cue that mean something else. */
const NEAR_MISSES = /^(factorial|multiples?|dividend|divides|quadrant|rational|expanded|degrees)$/;
const MIN_CORRECTED_LENGTH = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

type Meaning = Cue | "filler";

let meanings: SearchableMap<Meaning> | undefined;

function getVocabulary(): SearchableMap<Meaning> {
  meanings ??= SearchableMap.from(
    Object.entries({ filler: FILLERS, ...CUE_WORDS }).flatMap(([meaning, words]) =>
      words
        .trim()
        .split(/\s+/)
        .map((word): [string, Meaning] => [word, meaning as Meaning]),
    ),
  );
  return meanings;
}

export function isKnownWord(word: string): boolean {
  return getVocabulary().has(word);
}

function isTransposition(typed: string, word: string): boolean {
  const index = [...typed].findIndex((letter, position) => letter !== word[position]);
  return (
    typed.slice(0, index) +
      typed.charAt(index + 1) +
      typed.charAt(index) +
      typed.slice(index + 2) ===
    word
  );
}

/** Ranks `word` as the intended spelling of `typed`: lower is likelier, and Infinity rules it out. */
function getTypoCost(typed: string, word: string, meaning: Meaning, distance: number): number {
  const minLength = MIN_CORRECTED_LENGTH + Number(meaning === "filler");
  if (word.length < minLength || typed[0] !== word[0]) return Infinity;
  // A typo of "factor" is as near to "factors", and the tie would leave it unknown.
  if (meaning === "factors") return Infinity;
  if (isTransposition(typed, word)) return 0;
  const allowsTwoEdits = meaning !== "filler" && word.length >= MIN_LENGTH_FOR_TWO_EDITS;
  return distance === 1 || allowsTwoEdits ? distance : Infinity;
}

/** The meaning of a lower-case word. A typo is corrected unless it is equally near two meanings. */
export function getMeaning(word: string): Meaning | undefined {
  const vocabulary = getVocabulary();
  const exact = vocabulary.get(word) ?? vocabulary.get(word.replace(/(.)\1{2,}/g, "$1"));
  if (exact || NEAR_MISSES.test(word)) return exact;
  const candidates = [...vocabulary.fuzzyGet(word, 2)].map(([known, [meaning, distance]]) => ({
    meaning,
    cost: getTypoCost(word, known, meaning, distance),
  }));
  const minCost = Math.min(...candidates.map(({ cost }) => cost));
  const [meaning, rival] = new Set(
    candidates.filter(({ cost }) => cost === minCost).map((candidate) => candidate.meaning),
  );
  return minCost === Infinity || rival ? undefined : meaning;
}
