import { ratio } from "../../exact/ratio";
import type { Surd } from "../../exact/surds";
import { rationalOf } from "../../exact/value";
import { linksOf } from "../../sets/links";
import { intersection, union, type RealSet } from "../../sets/real-set";
import { solutionSet } from "../../sets/solution-set";
import { list, phrase, relation, variable } from "../../syntax/build";
import type { Expr, List, MathNode, Relation } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import * as wording from "./case-wording";
import { getRelations, type Solver } from "./sides";
import { writeValue } from "./write-value";

/** A set as a student writes it: −1 < x ≤ 3, or x = 2 or x > 5. */
function writeSet(writer: StepWriter, { cuts, cells }: RealSet, unknown: string): MathNode {
  if (cuts.length === 0) return phrase(cells[0] ? "all real numbers" : "no solution");
  const letter = variable(unknown);
  const writeCut = (cut: Surd): Expr => writeValue(ratio(cut), writer.writeNumber);
  const pieces = cuts.flatMap((cut, index): Relation[] => {
    const [below, on, above, onNext] = cells.slice(2 * index);
    const next = cuts[index + 1];
    const ray = index === 0 && below ? [relation(letter, on ? "<=" : "<", writeCut(cut))] : [];
    if (!above) return on && !below ? [relation(letter, "=", writeCut(cut))] : ray;
    if (!next) return [...ray, relation(letter, on ? ">=" : ">", writeCut(cut))];
    const comparators = [on ? "<=" : "<", onNext ? "<=" : "<"] as const;
    return [
      ...ray,
      { kind: "relation", sides: [writeCut(cut), letter, writeCut(next)], comparators },
    ];
  });
  return list(pieces, "or");
}

function hasSameParts(left: MathNode, right: MathNode): boolean {
  const [a, b] = [left, right].map((node) => print(node).split(" or ").sort().join());
  return a === b;
}

/** Whether `results` are different solved equations, whose union needs no further step. */
function areDistinctRoots(results: readonly MathNode[]): boolean {
  const roots = results.map(
    (result) =>
      result.kind === "relation" &&
      result.comparators[0] === "=" &&
      rationalOf(result.sides[1])?.toFraction(),
  );
  return roots.every(Boolean) && new Set(roots).size === results.length;
}

/** Solves each part of an "and" or an "or" in its place on the line, then puts them together. */
export function solveParts(writer: StepWriter, start: List, unknown: string, solve: Solver): void {
  const { joiner } = start;
  const parts: MathNode[] = getRelations(start);
  const remarks: string[] = [];
  const results = getRelations(start).map((part, index) => {
    // Copied, because substeps call `replacePart` after later parts have been solved.
    const currentParts = [...parts];
    const replacePart = (item: MathNode): MathNode => {
      if (item.kind === "list" && item.joiner !== joiner) throw createUnsupportedError();
      return list(
        currentParts.flatMap((other, otherIndex) =>
          getRelations(otherIndex === index ? item : other),
        ),
        joiner,
      );
    };

    const scratch = writer.createScratch(part);
    solve(scratch, part, unknown);
    // A part that ends in words cannot stand in the line, so its reason joins the last step's.
    const mathSteps = scratch.steps.filter(({ after }) => after.kind !== "phrase");
    const last = mathSteps[mathSteps.length - 1];
    if (last) writer.prefixNextReason(wording.explainTurnTo(part, writer.line === start));
    writer.copySteps(mathSteps, replacePart);
    parts[index] = last?.after ?? part;
    if (scratch.line.kind === "phrase")
      remarks.push(wording.explainPartIs(last?.after ?? part, scratch.line.phrase));
    return scratch.line;
  });
  if (joiner === "or" && areDistinctRoots(results)) return;

  const sets = results.map((result) => solutionSet(result, unknown));

  const answer = writeSet(writer, (joiner === "or" ? union : intersection)(sets), unknown);
  if (hasSameParts(writer.line, answer)) return;
  if (remarks.length > 0) writer.prefixNextReason(remarks.join(" "));
  writer.writeStep(
    joiner === "or" ? wording.explainUnite(start) : wording.explainIntersect(),
    answer,
  );
}

/** Turns a solved chain such as 3 > x ≥ −3 to read from least to greatest. */
export function orderChain(writer: StepWriter, unknown: string): void {
  if (writer.line.kind !== "relation") return;
  const answer = writeSet(writer, solutionSet(writer.line, unknown), unknown);
  const isChain = answer.kind === "relation" && answer.sides.length === 3;
  writer.writeStep(isChain ? wording.explainOrderChain() : wording.explainIntersect(), answer);
}

export function splitChain(writer: StepWriter, chain: Relation): List {
  const items = linksOf(chain).map((link) => relation(link.left, link.comparator, link.right));
  return writer.writeStep(wording.explainSplitChain(), { kind: "list", items, joiner: "and" });
}
