import type Fraction from "fraction.js";
import { formula, type Markup } from "../../../typeset/markup";
import { rational } from "../../syntax/build";
import type { Expr, MathNode, Relation } from "../../syntax/nodes";
import type { Explanation } from "../step-writer";

export const ELIMINATION_UNSUITABLE = "Substitution suits this system better than elimination.";
export const GIVE_BOTH_VALUES = "Then give both values together.";

const ORDINALS = ["first", "second"] as const;

export function describeIsolation(line: Relation, unknown: string): Markup {
  return `Start by solving ${formula(line)} for $${unknown}$.`;
}

export function describeNextEquation(line: Relation): Markup {
  return `Now solve ${formula(line)}.`;
}

export function describeSubstitution({ sides: [name, value] }: Relation, other: Relation): Markup {
  return `Substitute ${formula(value)} for ${formula(name)} in the other equation, ${formula(other)}, so that only one variable is left.`;
}

export function describeBackSubstitution(
  name: string,
  value: Expr,
  line: Relation,
  unknown: string,
): Markup {
  return `To find $${unknown}$, substitute ${formula(value)} for $${name}$ in ${formula(line)}.`;
}

export function describeArrangement(index: 0 | 1): Markup {
  return `Get the ${ORDINALS[index]} equation into standard form.`;
}

export function explainScaling(multipliers: readonly Fraction[], eliminated: string): Explanation {
  const clauses = multipliers.flatMap((multiplier, index) =>
    multiplier.equals(1)
      ? []
      : `the ${ORDINALS[index]} equation by ${formula(rational(multiplier))}`,
  );
  return {
    rule: "scale-equations",
    reason: `Multiply every term of ${clauses.join(" and ")}, so that the $${eliminated}$ terms become opposites.`,
  };
}

export function explainCombination(eliminated: string, isSubtraction: boolean): Explanation {
  return isSubtraction
    ? {
        rule: "subtract-equations",
        reason: `Subtract the second equation from the first. The $${eliminated}$ terms are the same, so they cancel.`,
      }
    : {
        rule: "add-equations",
        reason: `Add the two equations. The $${eliminated}$ terms are opposites, so they cancel.`,
      };
}

export function explainVariablesCancel(line: MathNode, isTrue: boolean): Explanation {
  const meaning = isTrue
    ? "always true. The two equations have the same graph, and every point on it works"
    : "never true. The two graphs never meet";
  return {
    rule: isTrue ? "always-true" : "never-true",
    reason: `Both variables are gone, and ${formula(line)} is ${meaning}.`,
  };
}

export function explainPair(arithmetic: Expr | undefined): Explanation {
  return {
    rule: "write-pair",
    reason: arithmetic
      ? `Work out ${formula(arithmetic)}. ${GIVE_BOTH_VALUES}`
      : "The solution of a system is both values together.",
  };
}

export function explainIntersections(name: string, line: Relation): Explanation {
  return {
    rule: "write-pair",
    reason: `Substitute each value of $${name}$ in ${formula(line)}, and write each solution as an ordered pair.`,
  };
}
