import Fraction from "fraction.js";

const BELOW_TWENTY = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const DENOMINATORS = "half third fourth fifth sixth seventh eighth ninth tenth".split(" ");

type IntegerMatch = readonly [value: number, end: number];
type IntegerParser = (words: readonly string[], index: number) => IntegerMatch | undefined;

const parseBelowHundred: IntegerParser = (words, index) => {
  const small = BELOW_TWENTY.indexOf(words[index] ?? "");
  if (small >= 0) return [small, index + 1];
  const tensIndex = TENS.indexOf(words[index] ?? "");
  if (tensIndex < 0) return undefined;
  const ones = BELOW_TWENTY.slice(1, 10).indexOf(words[index + 1] ?? "") + 1;
  return [20 + 10 * tensIndex + ones, index + (ones > 0 ? 2 : 1)];
};

/** Extends `parseSmaller` to "<count> <scaleWord> <remainder>". */
function addScale(scaleWord: string, scale: number, parseSmaller: IntegerParser): IntegerParser {
  return (words, index) => {
    const match = parseSmaller(words, index);
    if (!match) return undefined;
    const [count, countEnd] = match;
    if (words[countEnd] !== scaleWord) return match;
    const [remainder, end] = parseSmaller(words, countEnd + 1) ?? [0, countEnd + 1];
    return [count * scale + remainder, end];
  };
}

const parseInteger = addScale("thousand", 1000, addScale("hundred", 100, parseBelowHundred));

/** Parses a spelled-out number at `index`, such as "forty one" or "two thirds". */
export function parseNumberWords(
  words: readonly string[],
  index: number,
): { value: Fraction; end: number } | undefined {
  const match = parseInteger(words, index);
  if (!match) return undefined;
  const [integer, end] = match;
  const nextWord = (words[end] ?? "").replace(/s$/, "").replace("quarter", "fourth");
  const denominatorIndex = DENOMINATORS.indexOf(nextWord);
  if (denominatorIndex < 0) return { value: new Fraction(integer), end };
  return { value: new Fraction(integer, denominatorIndex + 2), end: end + 1 };
}
