import { getSubsteps } from "../../src/domain/algebra/steps/step";
import { parse, parseExpression } from "../../src/domain/algebra/syntax/parse";
import { print } from "../../src/domain/algebra/syntax/print";
import { floatValue } from "./float-value";

const RELATIVE_TOLERANCE = 1e-6;
/** A larger value is usually a division by a rounding error. */
const MAX_MAGNITUDE = 1e9;

/** The line after each step that `solver` takes from `text`, joined by arrows. */
export function formatSteps(solver, text) {
  return solver(parseExpression(text))
    .steps.map(({ after }) => print(after))
    .join(" → ");
}

function differsInValue(left, right, point) {
  const expected = floatValue(left, point);
  if (Number.isNaN(expected) || Math.abs(expected) > MAX_MAGNITUDE) return false;
  const error = Math.abs(floatValue(right, point) - expected);
  return Number.isNaN(error) || error > RELATIVE_TOLERANCE * Math.max(1, Math.abs(expected));
}

function flattenSteps(steps) {
  return steps
    .flatMap((step) => [step, ...(getSubsteps(step) ?? [])])
    .filter(({ after }) => after.kind !== "phrase");
}

/** Describes each step or substep that changes the floating-point value at `point`. */
export function findValueChanges(steps, point) {
  return flattenSteps(steps)
    .filter(({ before, after }) => differsInValue(before, after, point))
    .map(({ rule, before, after }) => `${rule}: ${print(before)} → ${print(after)}`);
}

/** The equalities in the reasons of `steps` that are false at `point`. */
export function findFalseEqualities(steps, point) {
  return flattenSteps(steps)
    .flatMap(({ reason }) => [...reason.matchAll(/\$([^$]+)\$/g)].map(([, source]) => source))
    .filter((source) => source.includes("="))
    .filter((source) => {
      const [first, ...others] = parse(source).sides;
      return others.some((side) => differsInValue(first, side, point));
    });
}
