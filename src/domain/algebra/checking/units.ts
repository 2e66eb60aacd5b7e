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

/** The units of time, of length and of money, each with its spellings. */
const UNITS_BY_DIMENSION: readonly (readonly RegExp[])[] = [
  ["seconds?|secs?", "minutes?|mins?", "hours?|hrs?", "days?", "weeks?", "months?", "years?"],
  ["inch|inches", "foot|feet|ft", "yards?", "miles?", "meters?"],
  ["dollars?", "cents?|¢"],
].map((units) => units.map((spellings) => new RegExp(`(^|[^a-z])(${spellings})(?![a-z])`, "i")));

const PERCENT = /percent|%/i;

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

/** Whether `typed` has another unit than `stem`, as "120 minutes" has for "How many hours". */
export function hasOtherUnit(typed: string, stem: string): boolean {
  const isOnlyTyped = (unit: RegExp): boolean => unit.test(typed) && !unit.test(stem);
  return (
    isOnlyTyped(PERCENT) ||
    UNITS_BY_DIMENSION.some(
      (units) => units.some(isOnlyTyped) && units.some((unit) => unit.test(stem)),
    )
  );
}
