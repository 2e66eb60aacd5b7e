import { formula, type Markup } from "../../typeset/markup";
import { equation } from "../syntax/build";
import type { Expr } from "../syntax/nodes";

/** A reason in parts, so that moves made side by side can share one sentence. */
export interface Reason {
  /** How the sentence starts: "Multiply:". */
  readonly action: Markup;
  /** How it goes on, in the problem's own numbers. */
  readonly details?: readonly Markup[];
  /** A sentence on why the move is allowed. */
  readonly why?: Markup;
}

export function equality(left: Expr, right: Expr): Markup {
  return formula(equation(left, right));
}

/** Parts of a line, each with what it comes to. */
export type Pairs = readonly (readonly [before: Expr, after: Expr])[];

export function equalities(pairs: Pairs): Markup[] {
  return pairs.map(([before, after]) => equality(before, after));
}

export function listInWords(items: readonly Markup[]): Markup {
  const allButLast = items.slice(0, -1).join(", ");
  return `${allButLast}${allButLast && " and "}${items[items.length - 1] ?? ""}`;
}

function distinct(items: readonly Markup[]): Markup[] {
  return [...new Set(items)];
}

export function wordReasons(reasons: readonly Reason[]): Markup {
  const sentences = distinct(reasons.map(({ action }) => action)).map((action) => {
    const details = reasons.flatMap((reason) => (reason.action === action && reason.details) || []);
    const sentence = `${action} ${listInWords(distinct(details))}`.trim();
    return sentence.endsWith(".") ? sentence : `${sentence}.`;
  });
  return [...sentences, ...distinct(reasons.flatMap(({ why }) => why ?? []))].join(" ");
}
