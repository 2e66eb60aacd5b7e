import type { Phrase } from "./nodes";

const SPELLINGS: readonly (readonly [Phrase, RegExp])[] = [
  [
    "no solution",
    /^(none|no ?(real )?(sol|solution|root|answer|zero)s?|(the )?(empty|null) set|∅|ø|\{ ?\})$/,
  ],
  ["all real numbers", /^(all( reals?)?( numbers?| solutions)?|(any|every) (real )?number|ℝ)$/],
  ["infinitely many solutions", /^(infinitely many|(an )?infinite( number of)?)( solutions?)?$/],
  ["undefined", /^(undefined( slope)?|not defined)$/],
  ["prime", /^(prime|not factorable|(cannot|can't) be factored)$/],
  ["not a real number", /^not (a real number|real)$/],
  ["yes", /^(yes|true)$/],
  ["no", /^(no|false)$/],
];

/** The answer in words that `text` spells, if it is one. */
export function readPhrase(text: string): Phrase | undefined {
  if (!/[a-z]{3}|no|[∅øℝ{]/i.test(text)) return undefined;
  const words = text
    .toLowerCase()
    .replace(/[\s.⟦⟧]+/g, " ")
    .trim()
    .replace(/^(there (is|are)|it (is|has)) /, "");
  return SPELLINGS.find(([, pattern]) => pattern.test(words))?.[0];
}
