import { tryMath } from "../algebra/errors";
import { variable } from "../algebra/syntax/build";
import { parse } from "../algebra/syntax/parse";
import { variablesOf } from "../algebra/syntax/traverse";
import type { ModelTranslation } from "../models/model-response";
import type { Constraint, Quantity } from "../word-problems/word-problem";
import { buildWordProblemWalkthrough, type Walkthrough } from "./walkthrough";

type ModelEquation = ModelTranslation["equations"][number];

function parseConstraint(
  { quote, equation }: ModelEquation,
  letters: readonly string[],
): Constraint | undefined {
  const parsed = tryMath(() => parse(equation));
  if (!parsed.ok || parsed.value.kind !== "relation" || parsed.value.comparators.join() !== "=")
    return undefined;
  const usesDeclaredLetters = variablesOf(parsed.value).every((letter) => letters.includes(letter));
  return usesDeclaredLetters ? { sourceText: quote, equation: parsed.value } : undefined;
}

function toQuantity({ letter, meaning }: ModelTranslation["unknowns"][number]): Quantity {
  return { symbol: variable(letter), meaning };
}

/** Solves the model's equations with the engine. Returns undefined if any of them is invalid. */
export function buildTranslationWalkthrough(
  translation: ModelTranslation,
): Walkthrough | undefined {
  const { unknowns, equations, domain } = translation;
  const letters = unknowns.map(({ letter }) => letter);
  const constraints = equations.flatMap((equation) => parseConstraint(equation, letters) ?? []);
  const targets = unknowns.filter(({ isAsked }) => isAsked).map(toQuantity);
  const isValid =
    constraints.length === equations.length &&
    targets.length > 0 &&
    new Set(letters).size === letters.length;
  if (!isValid) return undefined;
  return buildWordProblemWalkthrough(
    { quantities: unknowns.map(toQuantity), constraints, targets, domain },
    { translation },
  );
}

/** Quotes are displayed, so they have to be the student's words and not the model's. */
export function quotesOnlyFrom({ equations }: ModelTranslation, text: string): boolean {
  const normalize = (source: string): string => source.toLowerCase().replace(/\s+/g, " ").trim();
  return equations.every(({ quote }) => normalize(text).includes(normalize(quote)));
}
