import SearchableMap from "minisearch/SearchableMap";

/** The words that bear on what is asked, by what they signal. */
const CUE_WORDS = {
  solve: "solve solving solved isolate rearrange subject",
  solution: "solution solutions satisfy satisfies true",
  simplify: `simplify simplifying simplified simplest simp reduce lowest expand distribute
    distributive combine combining collect foil rationalize rationalise`,
  evaluate: "evaluate eval calculate calc compute",
  factor: "factor factoring factored factorise factorize factorising factorization factorisation",
  technique: "gcf grouping",
  part: "denominator parentheses brackets fraction fractions radical radicals exponents",
  add: "add sum",
  subtract: "subtract",
  multiply: "multiply product",
  divide: "divide quotient",
  difference: "difference",
  scientific: "scientific",
  standard: "standard standardform generalform",
  decimal: "decimal",
  whether: "whether check verify",
  system: "system systems simultaneous simultaneously",
  substitution: "substitution substitute substituting plug",
  elimination: "elimination eliminate eliminating",
  "square-roots": "squareroots",
  "completing-the-square": "completingthesquare",
  "quadratic-formula": "quadraticformula",
  equation: "equation equations eq eqn inequality inequalities proportion compound",
  line: "line",
  slope: "slope gradient",
  undefined: "undefined",
  intercepts: "intercept intercepts",
  "x-intercept": "xintercept",
  "y-intercept": "yintercept",
  parallel: "parallel",
  perpendicular: "perpendicular",
  horizontal: "horizontal",
  vertical: "vertical",
  "slope-intercept": "slopeintercept",
  "point-slope": "pointslope",
  graph: "graph plot sketch draw",
  zeros: "zeros zeroes roots",
  discriminant: "discriminant",
  many: "many",
  vertex: "vertex",
  axis: "axis",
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

/** Words that change nothing about a problem. Any word on neither list makes the reader decline. */
const FILLERS = `a an the this that these it its of for to in into on at as by with from and or if is
  are be was does do has have when where given let suppose then so but also just out up about like
  i im ive id me my we us you u ur your someone anyone can cant could would will should must please
  pls plz plss help hey hi hello yo ok okay um uh hmm ugh lol idk asap sorry thanks thank thx ty
  tutor teacher says said asks stuck confused lost dont understand know need needs want wanna trying
  try supposed tonight today tomorrow due again now here heres quick quickly homework hw worksheet
  math maths algebra problem question exercise following below each what whats how find finding get
  give tell show explain walk through thru teach figure work working steps step answer determine
  identify state write rewrite put convert change express make use using via method property form
  notation value values equal equals expression polynomial polynomials trinomial binomial binomials
  monomial monomials quadratic linear literal function parabola variable unknown real completely
  fully possible passes passing goes going contains containing point points ordered pair comes lie`;

/** Real words that are one slip away from a cue and mean something else. */
const NEAR_MISSES = /^(factors|factorial|multiples?|dividend|divides|quadrant|rational|expanded)$/;
const MIN_CORRECTED_LENGTH = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

export type Meaning = Cue | "filler";

let meanings: SearchableMap<Meaning> | undefined;

function getVocabulary(): SearchableMap<Meaning> {
  meanings ??= SearchableMap.from(
    Object.entries({ filler: FILLERS, ...CUE_WORDS }).flatMap(([meaning, words]) =>
      words.split(/\s+/).map((word): [string, Meaning] => [word, meaning as Meaning]),
    ),
  );
  return meanings;
}

export function isKnownWord(word: string): boolean {
  return getVocabulary().has(word);
}

function isTypoOf(typed: string, word: string, distance: number): boolean {
  if (word.length < MIN_CORRECTED_LENGTH || typed[0] !== word[0]) return false;
  const areLettersSwapped = [...typed].sort().join() === [...word].sort().join();
  return distance === 1 || areLettersSwapped || word.length >= MIN_LENGTH_FOR_TWO_EDITS;
}

/** What a lower-case word means, allowing for a slip in the spelling of an instruction. */
export function getMeaning(word: string): Meaning | undefined {
  const exact = getVocabulary().get(word);
  if (exact || NEAR_MISSES.test(word)) return exact;
  const [nearest] = [...getVocabulary().fuzzyGet(word, 2)]
    .filter(
      ([known, [meaning, distance]]) => meaning !== "filler" && isTypoOf(word, known, distance),
    )
    .map(([, match]) => match)
    .sort(([, a], [, b]) => a - b);
  return nearest?.[0];
}
