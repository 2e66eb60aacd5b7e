import type { Point } from "../../domain/models/figure";
import type { Random } from "../../domain/random";
import type { Markup } from "../../domain/typeset/markup";
import { createStandardLine, formatStandardLine, type StandardLine } from "./lines";
import { task } from "./tasks";

type StandardSystem = readonly [StandardLine, StandardLine];
type Coefficients = readonly [a1: number, b1: number, a2: number, b2: number];

export function scaleLine({ a, b, c }: StandardLine, factor: number): StandardLine {
  return { a: a * factor, b: b * factor, c: c * factor };
}

/** As a formula of its own line, the result is typeset as stacked equations behind a brace. */
export function formatSystem(system: StandardSystem): string {
  return system.map((line) => formatStandardLine(line)).join(", ");
}

/** Calls `pickCoefficients` until the determinant is nonzero, so that `solution` is unique. */
export function pickSystem(
  random: Random,
  solution: Point,
  pickCoefficients: () => Coefficients,
): StandardSystem {
  const [a1, b1, a2, b2] = random.until(pickCoefficients, ([a, b, c, d]) => a * d !== b * c);
  return [createStandardLine(solution, a1, b1), createStandardLine(solution, a2, b2)];
}

/** Every system has the same instruction, so that it does not reveal a special case. */
export function buildSystemTask(
  method: "substitution" | "elimination",
  system: string,
): { stem: Markup; problem: string } {
  return task(
    "Solve the system. Enter a pair $(x, y)$, **None** for no solution, or **All** for infinitely many.",
    `Solve by ${method}`,
    system,
  );
}
