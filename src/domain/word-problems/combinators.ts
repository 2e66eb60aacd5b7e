import { takeWhile } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import type { Token } from "./tokenize";
import { createUnsupportedError } from "./word-problem";

export interface ParseContext {
  readonly tokens: readonly Token[];
  /** Whether a token has no mathematical meaning, such as "garden" or a person's name. */
  readonly isFiller: (token: Token) => boolean;
  /** Decremented on each pattern match, which bounds the work on any input. */
  remainingMatchCount: number;
}

export interface Match<T> {
  readonly value: T;
  /** The index of the first token after the match. */
  readonly end: number;
}

/** Returns every parse that starts at token `index`, so that the caller can detect ambiguity. */
export type Parser<T> = (context: ParseContext, index: number) => Match<T>[];

function findAlternativeEnds(
  alternative: string,
  { tokens, isFiller }: ParseContext,
  index: number,
): number[] {
  if (alternative === "…") {
    return range(index, index + takeWhile(tokens.slice(index), isFiller).length + 1);
  }
  if (alternative.startsWith("#")) {
    const { value, unit } = tokens[index] ?? {};
    const hasUnit = alternative === "#" ? unit !== "%" : unit === alternative.slice(1);
    return value && hasUnit ? [index + 1] : [];
  }
  const words = alternative.split("_");
  return words.every((word, offset) => tokens[index + offset]?.word === word)
    ? [index + words.length]
    : [];
}

/**
 * Matches the space-separated elements of `pattern` in order and returns their tokens. `a|b` is an
 * alternation, `a?` is optional, `a_b` is one alternative of two words, `#` is a number, `#year` is
 * a number with that unit, and `…` is zero or more filler words.
 */
export function matchWords(pattern: string): Parser<Token[]> {
  const elements = pattern.split(" ").map((element) => ({
    alternatives: element.replace(/\?$/, "").split("|"),
    isOptional: element.endsWith("?"),
  }));
  return (context, index) => {
    context.remainingMatchCount -= 1;
    if (context.remainingMatchCount < 0) throw createUnsupportedError();
    let ends = [index];
    for (const { alternatives, isOptional } of elements) {
      const nextEnds = ends.flatMap((start) =>
        alternatives.flatMap((alternative) => findAlternativeEnds(alternative, context, start)),
      );
      ends = [...new Set(isOptional ? [...nextEnds, ...ends] : nextEnds)];
      if (ends.length === 0) break;
    }
    return ends.map((end) => ({ value: context.tokens.slice(index, end), end }));
  };
}

export function matchAny<T>(...parsers: Parser<T>[]): Parser<T> {
  return (context, index) => parsers.flatMap((parser) => parser(context, index));
}

/** Runs `parsers` in order. `build` combines their values, or returns undefined to reject them. */
export function matchSequence<Values extends unknown[], T>(
  parsers: { [Index in keyof Values]: Parser<Values[Index]> },
  build: (...values: Values) => T | undefined,
): Parser<T> {
  return (context, index) => {
    let prefixes: Match<unknown[]>[] = [{ value: [], end: index }];
    for (const parser of parsers) {
      prefixes = prefixes.flatMap((prefix) =>
        parser(context, prefix.end).map(({ value, end }) => ({
          value: [...prefix.value, value],
          end,
        })),
      );
    }
    return prefixes.flatMap(({ value: values, end }) => {
      const value = build(...(values as Values));
      return value === undefined ? [] : [{ value, end }];
    });
  };
}

/** Matches `pattern` and yields the constant `value`. */
export function matchAs<T>(pattern: string, value: T): Parser<T> {
  return matchSequence([matchWords(pattern)], (_tokens) => value);
}

/** Skips `pattern` and yields the value of `parser`. */
export function matchAfter<T>(pattern: string, parser: Parser<T>): Parser<T> {
  return matchSequence([matchWords(pattern), parser], (_tokens, value) => value);
}

/** Yields the number token inside a `pattern` such as "# wide". */
export function matchNumberIn(pattern: string): Parser<Token> {
  return matchSequence([matchWords(pattern)], (tokens) => tokens.find(({ value }) => value));
}
