import type { ValueDomain } from "./word-problem";

/** A quantity and the `matchWords` patterns that refer to it. */
export interface QuantityDefinition {
  readonly symbol: string;
  readonly meaning: string;
  /** Follows its value in the conclusion: "%". */
  readonly unitSuffix?: string;
  /** Nouns that name it: "width". */
  readonly names: readonly string[];
  /** Patterns that give its value without naming it: "# wide". */
  readonly valuePatterns?: readonly string[];
  /** Patterns that ask for it without naming it: "how wide". */
  readonly questionPatterns?: readonly string[];
  /** Any mention makes it the target, as "what number" does. */
  readonly isInterrogative?: boolean;
}

/** Several quantities under one name: "the dimensions". */
export interface QuantityGroup {
  readonly symbols: readonly string[];
  readonly name: string;
}

/** A formula that problems of one type assume. */
export interface Formula {
  readonly description: string;
  readonly equation: string;
  /** If set, the formula applies only when the text mentions this variable. */
  readonly requiredVariable?: string;
}

/** The vocabulary of one type of word problem. All types share one grammar. */
export interface ProblemType {
  /** Each must match a word of the text. Matching words count as filler. */
  readonly keywords: readonly RegExp[];
  readonly quantities: readonly QuantityDefinition[];
  /** "Their sum" refers to the first group. */
  readonly groups?: readonly QuantityGroup[];
  /** The first group lists its larger member first, so "their difference" is unambiguous. */
  readonly isOrdered?: boolean;
  readonly formulas?: readonly Formula[];
  /** Inequalities that a solution has to satisfy, such as "x>=y" for the larger of two numbers. */
  readonly conditions?: readonly string[];
  readonly domain: ValueDomain;
  /** Whether unknown words are filler. In a number puzzle every word has to parse. */
  readonly allowsNarrative: boolean;
}
