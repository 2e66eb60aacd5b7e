import { uniq } from "es-toolkit/array";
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
  if (items.length < 3) return items.join(" and ");
  const allButLast = items.slice(0, -1).join(", ");
  return `${allButLast} and ${items[items.length - 1] ?? ""}`;
}

function formatSentence(action: Markup, details: readonly Markup[] = []): Markup {
  const sentence = details.length > 0 ? `${action} ${listInWords(uniq(details))}` : action;
  return sentence.endsWith(".") ? sentence : `${sentence}.`;
}

function formatReason({ action, details, why }: Reason): Markup {
  const sentence = formatSentence(action, details);
  return why ? `${sentence} ${why}` : sentence;
}

/** Reasons with the same `action` share one sentence, and each distinct `why` follows once. */
export function wordReasons(reasons: readonly Reason[]): Markup {
  if (reasons.length === 1 && reasons[0]) return formatReason(reasons[0]);
  const detailsByAction = new Map<Markup, readonly Markup[]>();
  const justifications = new Set<Markup>();
  for (const { action, details = [], why } of reasons) {
    detailsByAction.set(action, detailsByAction.get(action)?.concat(details) ?? details);
    if (why) justifications.add(why);
  }
  const sentences = [...detailsByAction].map(([action, details]) =>
    formatSentence(action, details),
  );
  return [...sentences, ...justifications].join(" ");
}
