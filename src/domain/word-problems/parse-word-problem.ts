import { uniqBy } from "es-toolkit/array";
import { tryMath } from "../algebra/errors";
import { sameValue } from "../algebra/exact/value";
import { EMOJI } from "../algebra/reading/clean";
import { removeNumbering } from "../algebra/reading/numbering";
import { list } from "../algebra/syntax/build";
import type { Expr, MathNode } from "../algebra/syntax/nodes";
import { normalizeMath } from "../algebra/syntax/normalize";
import { parse, parseExpression } from "../algebra/syntax/parse";
import { print } from "../algebra/syntax/print";
import { variablesOf } from "../algebra/syntax/traverse";
import { trimChatter } from "./chatter";
import { buildClauseGrammar, type Clause } from "./clause-grammar";
import type { Match, ParseContext } from "./combinators";
import { hasMisleadingNarrative } from "./narrative";
import type { ProblemType } from "./problem-type";
import { hasMixedLengthUnits, tokenize, type Token } from "./tokenize";
import { defineGeometryTypes } from "./types/geometry";
import { defineMoneyTypes } from "./types/money";
import { defineNumberTypes } from "./types/numbers";
import { hasUnparsedQuestion, type TokenRange } from "./unparsed-question";
import { canSkipToken, isFiller } from "./vocabulary";
import { createUnsupportedError, type Constraint, type WordProblem } from "./word-problem";

const PROBLEM_TYPES = [...defineGeometryTypes(), ...defineMoneyTypes(), ...defineNumberTypes()];

/** A textbook problem needs a few thousand pattern matches. */
const MAX_MATCH_COUNT = 30_000;

interface ParsedClause extends Clause, TokenRange {
  readonly sourceText: string;
}

function listSides({ equations = [] }: Clause): Expr[] {
  return equations.flatMap(({ sides }) => sides);
}

function areEquivalent(first: Clause, second: Clause): boolean {
  const secondSides = listSides(second);
  return listSides(first).every(
    (side, index) => secondSides[index] && sameValue(side, secondSides[index]),
  );
}

/** Throws if the longest matches disagree, which means that the text is ambiguous. */
function selectLongestMatch(matches: readonly Match<Clause>[]): Match<Clause> | undefined {
  const maxEnd = Math.max(...matches.map(({ end }) => end));
  const [first, ...others] = matches.filter(({ end }) => end === maxEnd);
  if (first && !others.every((other) => areEquivalent(first.value, other.value)))
    throw createUnsupportedError();
  return first;
}

/** Returns undefined if a number or a significant word is outside every clause. */
function parseClauses(
  text: string,
  tokens: readonly Token[],
  type: ProblemType,
): ParsedClause[] | undefined {
  const matchClause = buildClauseGrammar(type);
  const context: ParseContext = {
    tokens,
    isFiller: (token) => isFiller(token, type),
    remainingMatchCount: MAX_MATCH_COUNT,
  };
  const clauses: ParsedClause[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const match = selectLongestMatch(matchClause(context, index));
    if (match) {
      const sourceText = text.slice(token.startOffset, tokens[match.end - 1]?.endOffset).trim();
      clauses.push({ ...match.value, sourceText, start: index, end: match.end });
      nextIndex = match.end;
    } else if (!canSkipToken(token, type)) {
      return undefined;
    }
  }
  return clauses;
}

function listVariables(constraints: readonly Constraint[], targets: readonly Expr[]): string[] {
  return variablesOf(list([...constraints.map(({ equation }) => equation), ...targets], ","));
}

function listImplicitConstraints(
  { formulas = [] }: ProblemType,
  variables: readonly string[],
): Constraint[] {
  return formulas
    .filter(({ requiredVariable }) => !requiredVariable || variables.includes(requiredVariable))
    .flatMap((formula) => {
      const equation = parse(formula.equation);
      return equation.kind === "relation"
        ? [{ sourceText: formula.description, equation, isImplicit: true }]
        : [];
    });
}

