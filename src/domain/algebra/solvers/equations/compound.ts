import { ratio } from "../../exact/ratio";
import type { Surd } from "../../exact/surds";
import { linksOf } from "../../sets/links";
import { intersection, union, type RealSet } from "../../sets/real-set";
import { solutionSet } from "../../sets/solution-set";
import type { Step } from "../../steps/step";
import { list, phrase, relation, variable } from "../../syntax/build";
import type { Expr, List, MathNode, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { cannotSolve, type Board } from "../board";
import * as say from "./case-wording";
import { relationsOf, type Solver } from "./sides";
import { writtenValue } from "./written-value";

/** A set as a student writes it: −1 < x ≤ 3, or x = 2 or x > 5. */
function describeSet(board: Board, { cuts, cells }: RealSet, unknown: string): MathNode {
  if (cuts.length === 0) return phrase(cells[0] ? "all real numbers" : "no solution");
  const letter = variable(unknown);
  const write = (cut: Surd): Expr => writtenValue(ratio(cut), board.writeNumber);
  const pieces = cuts.flatMap((cut, at): Relation[] => {
    const [below, on, above, onNext] = cells.slice(2 * at);
    const next = cuts[at + 1];
    const ray = at === 0 && below ? [relation(letter, on ? "<=" : "<", write(cut))] : [];
    if (!above) return on && !below ? [relation(letter, "=", write(cut))] : ray;
    if (!next) return [...ray, relation(letter, on ? ">=" : ">", write(cut))];
    const comparators = [on ? "<=" : "<", onNext ? "<=" : "<"] as const;
    return [...ray, { kind: "relation", sides: [write(cut), letter, write(next)], comparators }];
  });
  return list(pieces, "or");
}

function hasSameParts(left: MathNode, right: MathNode): boolean {
  const [a, b] = [left, right].map((node) => print(node).split(" or ").sort().join());
  return a === b;
}

/** Solves each part of an "and" or an "or" in its place on the line, then puts them together. */
export function solveParts(board: Board, start: List, unknown: string, solve: Solver): void {
  const { joiner } = start;
  const parts: MathNode[] = relationsOf(start);
  const remarks: string[] = [];
  const sets = relationsOf(start).map((part, at) => {
    const inPlace = (own: MathNode): MathNode => {
      if (own.kind === "list" && own.joiner !== joiner) throw cannotSolve();
      return list(
        parts.flatMap((other, index) => relationsOf(index === at ? own : other)),
        joiner,
      );
    };
    const reframe = (step: Step): Step => ({
      ...step,
      before: inPlace(step.before),
      after: inPlace(step.after),
      substeps: step.substeps?.map(reframe),
    });
    const spare = board.spare(part);
    solve(spare, part, unknown);
    // A part that ends in words cannot stand in the line, so its reason joins the last step's.
    const shown = spare.steps.filter(({ after }) => after.kind !== "phrase");
    const last = shown[shown.length - 1];
    if (last) board.introduce(say.turnTo(part, board.line === start));
    board.copy(shown.map(reframe));
    parts[at] = last?.after ?? part;
    if (spare.line.kind === "phrase")
      remarks.push(say.partIs(last?.after ?? part, spare.line.phrase));
    return solutionSet(spare.line, unknown);
  });

  const answer = describeSet(board, (joiner === "or" ? union : intersection)(sets), unknown);
  if (hasSameParts(board.line, answer)) return;
  if (remarks.length > 0) board.introduce(remarks.join(" "));
  board.write(joiner === "or" ? say.unite(start) : say.intersect(), answer);
}

/** Turns a solved chain such as 3 > x ≥ −3 to read from least to greatest. */
export function orderChain(board: Board, unknown: string): void {
  if (board.line.kind !== "relation") return;
  const answer = describeSet(board, solutionSet(board.line, unknown), unknown);
  const isChain = answer.kind === "relation" && answer.sides.length === 3;
  board.write(isChain ? say.orderChain() : say.intersect(), answer);
}

export function splitChain(board: Board, chain: Relation): List {
  const items = linksOf(chain).map((link) => relation(link.left, link.comparator, link.right));
  return board.write(say.splitChain(), { kind: "list", items, joiner: "and" });
}
