import { formula } from "../../../typeset/markup";
import type { Expr } from "../../syntax/nodes";
import type { Explanation } from "../step-writer";
import type { Pattern } from "./pattern";

type Kind = Pattern["kind"];

export function explainPattern(kind: Kind): Explanation {
  return kind === "arithmetic"
    ? {
        rule: "common-difference",
        reason:
          "The terms change by the same amount each time, so the sequence is **arithmetic**. For the common difference $d$, subtract a term from the next one.",
      }
    : {
        rule: "common-ratio",
        reason:
          "The terms are multiplied by the same number each time, so the sequence is **geometric**. For the common ratio $r$, divide a term by the one before it.",
      };
}

export function explainTermFormula(kind: Kind, first: Expr, position?: number): Explanation {
  const rule = kind === "arithmetic" ? "$a_n=a_1+d(n-1)$" : "$a_n=a_1*r^(n-1)$";
  const index = position ? `, and $n$ is $${position}$` : "";
  return {
    rule: "explicit-formula",
    reason: `Use the formula ${rule}. The first term $a_1$ is ${formula(first)}${index}.`,
  };
}

export function explainNextTerms(kind: Kind, last: Expr, change: Expr, count: number): Explanation {
  const action =
    kind === "arithmetic"
      ? `Add ${formula(change)} to the last term, ${formula(last)}.`
      : `Multiply the last term, ${formula(last)}, by ${formula(change)}.`;
  return {
    rule: "next-terms",
    reason: count > 1 ? `${action} Keep going until you have ${count} new terms.` : action,
  };
}