function isGiven(symbol: Expr, constraints: readonly Constraint[]): boolean {
  return constraints.some(
    ({ equation: { sides } }) => print(sides[0]) === print(symbol) && sides[1].kind === "number",
  );
}

function buildWordProblem(
  clauses: readonly ParsedClause[],
  type: ProblemType,
): WordProblem | undefined {
  const explicit = uniqBy(
    clauses.flatMap(({ sourceText, equations = [] }) =>
      equations.map((equation) => ({ sourceText, equation })),
    ),
    ({ equation }) => print(equation),
  );
  if (explicit.length === 0) return undefined;
  const targetSymbols = clauses.flatMap(({ targets = [] }) => targets);
  const constraints = [
    ...explicit,
    ...listImplicitConstraints(type, listVariables(explicit, targetSymbols)),
  ];

  const variables = listVariables(constraints, targetSymbols);
  const usesKnownVariables = (node: MathNode): boolean =>
    variablesOf(node).every((name) => variables.includes(name));
  const quantities = type.quantities
    .map(({ symbol, meaning, unitSuffix, isInterrogative }) => ({
      symbol: parseExpression(symbol),
      meaning,
      unitSuffix,
      isInterrogative,
    }))
    .filter(({ symbol }) => usesKnownVariables(symbol));
  const targets = quantities.filter(
    ({ symbol, isInterrogative }) =>
      isInterrogative || targetSymbols.some((target) => print(target) === print(symbol)),
  );
  // A number puzzle implicitly asks for its numbers. A narrative has to name its target.
  if (targets.length === 0 && type.allowsNarrative) return undefined;
  // Asking for a value that the text gives indicates a misparse, as of "principal and interest".
  if (type.allowsNarrative && targetSymbols.some((symbol) => isGiven(symbol, explicit)))
    return undefined;
  return {
    quantities,
    constraints,
    targets: targets.length > 0 ? targets : quantities,
    domain: type.domain,
    conditions: type.conditions?.map((condition) => parse(condition)).filter(usesKnownVariables),
    decimalPlaces: clauses.find(({ decimalPlaces }) => decimalPlaces !== undefined)?.decimalPlaces,
  };
}

/** Strips what surrounds the story. Throws if a leading dash could be punctuation or a minus sign. */
function extractStory(input: string): string {
  const plain = normalizeMath(input).replace(EMOJI, " ").replace(/\s+/g, " ").trim();
  const story = trimChatter(removeNumbering(plain));
  if (/^- [$\d.]/.test(story)) throw createUnsupportedError();
  return story.replace(/^- (?=[a-z])/i, "");
}

/** Translates `input` to equations. Returns undefined if any part is unparsed or ambiguous. */
export function parseWordProblem(input: string): WordProblem | undefined {
  const outcome = tryMath(() => {
    const text = extractStory(input);
    const tokens = tokenize(text);
    if (hasMixedLengthUnits(tokens) || !tokens.some(({ value }) => value)) return undefined;
    let hasRejectedNarrative = false;
    for (const type of PROBLEM_TYPES) {
      // "A number increased by 7" fails as a percent change, but may still parse word for word.
      if (hasRejectedNarrative && type.allowsNarrative) continue;
      const hasKeywords = type.keywords.every((keyword) =>
        tokens.some(({ word }) => keyword.test(word)),
      );
      const clauses = hasKeywords ? parseClauses(text, tokens, type) : undefined;
      if (!clauses) continue;
      const problem = buildWordProblem(clauses, type);
      if (!type.allowsNarrative) return problem;
      if (problem) {
        const questions = clauses.filter(({ targets }) => targets);
        const isMisread = hasMisleadingNarrative(text) || hasUnparsedQuestion(tokens, questions);
        return isMisread ? undefined : problem;
      }
      hasRejectedNarrative = true;
    }
    return undefined;
  });
  return outcome.ok ? outcome.value : undefined;
}
