import { MathError } from "../errors";

/** After a number: a degree sign, a word, or a one-letter unit that stands apart or is a rate. */
const UNIT =
  /([\d)%])(?:\s*°\s*[cf]?|\s*(?!(?:or|and|pi|[nxy]+)\b|sqrt|cbrt)[a-z]{2,}|\s+[mgshl]\b|m(?=\/[a-z])|['"′″]+)(?:[ /.-]+(?!(?:or|and)\b)[a-z]+)*(?:\^\(?[23]\)?)?(?=\s*($|,|or\b|and\b))/gi;

/** After variables, only a known unit is dropped, because other letters may be factors. */
const KNOWN_UNIT =
  /([\d\s])\s*(in|ft|cm|mi|kg|lbs?|mph|feet|inches|(?:dollar|unit|pound|year|degree)s?|°\s*[cf]?)$/i;

/** Words that change the value of the number before them, so they cannot be dropped as units. */
const VALUE_WORD =
  /\d\s*(hundred|thousand|[mb]illion|dozen|half|halves|(?:third|fourth|fifth|sixth|eighth|tenth)s?|squared|cubed|below|negative|repeating|root(?= ?\d))(?:th)?s?\b/i;

/** The spellings of each unit that has a larger or smaller sibling. */
const CONVERTIBLE_UNITS: readonly RegExp[] = [
  "seconds?|secs?",
  "minutes?|mins?",
  "hours?|hrs?",
  "days?",
  "weeks?",
  "months?",
  "years?",
  "inch|inches",
  "foot|feet|ft",
  "yards?",
  "miles?",
  "cents?|¢",
  "percent|%",
].map((spellings) => new RegExp(`(?:^|[^a-z])(?:${spellings})(?![a-z])`, "i"));

/** Removes the unit after each number. Throws a `MathError` for a word such as "thousand". */
export function removeUnits(text: string): string {
  const word = VALUE_WORD.exec(text)?.[1];
  if (word) throw new MathError("ambiguous", `Write it with digits and symbols, not “${word}”.`);
  return text.replace(/[$€£¢]/g, "").replace(UNIT, "$1");
}

/** Removes dollar signs, and a closing unit unless it is a product of the variables in `expected`. */
export function removeKnownUnits(text: string, expected: string): string {
  return text
    .replace(/\$/g, "")
    .replace(KNOWN_UNIT, (match, before: string, unit: string) =>
      [...unit].every((letter) => expected.includes(letter)) ? match : before.trim(),
    );
}

/** Whether `typed` names a unit that `stem` does not, as "120 minutes" does for "How many hours". */
export function hasOtherUnit(typed: string, stem: string): boolean {
  return CONVERTIBLE_UNITS.some((unit) => unit.test(typed) && !unit.test(stem));
}
