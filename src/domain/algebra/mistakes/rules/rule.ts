import type { Expr, MathNode, Relation } from "../../syntax/nodes";
import type { MistakeId } from "../catalog";

/** The line that a student who made the mistake `id` would write. */
export interface Candidate {
  readonly id: MistakeId;
  readonly result: MathNode;
}

/** Returns each faulty rewrite of `expr` itself. The caller applies it to every subexpression. */
export type ExpressionRule = (expr: Expr) => Expr[];

/** Returns each faulty rewrite of `relation`. `written` is the wrong line, used to narrow the search. */
export type RelationRule = (relation: Relation, written: MathNode) => MathNode[];

/** Rules in order of priority: of two that reproduce a line equally well, the earlier is named. */
export type RuleTable<Rule> = readonly (readonly [MistakeId, Rule])[];
