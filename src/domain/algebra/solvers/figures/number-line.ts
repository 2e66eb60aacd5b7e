import type { Endpoint, NumberLineFigure } from "../../../models/figure";
import { equals, symbol } from "../../exact/polynomial";
import { approximate } from "../../exact/surds";
import { surdOf } from "../../exact/value";
import { solutionSet } from "../../sets/solution-set";
import type { MathNode } from "../../syntax/nodes";
import { print } from "../../syntax/print";
import { getSides } from "../equations/sides";
import { chooseStep, fitAxis } from "./axis";

const MAX_MAGNITUDE = 1e6;

/** Graphs the solution set of `answer`. Undefined if the set has no endpoints. */
export function buildNumberLine(answer: MathNode, unknown: string): NumberLineFigure | undefined {
  const { cuts, cells } = solutionSet(answer, unknown);
  const positions = cuts.map(approximate);
  const step = chooseStep(positions);
  const isTooLarge = positions.some((position) => Math.abs(position) > MAX_MAGNITUDE);
  if (cuts.length === 0 || !step || isTooLarge) return undefined;

  const endpoints = cuts.map((cut, index): Endpoint => {
    const endpoint = { at: approximate(cut), open: !cells[2 * index + 1] };
    const written = getSides(answer).find((side) => equals(surdOf(side) ?? symbol(unknown), cut));
    return written && !Number.isInteger(endpoint.at)
      ? { ...endpoint, label: print(written) }
      : endpoint;
  });
  const intervals = [undefined, ...endpoints].flatMap((from, index) => {
    const to = endpoints[index];
    return cells[2 * index] ? [{ ...(from && { from }), ...(to && { to }) }] : [];
  });
  const points = endpoints.filter((_, index) => !cells[2 * index] && !cells[2 * index + 2]);
  return { kind: "number-line", axis: fitAxis(positions, step), points, intervals };
}
