import { asRational } from "../algebra/exact/polynomial";
import { roundToPlaces } from "../algebra/exact/round";
import type { Surd } from "../algebra/exact/surds";
import { polynomialToExpr } from "../algebra/exact/to-expression";
import { sameValue } from "../algebra/exact/value";
import { listInWords } from "../algebra/steps/reason";
import { decimal } from "../algebra/syntax/build";
import type { Expr } from "../algebra/syntax/nodes";
import { someNode } from "../algebra/syntax/traverse";
import { escapeMarkup, formula, type Markup } from "../typeset/markup";
import type { WordProblemSolution } from "./solve-word-problem";
import type { WordProblem } from "./word-problem";

/** A non-terminating answer is also given rounded to this many decimal places. */
const ESTIMATE_DECIMAL_PLACES = 2;

/** Rounds `value` if `decimalPlaces` is given, and otherwise keeps it exact. */
export function buildAnswerExpression(value: Surd, decimalPlaces?: number): Expr {
  if (decimalPlaces === undefined) return polynomialToExpr(value, asRational(value) && decimal);
  return roundToPlaces(value, decimalPlaces);
}

/** Names the quantities, then shows which words became which symbols. */
export function describeSetup({ quantities, constraints }: WordProblem): Markup[] {
  const names = quantities.map(({ symbol, meaning }) => `${formula(symbol)} for ${meaning}`);
  return [
    `Start with names. Write ${listInWords(names)}.`,
    ...constraints.map(({ sourceText, equation, isImplicit }) => {
      const reason = isImplicit
        ? sourceText
        : `Turn the words “${escapeMarkup(sourceText)}” into symbols.`;
      return `${reason}\n${formula(equation)}`;
    }),
  ];
}

function describeValue(value: Surd, decimalPlaces: number | undefined, unitSuffix = ""): Markup {
  const exact = buildAnswerExpression(value);
  const isDecimal = !someNode(exact, ({ kind }) => kind === "quotient" || kind === "root");
  const rounded = buildAnswerExpression(
    value,
    decimalPlaces ?? (isDecimal ? undefined : ESTIMATE_DECIMAL_PLACES),
  );
  return (
    formula(exact) +
    unitSuffix +
    (sameValue(rounded, exact) ? "" : ` (about ${formula(rounded)}${unitSuffix})`)
  );
}

export function describeConclusion(
  { targets, decimalPlaces }: WordProblem,
  { answers }: WordProblemSolution,
): Markup {
  const sentences = answers.map((values) =>
    listInWords(
      values.map(
        (value, index) =>
          `${targets[index]?.meaning} is ${describeValue(value, decimalPlaces, targets[index]?.unitSuffix)}`,
      ),
    ),
  );
  return `So ${sentences.join(".\nThere is a second answer: ")}.`;
}

export function describeQuestion({ targets }: WordProblem): Markup {
  return `Find ${listInWords(targets.map(({ meaning }) => meaning))}.`;
}
