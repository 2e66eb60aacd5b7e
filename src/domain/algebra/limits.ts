import { MathError } from "./errors";

/** Far above any Algebra I problem, and low enough that a refusal is immediate. */
export const LIMITS = {
  characters: 500,
  nesting: 20,
  digits: 200,
  exponent: 1000,
  terms: 200,
} as const;

export function tooLarge(): MathError {
  return new MathError("too-large", "That is too large to work out. Check its numbers and powers.");
}
