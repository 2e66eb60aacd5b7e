import { MathError } from "../../algebra/errors";
import { decimalPlaces } from "../../algebra/exact/integers";
import { asRational } from "../../algebra/exact/polynomial";
import { roundToPlaces } from "../../algebra/exact/round";
import type { Surd } from "../../algebra/exact/surds";
import { sameValue, surdOf } from "../../algebra/exact/value";
import { createUnsupportedError } from "../../algebra/solvers/step-writer";
import { decimal } from "../../algebra/syntax/build";
import { isExpr, type Expr, type MathNode } from "../../algebra/syntax/nodes";
import { print } from "../../algebra/syntax/print";
import { mapExpressions, someNode } from "../../algebra/syntax/traverse";
import type { AnswerKey } from "../../models/answer";
import { formula } from "../../typeset/markup";
import { PLACE_NAMES, type FormattedAnswer } from "./answer-format";

/** Applies `convert` to each value of `answer`, but not to the x of "x = 3". */
function mapValues(answer: MathNode, convert: (value: Surd) => Expr): MathNode {
  return mapExpressions(answer, (expr) => {
    if (expr.kind === "variable" && expr.name !== "π") return expr;
    const value = surdOf(expr);
    if (!value) throw createUnsupportedError();
    return convert(value);
  });
}

function roundValues(answer: MathNode, places: number): MathNode {
  return mapValues(answer, (value) => roundToPlaces(value, places));
}

function listValues(node: MathNode): readonly Expr[] {
  if (node.kind === "tuple") return node.items;
  return isExpr(node) ? [node] : [];
}

/** Prints each value of `exact` rounded, with ≈ wherever rounding changes it. */
function printRounding(exact: MathNode, places: number): string {
  switch (exact.kind) {
    case "list": {
      const separator = exact.joiner === "," ? ", " : ` ${exact.joiner} `;
      return exact.items.map((item) => printRounding(item, places)).join(separator);
    }
    case "relation":
      return `${print(exact.sides[0])}=${printRounding(exact.sides[1], places)}`;
    default: {
      const rounded = roundValues(exact, places);
      if (print(rounded) === print(exact)) return print(exact);
      const roundedValues = listValues(rounded);
      const isExact = listValues(exact).every(
        (value, index) => roundedValues[index] && sameValue(value, roundedValues[index]),
      );
      return `${print(exact)}${isExact ? "=" : "≈"}${print(rounded)}`;
    }
  }
}

/** Undefined if `exact` is already written to `places` decimal places or fewer. */
export function formatRounded(
  exact: MathNode,
  exactKey: AnswerKey,
  places: number,
): FormattedAnswer | undefined {
  const answer = print(roundValues(exact, places));
  const needsRounding = someNode(exact, (part) =>
    part.kind === "number"
      ? part.places > places
      : ["quotient", "root", "power"].includes(part.kind),
  );
  if (!needsRounding) return undefined;
  const isSingleValue = exact.kind !== "list" && exact.kind !== "tuple";
  // The "rounded" form takes one value. With several, a more precise answer must not be marked wrong.
  const acceptForms = [exact, ...[1, 2, 3].map((extra) => roundValues(exact, places + extra))].map(
    (node) => print(node),
  );
  const lastPlace = places === 0 ? "ones" : `${PLACE_NAMES[places]}s`;
  return {
    instruction: `Use a calculator to get a decimal, and look at the digit just after the ${lastPlace} place. If it is $5$ or more, the ${lastPlace} digit goes up by one. If not, it stays.`,
    principle:
      "Rounding picks the closest number with fewer digits. A next digit of $5$ is the halfway mark, so from there on the last digit that you keep goes up.",
    prompt: `What do you get, to the nearest ${PLACE_NAMES[places]}?`,
    result: `Round to the nearest ${PLACE_NAMES[places]}.\n$${printRounding(exact, places)}$`,
    answer,
    key: isSingleValue ? { form: "rounded", answer } : { ...exactKey, answer, acceptForms },
  };
}

/** Undefined if `exact` is already a decimal. Throws if a decimal does not terminate. */
export function formatDecimal(exact: MathNode, exactKey: AnswerKey): FormattedAnswer | undefined {
  const converted = mapValues(exact, (surd) => {
    const value = asRational(surd);
    if (!value || decimalPlaces(value.d) === undefined) {
      throw new MathError(
        "ambiguous",
        "That decimal never ends. Say how to round it, like “to the nearest hundredth”.",
      );
    }
    return decimal(value);
  });
  const answer = print(converted);
  if (answer === print(exact)) return undefined;
  return {
    instruction: "To write a fraction as a decimal, divide the top by the bottom.",
    principle:
      "A fraction bar is a division sign, so doing the division gives the same amount as a decimal.",
    prompt: "What is that as a decimal?",
    result: `Divide.\n${formula(converted)}`,
    answer,
    key: { ...exactKey, answer },
  };
}
