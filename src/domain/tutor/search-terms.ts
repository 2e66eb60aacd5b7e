import { stemmer } from "stemmer";

const STOP_WORDS = new Set(
  `a about actually again all also always am an and any are as at be because been but by can cant
  class confused could define definition did didnt do does doesnt dont even ever exactly explain for
  from get go going got has have help here hey hi homework how i idk if im in into is isnt it its just
  know me meaning my need of ok on or please pls plz quiz really should so some stand stuff supposed
  teach tell than thanks that the their them then there these they thing things this those to today
  tomorrow u understand up us use want was wat we what whats when where which who why will with would
  wut you your`.split(/\s+/),
);

const REWRITES: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/['’]/g, ""],
  // "Mean", "like" and "test" are math terms only outside these idioms.
  [/(\bwhat do(?:es)? .*)\bmean\b/, "$1"],
  [/\blike\b(?! (?:term|radical))/g, ""],
  [/\b(?:my|a|the) test\b(?! point)/g, ""],
  [/\b(?:solv\w+ for|find) x\b(?![- ]int)/g, "isolate the variable"],
  [/\^0|⁰/g, " zero power "],
  [/\^\(?-|⁻/g, " negative exponent "],
];

/** The stems of the words in `text` that carry its topic, in order. */
export function extractSearchTerms(text: string): string[] {
  return REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase(),
  )
    .split(/[^a-z]+/)
    .filter((word) => word && !STOP_WORDS.has(word))
    .map((word) => stemmer(word));
}
