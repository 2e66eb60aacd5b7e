import { uniq } from "es-toolkit/array";
import { equals, symbol } from "../../algebra/exact/polynomial";
import { polynomialToExpr } from "../../algebra/exact/to-expression";
import { surdOf } from "../../algebra/exact/value";
import { solutionSet } from "../../algebra/sets/solution-set";
import { getSides } from "../../algebra/solvers/equations/sides";
import { createUnsupportedError } from "../../algebra/solvers/step-writer";
import type { MathNode } from "../../algebra/syntax/nodes";
import { print } from "../../algebra/syntax/print";
import { formula, type Markup } from "../../typeset/markup";
import type { FormattedAnswer } from "./answer-format";

interface Endpoint {
  readonly text: string;
  readonly isIncluded: boolean;
}

/** The whole line, a ray, a segment or two rays. Shading alternates at each endpoint. */
interface Region {
  readonly endpoints: readonly Endpoint[];
  readonly isLeftShaded: boolean;
}

function buildRegion(answer: MathNode, unknown: string): Region {
  const { cuts, cells } = solutionSet(answer, unknown);
  const alternates = cuts.every((_, index) => cells[2 * index] !== cells[2 * index + 2]);
  if (!alternates || cuts.length > 2) throw createUnsupportedError();
  const endpoints = cuts.map((cut, index) => {
    const written = getSides(answer).find((side) => equals(surdOf(side) ?? symbol(unknown), cut));
    return { text: print(written ?? polynomialToExpr(cut)), isIncluded: !!cells[2 * index + 1] };
  });
  return { endpoints, isLeftShaded: !!cells[0] };
}

/** `region`, and the regions with its endpoints, its shading or both reversed, in a neutral order. */
function listChoices(region: Region, describe: (region: Region) => Markup): Markup[] {
  const reversed = region.endpoints.map((end) => ({ ...end, isIncluded: !end.isIncluded }));
  const choices = [region.endpoints, reversed].flatMap((endpoints) =>
    [true, false].map((isLeftShaded) => describe({ endpoints, isLeftShaded })),
  );
  return uniq(choices).sort();
}

function printIntervals({ endpoints, isLeftShaded }: Region): string {
  const intervals = [undefined, ...endpoints].map((from, index) => {
    const to = endpoints[index];
    return `${from?.isIncluded ? "[" : "("}${from?.text ?? "-∞"}, ${to?.text ?? "∞"}${to?.isIncluded ? "]" : ")"}`;
  });
  return intervals.filter((_, index) => (index % 2 === 0) === isLeftShaded).join("∪");
}

function describeIntervals(region: Region): Markup {
  const text = printIntervals(region);
  return text ? `$${text}$` : "No interval";
}

function describeNumberLine({ endpoints, isLeftShaded }: Region): Markup {
  const circles = endpoints.map(
    ({ text, isIncluded }) => `${isIncluded ? "a closed" : "an open"} circle at $${text}$`,
  );
  const [left, right] =
    endpoints.length === 1 ? ["left from", "right from"] : ["outward from", "between"];
  return `Shade ${isLeftShaded ? left : right} ${circles.join(" and ")}.`;
}

export function formatInterval(exact: MathNode, unknown: string): FormattedAnswer {
  const region = buildRegion(exact, unknown);
  return {
    instruction:
      "An interval lists its left end, then its right end. An end gets a square bracket if it is a solution itself, and a parenthesis if not. If there is no end, write $-∞$ or $∞$ with a parenthesis.",
    principle:
      "An interval is the shaded part of a number line, named by its ends. A square bracket is a closed circle, and a parenthesis is an open one. Infinity is not a number, so it is never included.",
    prompt: "Which one shows the solutions?",
    result: `Write the solutions in interval notation.\n${describeIntervals(region)}`,
    answer: printIntervals(region),
    key: { form: "inequality", answer: describeIntervals(region) },
    choices: listChoices(region, describeIntervals),
  };
}

export function formatNumberLine(exact: MathNode, unknown: string): FormattedAnswer {
  const region = buildRegion(exact, unknown);
  return {
    instruction: `Put a circle on each boundary number: closed if it is a solution itself, and open if not. Then shade the numbers that make this true.\n${formula(exact)}`,
    principle:
      "There are too many solutions to list, so we shade them. Signs with “or equal to” include the boundary number, so its circle is filled in.",
    prompt: "How do you draw it?",
    result: describeNumberLine(region),
    answer: print(exact),
    key: { form: "inequality", answer: describeNumberLine(region) },
    choices: listChoices(region, describeNumberLine),
  };
}
