import { signOf } from "../../exact/surds";
import { sameValue, surdOf } from "../../exact/value";
import { opposite } from "../../rules/read";
import { REVERSED } from "../../sets/links";
import { allowsSign } from "../../sets/truth";
import { equation, phrase, rational, relation } from "../../syntax/build";
import type { Comparator, Expr, List, Relation } from "../../syntax/nodes";
import type { Statement } from "../problem";
import { createUnsupportedError, type StepWriter } from "../step-writer";
import * as wording from "./case-wording";
import { rejectExtraneous } from "./extraneous";
import { isolatePart } from "./isolate-part";
import { hasVariable, type Solver } from "./sides";

export function buildDisjunction(first: Relation, second: Relation): List {
  return { kind: "list", items: [first, second], joiner: "or" };
}

function removeBars(inside: Expr, comparator: Comparator, bound: Expr): Statement {
  const low = opposite(bound);
  if (comparator === "=") return buildDisjunction(equation(inside, bound), equation(inside, low));
  if (comparator === "!=") throw createUnsupportedError();
  if (comparator === "<" || comparator === "<=") {
    return { kind: "relation", sides: [low, inside, bound], comparators: [comparator, comparator] };
  }
  return buildDisjunction(
    relation(inside, REVERSED[comparator], low),
    relation(inside, comparator, bound),
  );
}

export function solveAbsolute(
  writer: StepWriter,
  start: Relation,
  unknown: string,
  solve: Solver,
): void {
  const [first, second] = start.sides;
  const isTwoBars = first.kind === "absolute" && second.kind === "absolute";
  if (isTwoBars && start.comparators[0] === "=") {
    const cases = removeBars(first.operand, "=", second.operand);
    return solve(writer, writer.writeStep(wording.explainEqualDistances(), cases), unknown);
  }

  const line = isolatePart(writer, start, unknown, "absolute");
  const [bars, bound] = line.sides;
  const [comparator] = line.comparators;
  if (bars.kind !== "absolute") return solve(writer, line, unknown);
  const inside = bars.operand;
  const number = surdOf(bound);
  if (!number && !hasVariable(bound, unknown)) throw createUnsupportedError();
  if (comparator === "=" && [inside, opposite(inside)].some((value) => sameValue(value, bound))) {
    const condition = relation(bound, ">=", rational(0));
    return solve(writer, writer.writeStep(wording.explainSameMagnitude(bound), condition), unknown);
  }
  const sign = number ? signOf(number) : 1;
  if (sign > 0) {
    const cases = removeBars(inside, comparator, bound);
    solve(
      writer,
      writer.writeStep(wording.explainRemoveBars(inside, comparator, bound), cases),
      unknown,
    );
    if (!number && comparator === "=")
      rejectExtraneous(writer, start, unknown, wording.NEVER_NEGATIVE);
    return;
  }

  const holdsAtZero = allowsSign(comparator, sign < 0 ? 1 : 0);
  if (holdsAtZero === allowsSign(comparator, 1)) {
    const answer = phrase(holdsAtZero ? "all real numbers" : "no solution");
    writer.writeStep(wording.explainNeverNegative(comparator, bound, holdsAtZero), answer);
    return;
  }
  const zero = holdsAtZero
    ? equation(inside, bound)
    : buildDisjunction(relation(inside, "<", bound), relation(inside, ">", bound));
  solve(writer, writer.writeStep(wording.explainZeroDistance(inside, holdsAtZero), zero), unknown);
}
