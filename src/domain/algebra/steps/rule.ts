import type { Expr } from "../syntax/nodes";
import type { Reason } from "./reason";

/** What one part of a line turns into, and why. */
export interface Stage {
  readonly after: Expr;
  readonly reason: Reason;
  /** The nodes of `after` to highlight, when not all of it is new. */
  readonly changed?: readonly Expr[];
}

export interface Rewrite extends Stage {
  /** Lines that go on the board first, each as a step of its own. */
  readonly leadUp?: readonly Stage[];
  /** The same move in smaller steps, built on request. The last one ends at `after`. */
  readonly buildSubstages?: () => readonly Stage[];
  /** The stages replace the whole signed term, not only what follows its minus sign. */
  readonly takesSign?: true;
}

export function mapSubstages(
  { buildSubstages }: Rewrite,
  mapStage: (stage: Stage) => Stage,
): Rewrite["buildSubstages"] {
  return buildSubstages && (() => buildSubstages().map(mapStage));
}

/** A part with no real value, which ends the work. */
export interface DeadEnd {
  readonly verdict: "undefined" | "not a real number";
  readonly reason: Reason;
}

type NodeOf<Kind extends Expr["kind"]> = Extract<Expr, { kind: Kind }>;

/** `term` is the node itself or, for a product or quotient, the node with its minus sign. */
type Apply<Node> = (node: Node, term: Expr) => Rewrite | DeadEnd | undefined;

/** A named rewrite of one kind of node. It is never tried on a node that `isBasicForm` accepts. */
export interface Rule {
  readonly name: string;
  readonly kind: Expr["kind"];
  readonly isEarly: boolean;
  readonly apply: Apply<Expr>;
}

/** A rule that is tried on a node once no rule has anything left to do inside it. */
export function rule<Kind extends Expr["kind"]>(
  name: string,
  kind: Kind,
  apply: Apply<NodeOf<Kind>>,
): Rule {
  return { name, kind, isEarly: false, apply: apply as Apply<Expr> };
}

/** A rule that is tried on a node before its parts, whose pattern working them would hide. */
export function earlyRule<Kind extends Expr["kind"]>(
  name: string,
  kind: Kind,
  apply: Apply<NodeOf<Kind>>,
): Rule {
  return { ...rule(name, kind, apply), isEarly: true };
}
