import type { Phrase } from "./nodes";

const SPELLINGS: readonly (readonly [Phrase, RegExp])[] = [
  ["no solution", /^(none|no (real )?(solution|root|answer|zero)s?|(the )?empty set|∅|ø|\{ ?\})$/],
  ["all real numbers", /^(all( reals?)?( numbers)?|(any|every) (real )?number|ℝ)$/],
  ["infinitely many solutions", /^(infinitely many|infinite)( solutions)?$/],
  ["undefined", /^(undefined|not defined)$/],
  ["prime", /^(prime|not factorable)$/],
  ["not a real number", /^not (a real number|real)$/],
];

/** The answer in words that `text` spells, if it is one. */
export function readPhrase(text: string): Phrase | undefined {
  if (!/[a-z]{3}|[∅øℝ{]/i.test(text)) return undefined;
  const words = text
    .toLowerCase()
    .replace(/[\s.⟦⟧]+/g, " ")
    .trim();
  return SPELLINGS.find(([, pattern]) => pattern.test(words))?.[0];
}
